import { hasStatus } from '../../entities/apiError';
import type { Entity, Upserts } from '../../entities/collections';
import { createId } from '../../entities/ids';
import {
  formatPreview,
  type ItemCreation,
  type ItemDeletion,
  precedesCachedItems,
  type ThreadContent,
} from '../../entities/threads/entries';
import type { Write } from '../../entities/writes';
import { discardWrite, enqueueWrite } from '../queue/enqueueWrite';
import type { Session } from '../session/session';

type CreationKind = Extract<Write, ItemCreation>['kind'];
type DeletionKind = Exclude<Extract<Write, ItemDeletion>, ItemCreation>['kind'];

function getThreadKey(threadId: string): string {
  return `thread/${threadId}`;
}

/** Resolves when the item is stored on the phone, and rejects when it cannot be stored. */
export async function enqueueItem(
  session: Session,
  { kind, threadId, text, attachments }: ThreadContent & { kind: CreationKind; threadId: string },
): Promise<void> {
  const label = formatPreview({ text, images: attachments });
  const write = { kind, id: createId(), threadId, text, attachments };
  await enqueueWrite(session, write, { threadKey: getThreadKey(threadId), label });
}

/** An item that is still queued leaves the queue. The deletion is sent anyway: an earlier attempt may have arrived. */
export async function enqueueItemDeletion(
  session: Session,
  deletion: ItemDeletion & { kind: DeletionKind },
  label: string,
): Promise<void> {
  const obsoleteWrites = session.queue.store
    .getState()
    .writes.filter((write) => 'id' in write && write.id === deletion.id);
  await enqueueWrite(session, deletion, { threadKey: getThreadKey(deletion.threadId), label });
  await Promise.all(obsoleteWrites.map((write) => discardWrite(session, write)));
}

/**
 * Returns the result of a sender whose creation the server answered with `item`. The answer to a late retry can be older
 * than the cached history. Caching it would move the paging cursor past the items in between, so it is left to the sync.
 */
export function buildItemUpserts<Name extends 'messages' | 'groupPosts'>(
  { cache }: Session,
  collectionName: Name,
  item: Entity<Name>,
): Upserts | undefined {
  const cachedItems = cache.store.getState().collections[collectionName];
  return precedesCachedItems(cachedItems, item) ? undefined : { [collectionName]: [item] };
}

/** A rejection handler for the request of a deletion, which has succeeded when the server never had the item. */
export function ignoreNotFound(error: unknown): void {
  if (!hasStatus(error, 404)) throw error;
}
