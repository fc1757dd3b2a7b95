import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { listOpenRequests } from '../../../entities/account/deletionRequests';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCollection } from '../../hooks/useCache';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useManagedUsers } from '../../queries/managedUsers';
import { spacing } from '../../styles/metrics';
import { DeletionQueue } from './DeletionQueue';
import { UserList } from './UserList';

type Section = 'users' | 'deletionRequests';

type Props = { initialSection: Section };

export function AdminSections({ initialSection }: Props) {
  const [section, setSection] = useState(initialSection);
  const requests = listOpenRequests(useCollection('deletionRequests'));
  const people = useCollection('people');
  const isOnline = useIsOnline();
  const usersQuery = useManagedUsers();
  const { refetch } = usersQuery;

  // The list is not synced because it holds addresses. A change to `people` shows that it is out of date.
  useEffect(() => {
    if (isOnline) void refetch();
  }, [people, isOnline, refetch]);

  return (
    <>
      <SegmentedControl<Section>
        options={[
          { value: 'users', label: 'Users' },
          { value: 'deletionRequests', label: `Deletion requests${requests.length ? ` · ${requests.length}` : ''}` },
        ]}
        value={section}
        onChange={setSection}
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
