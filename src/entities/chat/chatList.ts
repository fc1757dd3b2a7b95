import type { Collections } from '../collections';
import { createSearchPredicate, normalizeForSearch } from '../text';
import { formatPreview } from '../threads/entries';
import { formatAuthoredPreview } from '../threads/summary';
import type { Chat } from './conversations';

/** `message:new` does not update `lastMessageAt`, so the latest entry takes precedence. */
export function getActivityTime({ conversation, thread }: Chat): number {
  return Date.parse(thread.entries.at(-1)?.createdAt ?? conversation.lastMessageAt);
}

/** Returns the chats whose name matches `query`, latest first. Merely opening a 1:1 conversation does not list it. */
export function filterChats(chats: readonly Chat[], query: string, hasDraft: (chat: Chat) => boolean): Chat[] {
  const matchesQuery = createSearchPredicate(query);
  return chats
    .filter((chat) => chat.isGroupChat || chat.thread.entries.length > 0 || hasDraft(chat))
    .filter(({ name }) => matchesQuery(normalizeForSearch(name)))
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));
}

export function formatLastMessage(
  { thread, isGroupChat }: Chat,
  people: Collections['people'],
  userId: string,
): string {
  const entry = thread.entries.at(-1);
  if (!entry) return 'No messages yet';
  if (entry.deleted) return 'Message deleted';
  return isGroupChat || entry.authorId === userId ? formatAuthoredPreview(entry, people, userId) : formatPreview(entry);
}
