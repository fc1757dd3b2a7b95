import type { Route } from '@playwright/test';

import { getData } from './support/api';
import {
  buildNumberedTexts,
  getBubble,
  getComposer,
  sendMessages,
  startDirectChat,
  writeMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { apiUrl } from './support/settings';
import { createUser } from './support/users';

const HEADER_BOTTOM = 100;

/** Returns a conversation with the messages "Note 1" to "Note 120", of which Amira has read `readCount`. */
async function createLongChat(readCount = 120) {
  const amira = await createUser('participant', 'Amira Yilmaz');
  const michael = await createUser('employee', 'Michael Okafor');
  const conversationId = await startDirectChat(amira, michael);
  const messages = await sendMessages(michael, conversationId, buildNumberedTexts('Note', 120));
  const body = { readSequence: messages[readCount - 1]?.sequence };
  await getData(
    amira.api.PATCH('/read-markers/{thread_id}', { params: { path: { thread_id: conversationId } }, body }),
  );
  return { amira, michael, conversationId, messages, link: `conversations/${conversationId}` };
}

async function scrollUpTo(phone: Phone, text: string): Promise<void> {
  await phone.page.mouse.move(300, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -500);
    await expect(getBubble(phone, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('older history is paged in without a scroll jump', async ({ openPhone }) => {
  const { amira, link } = await createLongChat();
  const phone = await openPhone(amira, { link });
  const heldRoutes: Route[] = [];
  await phone.page.route(`${apiUrl}/conversations/*/messages*`, (route) => heldRoutes.push(route));
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();
  await scrollUpTo(phone, 'Note 72');
  await phone.page.mouse.wheel(0, -1000);
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect.poll(async () => (await getBubble(phone, 'Note 72').boundingBox())?.y).toBeGreaterThan(HEADER_BOTTOM);
  const boxBefore = await getBubble(phone, 'Note 75').boundingBox();

  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expect(getBubble(phone, 'Note 71')).toBeAttached();
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  expect(await getBubble(phone, 'Note 75').boundingBox()).toEqual(boxBefore);
});

test('deleting a message before the loaded history leaves no gap', async ({ openPhone }) => {
  const { amira, michael, messages, link } = await createLongChat();
  const phone = await openPhone(amira, { link });
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();
  const deletionSync = phone.page.waitForResponse(async (response) =>
    (await response.text()).includes('"deleted":true'),
  );
  await getData(
    michael.api.DELETE('/messages/{message_id}', { params: { path: { message_id: messages[2]?.id ?? '' } } }),
  );
  await deletionSync;

  await scrollUpTo(phone, 'Note 40');
  await scrollUpTo(phone, 'Note 1');

  await expect(getBubble(phone, 'Message deleted')).toBeInViewport();
});

test('the jump button leads to the first unread message', async ({ openPhone }) => {
  const { amira, link } = await createLongChat(85);
  const phone = await openPhone(amira, { link });

  await phone.page.getByRole('button', { name: '35 new. Jump to first unread' }).click();

  await expect(getBubble(phone, 'New')).toBeInViewport();
  await expect(getBubble(phone, 'Note 86')).toBeInViewport();
});

test('a new message stays unread while the reader is in the history', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createLongChat();
  const phone = await openPhone(amira, { link });
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();
  await scrollUpTo(phone, 'Note 90');

  await sendMessages(michael, conversationId, ['Fresh']);

  await phone.page.getByRole('button', { name: '1 new. Jump to latest' }).click();
  await expect(getBubble(phone, 'Fresh')).toBeInViewport();
});

test('the list follows a new message at its end', async ({ openPhone }) => {
  const { amira, michael, conversationId, link } = await createLongChat();
  const phone = await openPhone(amira, { link });
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();

  await sendMessages(michael, conversationId, ['A line\n'.repeat(12), 'Fresh']);

  await expect(getBubble(phone, 'Fresh')).toBeInViewport();
});

test('sending from the history scrolls to the sent message', async ({ openPhone }) => {
  const { amira, link } = await createLongChat();
  const phone = await openPhone(amira, { link });
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();
  await scrollUpTo(phone, 'Note 80');

  await writeMessage(phone, 'Thanks');

  await expect(getBubble(phone, 'Thanks')).toBeInViewport();
});

test('the latest message stays in view when the composer grows', async ({ openPhone }) => {
  const { amira, link } = await createLongChat();
  const phone = await openPhone(amira, { link });
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();

  await getComposer(phone).fill('A line\n'.repeat(600));

  await expect(phone.page.getByText(/^Too long to send/)).toBeVisible();
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();
});

test('the latest message stays in view when the screen shrinks, as it does for the keyboard', async ({ openPhone }) => {
  const { amira, link } = await createLongChat();
  const phone = await openPhone(amira, { link });
  await expect(getBubble(phone, 'Note 120')).toBeInViewport();

  await phone.page.setViewportSize({ width: 390, height: 500 });

  await expect(getBubble(phone, 'Note 120')).toBeInViewport();
});
