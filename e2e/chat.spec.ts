import { getData } from './support/api';
import {
  getBubble,
  getComposer,
  listMessages,
  openMessageActions,
  sendMessages,
  startDirectChat,
  writeMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { attachImages, createImageFile } from './support/images';
import { createUser } from './support/users';

async function createDirectChat() {
  const amira = await createUser('participant', 'Amira Yilmaz');
  const michael = await createUser('employee', 'Michael Okafor');
  const conversationId = await startDirectChat(amira, michael);
  return { amira, michael, conversationId, link: `conversations/${conversationId}` };
}

test('acceptance check 7: a HEIC photo is stored as JPEG and the recipient sees it', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createDirectChat();
  const sender = await openPhone(amira, { link });
  const recipient = await openPhone(michael, { link });

  await attachImages(sender, 'Add photo', [createImageFile('HEIF')]);
  await sender.page.getByRole('button', { name: 'Send' }).click();

  const picture = recipient.page.getByRole('button', { name: 'Image' }).locator('img');
  await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  const [message] = await listMessages(michael, conversationId);
  expect(message?.images).toMatchObject([{ mime: 'image/jpeg', width: 640, height: 480 }]);
});

test('acceptance check 8: a message written offline is pending and arrives after reconnecting', async ({
  openPhone,
}) => {
  const { amira, michael, link } = await createDirectChat();
  const sender = await openPhone(amira, { link });
  const recipient = await openPhone(michael, { link });
  await expect(getComposer(sender)).toBeVisible();
  await sender.goOffline();

  await writeMessage(sender, 'The relay switches now.');
  await expect(getBubble(sender, 'Pending')).toBeVisible();
  await expect(recipient.page.getByText('No messages yet')).toBeVisible();
  await sender.goOnline();

  await expect(getBubble(recipient, 'The relay switches now.')).toBeVisible();
  await expect(sender.page.getByText(/· Read$/)).toBeVisible();
});

test('pending messages survive a restart and arrive once, in order', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createDirectChat();
  const phone = await openPhone(amira, { link });
  await expect(getComposer(phone)).toBeVisible();
  await phone.goOffline();
  for (const text of ['First', 'Second', 'Third']) await writeMessage(phone, text);
  await expect(getBubble(phone, 'Pending')).toHaveCount(3);

  await phone.launch(undefined, { link });
  await expect(getBubble(phone, 'Pending')).toHaveCount(3);
  await phone.goOnline();

  await expect(getBubble(phone, 'Pending')).toHaveCount(0);
  expect((await listMessages(michael, conversationId)).map(({ text }) => text)).toEqual(['First', 'Second', 'Third']);
});

test('a draft survives a restart', async ({ openPhone }) => {
  const { amira, link } = await createDirectChat();
  const phone = await openPhone(amira, { link });
  await getComposer(phone).fill('Half a thought');
  await phone.page.getByRole('button', { name: 'Back' }).click();
  await phone.page.getByRole('tab', { name: /^Chat/ }).click();
  await expect(phone.page.getByText('Draft: Half a thought')).toBeVisible();

  await phone.launch(undefined, { link });

  await expect(getComposer(phone)).toHaveValue('Half a thought');
});

test('a long press copies a message', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createDirectChat();
  await sendMessages(michael, conversationId, ['Room B 114']);
  const phone = await openPhone(amira, { link });

  await openMessageActions(phone, 'Room B 114');
  await phone.page.getByRole('button', { name: 'Copy text' }).click();

  await expect.poll(() => phone.readClipboard()).toBe('Room B 114');
});

test('a deleted message disappears from the open screen of the recipient', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createDirectChat();
  await sendMessages(amira, conversationId, ['Wrong chat']);
  const sender = await openPhone(amira, { link });
  const recipient = await openPhone(michael, { link });
  await expect(getBubble(recipient, 'Wrong chat')).toBeVisible();

  await openMessageActions(sender, 'Wrong chat');
  await sender.page.getByRole('button', { name: 'Delete message' }).click();
  await sender.page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getBubble(recipient, 'Message deleted')).toBeVisible();
  await expect(recipient.page.getByText('Wrong chat')).toHaveCount(0);
});

test('reading on one device clears the badge and the notification on another', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createDirectChat();
  const phone = await openPhone(amira);
  await expect(phone.page.getByText('No appointments').first()).toBeVisible();
  await sendMessages(michael, conversationId, ['Room B 114']);
  const countDisplayed = () =>
    phone.page.evaluate(() => window.phone.controls.notifications.getState().displayed.length);
  await expect(phone.page.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();
  await expect.poll(countDisplayed).toBe(1);

  await openPhone(amira, { link });

  await expect(phone.page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await expect.poll(countDisplayed).toBe(0);
});

test('an open and a muted conversation do not notify', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createDirectChat();
  const jonas = await createUser('participant', 'Jonas Novak');
  const priya = await createUser('participant', 'Priya Shah');
  const mutedId = await startDirectChat(jonas, amira);
  const otherId = await startDirectChat(priya, amira);
  const mute = { params: { path: { thread_id: mutedId } }, body: { muted: true } };
  await getData(amira.api.PATCH('/read-markers/{thread_id}', mute));
  const phone = await openPhone(amira, { link });
  await expect(getComposer(phone)).toBeVisible();

  await sendMessages(michael, conversationId, ['In the open chat']);
  await sendMessages(jonas, mutedId, ['In the muted chat']);
  await sendMessages(priya, otherId, ['In another chat']);

  await expect.poll(() => phone.listNotifications()).toMatchObject([{ title: 'Priya Shah', body: 'In another chat' }]);
});

test('an administrator who is no member gets "No access"', async ({ openPhone }) => {
  const { link } = await createDirectChat();

  const phone = await openPhone(await createUser('admin', 'Ruth Eckert'), { link });

  await expect(phone.page.getByText('No access')).toBeVisible();
});
