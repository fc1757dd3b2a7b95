import type { Notification } from '../../entities/notifications/notice';
import { listUnreadNotifications } from '../../entities/notifications/notifications';
import { enqueueWrite } from '../queue/enqueueWrite';
import { getSnapshot, type Session } from '../session/session';

/** Marks the unread notifications that `isRead` selects as read, on every device of the user. */
export async function markNotificationsRead(
  session: Session,
  isRead: (notification: Notification) => boolean,
): Promise<void> {
  const notificationIds = listUnreadNotifications(getSnapshot(session))
    .filter(isRead)
    .map(({ id }) => id);
  if (notificationIds.length === 0) return;

  await enqueueWrite(
    session,
    { kind: 'readNotifications', notificationIds },
    { threadKey: 'notifications', label: null },
  );
}
