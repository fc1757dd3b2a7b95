import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { filterDiscussions, listDiscussions } from '../../../entities/groups/groups';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSnapshot } from '../../hooks/useSnapshot';
import { spacing } from '../../styles/metrics';
import { GroupRow } from './GroupRow';

export function GroupList() {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const discussions = useMemo(() => filterDiscussions(listDiscussions(snapshot), query), [snapshot, query]);

  return (
    <>
      <SearchField label="Search groups" value={query} onChangeText={setQuery} style={styles.search} />
      <FlashList
        {...refresh}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        data={discussions}
        keyExtractor={({ group }) => group.id}
        renderItem={({ item }) => (
          <GroupRow
            discussion={item}
            now={snapshot.now}
            onPress={() => navigation.navigate('GroupDetail', { groupId: item.group.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState inline illustration="search" title="No group found" message="You see only your own groups." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
