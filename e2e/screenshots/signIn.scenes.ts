import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';

test('sign in', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await expect(signInButton).toBeVisible();
  await captureScene(phone, 'sign-in');

  await page.getByLabel('E-mail').fill('amira.yilmaz@example.org');
  await page.getByLabel('Password', { exact: true }).fill('not-the-password');
  await signInButton.click();
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await captureScene(phone, 'wrong-password');

  await phone.goOffline();
  await signInButton.click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScene(phone, 'no-connection');
});

test('password reset', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByLabel('E-mail').fill('amira.yilmaz@example.org');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScene(phone, 'request-code');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill('ABCD-2345');
  await page.getByLabel('New password').fill('a-new-password');
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page.getByText('This code is wrong or has expired')).toBeVisible();
  await captureScene(phone, 'wrong-code');
});
