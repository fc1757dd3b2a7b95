import { addDays, MINUTE_MS, toDayKey } from '../src/entities/dates';
import { getData } from './support/api';
import { AppointmentEditor } from './support/appointmentEditor';
import { getDayOfNextWeek, getEntry, getInstant, planAppointment } from './support/calendarViews';
import { selectDay } from './support/calendarDays';
import { expect, test } from './support/fixtures';
import { listAlertTitles } from './support/notifications';
import { createUser, type TestUser } from './support/users';

const tomorrow = addDays(toDayKey(Date.now()), 1);

let organizer: TestUser;

async function listSyncedEntities(user: TestUser) {
  return (await getData(user.api.GET('/sync'))).upserts;
}

test.beforeEach(async () => {
  organizer = await createUser('employee', 'Michael Okafor');
});

test('a new invitation appears in the participant’s calendar with a push', async ({ openPhone }) => {
  const participantPhone = await openPhone(await createUser('participant', 'Ines Quintero'));
  await selectDay(participantPhone, tomorrow);
  await expect(participantPhone.page.getByText('No appointments', { exact: true })).toBeVisible();
  const editor = new AppointmentEditor((await openPhone(organizer)).page);

  await editor.getButton('New appointment').click();
  await editor.fillField('Title', 'Soldering test');
  await editor.setDate('Start', tomorrow);
  await editor.setTime('Start', '10:00');
  await editor.fillField('Location', 'Workshop 2');
  await editor.addInvitees('Ines Quintero');
  await editor.pressSave();

  await expect(getEntry(participantPhone, 'Soldering test')).toHaveAccessibleName(
    /10:00 – 11:00, Workshop 2, .*Okafor/,
  );
  await expect.poll(() => listAlertTitles(participantPhone)).toEqual(['Invitation: Soldering test']);
});

test('a move shows as changed, sends a "Changed" push and raises the version to 2', async ({ openPhone }) => {
  const participant = await createUser('participant', 'Amira Yilmaz');
  const fields = { title: 'Soldering test', inviteeIds: [participant.id] };
  const { id } = await planAppointment(organizer, tomorrow, '10:00-11:00', fields);
  const participantPhone = await openPhone(participant);
  await selectDay(participantPhone, tomorrow);
  const editor = new AppointmentEditor((await openPhone(organizer, { link: `appointments/${id}` })).page);

  await editor.getButton('Edit').click();
  await editor.setTime('Start', '11:00');
  await editor.pressSave();

  await expect(getEntry(participantPhone, 'Soldering test, Changed')).toHaveAccessibleName(/11:00 – 12:00/);
  await expect
    .poll(async () => (await participantPhone.listNotifications()).at(-1))
    .toMatchObject({ title: 'Changed: Soldering test', body: expect.stringContaining('10:00 → 11:00') });
  expect((await listSyncedEntities(participant)).appointments).toMatchObject([{ status: 'changed', version: 2 }]);
});

test('an end before the start blocks saving', async ({ openPhone }) => {
  const { page } = await openPhone(organizer);
  const editor = new AppointmentEditor(page);
  await editor.getButton('New appointment').click();
  await editor.fillField('Title', 'Soldering test');
  await editor.setDate('End', addDays(tomorrow, -2));

  await editor.pressSave();

  await expect(page.getByText('End must be after start')).toBeVisible();
  expect((await listSyncedEntities(organizer)).appointments).toEqual([]);
});

test('a reminder arrives 15 minutes before the start, and not for an invitee who declined', async ({ openPhone }) => {
  const attending = await createUser('participant', 'Amira Yilmaz');
  const declining = await createUser('participant', 'Jonas Novak');
  const [attendingPhone, decliningPhone] = [await openPhone(attending), await openPhone(declining)];
  const dueMs = Date.now() + 15_000;
  const body = {
    title: 'Safety exam',
    start: new Date(dueMs + 15 * MINUTE_MS).toISOString(),
    end: new Date(dueMs + 60 * MINUTE_MS).toISOString(),
    reminderMinutes: 15,
    inviteeIds: [attending.id, declining.id],
  };
  const params = { path: { id: (await getData(organizer.api.POST('/appointments', { body }))).id } };
  await getData(declining.api.POST('/appointments/{id}/response', { params, body: { response: 'declined' } }));

  await expect.poll(() => listAlertTitles(attendingPhone), { timeout: 30_000 }).toContain('Reminder: Safety exam');

  expect(Date.now()).toBeGreaterThanOrEqual(dueMs);
  // Once the server has sent its own reminder and a later notification has arrived, nothing else is on its way.
  await expect
    .poll(async () => (await listSyncedEntities(attending)).notifications.map(({ kind }) => kind))
    .toContain('reminder');
  await getData(declining.api.POST('/notifications/test'));
  await expect.poll(() => listAlertTitles(decliningPhone)).toContain('Test notification');
  expect(await listAlertTitles(decliningPhone)).not.toContain('Reminder: Safety exam');
});

test('an appointment saved offline is pending and reaches the server after reconnecting', async ({ openPhone }) => {
  const phone = await openPhone(organizer);
  const editor = new AppointmentEditor(phone.page);
  await editor.getButton('New appointment').click();
  await editor.fillField('Title', 'Soldering test');
  await phone.goOffline();
  await editor.pressSave();
  await expect(getEntry(phone, 'Soldering test, Pending')).toBeVisible();

  await phone.goOnline();

  await expect.poll(async () => (await listSyncedEntities(organizer)).appointments).toHaveLength(1);
});

test('after a conflict, saving again keeps both devices’ changes', async ({ openPhone }) => {
  const day = getDayOfNextWeek(1);
  const { id } = await planAppointment(organizer, day, '10:00-11:00', { title: 'CAD practice', location: 'A 201' });
  const { page } = await openPhone(organizer, { link: `appointments/${id}` });
  const editor = new AppointmentEditor(page);
  await editor.getButton('Edit').click();
  await editor.setTime('Start', '11:00');
  await getData(organizer.api.PATCH('/appointments/{id}', { params: { path: { id } }, body: { location: 'B 114' } }));
  await editor.pressSave();
  await expect(page.getByText('Location: B 114')).toBeVisible();

  await editor.pressSave();

  await expect(page.getByText('Appointment saved')).toBeVisible();
  const [saved] = (await listSyncedEntities(organizer)).appointments;
  expect([saved?.location, Date.parse(saved?.start ?? '')]).toEqual(['B 114', Date.parse(getInstant(day, '11:00'))]);
});

test('a series saved offline can be cancelled as a whole before it is sent', async ({ openPhone }) => {
  const phone = await openPhone(organizer);
  const editor = new AppointmentEditor(phone.page);
  await editor.getButton('New appointment').click();
  await editor.fillField('Title', 'Soldering test');
  await editor.setDate('Start', tomorrow);
  await editor.repeatWeekly({ extraWeekdays: [], until: addDays(tomorrow, 7) });
  await phone.goOffline();
  await editor.pressSave();
  await getEntry(phone, 'Soldering test, Pending').click();

  await editor.getButton('Cancel appointment').click();
  await phone.page.getByRole('tab', { name: 'This and following' }).click();
  await editor.getButton('Cancel appointments').click();
  await phone.goOnline();

  await expect
    .poll(async () => (await listSyncedEntities(organizer)).appointments.map(({ status }) => status))
    .toEqual(['cancelled', 'cancelled']);
});
