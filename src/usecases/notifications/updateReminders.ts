import { getKeysSince } from '../../entities/notifications/notifications';
import { reconcileReminders } from '../../entities/notifications/reconcileReminders';
import { listReminders } from '../../entities/notifications/reminders';
import { getSnapshot, type Session } from '../session/session';
import { submitNotice } from './submitNotice';

/** Makes the operating system's triggers match the cache and the queue, and displays the reminders that are due. */
export async function updateReminders(
  session: Session,
  options: { hasPermission: boolean; isExact: boolean; isLaunch: boolean },
): Promise<void> {
  const { pushGateway } = session.clients;
  const pendingTriggers = await pushGateway.listTriggers();
  const snapshot = getSnapshot(session);
  const { reminders: previousLog, startedAt } = session.notificationLog.store.getState();

  const { cancelIds, display, schedule, log } = reconcileReminders({
    reminders: options.hasPermission ? listReminders(snapshot) : [],
    pendingTriggers,
    log: previousLog,
    sentIds: getKeysSince(snapshot, startedAt ?? 0),
    isExact: options.isExact,
    isLaunch: options.isLaunch,
    now: snapshot.now,
  });

  await pushGateway.cancelNotices(cancelIds);
  for (const notice of display) await submitNotice(pushGateway.displayNotice(notice), notice.id, log);
  for (const trigger of schedule) await submitNotice(pushGateway.scheduleTrigger(trigger), trigger.notice.id, log);
  await session.notificationLog.setValue('reminders', log);
}
