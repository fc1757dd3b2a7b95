import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Upserts } from '../../../src/entities/collections';
import { startChatServer } from '../../support/chatServer';
import { buildConversation, buildMessage } from '../../support/factories/chat';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { renderApp } from '../../support/renderApp';

const account = buildAccount();
const partner = buildPerson({ displayName: 'Michael Okafor' });
const conversation = buildConversation([account.id, partner.id]);

async function openConversation(upserts: Upserts = {}) {
  const app = await renderApp({ account, upserts: { people: [partner], conversations: [conversation], ...upserts } });
  const chatServer = startChatServer(app);
  app.openLink(`skillyard://conversations/${conversation.id}`);
  await screen.findByRole('button', { name: 'More' });
  return { ...app, chatServer };
}

async function writeMessage(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('opening the conversation marks it as read', async () => {
  const { chatServer } = await openConversation({ messages: [buildMessage(conversation, { sequence: 7 })] });

  await waitFor(() => expect(chatServer.markers.get(conversation.id)?.readSequence).toBe(7));
});

test('typing re-renders no bubble', async () => {
  const message = buildMessage(conversation, { senderId: account.id });
  const { session } = await openConversation({ messages: [message] });
  await session.synchronize();
  // Each render of a bubble builds a new style array.
  const styleBefore: unknown = (await screen.findByText('Hello')).props.style;

  await userEvent.type(screen.getByLabelText('Message'), 'Thanks');

  expect(screen.getByText('Hello').props.style).toBe(styleBefore);
});

test('text over 4,000 characters is stopped and kept', async () => {
  await openConversation();

  await fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4012));

  expect(screen.getByText('Too long to send. Remove 12 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4012));
});

test('an emoji counts as one character', async () => {
  await openConversation();

  await fireEvent.changeText(screen.getByLabelText('Message'), '😀'.repeat(4000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a message that cannot be stored returns to the composer', async () => {
  const { storage } = await openConversation();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Keep me');
  const { setMany } = storage;
  storage.setMany = (entries) =>
    Object.keys(entries).some((key) => key.includes('/queue/'))
      ? Promise.reject(new Error('ENOSPC'))
      : setMany(entries);

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Not sent. Your phone may be out of storage.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Keep me');
});

test('a refused message says why and can be retried', async () => {
  const { chatServer } = await openConversation();
  chatServer.faults.push('refusal');
  await writeMessage('Hello');
  await screen.findByText('This person can no longer receive messages');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

test('a refused message can be discarded', async () => {
  const { chatServer } = await openConversation();
  chatServer.faults.push('refusal');
  await writeMessage('Hello');

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a link opens outside the app', async () => {
  const { clients } = await openConversation({ messages: [buildMessage(conversation, { text: 'See example.org/a' })] });

  await userEvent.press(await screen.findByRole('link'));

  expect(clients.links.openUrl).toHaveBeenCalledWith('https://example.org/a');
});

test('a conversation with a deleted user is read-only', async () => {
  await openConversation({ people: [], conversations: [{ ...conversation, memberIds: [account.id] }] });

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('losing the conversation while it is open shows "No access"', async () => {
  const { server } = await openConversation();

  server.publish({ resetScopeIds: [conversation.id] });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});
