import type { Page } from '@playwright/test';

import { listMails } from './support/api';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('acceptance check 1: a wrong password shows an error and stays on Sign in', async ({ openPhone }) => {
  const user = await createUser('participant', 'Amira Yilmaz');
  const { page } = await openPhone();

  await submitSignIn(page, user.email, 'not the password');

  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the right password opens the tabs, also after a restart', async ({ openPhone }) => {
  const user = await createUser('participant', 'Amira Yilmaz');
  const phone = await openPhone();

  await submitSignIn(phone.page, user.email, user.password);
  await expect(phone.page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await phone.launch();

  await expect(phone.page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('a password reset signs this phone in and the other phone out', async ({ openPhone }) => {
  const user = await createUser('participant', 'Amira Yilmaz');
  const otherPhone = await openPhone(user);
  const { page } = await openPhone();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => listMails(user.email)).toHaveLength(1);
  const [mail] = await listMails(user.email);

  await page.getByLabel('Code', { exact: true }).fill(mail?.body.match(/\b[A-Z\d]{4}-?[A-Z\d]{4}\b/)?.[0] ?? '');
  await page.getByLabel('New password').fill('a new long password');
  await page.getByRole('button', { name: 'Set password' }).click();

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await expect(otherPhone.page.getByText('You were signed out. Please sign in again.')).toBeVisible();
});
