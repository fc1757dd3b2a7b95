import { randomUUID } from 'node:crypto';

import type { SyncPage } from '../../src/entities/collections';
import type { Post } from '../../src/entities/news/posts';
import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { attachImages, createImageFile } from '../support/images';
import type { Phone } from '../support/Phone';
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

/** Opens the feed with the seeded posts passed through `changePosts`, which leaves the server's data alone. */
async function relaunchWithPosts(phone: Phone, changePosts: (posts: Post[]) => Post[]): Promise<void> {
  await phone.page.route(`${apiUrl}/sync*`, async (route) => {
    const response = await route.fetch();
    const syncPage: SyncPage = await response.json();
    const upserts = { ...syncPage.upserts, posts: changePosts(syncPage.upserts.posts) };
    await route.fulfill({ response, json: { ...syncPage, upserts } });
  });
  await phone.launch(await signInSeededUser('admin'), { link: 'news' });
}

test('empty feed and removed post', async ({ openPhone }) => {
  const phone = await openPhone();
  await relaunchWithPosts(phone, () => []);
  await expect(phone.page.getByText('No news yet')).toBeVisible();
  await captureScene(phone, 'feed-empty');

  await phone.openLink(`posts/${randomUUID()}`);
  await expect(phone.page.getByText('This is no longer available')).toBeVisible();
  await captureScene(phone, 'post-removed');
});

test('photo-only menu and long title', async ({ openPhone }) => {
  const phone = await openPhone();
  const longTitle = 'Important changes to the opening hours of the workshops and the canteen '.repeat(2);
  await relaunchWithPosts(phone, (posts) =>
    posts.map((post) =>
      post.menuWeek ? { ...post, menuDays: [], body: '' } : { ...post, title: longTitle, images: [] },
    ),
  );
  await expect(phone.page.getByRole('button', { name: 'Full menu' })).toBeVisible();
  await captureScene(phone, 'feed-photo-menu');
});

test('first load', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route(`${apiUrl}/sync*`, () => undefined);
  await phone.launch(await signInSeededUser('admin'), { link: 'news' });
  await captureScene(phone, 'feed-loading');

  await phone.goOffline();
  await expect(phone.page.getByText('Could not load the news')).toBeVisible();
  await captureScene(phone, 'feed-error');
});
