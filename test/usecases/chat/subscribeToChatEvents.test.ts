import { createId } from '../../../src/entities/ids';
import { buildConversation, buildMessage } from '../../support/factories/chat';
import { buildAccount } from '../../support/factories/people';
import { connectSession, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

const account = buildAccount();
const partnerId = createId();
const conversation = buildConversation([account.id, partnerId]);

async function connectChatSession() {
  const { session, server } = await startSession({ account, upserts: { conversations: [conversation] } });
  await connectSession(session);
  await session.synchronize();
  return { server, getCollections: () => session.cache.store.getState().collections };
}

test('message:new is cached without a sync', async () => {
  const { server, getCollections } = await connectChatSession();
  const message = buildMessage(conversation);

  server.socket.emit('message:new', message);

  await waitUntil(() => expect(getCollections().messages.get(message.id)).toEqual(message));
});

test('message:new of a conversation that the phone has purged is not cached', async () => {
  const { server, getCollections } = await connectChatSession();
  const laterMessage = buildMessage(conversation);

  server.socket.emit('message:new', buildMessage(buildConversation([account.id, partnerId])));
  server.socket.emit('message:new', laterMessage);

  await waitUntil(() => expect([...getCollections().messages.keys()]).toEqual([laterMessage.id]));
});

test('message:read moves a position only forward', async () => {
  const { server, getCollections } = await connectChatSession();
  const conversationId = conversation.id;

  server.socket.emit('message:read', { conversationId, userId: partnerId, readSequence: 9 });
  server.socket.emit('message:read', { conversationId, userId: partnerId, readSequence: 4 });
  server.socket.emit('message:read', { conversationId, userId: account.id, readSequence: 2 });

  await waitUntil(() =>
    expect(getCollections().conversations.get(conversationId)?.readSequences).toEqual({
      [account.id]: 2,
      [partnerId]: 9,
    }),
  );
});
