import { addDays, addMonths, formatLongDate, getDateParts, getMonthStart } from '../src/entities/dates';
import { getDayOfNextWeek, getEntry, getInstant, planAppointment, relaunchAt, swipe } from './support/calendarViews';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { waitForStoredCache, waitForStoredValue } from './support/storage';
import { createUser, type TestUser } from './support/users';

const monday = getDayOfNextWeek(0);
const tuesday = getDayOfNextWeek(1);

function getMonthTitle({ page }: Phone, day: string) {
  const { monthName, year } = getDateParts(day);
  return page.getByRole('button', { name: `${monthName} ${year}`, exact: true });
}

function getDayButton({ page }: Phone, day: string, today = monday) {
  return page.getByRole('button', { name: new RegExp(`^${formatLongDate(day, today)}`) });
}

let employee: TestUser;
let phone: Phone;

test.beforeEach(async ({ openPhone }) => {
  employee = await createUser('employee', 'Vera Lindner');
  await planAppointment(employee, tuesday, '10:00-11:30', { title: 'CAD practice', location: 'Room B 114' });
  phone = await openPhone(employee);
  await relaunchAt(phone, getInstant(monday, '09:00'));
  await expect(phone.page.getByText('Next, tomorrow')).toBeVisible();
});

test('a swipe shows the next month, and "Today" returns', async () => {
  await swipe(phone, 'left');
  await expect(getMonthTitle(phone, addMonths(monday, 1))).toBeVisible();

  await phone.page.getByRole('button', { name: 'Go to today' }).click();

  await expect(phone.page.getByRole('heading', { name: `Today · ${formatLongDate(monday, monday)}` })).toBeVisible();
});

test('a swipe with the preview’s mouse does not press the day under it', async () => {
  const { mouse } = phone.page;
  await mouse.move(300, 240);
  await mouse.down();
  await mouse.move(100, 240, { steps: 8 });
  await mouse.up();

  await expect(
    phone.page.getByRole('heading', { name: formatLongDate(getMonthStart(addMonths(monday, 1)), monday) }),
  ).toBeVisible();
});

test('a swipe over the list shows the next day', async () => {
  await swipe(phone, 'left', 600);

  await expect(getEntry(phone, 'CAD practice')).toBeVisible();
});

test('a swipe shows the previous week', async () => {
  await phone.page.getByRole('tab', { name: 'Week' }).click();

  await swipe(phone, 'right');

  await expect(getDayButton(phone, addDays(monday, -7))).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'No appointments' })).toBeVisible();
});

test('the week view is remembered after a restart', async () => {
  await phone.page.getByRole('tab', { name: 'Week' }).click();
  await expect(getEntry(phone, 'CAD practice')).toBeVisible();
  await waitForStoredValue(phone, /"week"/);

  await phone.launch();

  await expect(phone.page.getByRole('tab', { name: 'Week', selected: true })).toBeVisible();
});

test('the day list rolls over at midnight', async () => {
  await phone.page.clock.fastForward('15:00:30');

  await expect(phone.page.getByRole('heading', { name: `Today · ${formatLongDate(tuesday, tuesday)}` })).toBeVisible();
});

test('the week rolls over on Monday', async () => {
  await phone.page.getByRole('tab', { name: 'Week' }).click();
  const nextMonday = addDays(monday, 7);

  await phone.page.clock.fastForward(
    Date.parse(getInstant(nextMonday, '00:01')) - Date.parse(getInstant(monday, '09:00')),
  );

  await expect(getDayButton(phone, nextMonday, nextMonday)).toBeVisible();
});

test('a free slot of the week creates an appointment at that time', async () => {
  const { page } = phone;
  await page.getByRole('tab', { name: 'Week' }).click();

  await page.getByRole('button', { name: `Add at 11:30 on ${formatLongDate(tuesday, monday)}` }).click();
  await page.getByLabel('Title').fill('Soldering test');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getEntry(phone, 'Soldering test')).toHaveAccessibleName(
    new RegExp(`${formatLongDate(tuesday, monday)}, 11:30 – `),
  );
});

test('an offline launch shows the cached appointments', async () => {
  await waitForStoredCache(phone);
  await phone.goOffline();
  await phone.launch();

  await getDayButton(phone, tuesday).click();

  await expect(phone.page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getEntry(phone, 'CAD practice')).toBeVisible();
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('tapping 1 March lists 1 March', async () => {
    const { year } = getDateParts(addMonths(monday, 12));
    await planAppointment(employee, `${year}-03-01`, '15:00-16:00', { title: 'Safety exam' });
    await relaunchAt(phone, `${year}-03-10T12:00:00-05:00`);

    await phone.page.getByRole('button', { name: /^\w+ 1 March, 1 appointment/ }).click();

    await expect(phone.page.getByRole('heading', { name: /^\w+ 1 March$/ })).toBeVisible();
    await expect(getEntry(phone, 'Safety exam')).toHaveAccessibleName(/1 March, 09:00 – 10:00/);
  });
});
