import { createId } from '../../../src/entities/ids';
import type { Notice, Notification } from '../../../src/entities/notifications/notice';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  const id = createId();
  return {
    id,
    scopeId: createId(),
    key: `changed:${id}`,
    kind: 'changed',
    title: 'Changed: Maths',
    body: '10:00 → 11:00',
    link: null,
    subjectId: null,
    actorId: null,
    createdAt: new Date().toISOString(),
    acknowledgedAt: null,
    readAt: null,
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: createId(),
    contentKey: '1',
    kind: 'reminder',
    title: 'Maths',
    body: 'Today at 10:00',
    link: 'calendar',
    ...overrides,
  };
}
