import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { createUser, signInSeededUser } from '../support/users';

test('list and settings', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'), { link: 'notifications' });
  const { page } = phone;
  await expect(page.getByRole('button', { name: /Changed: / }).first()).toBeVisible();
  await captureScene(phone, 'list');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await captureScene(phone, 'settings');

  await phone.setPermissions({ exactAlarms: 'blocked' });
  await phone.goOffline();
  await expect(page.getByText('Reminders may be late')).toBeVisible();
  await captureScene(phone, 'settings-offline-inexact');
});

test('empty list, permission and refused write', async ({ openPhone }) => {
  const phone = await openPhone(await createUser('participant', 'Noor Rahimi'), { link: 'notifications' });
  const { page } = phone;
  await expect(page.getByText('No notifications')).toBeVisible();
  await captureScene(phone, 'empty');

  await phone.setPermissions({ notifications: 'denied' });
  await expect(page.getByText('Never miss an appointment')).toBeVisible();
  await captureScene(phone, 'permission-explanation');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.route(`${apiUrl}/notification-settings`, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden' } }),
  );
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'News' }).click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScene(phone, 'settings-off-not-saved');

  await phone.openLink('profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScene(phone, 'sign-out-with-unsent-write');
});
