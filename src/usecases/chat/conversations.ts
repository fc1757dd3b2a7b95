import { getData } from '../../clients/api';
import { type Conversation, findDirectConversation } from '../../entities/chat/conversations';
import type { components } from '../../generated/api';
import type { Session } from '../session/session';

function getPathOptions(conversationId: string) {
  return { params: { path: { conversation_id: conversationId } } };
}

/** The sync resets the new scope, so it precedes the first message. The response stands in when the sync fails. */
async function cacheNewConversation(session: Session, conversation: Conversation): Promise<string> {
  await session.synchronize();
  await session.cache.putEntities('conversations', [conversation]);
  return conversation.id;
}

/** Returns the id of the 1:1 conversation with `userId`. Only creating it needs a connection. */
export async function openDirectChat(session: Session, userId: string): Promise<string> {
  const existing = findDirectConversation(session.cache.store.getState().collections.conversations, userId);
  if (existing) return existing.id;
  return cacheNewConversation(session, await getData(session.api.POST('/conversations/direct', { body: { userId } })));
}

/** Returns the id of the new conversation. */
export async function createGroupChat(
  session: Session,
  body: components['schemas']['NewGroupChatRequest'],
): Promise<string> {
  return cacheNewConversation(session, await getData(session.api.POST('/conversations', { body })));
}

export async function renameGroupChat(session: Session, conversationId: string, title: string): Promise<void> {
  const options = { ...getPathOptions(conversationId), body: { title } };
  await getData(session.api.PATCH('/conversations/{conversation_id}', options));
  await session.synchronize();
}

export async function addChatMembers(session: Session, conversationId: string, memberIds: string[]): Promise<void> {
  const options = { ...getPathOptions(conversationId), body: { memberIds } };
  await getData(session.api.POST('/conversations/{conversation_id}/members', options));
  await session.synchronize();
}

export async function leaveGroupChat(session: Session, conversationId: string): Promise<void> {
  await getData(session.api.POST('/conversations/{conversation_id}/leave', getPathOptions(conversationId)));
  void session.synchronize();
}
