import { formatTime } from '../dates';
import type { Snapshot } from '../snapshot';
import { filterWrites } from '../writes';
import type { Notification, NotificationKind } from './notice';

export const APPOINTMENT_UPDATE_KINDS: NotificationKind[] = ['invitation', 'changed', 'cancelled', 'removed'];

/** Returns the server's notifications, newest first. */
export function listNotifications({ collections }: Pick<Snapshot, 'collections'>): Notification[] {
  return [...collections.notifications.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/**
 * Returns the notifications that no device of the user has read and that no queued write marks as read. A reminder
 * holds nothing new, so it is never unread.
 */
export function listUnreadNotifications({
  collections,
  writes,
}: Pick<Snapshot, 'collections' | 'writes'>): Notification[] {
  const readIds = new Set(filterWrites(writes, 'readNotifications').flatMap((write) => write.notificationIds));
  return [...collections.notifications.values()].filter(
    ({ id, kind, readAt }) => readAt === null && kind !== 'reminder' && !readIds.has(id),
  );
}

/** Returns the keys of the notifications that the server created at or after `since`, in epoch milliseconds. */
export function getKeysSince({ collections }: Pick<Snapshot, 'collections'>, since: number): Set<string> {
  const notifications = [...collections.notifications.values()];
  return new Set(notifications.filter(({ createdAt }) => Date.parse(createdAt) >= since).map(({ key }) => key));
}

function hasSameWallClock(instant: string, timeZone: string): boolean {
  const options = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  return new Date(instant).toLocaleTimeString('en-GB', options) === formatTime(instant);
}

/** The server words times in the centre's time zone, so the body names that zone when the phone's clock differs. */
export function getNotificationBody(
  { body, subjectId, createdAt }: Notification,
  { collections, account }: Pick<Snapshot, 'collections' | 'account'>,
): string {
  const timeZone = collections.accounts.get(account.id)?.timeZone;
  const instant = collections.appointments.get(subjectId ?? '')?.start ?? createdAt;
  if (!timeZone || !/\d\d:\d\d/.test(body) || hasSameWallClock(instant, timeZone)) return body;

  return `${body} (${timeZone.replace(/.*\//, '').replace(/_/g, ' ')} time)`;
}
