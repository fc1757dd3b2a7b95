import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThreadEntry } from '../../../../entities/threads/entries';
import type { Thread } from '../../../../entities/threads/thread';
import { useMarkThreadRead } from '../../../hooks/useReadMarker';
import { HistoryStatus } from './HistoryStatus';
import { JumpButton } from './JumpButton';
import { type RenderEntry, ThreadRow } from './ThreadRow';
import { useNewEntries } from './useNewEntries';
import { type FetchHistoryPage, useThreadHistory } from './useThreadHistory';

type Props = { thread: Thread; fetchPage: FetchHistoryPage; renderEntry: RenderEntry; emptyState: ReactNode };

type ListProps = FlashListProps<ThreadEntry>;

/** The fraction of its height within which the list is at an edge. At the end it follows and reads new entries. */
const EDGE_THRESHOLD = 0.2;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: EDGE_THRESHOLD,
  animateAutoScrollToBottom: false,
};

/** FlashList does not keep its position during a jump, so the jump is repeated when a page has moved the entry. */
async function scrollToEntry(list: FlashListRef<ThreadEntry> | null, entryId: string | undefined): Promise<void> {
  const findIndex = () => Math.max(0, list?.props.data?.findIndex(({ id }) => id === entryId) ?? 0);
  const index = findIndex();
  await list?.scrollToIndex({ index, animated: false });
  if (findIndex() !== index) await scrollToEntry(list, entryId);
}

/** The entries of a thread, opened at the latest. It pages the history in and moves the read position. */
export function ThreadList({ thread, fetchPage, renderEntry, emptyState }: Props) {
  const { entries, unreadEntries, hasOlder } = thread;
  const list = useRef<FlashListRef<ThreadEntry>>(null);
  const history = useThreadHistory(thread, fetchPage);
  const { newEntries, isComplete } = useNewEntries(thread);
  const [isAtStart, setIsAtStart] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [firstNewVisibility, setFirstNewVisibility] = useState<'unknown' | 'above' | 'seen'>('unknown');
  const firstNewId = isComplete ? newEntries[0]?.id : undefined;
  useMarkThreadRead(thread.id, isAtEnd ? (unreadEntries.at(-1)?.sequence ?? 0) : 0);

  // A row's height depends on its predecessor. Holding the oldest entry back keeps a new page from resizing any row.
  const hiddenCount = hasOlder && entries.length > 1 ? 1 : 0;
  const rows = useMemo(() => entries.slice(hiddenCount), [entries, hiddenCount]);

  const lastEntry = entries.at(-1);
  const lastQueuedId = lastEntry?.sequence === null ? lastEntry.id : undefined;
  useEffect(() => {
    if (lastQueuedId) void list.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  const trackEdges: ListProps['onScroll'] = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtStart(contentOffset.y <= layoutMeasurement.height * EDGE_THRESHOLD);
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * EDGE_THRESHOLD);
  };

  const trackFirstNew: ListProps['onViewableItemsChanged'] = ({ viewableItems }) => {
    if (viewableItems.length === 0) return;
    const isVisible = viewableItems.some(({ item }) => item.id === firstNewId);
    setFirstNewVisibility((visibility) => (isVisible || visibility === 'seen' ? 'seen' : 'above'));
  };

  function scrollToEnd(): void {
    void list.current?.scrollToEnd({ animated: false });
  }

  if (entries.length === 0) return emptyState;

  return (
    // FlashList does not always stay at the end when the keyboard or the composer changes its height.
    <View onLayout={() => isAtEnd && scrollToEnd()} style={styles.frame}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ images }) => (images.length > 0 ? 'images' : 'text')}
        renderItem={({ item, index }) => (
          <ThreadRow
            entry={item}
            previous={entries[index + hiddenCount - 1]}
            next={rows[index + 1]}
            firstNewId={firstNewId}
            renderEntry={renderEntry}
          />
        )}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={history.requestPage}
        onStartReachedThreshold={1}
        onScroll={trackEdges}
        onViewableItemsChanged={trackFirstNew}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isAtStart && <HistoryStatus history={history} />}
      {!isAtStart && firstNewVisibility === 'above' && newEntries.length > 0 && (
        <JumpButton
          direction="up"
          newCount={newEntries.length}
          isMinimum={!isComplete}
          onPress={() => void scrollToEntry(list.current, firstNewId ?? rows[0]?.id)}
        />
      )}
      {!isAtEnd && <JumpButton direction="down" newCount={unreadEntries.length} onPress={scrollToEnd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
