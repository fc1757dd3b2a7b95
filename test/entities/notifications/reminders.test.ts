import { listReminders } from '../../../src/entities/notifications/reminders';
import { buildAppointment, buildInvitation } from '../../support/factories/appointments';
import { buildAccount } from '../../support/factories/people';
import { buildQueuedWrite, buildSnapshot } from '../../support/factories/sync';

const account = buildAccount();
const now = Date.parse('2027-01-11T09:00');
const appointment = buildAppointment({ id: 'cad', invitations: [buildInvitation(account.id)] });

test("a reminder has the server's key and names the time and the place", () => {
  const reminders = listReminders(buildSnapshot({ account, now, upserts: { appointments: [appointment] } }));

  expect(reminders).toMatchObject([
    {
      timestamp: Date.parse('2027-01-12T09:45'),
      notice: {
        id: 'reminder:cad:1799744400:15',
        title: 'Reminder: CAD practice',
        body: 'Tue 12 Jan, 10:00 – 11:30 · Room B 114',
        link: 'appointments/cad',
      },
    },
  ]);
});

test("the user's own offset replaces the organiser's", () => {
  const reminderPreferences = [{ id: 'cad', scopeId: account.id, reminderMinutes: 60 }];

  const reminders = listReminders(
    buildSnapshot({ account, now, upserts: { appointments: [appointment], reminderPreferences } }),
  );

  expect(reminders).toMatchObject([{ timestamp: Date.parse('2027-01-12T09:00') }]);
});

test('a decline that is still queued removes the reminder', () => {
  const writes = [
    buildQueuedWrite({ kind: 'respondToAppointment', appointmentId: 'cad', response: 'declined', scope: 'single' }),
  ];

  expect(listReminders(buildSnapshot({ account, now, writes, upserts: { appointments: [appointment] } }))).toEqual([]);
});

test('switching reminders off removes them', () => {
  const accounts = [
    buildAccount({ id: account.id, notificationSettings: { disabledKinds: ['reminder'], emailEnabled: true } }),
  ];

  expect(listReminders(buildSnapshot({ account, now, upserts: { accounts, appointments: [appointment] } }))).toEqual(
    [],
  );
});
