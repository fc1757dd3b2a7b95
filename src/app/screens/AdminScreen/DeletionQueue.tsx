import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DeletionRequest } from '../../../entities/account/deletionRequests';
import type { ManagedUser } from '../../../entities/account/managedUsers';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useHasSynced } from '../../hooks/useCache';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { type Decision, DecisionSheets } from './DecisionSheets';
import { DeletionRequestCard } from './DeletionRequestCard';

type Props = { requests: DeletionRequest[]; users: ManagedUser[] | undefined };

export function DeletionQueue({ requests, users }: Props) {
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();
  const [decision, setDecision] = useState<Decision | null>(null);

  if (!hasSynced) return <ListSkeleton rowCount={3} avatarSize={40} />;
  return (
    <>
      {requests.length === 0 ? (
        <EmptyState
          illustration="bell"
          title="No deletion requests"
          message="You get a notification when someone asks for their data to be deleted."
        />
      ) : (
        <FlashList
          {...pullToRefresh}
          data={requests}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <DeletionRequestCard
              request={item}
              email={users?.find(({ id }) => id === item.userId)?.email}
              onDecide={setDecision}
            />
          )}
          ListHeaderComponent={
            <Text variant="secondary" color="textSecondary" style={styles.introduction}>
              {isOnline
                ? 'Oldest first. Marking a request as done deletes the account and its data.'
                : 'Handling a request needs a connection.'}
            </Text>
          }
        />
      )}
      <DecisionSheets decision={decision} onClose={() => setDecision(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
