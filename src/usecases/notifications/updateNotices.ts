import { listChatNotices } from '../../entities/chat/notices';
import { listGroupNotices } from '../../entities/groups/notices';
import { listNewsNotices } from '../../entities/news/notices';
import type { Notice } from '../../entities/notifications/notice';
import {
  APPOINTMENT_UPDATE_KINDS,
  getKeysSince,
  listUnreadNotifications,
} from '../../entities/notifications/notifications';
import { reconcileNotices } from '../../entities/notifications/reconcileNotices';
import { listServerNotices } from '../../entities/notifications/serverNotices';
import { getNotificationSettings } from '../../entities/notifications/settings';
import type { Snapshot } from '../../entities/snapshot';
import { enqueueWrite } from '../queue/enqueueWrite';
import { getSnapshot, type Session } from '../session/session';
import { submitNotice } from './submitNotice';

/** Tells the server which of the notifications that it would mail have reached the user. */
async function acknowledgeNotifications(session: Session, snapshot: Snapshot): Promise<void> {
  const { acknowledgedIds } = session.notificationLog.store.getState();
  const openIds = listUnreadNotifications(snapshot)
    .filter(({ kind, acknowledgedAt }) => APPOINTMENT_UPDATE_KINDS.includes(kind) && acknowledgedAt === null)
    .map(({ id }) => id);
  const notificationIds = openIds.filter((id) => !acknowledgedIds.includes(id));
  if (notificationIds.length === 0) return;

  await enqueueWrite(
    session,
    { kind: 'acknowledgeNotifications', notificationIds },
    { threadKey: 'notifications', label: null },
  );
  await session.notificationLog.setValue('acknowledgedIds', openIds);
}

/** Displays the notices other than reminders that have not alerted yet, and withdraws those that no longer apply. */
export async function updateNotices(session: Session, { hasPermission }: { hasPermission: boolean }): Promise<void> {
  const { pushGateway, appState } = session.clients;
  const snapshot = getSnapshot(session);
  const { disabledKinds } = getNotificationSettings(snapshot);
  const { notices: previousLog, startedAt } = session.notificationLog.store.getState();
  const threadNotices = [...listChatNotices(snapshot), ...listGroupNotices(snapshot), ...listNewsNotices(snapshot)];
  const recentKeys = getKeysSince(snapshot, startedAt ?? 0);

  function isSilent(notice: Notice): boolean {
    const isFromBeforeSignIn = previousLog === null && !recentKeys.has(notice.id);
    const isSubjectOpen = notice.link === session.currentLink || notice.listLink === session.currentLink;
    const isOnScreen = threadNotices.includes(notice) && appState.isActive() && isSubjectOpen;
    return !hasPermission || disabledKinds.includes(notice.kind) || isFromBeforeSignIn || isOnScreen;
  }

  const notices = [...listServerNotices(snapshot), ...threadNotices];
  const { cancelIds, display, log } = reconcileNotices(notices, previousLog ?? {}, isSilent);
  await pushGateway.cancelNotices(cancelIds);
  const results: boolean[] = [];
  for (const notice of display) results.push(await submitNotice(pushGateway.displayNotice(notice), notice.id, log));
  await session.notificationLog.setValue('notices', log);

  // When the user may have seen nothing, the server's e-mail must still go out.
  if (hasPermission && results.every(Boolean)) await acknowledgeNotifications(session, snapshot);
}
