import type { Snapshot } from '../snapshot';
import { listUnreadPosts } from './posts';

export function countNewsBadge(snapshot: Snapshot): number {
  return listUnreadPosts(snapshot).length;
}
