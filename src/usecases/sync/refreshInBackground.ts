import { flushWriteQueue } from '../queue/flushWriteQueue';
import type { Session } from '../session/session';

/** Sends the queue, syncs and updates the notifications. The operating system may suspend the app once it resolves. */
export async function refreshInBackground(session: Session): Promise<void> {
  // The queue runs beside the sync, because an upload could use up the time that the system grants.
  const flushing = flushWriteQueue(session);
  await session.synchronize();
  await session.updateNotifications();
  await flushing;
  // Sends the acknowledgements.
  await flushWriteQueue(session);
}
