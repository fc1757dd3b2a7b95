import type { Notification } from '../../../src/entities/notifications/notice';
import { listServerNotices } from '../../../src/entities/notifications/serverNotices';
import { buildAppointment, buildInvitation } from '../../support/factories/appointments';
import { buildNotification } from '../../support/factories/notifications';
import { buildAccount } from '../../support/factories/people';
import { buildSnapshot } from '../../support/factories/sync';

/** `overrides` is ordered from oldest to newest, and all concern one appointment on 12 January. */
function listNotices(
  overrides: Partial<Notification>[],
  { timeZone = 'Europe/Berlin', now = '2027-01-11T09:30' } = {},
) {
  const account = buildAccount({ timeZone });
  const appointments = [buildAppointment({ id: 'cad', invitations: [buildInvitation(account.id)] })];
  const notifications = overrides.map((fields, index) =>
    buildNotification({ subjectId: 'cad', createdAt: `2027-01-11T09:0${index}`, ...fields }),
  );
  return listServerNotices(
    buildSnapshot({ account, now: Date.parse(now), upserts: { accounts: [account], appointments, notifications } }),
  );
}

test('an unanswered invitation can be answered from its notice', () => {
  expect(listNotices([{ kind: 'invitation' }])).toMatchObject([{ invitationAppointmentId: 'cad' }]);
});

test('a cancellation replaces the earlier notices of its appointment', () => {
  expect(listNotices([{ kind: 'invitation' }, { kind: 'changed' }, { kind: 'cancelled' }])).toMatchObject([
    { kind: 'cancelled' },
  ]);
});

test('a change of room does not hide an earlier change of time', () => {
  expect(listNotices([{ body: '10:00 → 11:00' }, { body: 'Room A → B' }])).toHaveLength(2);
});

test('a notification that was read has no notice', () => {
  expect(listNotices([{ readAt: '2027-01-11T09:10' }])).toEqual([]);
});

test('a change to an appointment that has ended has no notice', () => {
  expect(listNotices([{ kind: 'changed' }], { now: '2027-01-12T12:00' })).toEqual([]);
});

test("times name the centre's zone when the phone's offset differs", () => {
  expect(listNotices([{}], { timeZone: 'America/New_York' })).toMatchObject([
    { body: '10:00 → 11:00 (New York time)' },
  ]);
});

test('times name no zone when another zone has the same offset', () => {
  expect(listNotices([{}], { timeZone: 'Europe/Paris' })).toMatchObject([{ body: '10:00 → 11:00' }]);
});
