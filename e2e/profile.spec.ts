import { readFile } from 'node:fs/promises';

import { pressSheetButton } from './support/administration';
import { createApi, getData } from './support/api';
import { expect, test } from './support/fixtures';
import { attachImages, createImageFile } from './support/images';
import { createUser } from './support/users';

test('a photo is added and removed', async ({ openPhone }) => {
  const phone = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: 'profile' });
  const { page } = phone;

  await attachImages(phone, 'Add photo', [createImageFile('HEIF')]);
  await expect(page.getByRole('button', { name: 'Change photo' }).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await page.getByRole('button', { name: 'Change photo' }).click();
  await pressSheetButton(phone, 'Remove photo');

  await expect(page.getByText('Add photo')).toBeVisible();
});

test('a password of 100 bytes signs in, and changing it signs only the other phone out', async ({ openPhone }) => {
  const user = await createUser('participant', 'Amira Yilmaz');
  const session = await getData(
    createApi().POST('/auth/login', { body: { email: user.email, password: user.password } }),
  );
  const otherPhone = await openPhone({ ...user, session });
  const { page } = await openPhone(user, { link: 'profile' });
  const newPassword = 'p'.repeat(100);

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(user.password);
  await page.getByLabel('New password').fill(newPassword);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await otherPhone.page.getByLabel('E-mail').fill(user.email);
  await otherPhone.page.getByLabel('Password', { exact: true }).fill(newPassword);
  await otherPhone.page.getByRole('button', { name: 'Sign in' }).click();
  await expect(otherPhone.page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('"Download my data" saves a zip file', async ({ openPhone }) => {
  const phone = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: 'profile' });
  const downloadEvent = phone.page.waitForEvent('download');

  await phone.page.getByRole('button', { name: 'Download my data' }).click();
  await pressSheetButton(phone, 'Download');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^skillyard-data-[\d-]{10}\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*account\.json/s);
});
