import type { NotificationKind } from '../../src/entities/notifications/notice';
import type { Write } from '../../src/entities/writes';
import { type EnqueueOptions, enqueueWrite } from '../../src/usecases/queue/enqueueWrite';
import type { Session } from '../../src/usecases/session/session';

/** Returns a write to `PUT /notification-settings` that `kind` identifies, for tests of the queue itself. */
export function buildSettingsWrite(kind: NotificationKind = 'news'): Write {
  return { kind: 'saveNotificationSettings', settings: { disabledKinds: [kind], emailEnabled: true } };
}

export function queueSettingsWrite(session: Session, kind?: NotificationKind, options?: Partial<EnqueueOptions>) {
  return enqueueWrite(session, buildSettingsWrite(kind), { threadKey: 'settings', label: 'Settings', ...options });
}

export function listQueuedWrites(session: Session) {
  return session.queue.store.getState().writes;
}
