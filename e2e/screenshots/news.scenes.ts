import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { attachImages, createImageFile } from '../support/images';
import { apiUrl } from '../support/settings';
import { signInSeededUser } from '../support/users';

test('feed, post and menu', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('Jonas Novak'), { link: 'news' });
  const { page } = phone;
  await expect(page.getByText('24 employers at the spring job fair').last()).toBeVisible();
  await captureScene(phone, 'feed');

  await page.getByRole('button', { name: 'Full menu' }).click();
  await captureScene(phone, 'menu-detail');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /robotics lab/ }).click();
  await captureScene(phone, 'post-detail');
  await page.getByRole('button', { name: 'Image 2 of 3' }).click();
  await captureScene(phone, 'image-viewer');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await phone.goOffline();
  await page.getByRole('button', { name: 'Next week' }).click();
  await captureScene(phone, 'feed-offline-next-week');
});

test('editor', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('editor'), { link: 'news' });
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Full menu' })).toBeVisible();
  await captureScene(phone, 'feed-editor');

  await page.getByRole('button', { name: 'Drafts' }).click();
  await expect(page.getByText('Open day: volunteers wanted')).toBeVisible();
  await captureScene(phone, 'drafts');
  await page.getByRole('button', { name: /Open day/ }).click();
  await captureScene(phone, 'draft-detail');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScene(phone, 'editor-news');
  await page.getByRole('button', { name: 'Preview' }).click();
  await captureScene(phone, 'editor-preview');
  await page.getByRole('button', { name: 'Close preview' }).click();

  await page.route(`${apiUrl}/images`, (route) => route.abort(), { times: 1 });
  await attachImages(phone, 'Add images', [createImageFile('JPEG')]);
  await expect(page.getByRole('button', { name: 'Retry image 2' })).toBeVisible();
  await captureScene(phone, 'editor-upload-failed');
  await page.route(`${apiUrl}/images`, () => undefined);
  await attachImages(phone, 'Add images', [createImageFile('GIF'), createImageFile('PNG')]);
  await page.getByText('Unsupported image').scrollIntoViewIfNeeded();
  await captureScene(phone, 'editor-uploading-unsupported');
});

test('menu editor', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('editor'), { link: 'news' });
  const { page } = phone;
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScene(phone, 'editor-invalid');

  await page.getByRole('tab', { name: 'Menu' }).click();
  await captureScene(phone, 'editor-menu');
  await page.getByRole('button', { name: /^Week/ }).click();
  await captureScene(phone, 'editor-week');
  await page.getByRole('radio', { name: /Next week/ }).click();
  await page.getByRole('button', { name: 'Copy last week' }).click();
  await page.getByRole('switch', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Replace menu' })).toBeVisible();
  await captureScene(phone, 'editor-replace-menu');

  await phone.goOffline();
  await phone.launch(undefined, { link: 'news' });
  await page.getByRole('button', { name: 'New post' }).click();
  await captureScene(phone, 'editor-restored-offline');
});
