import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Thread } from '../../../entities/threads/thread';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/metrics';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';

type Props<Item> = {
  /** Those that match `query`, in display order. */
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  noMatch: { title: string; message: string };
};

/** The list of chats or of groups, below its search field. */
export function ThreadSummaryList<Item extends { thread: Thread }>(props: Props<Item>) {
  const { items, renderRow, searchLabel, query, onQueryChange, noMatch } = props;
  const refreshProps = usePullToRefresh();

  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={onQueryChange} style={styles.search} />
      <FlashList
        {...refreshProps}
        data={items}
        keyExtractor={({ thread }) => thread.id}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={<EmptyState inline illustration="search" {...noMatch} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
