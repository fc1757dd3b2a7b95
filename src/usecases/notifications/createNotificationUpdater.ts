import { coalesceCalls } from '../../entities/coalesceCalls';
import { logError } from '../../entities/logError';
import type { Session } from '../session/session';
import { updateNotices } from './updateNotices';
import { updateReminders } from './updateReminders';

/** Returns `session.updateNotifications`. */
export function createNotificationUpdater(getSession: () => Session): () => Promise<void> {
  let isLaunch = true;

  async function updateNotifications(session: Session): Promise<void> {
    const hasPermission = (await session.clients.pushGateway.getPermission()) === 'granted';
    // During a sync from empty, a missing appointment is not a removed one.
    if (session.isClosed || session.cache.store.getState().syncedAt === null) return;

    await updateNotices(session, { hasPermission }).catch(logError);
    await updateReminders(session, { hasPermission, isLaunch });
    isLaunch = false;
  }

  return coalesceCalls(() => updateNotifications(getSession()).catch(logError));
}
