import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { filterDiscussions, listDiscussions } from '../../../entities/groups/groups';
import { ThreadSummaryList } from '../../components/threads/ThreadSummaryList';
import { useSnapshot } from '../../hooks/useSnapshot';
import { GroupRow } from './GroupRow';

export function GroupList() {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const [query, setQuery] = useState('');
  const discussions = useMemo(() => filterDiscussions(listDiscussions(snapshot), query), [snapshot, query]);

  return (
    <ThreadSummaryList
      items={discussions}
      renderRow={(discussion) => (
        <GroupRow
          discussion={discussion}
          now={snapshot.now}
          onPress={() => navigation.navigate('GroupDetail', { groupId: discussion.group.id })}
        />
      )}
      searchLabel="Search groups"
      query={query}
      onQueryChange={setQuery}
      noMatch={{ title: 'No group found', message: 'You see only your own groups.' }}
    />
  );
}
