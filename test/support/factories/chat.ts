import type { Conversation, Message } from '../../../src/entities/chat/conversations';
import { createId } from '../../../src/entities/ids';

export function buildConversation(memberIds: string[], overrides: Partial<Conversation> = {}): Conversation {
  const id = createId();
  return {
    id,
    scopeId: id,
    memberIds,
    title: null,
    lastMessageAt: '2027-01-11T08:00:00Z',
    firstSequence: null,
    readSequences: Object.fromEntries(memberIds.map((memberId) => [memberId, 0])),
    ...overrides,
  };
}

/** The sender is the conversation's last member unless `overrides` names one. */
export function buildMessage(conversation: Conversation, overrides: Partial<Message> = {}): Message {
  return {
    id: createId(),
    scopeId: conversation.id,
    conversationId: conversation.id,
    senderId: conversation.memberIds.at(-1) ?? createId(),
    text: 'Hello',
    imageIds: [],
    images: [],
    sequence: 1,
    deleted: false,
    createdAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}
