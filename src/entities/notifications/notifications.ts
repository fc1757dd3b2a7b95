import type { Snapshot } from '../snapshot';
import { filterWrites } from '../writes';
import type { Notification } from './notice';

/** Returns the notifications that no device of the user has read and that no queued write marks as read. */
export function listUnreadNotifications({
  collections,
  writes,
}: Pick<Snapshot, 'collections' | 'writes'>): Notification[] {
  const readIds = new Set(filterWrites(writes, 'readNotifications').flatMap((write) => write.notificationIds));
  return [...collections.notifications.values()].filter(({ id, readAt }) => readAt === null && !readIds.has(id));
}
