import { pressSheetButton } from '../support/administration';
import { getData } from '../support/api';
import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { attachImages, createImageFile } from '../support/images';
import { createUser, signInSeededUser } from '../support/users';

test('profile and its sheets', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'), { link: 'profile' });
  const { page } = phone;
  await expect(page.getByText('Add photo')).toBeVisible();
  await captureScene(phone, 'profile');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScene(phone, 'appearance');
  await page.getByRole('radio', { name: 'System' }).click();

  await page.getByRole('button', { name: 'Download my data' }).click();
  await captureScene(phone, 'download');
  await pressSheetButton(phone, 'Cancel');

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await captureScene(phone, 'deletion-confirmation');
  await pressSheetButton(phone, 'Keep my data');

  await phone.setPermissions({ notifications: 'blocked' });
  await phone.goOffline();
  await expect(page.getByText('These need a connection.')).toBeVisible();
  await captureScene(phone, 'offline-notifications-off');
});

test('change password', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('admin'), { link: 'profile' });
  const { page } = phone;
  await expect(page.getByRole('button', { name: /^Admin, \d+ deletion/ })).toBeVisible();
  await captureScene(phone, 'administrator');

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not-my-password');
  await page.getByLabel('New password').fill('a-new-password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await captureScene(phone, 'change-password-wrong');
});

test('photo and deletion request', async ({ openPhone }) => {
  const user = await createUser('employee', 'Maximiliane Alexandra von Hohenzollern-Sigmaringen-Oberndorf');
  const phone = await openPhone(user, { link: 'profile' });
  const { page } = phone;
  await attachImages(phone, 'Add photo', [createImageFile('GIF')]);
  await expect(page.getByText('Unsupported image')).toBeVisible();
  await captureScene(phone, 'photo-refused');

  await attachImages(phone, 'Add photo', [createImageFile('JPEG')]);
  await page.getByRole('button', { name: 'Change photo' }).click();
  await captureScene(phone, 'photo-actions');
  await page.mouse.click(10, 100);

  const request = await getData(user.api.POST('/deletion-requests'));
  await page.getByText('Data deletion requested').scrollIntoViewIfNeeded();
  await captureScene(phone, 'deletion-requested');

  const { api } = await signInSeededUser('admin');
  const body = { state: 'rejected', reason: 'Your contract runs until 31 March. Please ask again then.' } as const;
  await getData(api.PATCH('/deletion-requests/{request_id}', { params: { path: { request_id: request.id } }, body }));
  await page.getByText(body.reason).scrollIntoViewIfNeeded();
  await expect(phone.notificationBanners).toBeHidden({ timeout: 15_000 });
  await captureScene(phone, 'deletion-rejected');
});
