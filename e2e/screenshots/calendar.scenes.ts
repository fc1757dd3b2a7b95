import { addDays, formatLongDate, getWeekStart, isWeekend, toDayKey } from '../../src/entities/dates';
import { getData } from '../support/api';
import { getDayOfNextWeek, getEntry, getInstant, planAppointment, relaunchAt } from '../support/calendarViews';
import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { createUser, signInSeededUser } from '../support/users';

const today = toDayKey(Date.now());
const workingDay = isWeekend(today) ? getDayOfNextWeek(0) : today;

test('a participant’s month and week', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'));
  await relaunchAt(phone, getInstant(workingDay, '10:11'));
  await expect(phone.page.getByText(/^(Now|Next, )/)).toBeVisible();
  await expect(phone.notificationBanners).toHaveCount(0);
  await captureScene(phone, 'month');

  await phone.page.getByRole('tab', { name: 'Week' }).click();
  await captureScene(phone, 'week');

  await phone.page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  await captureScene(phone, 'month-picker');
  await phone.page.getByRole('button', { name: /^September/ }).click();
  await phone.page.getByRole('tab', { name: 'Month' }).click();
  await captureScene(phone, 'other-month');
});

test('an employee’s empty day while offline', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('employee'));
  await expect(phone.page.getByText(/^(Now|Next, )/)).toBeVisible();
  const saturday = formatLongDate(addDays(getWeekStart(today), 5), today);
  await getEntry(phone, saturday).click();
  await phone.goOffline();
  await expect(phone.notificationBanners).toHaveCount(0);
  await captureScene(phone, 'empty-day-offline');
});

test('first load and an empty calendar', async ({ openPhone }) => {
  const phone = await openPhone();
  // The handler never answers, so the first sync stays pending.
  await phone.page.route(`${apiUrl}/sync*`, () => undefined);
  await phone.launch(await createUser('employee', 'Nora Feldmann'));
  await captureScene(phone, 'month-loading');
  await phone.page.getByRole('tab', { name: 'Week' }).click();
  await captureScene(phone, 'week-loading');

  await phone.page.unrouteAll();
  await phone.goOffline();
  await phone.launch();
  await expect(phone.page.getByText('Your calendar did not load')).toBeVisible();
  await captureScene(phone, 'load-failed');

  await phone.goOnline();
  await expect(phone.page.getByRole('heading', { name: 'No appointments' })).toBeVisible();
  await captureScene(phone, 'week-empty');
});

test('a crowded week with long and overlapping appointments', async ({ openPhone }) => {
  const organizer = await createUser('employee', 'Maximiliane von Hohenstein-Wittgenstein');
  const invitee = await createUser('participant', 'Tariq Benali');
  const inviteeIds = [invitee.id];
  const tuesday = getDayOfNextWeek(1);
  const planAccepted = async (...[day, times, fields]: [string, string, Parameters<typeof planAppointment>[3]]) => {
    const { id } = await planAppointment(organizer, day, times, { ...fields, inviteeIds });
    await getData(
      invitee.api.POST('/appointments/{id}/response', { params: { path: { id } }, body: { response: 'accepted' } }),
    );
  };
  await planAccepted(tuesday, '09:00-12:00', {
    title:
      'Preparation for the intermediate examination in electrical installation, measurement and control technology, part two',
    location: 'Main building, second floor, examination room 2.14',
  });
  await planAccepted(tuesday, '10:00-11:00', { title: 'Counselling', online: true });
  await planAccepted(tuesday, '13:00-13:15', { title: 'Locker key', location: 'Office' });
  await planAccepted(getDayOfNextWeek(5), '10:00-14:00', { title: 'Open day', location: 'Foyer' });
  await planAppointment(organizer, tuesday, '14:00-15:30', { title: 'Forklift licence', location: 'Yard', inviteeIds });
  for (const [title, start, end] of [
    ['Night shift', getInstant(tuesday, '22:00'), getInstant(addDays(tuesday, 1), '06:00')],
    ['Trade fair', getInstant(addDays(tuesday, 2), '08:00'), getInstant(addDays(tuesday, 3), '17:00')],
  ] as const) {
    await getData(organizer.api.POST('/appointments', { body: { title, start, end, inviteeIds } }));
  }

  const phone = await openPhone(invitee);
  await expect(phone.page.getByText(/^Next, /)).toBeVisible();
  await relaunchAt(phone, getInstant(tuesday, '09:47'));
  await expect(getEntry(phone, 'Counselling')).toBeVisible();
  await phone.page
    .getByRole('heading', { name: /^Today/ })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScene(phone, 'month-long-content');
  await phone.page.getByRole('tab', { name: 'Week' }).click();
  await captureScene(phone, 'week-crowded');
});
