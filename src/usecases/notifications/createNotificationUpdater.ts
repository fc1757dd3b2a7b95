import { shallow } from 'zustand/vanilla/shallow';

import { APPOINTMENT_WRITE_KINDS } from '../../entities/appointments/writes';
import { coalesceCalls } from '../../entities/coalesceCalls';
import { logError } from '../../entities/logError';
import type { Snapshot } from '../../entities/snapshot';
import { filterWrites } from '../../entities/writes';
import { getSnapshot, type Session } from '../session/session';
import { updateNotices } from './updateNotices';
import { updateReminders } from './updateReminders';

const CLOCK_RESOLUTION_MS = 10_000;

/** Lists what reminders depend on, so that a chat message does not make the phone reconcile its triggers. */
function listReminderInputs({ collections, writes, now }: Snapshot): unknown[] {
  const { accounts, appointments, notifications, reminderPreferences } = collections;
  const relevantWrites = filterWrites(writes, 'saveNotificationSettings', ...APPOINTMENT_WRITE_KINDS);
  return [
    accounts,
    appointments,
    notifications,
    reminderPreferences,
    Math.floor(now / CLOCK_RESOLUTION_MS),
    ...relevantWrites,
  ];
}

/** Returns `session.updateNotifications`. */
export function createNotificationUpdater(getSession: () => Session): () => Promise<void> {
  let lastReminderInputs: unknown[] | null = null;

  async function updateNotifications(session: Session): Promise<void> {
    const { notificationLog } = session;
    if (notificationLog.store.getState().startedAt === null) await notificationLog.setValue('startedAt', Date.now());

    const { pushGateway } = session.clients;
    const hasPermission = (await pushGateway.getPermission()) === 'granted';
    const isExact = await pushGateway.canScheduleExactTriggers();
    // During a sync from empty, a missing appointment is not a removed one.
    if (session.isClosed || session.cache.store.getState().syncedAt === null) return;

    await updateNotices(session, { hasPermission }).catch(logError);

    const reminderInputs = [hasPermission, isExact, ...listReminderInputs(getSnapshot(session))];
    if (shallow(reminderInputs, lastReminderInputs)) return;
    await updateReminders(session, { hasPermission, isExact, isLaunch: lastReminderInputs === null });
    lastReminderInputs = reminderInputs;
  }

  return coalesceCalls(() => updateNotifications(getSession()).catch(logError));
}
