import { useMemo, useState } from 'react';

import type { ThreadEntry } from '../../../../entities/threads/entries';
import type { Thread } from '../../../../entities/threads/thread';
import { useSession } from '../../../contexts/SessionContext';

type NewEntries = {
  newEntries: readonly ThreadEntry[];
  /** Whether the first of `newEntries` is the first of the thread, as opposed to the first that is loaded. */
  isComplete: boolean;
};

/** Returns the entries that were unread when the thread was opened. They stay the same while it is open. */
export function useNewEntries({ entries, unreadEntries, readSequence, hasOlder, historyCursor }: Thread): NewEntries {
  const { userId } = useSession();
  const [range] = useState(() => ({ after: readSequence, until: unreadEntries.at(-1)?.sequence ?? 0 }));

  const newEntries = useMemo(
    () =>
      entries.filter(
        ({ sequence, authorId, deleted }) =>
          sequence !== null && sequence > range.after && sequence <= range.until && authorId !== userId && !deleted,
      ),
    [entries, range, userId],
  );

  return { newEntries, isComplete: !hasOlder || (historyCursor ?? Infinity) <= range.after };
}
