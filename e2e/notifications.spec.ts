import { getData } from './support/api';
import { getDayOfNextWeek, planAppointment } from './support/calendarViews';
import { expect, test } from './support/fixtures';
import { listAlertTitles, listTriggerIds } from './support/notifications';
import type { Phone } from './support/Phone';
import { createUser, type TestUser } from './support/users';

const MINUTE_MS = 60_000;
const REMINDER_DELAY_MS = 10_000;

async function listSyncedEntities(user: TestUser) {
  return (await getData(user.api.GET('/sync'))).upserts;
}

async function openSyncedPhone(openPhone: (user: TestUser) => Promise<Phone>, user: TestUser) {
  const phone = await openPhone(user);
  await expect(phone.page.getByText('No appointments', { exact: true })).toBeVisible();
  return phone;
}

test('a reminder fires offline, and not again after the reconnection', async ({ openPhone }) => {
  const organizer = await createUser('employee', 'Michael Okafor');
  const phone = await openSyncedPhone(openPhone, organizer);
  const startMs = Date.now() + 15 * MINUTE_MS + REMINDER_DELAY_MS;
  const [start = '', end = ''] = [startMs, startMs + 60 * MINUTE_MS].map((instant) => new Date(instant).toISOString());
  await getData(
    organizer.api.POST('/appointments', { body: { title: 'CAD practice', start, end, reminderMinutes: 15 } }),
  );
  await expect.poll(() => listTriggerIds(phone)).toHaveLength(1);
  const [triggerId] = await listTriggerIds(phone);

  await phone.goOffline();
  await expect(phone.notificationBanners).toContainText('Reminder: CAD practice', { timeout: 2 * REMINDER_DELAY_MS });
  await expect
    .poll(async () => (await listSyncedEntities(organizer)).notifications)
    .toMatchObject([{ key: triggerId }]);
  await phone.goOnline();
  // The test notification follows the server's reminder through the same path.
  await getData(organizer.api.POST('/notifications/test'));
  await expect(phone.notificationBanners).toContainText('Test notification');
  await phone.page.evaluate(() => window.phone.controls.runBackgroundFetch());

  expect(await listAlertTitles(phone)).toEqual(['Reminder: CAD practice', 'Test notification']);
});

test.describe('the notification of an invitation', () => {
  async function invite(openPhone: (user: TestUser) => Promise<Phone>) {
    const organizer = await createUser('employee', 'Michael Okafor');
    const participant = await createUser('participant', 'Amira Yilmaz');
    const phone = await openSyncedPhone(openPhone, participant);
    await planAppointment(organizer, getDayOfNextWeek(1), '10:00-11:30', {
      title: 'Job fair',
      inviteeIds: [participant.id],
    });
    return { participant, phone };
  }

  test('opens the appointment on a tap', async ({ openPhone }) => {
    const { phone } = await invite(openPhone);

    await phone.notificationBanners.getByText('Invitation: Job fair').click();

    await expect(phone.page.getByRole('heading', { name: 'Job fair' })).toBeVisible();
  });

  test('accepts with its action', async ({ openPhone }) => {
    const { participant, phone } = await invite(openPhone);

    await phone.notificationBanners.getByRole('button', { name: 'Accept' }).click();

    await expect
      .poll(async () => (await listSyncedEntities(participant)).appointments)
      .toMatchObject([{ invitations: [{ response: 'accepted' }] }]);
  });

  test('is acknowledged', async ({ openPhone }) => {
    const { participant } = await invite(openPhone);

    await expect
      .poll(async () => (await listSyncedEntities(participant)).notifications)
      .toMatchObject([{ acknowledgedAt: expect.any(String) }]);
  });

  test('is read on both phones after being read on one', async ({ openPhone }) => {
    const { participant, phone } = await invite(openPhone);
    const { page } = await openPhone(participant);
    await expect(phone.page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();

    await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await page.getByRole('button', { name: 'Mark all as read' }).click();

    await expect(phone.page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  });
});
