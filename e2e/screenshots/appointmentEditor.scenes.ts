import { addDays } from '../../src/entities/dates';
import { getData } from '../support/api';
import { AppointmentEditor } from '../support/appointmentEditor';
import { getDayOfNextWeek, planAppointment } from '../support/calendarViews';
import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { createUser, signInSeededUser } from '../support/users';

const nextWednesday = getDayOfNextWeek(2);

test('a new appointment and its pickers', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('Michael Okafor'));
  const { page } = phone;
  const editor = new AppointmentEditor(page);
  await editor.getButton('New appointment').click();
  await captureScene(phone, 'empty');

  await editor.fillField('Title', 'Soldering test');
  await editor.fillField('Location', 'Workshop 2');
  await editor.setDate('Start', nextWednesday);
  await editor.setTime('Start', '10:00');
  await editor.setTime('End', '11:30');
  await editor.addInvitees('Electronics 26', 'Sara Lindqvist');
  await expect(editor.getButton('Show')).toBeVisible();
  await captureScene(phone, 'filled');

  const sheetButtons = {
    clashes: 'Show',
    date: /^Start date/,
    time: /^End time/,
    invitees: /^Invitees/,
    reminder: /^Reminder/,
    discard: 'Cancel',
  };
  for (const [sceneName, buttonName] of Object.entries(sheetButtons)) {
    await editor.getButton(buttonName).click();
    await captureScene(phone, sceneName);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await editor.getButton(/^Repeat/).click();
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await captureScene(phone, 'repeat');
  await editor.closeSheet();

  await editor.getButton(/^Reminder/).click();
  await page.getByRole('radio', { name: 'Another time' }).click();
  await page.getByRole('textbox', { name: 'Minutes before the start' }).fill('2000');
  await editor.getButton('Done').click();
  await captureScene(phone, 'custom-reminder');
});

test('errors, long content and offline', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('Michael Okafor'));
  const editor = new AppointmentEditor(phone.page);
  await editor.getButton('New appointment').click();
  await editor.setTime('Start', '10:00');
  await editor.setTime('End', '09:00');
  await editor.pressSave();
  await captureScene(phone, 'invalid');

  await editor.setTime('End', '11:00');
  await editor.fillField(
    'Title',
    'Final practical assessment for the module on programmable logic controllers and safety',
  );
  await editor.repeatWeekly({ extraWeekdays: [], until: addDays(nextWednesday, 84) });
  await phone.goOffline();
  await editor.addInvitees('Amira', 'Jonas', 'Priya', 'Mateo', 'Fatima', 'Oksana', 'Tomasz');
  await captureScene(phone, 'offline');
});

test('editing a series', async ({ openPhone }) => {
  const organizer = await createUser('employee', 'Nadia Farouk');
  const { id } = await planAppointment(organizer, nextWednesday, '10:00-11:30', {
    title: 'CAD practice',
    location: 'Room A 201',
    series: { intervalWeeks: 1, weekdays: [3], until: addDays(nextWednesday, 56) },
  });
  const phone = await openPhone(organizer, { link: `appointments/${id}` });
  const editor = new AppointmentEditor(phone.page);
  await editor.getButton('Edit').click();
  await editor.setTime('Start', '11:00');
  await getData(organizer.api.PATCH('/appointments/{id}', { params: { path: { id } }, body: { location: 'B 114' } }));
  await editor.pressSave();
  await captureScene(phone, 'scope');

  await editor.getButton('This appointment').click();
  await expect(phone.page.getByText('Changed on another device', { exact: true })).toBeVisible();
  await captureScene(phone, 'conflict');

  await phone.page.route(`${apiUrl}/appointments/${id}`, (route) =>
    route.fulfill({ status: 409, json: { code: 'appointment_cancelled' } }),
  );
  await editor.pressSave();
  await editor.getButton('This appointment').click();
  await expect(phone.page.getByText('Not saved', { exact: true })).toBeVisible();
  await captureScene(phone, 'refused');
});
