import type { Appointment } from '../src/entities/appointments/appointment';
import { addDays } from '../src/entities/dates';
import { getData } from './support/api';
import { getDayOfNextWeek, getInstant, planAppointment } from './support/calendarViews';
import { expect, test } from './support/fixtures';
import { waitForStoredCache } from './support/storage';
import { createUser, type TestUser } from './support/users';

const tuesday = getDayOfNextWeek(1);

let organizer: TestUser;
let invitee: TestUser;
let secondOccurrenceId: string;
let link: string;

async function listOccurrences(): Promise<Appointment[]> {
  const { upserts } = await getData(organizer.api.GET('/sync'));
  return upserts.appointments.sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

async function listResponses(): Promise<(string | undefined)[]> {
  return (await listOccurrences()).map(({ invitations }) => invitations[0]?.response);
}

test.beforeEach(async () => {
  organizer = await createUser('employee', 'Konrad Albrecht');
  invitee = await createUser('participant', 'Mila Petrova');
  const series = { intervalWeeks: 1, weekdays: [2], until: addDays(tuesday, 14) };
  await planAppointment(organizer, tuesday, '10:00-11:30', { title: 'CAD practice', inviteeIds: [invitee.id], series });
  secondOccurrenceId = (await listOccurrences())[1]?.id as string;
  link = `appointments/${secondOccurrenceId}`;
});

test('accepting this and following leaves the earlier occurrence unanswered', async ({ openPhone }) => {
  const { page } = await openPhone(invitee, { link });

  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await page.getByRole('button', { name: 'This and following 2 appointments' }).click();

  await expect.poll(listResponses).toEqual(['pending', 'accepted', 'accepted']);
});

test('a response given offline survives a restart and is sent after reconnecting', async ({ openPhone }) => {
  const phone = await openPhone(invitee, { link });
  const { page } = phone;
  await expect(page.getByText('1 pending')).toBeVisible();
  await phone.goOffline();
  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await page.getByRole('button', { name: 'This appointment' }).click();
  await expect(page.getByText('1 declined')).toBeVisible();

  await waitForStoredCache(phone);
  await phone.launch(undefined, { link });
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await phone.goOnline();

  await expect.poll(listResponses).toEqual(['pending', 'declined', 'pending']);
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
});

test('a cancellation reaches the invitee’s open screen with its reason', async ({ openPhone }) => {
  const inviteePhone = await openPhone(invitee, { link });
  const { page } = await openPhone(organizer, { link });

  await page.getByRole('button', { name: 'Cancel appointment' }).click();
  await page.getByRole('tab', { name: 'This and following' }).click();
  await page.getByLabel('Reason (optional)').fill('The lab is being rebuilt');
  await page.getByRole('button', { name: 'Cancel appointments' }).click();

  await expect(inviteePhone.page.getByText('The lab is being rebuilt', { exact: true })).toBeVisible();
  expect((await listOccurrences()).map(({ status }) => status)).toEqual(['scheduled', 'cancelled', 'cancelled']);
});

test('the history names who moved the appointment, from when to when', async ({ openPhone }) => {
  const day = addDays(tuesday, 7);
  const body = { start: getInstant(day, '11:00'), end: getInstant(day, '12:30') };
  await getData(organizer.api.PATCH('/appointments/{id}', { params: { path: { id: secondOccurrenceId } }, body }));
  const { page } = await openPhone(invitee, { link });

  await page.getByRole('button', { name: 'History' }).click();

  await expect(page.getByRole('dialog')).toContainText(/Konrad Albrecht.*10:00 – 11:30 → 11:00 – 12:30/);
});

test('an invitee’s own reminder offset is saved', async ({ openPhone }) => {
  const { page } = await openPhone(invitee, { link });

  await page.getByRole('button', { name: 'Reminder, 15 minutes before' }).click();
  await page.getByRole('radio', { name: '1 hour before' }).click();
  await page.getByRole('button', { name: 'This appointment' }).click();

  await expect(page.getByRole('button', { name: 'Reminder, 1 hour before' })).toBeVisible();
  await expect
    .poll(async () => (await getData(invitee.api.GET('/sync'))).upserts.reminderPreferences)
    .toMatchObject([{ id: secondOccurrenceId, reminderMinutes: 60 }]);
});
