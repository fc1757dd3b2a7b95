import type { ReadReceipt } from '../../clients/chatEvents';
import type { Conversation, Message } from '../../entities/chat/conversations';
import type { Session } from '../session/session';

function findConversation({ cache }: Session, conversationId: string): Conversation | undefined {
  return cache.store.getState().collections.conversations.get(conversationId);
}

function receiveMessage(session: Session, message: Message): void {
  // The conversation is either new or already left. Only a sync can tell, and it brings the message if it is new.
  if (findConversation(session, message.conversationId)) void session.cache.putEntities('messages', [message]);
  else void session.synchronize();
}

function receiveReadReceipt(session: Session, { conversationId, userId, readSequence }: ReadReceipt): void {
  const conversation = findConversation(session, conversationId);
  if (!conversation) return;

  const updated = { ...conversation, readSequences: { ...conversation.readSequences, [userId]: readSequence } };
  const isNewer = readSequence > (conversation.readSequences[userId] ?? Infinity);
  void session.cache.putEntities('conversations', [updated], () => isNewer);
}

/** Adds the chat's listeners to `session.socket`. `keepConnected` removes them. */
export function subscribeToChatEvents(session: Session): void {
  session.socket.on('message:new', (message) => receiveMessage(session, message));
  session.socket.on('message:read', (receipt) => receiveReadReceipt(session, receipt));
}
