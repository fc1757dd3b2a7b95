import type { Route } from '@playwright/test';

import { getData } from '../support/api';
import { captureScene } from '../support/captureScene';
import {
  buildNumberedTexts,
  getBubble,
  getComposer,
  openMessageActions,
  sendMessages,
  startDirectChat,
  startGroupChat,
  writeMessage,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { attachImages, createImageFile } from '../support/images';
import type { Phone } from '../support/Phone';
import { apiUrl } from '../support/settings';
import { createUser, signInSeededUser } from '../support/users';

async function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openChatTab({ page }: Phone): Promise<void> {
  await page.getByRole('tab', { name: /^Chat/ }).click();
}

test('list and 1:1 conversation', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'));
  await openChatTab(phone);
  await expect(phone.page.getByText('Exam study circle')).toBeVisible();
  await expect(phone.notificationBanners).toHaveCount(0, { timeout: 15_000 });
  await captureScene(phone, 'list');

  await pressButton(phone, /^Michael Okafor/);
  await expect(getBubble(phone, 'Turn it and measure again.')).toBeVisible();
  await phone.goOffline();
  await writeMessage(phone, 'Can I show you after the break?');
  await captureScene(phone, 'conversation-offline');

  await attachImages(phone, 'Add photo', [createImageFile('JPEG')]);
  await getComposer(phone).fill('The coil measures 68 ohms. '.repeat(149));
  await captureScene(phone, 'composer-too-long');

  await pressButton(phone, 'Back');
  await captureScene(phone, 'list-offline');
});

test('group chat and its settings', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'));
  await openChatTab(phone);
  await pressButton(phone, /^Exam study circle/);
  await expect(getBubble(phone, 'Who has the formula sheet?')).toBeVisible();
  await expect(phone.notificationBanners).toHaveCount(0, { timeout: 15_000 });
  await captureScene(phone, 'group-chat');

  await pressButton(phone, 'More');
  await captureScene(phone, 'menu');
  await pressButton(phone, /^Group chat settings/);
  await expect(phone.page.getByText('Leave chat')).toBeVisible();
  await captureScene(phone, 'settings');

  await pressButton(phone, 'Rename');
  await captureScene(phone, 'rename');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Leave chat');
  await captureScene(phone, 'leave');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Add people');
  await phone.page.getByRole('checkbox', { name: /^Ben Hartmann/ }).click();
  await captureScene(phone, 'add-people');
});

test('empty list and new chats', async ({ openPhone }) => {
  const phone = await openPhone(await createUser('participant', 'Nora Lindgren'));
  await openChatTab(phone);
  await expect(phone.page.getByText('No chats yet')).toBeVisible();
  await captureScene(phone, 'list-empty');

  await pressButton(phone, 'New chat');
  await captureScene(phone, 'new-chat');
  await pressButton(phone, /^Ben Hartmann/);
  await expect(phone.page.getByText('No messages yet')).toBeVisible();
  await captureScene(phone, 'conversation-empty');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'New chat');
  await pressButton(phone, 'New group chat');
  await phone.page.getByRole('checkbox', { name: /^Amira Yilmaz/ }).click();
  await phone.page.getByRole('checkbox', { name: /^Ben Hartmann/ }).click();
  await pressButton(phone, 'Create');
  await captureScene(phone, 'new-group-chat');
});

test('long content and message actions', async ({ openPhone }) => {
  const samir = await createUser('participant', 'Samir Abdelrahman');
  const trainer = await createUser('employee', 'Maximiliane Alexandra von Hohenberg-Schwarzenfels-Lindenthal');
  const title = 'Second-year electronics technicians preparing the final exam';
  const conversationId = await startGroupChat(samir, title, [trainer, await createUser('participant', 'Ida Berg')]);
  await sendMessages(trainer, conversationId, buildNumberedTexts('Exercise', 60));
  await sendMessages(trainer, conversationId, ['مرحباً، هل يمكنك إرسال مخطط الدائرة اليوم؟ أحتاجه قبل الدرس.']);
  const [, lastMessage] = await sendMessages(samir, conversationId, ['Wrong chat', 'It is on the shared drive.']);
  const marker = { params: { path: { thread_id: conversationId } }, body: { readSequence: lastMessage?.sequence } };
  await getData(trainer.api.PATCH('/read-markers/{thread_id}', marker));
  const phone = await openPhone(samir, { link: `conversations/${conversationId}` });
  await expect(phone.page.getByRole('button', { name: /Jump to first unread/ })).toBeVisible();

  await openMessageActions(phone, 'Wrong chat');
  await captureScene(phone, 'message-actions');
  await pressButton(phone, 'Delete message');
  await captureScene(phone, 'delete-message');
  await pressButton(phone, 'Delete');
  await expect(getBubble(phone, 'Message deleted')).toBeVisible();
  await captureScene(phone, 'long-content');

  await openMessageActions(phone, 'It is on the shared drive.');
  await pressButton(phone, 'Who has read it');
  await expect(phone.page.getByText('Read by 1 of 2')).toBeVisible();
  await captureScene(phone, 'readers');

  await phone.page.keyboard.press('Escape');
  await phone.page.route(`${apiUrl}/conversations/*/messages*`, (route) => route.abort());
  await pressButton(phone, /Jump to first unread/);
  await expect(phone.page.getByText('Older history did not load')).toBeVisible();
  await captureScene(phone, 'history-error');
});

test('refused message and no access', async ({ openPhone }) => {
  const olga = await createUser('participant', 'Olga Sorokina');
  const leaver = await createUser('participant', 'Pavel Dvorak');
  const conversationId = await startDirectChat(olga, leaver);
  await sendMessages(leaver, conversationId, ['Friday is my last day here.']);
  const phone = await openPhone(olga, { link: `conversations/${conversationId}` });
  await expect(getBubble(phone, 'Friday is my last day here.')).toBeVisible();
  await phone.goOffline();
  await writeMessage(phone, 'Good luck at the new company!');
  const admin = await signInSeededUser('admin');
  await getData(
    admin.api.PATCH('/users/{user_id}', { params: { path: { user_id: leaver.id } }, body: { active: false } }),
  );
  await phone.goOnline();
  await expect(phone.page.getByText('Not sent').filter({ visible: true })).toBeVisible();
  await captureScene(phone, 'refused');

  await phone.openLink(`conversations/${await startDirectChat(admin, await signInSeededUser('editor'))}`);
  await expect(phone.page.getByText('No access')).toBeVisible();
  await captureScene(phone, 'no-access');
});

test('first load', async ({ openPhone }) => {
  const phone = await openPhone();
  const heldRoutes: Route[] = [];
  await phone.page.route(`${apiUrl}/sync*`, (route) => heldRoutes.push(route));
  await phone.launch(await signInSeededUser('employee'));
  await openChatTab(phone);
  await captureScene(phone, 'list-loading');

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(phone.page.getByText('Your chats did not load')).toBeVisible();
  await captureScene(phone, 'list-error');
});
