import type { Unsubscribe } from '../../clients/device';
import type { Notification } from '../../entities/notifications/notice';
import type { Session } from '../session/session';

/** The phone reports neither a changed time zone nor a trigger that is late. */
const CHECK_INTERVAL_MS = 60_000;
/** The first update schedules every trigger again, which must not delay the first frame. */
const FIRST_UPDATE_DELAY_MS = 500;

/** Updates notices and triggers after every change until the returned function is called. */
export function keepNotificationsCurrent(session: Session): Unsubscribe {
  const { cache, queue, socket, clients } = session;
  const update = (): void => void session.updateNotifications();

  function receiveNotification(notification: Notification): void {
    void cache.putEntities('notifications', [notification]);
    // A reminder comes with no other change, and a whole centre can receive one in the same second.
    if (notification.kind !== 'reminder') void session.synchronize();
  }

  socket.on('notification:new', receiveNotification);
  const firstUpdateTimer = setTimeout(update, FIRST_UPDATE_DELAY_MS);
  const checkTimer = setInterval(update, CHECK_INTERVAL_MS);
  const subscriptions = [
    cache.store.subscribe(update),
    queue.store.subscribe(update),
    clients.appState.subscribe(update),
  ];

  return () => {
    socket.off('notification:new', receiveNotification);
    clearTimeout(firstUpdateTimer);
    clearInterval(checkTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
