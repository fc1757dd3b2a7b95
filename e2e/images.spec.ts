import type { Page } from '@playwright/test';

import { getData } from './support/api';
import { swipe } from './support/calendarViews';
import { expect, test } from './support/fixtures';
import { attachImages, createImageFile, uploadImage } from './support/images';
import { savePost } from './support/news';
import type { Phone } from './support/Phone';
import { apiUrl } from './support/settings';
import { createUser, type TestUser } from './support/users';

async function startPost({ page }: Phone, title: string): Promise<void> {
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

/** Saves the open post as a draft and returns the images that the server stores for it. */
async function saveDraftImages({ page }: Phone, editor: TestUser) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved in drafts')).toBeVisible();
  const drafts = await getData(editor.api.GET('/post-drafts'));
  return drafts.find(({ authorId }) => authorId === editor.id)?.images;
}

async function publishImages(imageCount: number) {
  const editor = await createUser('editor', 'Lena Haddad');
  const file = createImageFile('JPEG');
  const images = await Promise.all(Array.from({ length: imageCount }, () => uploadImage(editor, file)));
  return savePost(editor, { imageIds: images.map(({ id }) => id) });
}

async function pinchOpen(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 8; step++) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * (30 + step * 12), y: 420 }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a HEIC photo is converted and scaled on the phone', async ({ openPhone }) => {
  const editor = await createUser('editor', 'Lena Haddad');
  const phone = await openPhone(editor, { link: 'news' });
  await startPost(phone, 'HEIC photo');

  await attachImages(phone, 'Add images', [createImageFile('HEIF', { width: 2400, height: 600 })]);

  // Chromium cannot display HEIC, so a preview of this width is the converted file.
  await expect(phone.page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 2048);
  expect(await saveDraftImages(phone, editor)).toMatchObject([{ mime: 'image/jpeg', width: 2048, height: 512 }]);
});

test('a GIF is refused whatever its name', async ({ openPhone }) => {
  const phone = await openPhone(await createUser('editor', 'Lena Haddad'), { link: 'news' });
  await startPost(phone, 'Animation');

  await attachImages(phone, 'Add images', [createImageFile('GIF')]);

  await expect(phone.page.getByText('Unsupported image')).toBeVisible();
});

test('a failed upload is retried from its thumbnail', async ({ openPhone }) => {
  const phone = await openPhone(await createUser('editor', 'Lena Haddad'), { link: 'news' });
  const retryButton = phone.page.getByRole('button', { name: 'Retry image 1' });
  await startPost(phone, 'Weak connection');
  await phone.page.route(`${apiUrl}/images`, (route) => route.abort(), { times: 1 });
  await attachImages(phone, 'Add images', [createImageFile('JPEG')]);
  await expect(retryButton).toBeVisible();
  const response = phone.page.waitForResponse(`${apiUrl}/images`);

  await retryButton.click();

  expect((await response).status()).toBe(201);
  await expect(retryButton).toBeHidden();
});

test('text and an image added offline survive a restart', async ({ openPhone }) => {
  const editor = await createUser('editor', 'Lena Haddad');
  const phone = await openPhone(editor, { link: 'news' });
  await startPost(phone, 'Written offline');
  await phone.goOffline();
  await attachImages(phone, 'Add images', [createImageFile('PNG')]);
  await expect(phone.page.getByRole('button', { name: 'Remove image 1' })).toBeVisible();

  await phone.launch(undefined, { link: 'news' });
  await phone.goOnline();
  await phone.page.getByRole('button', { name: 'New post' }).click();

  await expect(phone.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Written offline');
  expect(await saveDraftImages(phone, editor)).toMatchObject([{ mime: 'image/png' }]);
});

test('the feed loads thumbnails only', async ({ openPhone }) => {
  await publishImages(2);
  const { page } = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: 'news' });

  await expect(page.locator('img[src*="/thumbnail?"]').first()).toBeAttached();
  await expect(page.locator('img[src*="/full?"]')).toHaveCount(0);
});

test('the viewer swipes to the next image', async ({ openPhone }) => {
  const post = await publishImages(2);
  const phone = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: `posts/${post.id}` });
  await phone.page.getByRole('button', { name: 'Image 1 of 2' }).click();
  await expect(phone.page.getByRole('dialog')).toContainText('1 of 2');

  await swipe(phone, 'left', 420);

  await expect(phone.page.getByRole('dialog')).toContainText('2 of 2');
});

test('the viewer zooms with a pinch', async ({ openPhone }) => {
  const post = await publishImages(1);
  const { page } = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: `posts/${post.id}` });
  await page.getByRole('button', { name: 'Image 1 of 1' }).click();
  const image = page.getByRole('dialog').locator('img[src*="/full?"]');
  await expect(image).toBeAttached();

  await pinchOpen(page);

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(600);
});
