import { createApi, getData } from './support/api';
import { expect, test } from './support/fixtures';
import { createUser, type TestUser } from './support/users';

test.use({ viewport: { width: 1280, height: 900 } });

function getPreviewPath(user: TestUser): string {
  return `/?${new URLSearchParams({ session: JSON.stringify(user.session) })}`;
}

test('a second tab does not share the session of the first', async ({ page, context }) => {
  await page.goto(getPreviewPath(await createUser('participant', 'Amira Yilmaz')));
  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Calendar' })).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.frameLocator('iframe').getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the offline switch disconnects the phone', async ({ page }) => {
  const screen = page.frameLocator('iframe');
  await page.goto('/');

  await page.getByRole('switch', { name: 'Offline' }).check();
  await screen.getByLabel('E-mail').fill('amira@example.org');
  await screen.getByLabel('Password', { exact: true }).fill('any password');
  await screen.getByRole('button', { name: 'Sign in' }).click();

  await expect(screen.getByText('No connection')).toBeVisible();
});

test('the text size switch doubles the font size', async ({ page }) => {
  const heading = page.frameLocator('iframe').getByRole('heading', { name: 'Skillyard' });
  await page.goto('/');
  await expect(heading).toHaveCSS('font-size', '26px');

  await page.getByRole('switch', { name: '200% text' }).check();

  await expect(heading).toHaveCSS('font-size', '52px');
});

test('the mailbox shows a mail that the server sends', async ({ page }) => {
  const { email } = await createUser('participant', 'Jonas Novak');
  await page.goto('/');

  await getData(createApi().POST('/auth/reset', { body: { email } }));

  await expect(page.getByText(email)).toBeVisible();
});
