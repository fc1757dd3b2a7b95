import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { signInSeededUser } from '../support/users';

test('rendering error', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route(`${apiUrl}/sync*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('"invitations":', '"damaged":') });
  });

  await phone.launch(await signInSeededUser('participant'));

  await expect(phone.page.getByText('Something went wrong')).toBeVisible();
  await captureScene(phone, 'recovery');
});
