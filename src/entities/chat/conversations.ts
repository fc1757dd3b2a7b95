import type { Collections, Entity } from '../collections';
import { getPersonName, type Person } from '../people';
import type { Snapshot } from '../snapshot';
import { buildThread, type Thread } from '../threads/thread';
import { filterWrites } from '../writes';

export type Conversation = Entity<'conversations'>;

export type Message = Entity<'messages'>;

/** A conversation as the signed-in user sees it. */
export type Chat = {
  conversation: Conversation;
  thread: Thread;
  /** The title of a group chat, or the other member's name. */
  name: string;
  isGroupChat: boolean;
  /** The other member of a 1:1 conversation, unless that user is deleted. */
  partner: Person | undefined;
};

export function buildChat(snapshot: Snapshot, conversation: Conversation): Chat {
  const { collections, writes, account } = snapshot;
  const { id, title, memberIds, firstSequence } = conversation;
  const isGroupChat = title !== null;
  const partnerId = isGroupChat ? undefined : memberIds.find((memberId) => memberId !== account.id);
  const thread = buildThread(snapshot, {
    id,
    firstSequence,
    items: collections.messages,
    creations: filterWrites(writes, 'sendMessage'),
    deletions: filterWrites(writes, 'deleteMessage'),
  });
  return {
    conversation,
    thread,
    name: title ?? getPersonName(collections.people, partnerId),
    isGroupChat,
    partner: collections.people.get(partnerId ?? ''),
  };
}

export function listChats(snapshot: Snapshot): Chat[] {
  return [...snapshot.collections.conversations.values()].map((conversation) => buildChat(snapshot, conversation));
}

export function findDirectConversation(
  conversations: Collections['conversations'],
  personId: string,
): Conversation | undefined {
  return [...conversations.values()].find(({ title, memberIds }) => title === null && memberIds.includes(personId));
}
