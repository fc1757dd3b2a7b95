import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { signInSeededUser } from '../support/users';

test('link, reset and offline', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'), { link: 'profile' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Calendar link' }).click();
  await expect(page.getByText(/\.ics$/)).toBeVisible();
  await captureScene(phone, 'link');

  await page.getByRole('button', { name: 'Reset link' }).click();
  await captureScene(phone, 'reset');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.goOffline();
  await captureScene(phone, 'offline');
});

test('loading and error', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'), { link: 'profile' });
  const { page } = phone;
  let isFailing = false;
  await page.route(`${apiUrl}/calendar-link`, (route) => isFailing && route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: 'Calendar link' }).click();
  await captureScene(phone, 'loading');

  isFailing = true;
  await phone.launch(undefined, { link: 'profile' });
  await page.getByRole('button', { name: 'Calendar link' }).click();
  await expect(page.getByText('Could not load your link')).toBeVisible();
  await captureScene(phone, 'error');
});
