import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('the right password opens the tabs', async ({ openPhone }) => {
  const user = await createUser('participant', 'Amira Yilmaz');
  const { page } = await openPhone();

  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});
