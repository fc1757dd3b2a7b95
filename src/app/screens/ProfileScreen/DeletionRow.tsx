import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import WaitingIcon from '@material-symbols/svg-400/rounded/hourglass_top.svg';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getData } from '../../../clients/api';
import { findLatestRequest } from '../../../entities/account/deletionRequests';
import { formatDayAndMonth } from '../../../entities/dates';
import { ErasureSummary } from '../../components/ErasureSummary';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RequestSheet } from '../../components/RequestSheet';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/metrics';

/** Locked while a request is open. After a rejection it shows the reason and is available again. */
export function DeletionRow() {
  const { api, cache } = useSession();
  const { id, role } = useCurrentUser();
  const request = findLatestRequest(useCollection('deletionRequests'), id);
  const isOnline = useIsOnline();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const requestDate = request && formatDayAndMonth(request.requestedAt, now);

  function requestDeletion(): Promise<unknown> {
    return cache.fetchEntities(async () => ({ deletionRequests: [await getData(api.POST('/deletion-requests'))] }));
  }

  return (
    <>
      {request?.state === 'open' ? (
        <ListRow
          title="Data deletion requested"
          description={`Sent on ${requestDate}. An administrator will handle it.`}
          icon={WaitingIcon}
        />
      ) : (
        <ListRow
          title="Request data deletion"
          icon={DeleteIcon}
          destructive
          disabled={!isOnline}
          onPress={() => setIsOpen(true)}
        />
      )}
      {request?.state === 'rejected' && (
        <NoticeBanner
          tone="warning"
          title={`Your request of ${requestDate} was rejected`}
          message={request.reason ?? undefined}
          style={styles.rejection}
        />
      )}
      <RequestSheet
        destructive
        visible={isOpen}
        title="Request data deletion?"
        message="An administrator will check your request. You can use Skillyard until then. The deletion cannot be undone."
        confirmLabel="Request deletion"
        dismissLabel="Keep my data"
        sendRequest={requestDeletion}
        onClose={() => setIsOpen(false)}
      >
        <ErasureSummary role={role} />
      </RequestSheet>
    </>
  );
}

const styles = StyleSheet.create({
  rejection: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
