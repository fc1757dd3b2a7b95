import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { listOpenRequests } from '../../../entities/account/deletionRequests';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCollection } from '../../hooks/useCache';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useManagedUsers } from '../../queries/managedUsers';
import { spacing } from '../../styles/metrics';
import { DeletionQueue } from './DeletionQueue';
import { UserList } from './UserList';

type Section = 'users' | 'deletionRequests';

/** Below this width, at the default text size, "Deletion requests" and its count need two lines. */
const MIN_WIDTH_FOR_LONG_LABEL = 360;

type Props = { section: Section; onSelectSection: (section: Section) => void };

export function AdminSections({ section, onSelectSection }: Props) {
  const requests = listOpenRequests(useCollection('deletionRequests'));
  const people = useCollection('people');
  const isOnline = useIsOnline();
  const usersQuery = useManagedUsers();
  const { refetch } = usersQuery;
  const { width, fontScale } = useWindowDimensions();
  const requestsLabel = width / fontScale < MIN_WIDTH_FOR_LONG_LABEL ? 'Deletions' : 'Deletion requests';

  // The list is not synced because it holds addresses. A change to `people` shows that it is out of date.
  useEffect(() => {
    if (isOnline) void refetch();
  }, [people, isOnline, refetch]);

  return (
    <>
      <SegmentedControl<Section>
        options={[
          { value: 'users', label: 'Users' },
          {
            value: 'deletionRequests',
            label: requests.length > 0 ? `${requestsLabel} · ${requests.length}` : requestsLabel,
          },
        ]}
        value={section}
        onChange={onSelectSection}
        style={styles.control}
      />
      {section === 'users' ? (
        <UserList usersQuery={usersQuery} />
      ) : (
        <DeletionQueue requests={requests} users={usersQuery.data} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg },
});
