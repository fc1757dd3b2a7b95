import { randomUUID } from 'node:crypto';

import { addWeeks, listMenuDays, toIsoWeek } from '../src/entities/news/menus';
import { expect, test } from './support/fixtures';
import { savePost } from './support/news';
import type { Phone } from './support/Phone';
import { createUser } from './support/users';

async function publishFromEditor({ page }: Phone): Promise<void> {
  await page.getByRole('switch', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
}

test('acceptance check 6: the pinned card shows the week’s menu, and a second one replaces it', async ({
  openPhone,
}) => {
  const reader = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: 'news' });
  const editor = await openPhone(await createUser('editor', 'Lena Haddad'), { link: 'news' });
  const menuCard = reader.page.getByTestId('menu-card');
  await expect(menuCard).toContainText('Menu not yet published');

  await editor.page.getByRole('button', { name: 'Add menu' }).click();
  await editor.page.getByRole('textbox', { name: /^Tuesday/ }).fill('Chicken curry');
  await publishFromEditor(editor);
  await menuCard.getByRole('tab', { name: 'Tuesday' }).click();
  await expect(menuCard).toContainText('Chicken curry');

  await editor.page.getByRole('button', { name: 'New post' }).click();
  await editor.page.getByRole('tab', { name: 'Menu' }).click();
  await editor.page.getByRole('textbox', { name: 'Text' }).fill('Buffet all week');
  await publishFromEditor(editor);
  await editor.page.getByRole('button', { name: 'Replace menu' }).click();

  await expect(menuCard).toContainText('Buffet all week');
  await expect(menuCard).not.toContainText('Chicken curry');
});

test('the menu card turns to the new week on Monday while offline', async ({ openPhone }) => {
  const menuWeek = addWeeks(toIsoWeek(Date.now()), 3);
  await savePost(await createUser('editor', 'Lena Haddad'), { type: 'menu', menuWeek, menuDays: ['Pea soup'] });
  const phone = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: 'news' });
  const menuCard = phone.page.getByTestId('menu-card');
  await expect(menuCard).toBeVisible();
  await phone.goOffline();
  const mondayMs = new Date(`${listMenuDays(menuWeek)[0]}T00:00:00`).getTime();
  await phone.page.clock.install({ time: mondayMs - 5 * 60_000 });
  await phone.launch(undefined, { link: 'news' });
  await expect(menuCard).toContainText('Menu not yet published');

  await phone.page.clock.fastForward('06:00');

  await expect(menuCard).toContainText('Pea soup');
});

test('a new post notifies, and the notification opens it', async ({ openPhone }) => {
  const editor = await createUser('editor', 'Lena Haddad');
  const reader = await openPhone(await createUser('participant', 'Amira Yilmaz'));
  await expect(reader.page.getByText('No appointments').first()).toBeVisible();

  await savePost(editor, { title: 'Fire drill', body: 'Meet in the car park.' });
  await reader.notificationBanners.getByText('Fire drill').click();

  await expect(reader.page.getByRole('heading', { name: 'Fire drill' })).toBeVisible();
});

test('a draft is published, unpublished and deleted', async ({ openPhone }) => {
  const title = `Open day ${randomUUID()}`;
  const reader = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: 'news' });
  const editor = await openPhone(await createUser('editor', 'Lena Haddad'), { link: 'news' });
  const { page } = editor;
  const readerRow = reader.page.getByRole('button', { name: title });

  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Drafts' }).click();
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await publishFromEditor(editor);
  await expect(readerRow).toBeVisible();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Unpublish' }).click();
  await page.getByRole('dialog', { name: 'Unpublish this post?' }).getByRole('button', { name: 'Unpublish' }).click();
  await expect(readerRow).toBeHidden();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete post' }).click();
  await expect(page.getByRole('heading', { name: 'Drafts', exact: true })).toBeVisible();
  await expect(page.getByText(title)).toBeHidden();
});

test('scrolling reaches posts older than the first sync', async ({ openPhone }) => {
  const editor = await createUser('editor', 'Lena Haddad');
  await savePost(editor, { title: 'The oldest post' });
  for (let index = 0; index < 60; index++) await savePost(editor, { title: `Newer post ${index}` });
  const { page } = await openPhone(await createUser('participant', 'Amira Yilmaz'), { link: 'news' });
  await page.getByTestId('menu-card').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByText('The oldest post')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
