import {
  applyUpserts,
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  EMPTY_COLLECTIONS,
  type Entity,
} from '../entities/collections';
import { createId } from '../entities/ids';
import { logError } from '../entities/logError';
import type { StorageNamespace } from './storageNamespace';

export type CacheState = {
  collections: Collections;
  cursor: string | null;
  /** When a sync last reached the final page, in epoch milliseconds. */
  syncedAt: number | null;
};

type Chunk = { key: string; collection: CollectionName; length: number; entities: Entity[] };

type Manifest = Omit<CacheState, 'collections'> & { chunks: Omit<Chunk, 'entities'>[] };

const MANIFEST_KEY = 'manifest';
/** In UTF-16 code units of JSON. Android cannot read a stored value above about 2 MB. */
const MAX_CHUNK_LENGTH = 100_000;
const EMPTY_STATE: CacheState = { collections: EMPTY_COLLECTIONS, cursor: null, syncedAt: null };

function packChunks(collection: CollectionName, entities: Entity[]): Chunk[] {
  const chunks: Chunk[] = [];
  for (const entity of entities) {
    const length = JSON.stringify(entity).length;
    const lastChunk = chunks.at(-1);
    if (lastChunk && lastChunk.length + length <= MAX_CHUNK_LENGTH) {
      lastChunk.entities.push(entity);
      lastChunk.length += length;
    } else {
      chunks.push({ key: createId(), collection, length, entities: [entity] });
    }
  }
  return chunks;
}

/** Keeps the unchanged chunks that are at least half full and packs the remaining entities into new ones. */
function repackCollection(name: CollectionName, entities: ReadonlyMap<string, Entity>, chunks: Chunk[]): Chunk[] {
  const keptChunks = chunks.filter(
    (chunk) =>
      chunk.length >= MAX_CHUNK_LENGTH / 2 && chunk.entities.every((entity) => entities.get(entity.id) === entity),
  );
  const keptEntities = new Set(keptChunks.flatMap((chunk) => chunk.entities));
  const remainingEntities = [...entities.values()].filter((entity) => !keptEntities.has(entity));
  return [...keptChunks, ...packChunks(name, remainingEntities)];
}

/** Throws when the manifest or one of its chunks is damaged. */
function parseCache(values: Record<string, unknown>): { state: CacheState; chunks: Chunk[] } {
  const manifest = values[MANIFEST_KEY] as Manifest | undefined;
  if (!manifest) return { state: EMPTY_STATE, chunks: [] };

  const chunks = manifest.chunks.map((chunk) => {
    const entities = values[chunk.key];
    if (!Array.isArray(entities)) throw new Error(`Cache chunk ${chunk.key} of ${chunk.collection} is damaged`);
    return { ...chunk, entities: entities as Entity[] };
  });
  const upserts = COLLECTION_NAMES.map(
    (name) => [name, chunks.filter((chunk) => chunk.collection === name).flatMap((chunk) => chunk.entities)] as const,
  );
  const collections = applyUpserts(EMPTY_COLLECTIONS, Object.fromEntries(upserts));
  return { state: { collections, cursor: manifest.cursor, syncedAt: manifest.syncedAt }, chunks };
}

/**
 * Loads the cache, or an empty one when it is damaged. Calls of `saveState` must not overlap.
 *
 * A chunk is never overwritten. A save writes new chunks, then the manifest that names them and holds the cursor, and
 * then removes the replaced chunks, so the cursor matches the data wherever the process stops.
 */
export async function loadCacheStorage(namespace: StorageNamespace): Promise<{
  initialState: CacheState;
  saveState(state: CacheState): Promise<void>;
}> {
  const values = (await namespace.readAll().catch(logError)) ?? {};
  let storedKeys = Object.keys(values);
  let saved = { state: EMPTY_STATE, chunks: [] as Chunk[] };
  try {
    saved = parseCache(values);
  } catch (error) {
    logError(error);
  }

  async function saveState(state: CacheState): Promise<void> {
    const chunks = COLLECTION_NAMES.flatMap((name) => {
      const savedChunks = saved.chunks.filter((chunk) => chunk.collection === name);
      const isUnchanged = state.collections[name] === saved.state.collections[name];
      return isUnchanged ? savedChunks : repackCollection(name, state.collections[name], savedChunks);
    });
    const newChunks = chunks.filter((chunk) => !saved.chunks.includes(chunk));
    const manifest: Manifest = {
      cursor: state.cursor,
      syncedAt: state.syncedAt,
      chunks: chunks.map(({ key, collection, length }) => ({ key, collection, length })),
    };

    storedKeys.push(...newChunks.map(({ key }) => key));
    await namespace.write(Object.fromEntries(newChunks.map(({ key, entities }) => [key, entities])));
    await namespace.write({ [MANIFEST_KEY]: manifest });
    saved = { state, chunks };

    const usedKeys = [MANIFEST_KEY, ...chunks.map(({ key }) => key)];
    await namespace.remove(storedKeys.filter((key) => !usedKeys.includes(key)));
    storedKeys = usedKeys;
  }

  return { initialState: saved.state, saveState };
}
