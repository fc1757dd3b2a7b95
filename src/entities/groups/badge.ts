import type { Snapshot } from '../snapshot';
import { countUnreadEntries } from '../threads/thread';
import { listDiscussions } from './groups';

export function countGroupsBadge(snapshot: Snapshot): number {
  return countUnreadEntries(listDiscussions(snapshot).map(({ thread }) => thread));
}
