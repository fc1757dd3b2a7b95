import { countCalendarBadge } from '../../../src/entities/appointments/badge';
import type { Upserts } from '../../../src/entities/collections';
import type { QueuedWrite } from '../../../src/entities/writes';
import { buildAppointment, buildInvitation, buildSeries } from '../../support/factories/appointments';
import { buildNotification } from '../../support/factories/notifications';
import { buildAccount } from '../../support/factories/people';
import { buildQueuedWrite, buildSnapshot } from '../../support/factories/sync';

const account = buildAccount();
const invitations = [buildInvitation(account.id)];
const unanswered = buildAppointment({ invitations });

function countBadge(upserts: Upserts, writes: QueuedWrite[] = []): number {
  return countCalendarBadge(buildSnapshot({ upserts, writes, account, now: Date.parse('2027-01-11T09:00') }));
}

test('each unanswered future invitation counts', () => {
  expect(countBadge({ appointments: [unanswered, buildAppointment({ invitations })] })).toBe(2);
});

test.each([
  ['past', { start: '2027-01-08T10:00', end: '2027-01-08T11:00' }],
  ['cancelled', { status: 'cancelled' as const }],
  ['declined', { invitations: [buildInvitation(account.id, 'declined')] }],
])('a %s invitation does not count', (_, overrides) => {
  expect(countBadge({ appointments: [{ ...unanswered, ...overrides }] })).toBe(0);
});

test('an unanswered series counts once', () => {
  expect(countBadge({ appointments: buildSeries(['2027-01-12', '2027-01-19'], { invitations }) })).toBe(1);
});

test('a queued response clears the count', () => {
  const write = buildQueuedWrite({
    kind: 'respondToAppointment',
    response: 'accepted',
    appointmentId: unanswered.id,
    scope: 'single',
  });

  expect(countBadge({ appointments: [unanswered] }, [write])).toBe(0);
});

test('an unread change counts and a read one does not', () => {
  expect(countBadge({ notifications: [buildNotification(), buildNotification({ readAt: '2027-01-11T08:00' })] })).toBe(
    1,
  );
});

test('an unread reminder does not count', () => {
  expect(countBadge({ notifications: [buildNotification({ kind: 'reminder' })] })).toBe(0);
});

test('an appointment that is unanswered and changed counts once', () => {
  expect(
    countBadge({ appointments: [unanswered], notifications: [buildNotification({ subjectId: unanswered.id })] }),
  ).toBe(1);
});
