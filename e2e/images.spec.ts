import type { Page } from '@playwright/test';

import { getData } from './support/api';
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

type Point = [x: number, y: number];

/** Accelerates each finger along a line. Fixed timestamps keep its velocity independent of the machine's load. */
async function dragFingers(page: Page, ...paths: { from: Point; to: Point }[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (let step = 0; step <= 20; step++) {
    const interpolate = (start: number, end: number) => start + (end - start) * (step / 20) ** 2;
    const touchPoints = paths.map(({ from: [startX, startY], to: [endX, endY] }, id) => ({
      id,
      x: interpolate(startX, endX),
      y: interpolate(startY, endY),
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: startSeconds + step * 0.01 });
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

test.describe('the viewer', () => {
  let page: Page;

  test.beforeEach(async ({ openPhone }) => {
    const post = await publishImages(2);
    ({ page } = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: `posts/${post.id}` }));
    await page.getByRole('button', { name: 'Image 1 of 2' }).click();
    await expect(page.getByRole('dialog')).toContainText('1 of 2');
  });

  test('swipes to the next image', async () => {
    await dragFingers(page, { from: [370, 420], to: [20, 420] });

    await expect(page.getByRole('dialog')).toContainText('2 of 2');
  });

  test('zooms with a pinch', async () => {
    const image = page.getByRole('dialog').locator('img[src*="/full?"]').first();

    await dragFingers(page, { from: [165, 420], to: [45, 420] }, { from: [225, 420], to: [345, 420] });

    await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(600);
  });

  test('closes with a pull down', async () => {
    await dragFingers(page, { from: [195, 350], to: [195, 700] });

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
