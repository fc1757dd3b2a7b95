import { ApiError } from '../../../src/entities/apiError';
import { buildChat } from '../../../src/entities/chat/conversations';
import { createId } from '../../../src/entities/ids';
import type { LocalImage } from '../../../src/entities/images/attachments';
import { getSnapshot, type Session } from '../../../src/usecases/session/session';
import { enqueueItem, enqueueItemDeletion } from '../../../src/usecases/threads/items';
import { startChatServer } from '../../support/chatServer';
import { buildConversation, buildMessage } from '../../support/factories/chat';
import { buildLocalImage } from '../../support/factories/images';
import { buildAccount } from '../../support/factories/people';
import { connectSession, restartSession, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

const account = buildAccount();
const conversation = buildConversation([account.id, createId()]);
const otherConversation = buildConversation([account.id, createId()]);

async function startChatSession() {
  const app = await startSession({ account, upserts: { conversations: [conversation, otherConversation] } });
  return { app, chatServer: startChatServer(app) };
}

function writeMessage(session: Session, text: string, attachments: LocalImage[] = [], threadId = conversation.id) {
  return enqueueItem(session, { kind: 'sendMessage', threadId, text, attachments });
}

function listEntries(session: Session) {
  return buildChat(getSnapshot(session), conversation).thread.entries;
}

function deleteFirstEntry(session: Session) {
  const id = listEntries(session)[0]?.id ?? '';
  return enqueueItemDeletion(session, { kind: 'deleteMessage', id, threadId: conversation.id }, 'Deleting a message');
}

function waitForEmptyQueue(session: Session) {
  return waitUntil(() => expect(session.queue.store.getState().writes).toEqual([]));
}

async function sendAndLoseAcknowledgement({ app, chatServer }: Awaited<ReturnType<typeof startChatSession>>) {
  chatServer.faults.push('lostAcknowledgement');
  await waitUntil(() => expect(app.session.socket.connect().connected).toBe(true));
  await writeMessage(app.session, 'Hello');
  await waitUntil(() => expect(chatServer.messages).toHaveLength(1));
}

test('a message resent after a lost acknowledgement and a restart is one row and one bubble', async () => {
  const { app, chatServer } = await startChatSession();
  await sendAndLoseAcknowledgement({ app, chatServer });

  const { session } = await restartSession(app);
  await connectSession(session);
  await waitForEmptyQueue(session);

  expect(app.server.socket.receivedEvents).toHaveLength(2);
  expect(chatServer.messages).toHaveLength(1);
  expect(listEntries(session)).toMatchObject([{ text: 'Hello', write: null }]);
});

test('a photo whose upload fails once still arrives before the text that follows it', async () => {
  const { app, chatServer } = await startChatSession();
  const photo = buildLocalImage();
  const upload = jest.spyOn(app.clients.images.uploader, 'upload');
  upload.mockRejectedValueOnce(new ApiError({ code: 'no_connection', status: null }));
  await connectSession(app.session);

  await writeMessage(app.session, '', [photo]);
  await writeMessage(app.session, 'Is this the right wiring?');
  await waitForEmptyQueue(app.session);

  expect(upload).toHaveBeenCalledTimes(2);
  expect(chatServer.messages).toMatchObject([{ imageIds: [photo.id] }, { text: 'Is this the right wiring?' }]);
});

test('a refused message does not block another conversation', async () => {
  const { app, chatServer } = await startChatSession();
  chatServer.faults.push('refusal');
  await connectSession(app.session);
  await writeMessage(app.session, 'Refused');
  await waitUntil(() => expect(listEntries(app.session)[0]?.write?.status).toBe('failed'));

  await writeMessage(app.session, 'Delivered', [], otherConversation.id);

  await waitUntil(() => expect(chatServer.messages).toMatchObject([{ text: 'Delivered' }]));
});

test('a message deleted while it is pending is never sent', async () => {
  const { app } = await startChatSession();
  await writeMessage(app.session, 'Wrong chat');

  await deleteFirstEntry(app.session);
  await connectSession(app.session);
  await waitForEmptyQueue(app.session);

  expect(app.server.socket.receivedEvents).toEqual([]);
  expect(listEntries(app.session)).toEqual([]);
});

test('deleting a pending message also deletes the copy whose acknowledgement was lost', async () => {
  const { app, chatServer } = await startChatSession();
  await sendAndLoseAcknowledgement({ app, chatServer });

  await deleteFirstEntry(app.session);
  await connectSession(app.session);
  await waitForEmptyQueue(app.session);

  expect(chatServer.messages).toMatchObject([{ text: '', deleted: true }]);
});

test('a resent message that precedes the cached history leaves no gap', async () => {
  const { app, chatServer } = await startChatSession();
  await sendAndLoseAcknowledgement({ app, chatServer });
  const latestMessage = buildMessage(conversation, { text: 'Much later', sequence: 5000 });
  app.server.record({ resetScopeIds: [conversation.id], upserts: { messages: [latestMessage] } });
  await app.session.synchronize();

  await connectSession(app.session);
  await waitForEmptyQueue(app.session);

  expect(listEntries(app.session)).toMatchObject([{ text: 'Much later' }]);
});
