import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toDayKey } from '../../../../entities/dates';
import type { ThreadEntry } from '../../../../entities/threads/entries';
import { spacing } from '../../../styles/metrics';
import { FailedWriteRow } from '../../FailedWriteRow';
import { DaySeparator } from './DaySeparator';
import { NewDivider } from './NewDivider';

/** A neighbour is undefined at an end of the thread, and when a separator lies between it and `entry`. */
export type RenderEntry = (entry: ThreadEntry, neighbours: { previous?: ThreadEntry; next?: ThreadEntry }) => ReactNode;

type Props = {
  entry: ThreadEntry;
  previous: ThreadEntry | undefined;
  next: ThreadEntry | undefined;
  firstNewId: string | undefined;
  renderEntry: RenderEntry;
};

/** A queued entry can be older than the stored entry before it, and then starts no day. */
function isFirstOfDay(entry: ThreadEntry, previous: ThreadEntry | undefined): boolean {
  return !previous || toDayKey(entry.createdAt) > toDayKey(previous.createdAt);
}

export function ThreadRow({ entry, previous, next, firstNewId, renderEntry }: Props) {
  const hasDaySeparator = isFirstOfDay(entry, previous);
  const hasNewDivider = entry.id === firstNewId;
  const hasSeparatorBelow = next && (next.id === firstNewId || isFirstOfDay(next, entry));

  return (
    <View>
      {hasDaySeparator && <DaySeparator date={entry.createdAt} />}
      {hasNewDivider && <NewDivider />}
      {renderEntry(entry, {
        previous: hasDaySeparator || hasNewDivider ? undefined : previous,
        next: hasSeparatorBelow ? undefined : next,
      })}
      {entry.write && (
        <FailedWriteRow
          write={entry.write}
          title={entry.sequence === null ? 'Not sent' : 'Not deleted'}
          style={styles.failure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.md },
});
