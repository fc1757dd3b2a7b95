import type { Entity } from '../collections';
import type { Attachment, LocalImage } from '../images/attachments';
import { formatCount } from '../text';
import type { QueuedWrite } from '../writes';

export const MAX_TEXT_LENGTH = 4000;
const MAX_PREVIEW_LENGTH = 200;

/** A message or a group post as the server stores it. Its `scopeId` is the id of its thread. */
export type ThreadItem = Entity<'messages'> | Entity<'groupPosts'>;

/** What the composer submits. */
export type ThreadContent = { text: string; attachments: LocalImage[] };

/** The fields of a write that creates the item `id`. */
export type ItemCreation = ThreadContent & { id: string; threadId: string };

/** The fields of a write that deletes the item `id`. */
export type ItemDeletion = { id: string; threadId: string };

/** One row of a thread: a stored item, or one that is still in the write queue. */
export type ThreadEntry = {
  id: string;
  authorId: string;
  text: string;
  images: readonly Attachment[];
  createdAt: string;
  deleted: boolean;
  /** Null until the server has the item. */
  sequence: number | null;
  /** The queued write that creates or deletes the item. */
  write: QueuedWrite | null;
};

export type StoredEntry = ThreadEntry & { sequence: number };

const entriesByItem = new WeakMap<ThreadItem, StoredEntry>();
const indexesByCollection = new WeakMap<ReadonlyMap<string, ThreadItem>, Map<string, StoredEntry[]>>();

/** An entry keeps its identity as long as its item does, so a memoised row does not render again. */
function getStoredEntry(item: ThreadItem): StoredEntry {
  let entry = entriesByItem.get(item);
  if (!entry) {
    const { id, text, images, createdAt, deleted, sequence } = item;
    const authorId = 'senderId' in item ? item.senderId : item.authorId;
    entry = { id, authorId, text, images, createdAt, deleted, sequence, write: null };
    entriesByItem.set(item, entry);
  }
  return entry;
}

function indexByThread(items: ReadonlyMap<string, ThreadItem>): Map<string, StoredEntry[]> {
  const index = new Map<string, StoredEntry[]>();
  items.forEach((item) => {
    const entries = index.get(item.scopeId) ?? [];
    entries.push(getStoredEntry(item));
    index.set(item.scopeId, entries);
  });
  index.forEach((entries) => entries.sort((first, second) => first.sequence - second.sequence));
  return index;
}

/** Returns the cached items of one thread, oldest first. Each version of `items` is indexed once for all threads. */
export function listStoredEntries(items: ReadonlyMap<string, ThreadItem>, threadId: string): readonly StoredEntry[] {
  const index = indexesByCollection.get(items) ?? indexByThread(items);
  indexesByCollection.set(items, index);
  return index.get(threadId) ?? [];
}

/** Whether `item` is older than every cached item of its thread that is not deleted. */
export function precedesCachedItems(items: ReadonlyMap<string, ThreadItem>, item: ThreadItem): boolean {
  const oldestEntry = listStoredEntries(items, item.scopeId).find(({ deleted }) => !deleted);
  return oldestEntry !== undefined && item.sequence < oldestEntry.sequence;
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns one line for a list or a notification. */
export function formatPreview({ text, images }: Pick<ThreadEntry, 'text' | 'images'>): string {
  if (text) return Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_PREVIEW_LENGTH).join('');
  return images.length === 1 ? 'Photo' : formatCount(images.length, 'photo');
}
