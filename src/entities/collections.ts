import type { paths } from '../generated/api';

export type SyncPage = paths['/sync']['get']['responses'][200]['content']['application/json'];

export type CollectionName = keyof SyncPage['upserts'];

export type Entity<Name extends CollectionName = CollectionName> = NonNullable<SyncPage['upserts'][Name]>[number];

export type Upserts = { [Name in CollectionName]?: readonly Entity<Name>[] };

/** The synced entities, by collection and id. A collection keeps its identity until one of its entities changes. */
export type Collections = { readonly [Name in CollectionName]: ReadonlyMap<string, Entity<Name>> };

export const EMPTY_COLLECTIONS: Collections = {
  accounts: new Map(),
  appointments: new Map(),
  conversations: new Map(),
  deletionRequests: new Map(),
  groupPosts: new Map(),
  groups: new Map(),
  meetings: new Map(),
  messages: new Map(),
  notifications: new Map(),
  people: new Map(),
  posts: new Map(),
  readMarkers: new Map(),
  reminderPreferences: new Map(),
};

export const COLLECTION_NAMES = Object.keys(EMPTY_COLLECTIONS) as CollectionName[];

/** Builds a value that has one property per collection. */
function mapCollectionNames<Result>(getValue: (name: CollectionName) => unknown): Result {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Result;
}

function updateCollection(
  collection: ReadonlyMap<string, Entity>,
  removedIds: readonly string[],
  entities: readonly Entity[],
): ReadonlyMap<string, Entity> {
  if (entities.length === 0 && !removedIds.some((id) => collection.has(id))) return collection;

  const updated = new Map(collection);
  removedIds.forEach((id) => updated.delete(id));
  entities.forEach((entity) => updated.set(entity.id, entity));
  return updated;
}

function listRemovedIds(collection: ReadonlyMap<string, Entity>, name: CollectionName, page: SyncPage): string[] {
  const deletedIds = page.deletions.filter((deletion) => deletion.collection === name).map(({ id }) => id);
  if (page.resetScopeIds.length === 0) return deletedIds;

  const resetScopeIds = new Set(page.resetScopeIds);
  const purgedIds = [...collection.values()].filter(({ scopeId }) => resetScopeIds.has(scopeId)).map(({ id }) => id);
  return [...purgedIds, ...deletedIds];
}

/** Returns `collections` itself when nothing changes, so that an empty sync renders nothing. */
function updateCollections(
  collections: Collections,
  upserts: Upserts,
  getRemovedIds: (name: CollectionName) => string[],
): Collections {
  const updated = mapCollectionNames<Collections>((name) =>
    updateCollection(collections[name], getRemovedIds(name), upserts[name] ?? []),
  );
  return COLLECTION_NAMES.every((name) => updated[name] === collections[name]) ? collections : updated;
}

export function applyUpserts(collections: Collections, upserts: Upserts): Collections {
  return updateCollections(collections, upserts, () => []);
}

/** Applies scope resets, then deletions, then upserts. */
export function applySyncPage(collections: Collections, page: SyncPage): Collections {
  return updateCollections(collections, page.upserts, (name) => listRemovedIds(collections[name], name, page));
}

/** Returns `upserts` without the entities that `page` upserts, deletes or purges. */
export function omitSyncedEntities(upserts: Upserts, page: SyncPage): Upserts {
  return mapCollectionNames((name) => {
    const entities: readonly Entity[] = upserts[name] ?? [];
    const syncedIds = new Set([
      ...(page.upserts[name] ?? []).map(({ id }) => id),
      ...page.deletions.filter((deletion) => deletion.collection === name).map(({ id }) => id),
    ]);
    return entities.filter(({ id, scopeId }) => !syncedIds.has(id) && !page.resetScopeIds.includes(scopeId));
  });
}
