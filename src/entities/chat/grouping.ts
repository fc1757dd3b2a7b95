import { MINUTE_MS } from '../dates';
import type { ThreadEntry } from '../threads/entries';

const MAX_GAP_MS = 5 * MINUTE_MS;

/** Whether two consecutive bubbles share one sender name and one time. A queued message always shows its status. */
export function isSameBubbleGroup(first: ThreadEntry | undefined, second: ThreadEntry | undefined): boolean {
  if (!first || !second || first.sequence === null || second.sequence === null) return false;
  return first.authorId === second.authorId && Date.parse(second.createdAt) - Date.parse(first.createdAt) <= MAX_GAP_MS;
}
