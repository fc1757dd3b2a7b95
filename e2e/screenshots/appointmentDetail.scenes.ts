import { randomUUID } from 'node:crypto';

import type { Appointment } from '../../src/entities/appointments/appointment';
import { getData } from '../support/api';
import { getDayOfNextWeek, planAppointment } from '../support/calendarViews';
import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { createUser, signInSeededUser, type TestUser } from '../support/users';

/** Returns the deep link of the user's earliest future appointment that `isMatch` accepts. */
async function findLink(user: TestUser, isMatch: (appointment: Appointment) => boolean): Promise<string> {
  const { upserts } = await getData(user.api.GET('/sync'));
  const [appointment] = upserts.appointments
    .filter((candidate) => Date.parse(candidate.start) > Date.now() && isMatch(candidate))
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  if (!appointment) throw new Error(`The seed has no matching appointment for ${user.displayName}`);
  return `appointments/${appointment.id}`;
}

test('an invitee’s changed and cancelled appointments', async ({ openPhone }) => {
  const participant = await signInSeededUser('participant');
  const phone = await openPhone(participant, {
    link: await findLink(participant, ({ status }) => status === 'changed'),
  });
  const { page } = phone;
  await expect(page.getByText(/^Changed \w+/)).toBeVisible();
  await expect(phone.notificationBanners).toHaveCount(0);
  await captureScene(phone, 'changed');

  for (const [buttonName, sceneName] of [
    ['History', 'history'],
    ['Reminder, ', 'reminder'],
    ['Decline', 'series-scope'],
  ] as const) {
    await page.getByRole('button', { name: new RegExp(`^${buttonName}`) }).click();
    await captureScene(phone, sceneName);
    await page.keyboard.press('Escape');
  }

  await phone.openLink(await findLink(participant, ({ status }) => status === 'cancelled'));
  await expect(page.getByText(/^Cancelled \w+/)).toBeVisible();
  await captureScene(phone, 'cancelled');

  await phone.openLink(`appointments/${randomUUID()}`);
  await expect(page.getByText('This is no longer available')).toBeVisible();
  await captureScene(phone, 'unavailable');
});

test('the organiser’s actions', async ({ openPhone }) => {
  const employee = await signInSeededUser('employee');
  const link = await findLink(
    employee,
    ({ organizerId, seriesId }) => organizerId === employee.id && seriesId !== null,
  );
  const phone = await openPhone(employee, { link });
  await expect(phone.page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await expect(phone.notificationBanners).toHaveCount(0);
  await captureScene(phone, 'organizer');
  await phone.page.getByRole('button', { name: 'Cancel appointment' }).click();
  await captureScene(phone, 'cancellation');
});

test('an invitation with a clash, answered offline and then refused', async ({ openPhone }) => {
  const organizer = await createUser('employee', 'Helga Winterberg');
  const invitee = await createUser('participant', 'Luca Ferrante');
  const [day, inviteeIds] = [getDayOfNextWeek(2), [invitee.id]];
  await planAppointment(organizer, day, '09:00-10:30', { title: 'Technical drawing', inviteeIds });
  const { id } = await planAppointment(organizer, day, '10:00-11:00', {
    title: 'Placement interview',
    online: true,
    inviteeIds,
  });
  const phone = await openPhone(invitee, { link: `appointments/${id}` });
  const { page } = phone;
  await expect(page.getByText('Clashes with another appointment')).toBeVisible();
  await expect(phone.notificationBanners).toHaveCount(0);
  await captureScene(phone, 'clash');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Accept' }).click();
  await captureScene(phone, 'pending');

  await page.route(`${apiUrl}/appointments/*/response`, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden' } }),
  );
  await phone.goOnline();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureScene(phone, 'failed');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScene(phone, 'failed-on-calendar');
});
