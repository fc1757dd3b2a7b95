import type { Entity } from '../../src/entities/collections';
import { createStorageNamespace } from '../../src/repositories/storageNamespace';
import { loadSyncCache, type SyncCache } from '../../src/repositories/syncCache';
import { buildNotification } from '../support/factories/notifications';
import { buildPerson } from '../support/factories/people';
import { buildSyncPage, type PageOverrides } from '../support/factories/sync';
import { createMemoryStorage } from '../support/memoryStorage';

const loadCache = (storage = createMemoryStorage()) => loadSyncCache(createStorageNamespace(storage, 'cache/'));
const applyPage = (cache: SyncCache, overrides: PageOverrides) =>
  cache.applyPage(buildSyncPage(overrides), cache.store.getState().cursor);
const listPeople = (cache: SyncCache) => [...cache.store.getState().collections.people.values()];
const person = buildPerson({ displayName: 'Old name' });
const renamedPerson = { ...person, displayName: 'New name' };

function buildMessages(count: number) {
  const buildMessage = (index: number) => ({
    id: `message-${index}`,
    scopeId: 'chat',
    text: '語'.repeat(index % 50 ? 200 : 4000),
  });
  return Array.from({ length: count }, (_, index) => buildMessage(index) as Entity<'messages'>);
}

afterEach(() => jest.restoreAllMocks());

test('a scope reset drops its entities before the upserts of the same page', async () => {
  const cache = await loadCache();
  const otherScopePerson = buildPerson({ scopeId: 'other' });
  await applyPage(cache, { upserts: { people: [person, buildPerson(), otherScopePerson] } });

  await applyPage(cache, { resetScopeIds: [person.scopeId], upserts: { people: [renamedPerson] } });

  expect(listPeople(cache)).toEqual([otherScopePerson, renamedPerson]);
});

test('a deletion affects only its own collection', async () => {
  const cache = await loadCache();
  await applyPage(cache, { upserts: { people: [person], notifications: [buildNotification({ id: person.id })] } });

  await applyPage(cache, { deletions: [{ collection: 'notifications', id: person.id }] });

  expect(cache.store.getState().collections.notifications.size).toBe(0);
  expect(listPeople(cache)).toEqual([person]);
});

test('an untouched collection keeps its identity', async () => {
  const cache = await loadCache();
  await applyPage(cache, { upserts: { people: [person] } });
  const { people } = cache.store.getState().collections;

  await applyPage(cache, { resetScopeIds: ['other'], upserts: { notifications: [buildNotification()] } });

  expect(cache.store.getState().collections.people).toBe(people);
});

test('a late response does not overwrite what a sync brought meanwhile', async () => {
  const cache = await loadCache();

  await cache.fetchEntities(async () => {
    await applyPage(cache, { upserts: { people: [renamedPerson] } });
    return { people: [person] };
  });

  expect(listPeople(cache)).toEqual([renamedPerson]);
});

test('a late history page does not restore a purged scope', async () => {
  const cache = await loadCache();

  await cache.fetchEntities(async () => {
    await applyPage(cache, { resetScopeIds: [person.scopeId] });
    return { people: [person] };
  });

  expect(listPeople(cache)).toEqual([]);
});

test('a socket event does not overwrite a cached entity', async () => {
  const cache = await loadCache();
  await applyPage(cache, { upserts: { people: [renamedPerson] } });

  await cache.putEntities('people', [person]);

  expect(listPeople(cache)).toEqual([renamedPerson]);
});

describe('with 5,000 messages', () => {
  async function fillCache() {
    const storage = createMemoryStorage();
    const cache = await loadCache(storage);
    await applyPage(cache, { upserts: { messages: buildMessages(5000), people: [person] } });
    return { storage, cache };
  }

  test('every stored value is under 1 MB', async () => {
    const { storage } = await fillCache();

    expect(Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  });

  test('a launch restores the same state', async () => {
    const { storage, cache } = await fillCache();

    expect((await loadCache(storage)).store.getState()).toEqual(cache.store.getState());
  });

  test('one more message after a launch rewrites a small part', async () => {
    const { storage } = await fillCache();
    const cache = await loadCache(storage);
    const previousKeys = [...storage.values.keys()];

    await applyPage(cache, { upserts: { messages: buildMessages(5001).slice(-1) } });

    expect(previousKeys.length).toBeGreaterThan(10);
    expect([...storage.values.keys()].filter((key) => !previousKeys.includes(key))).toHaveLength(1);
  });
});

test.each([
  [0, '1', person],
  [1, '1', person],
  [2, '2', renamedPerson],
])('a crash after %i storage operations leaves cursor %s with its data', async (operationCount, cursor, expected) => {
  const storage = createMemoryStorage();
  const cache = await loadCache(storage);
  await applyPage(cache, { cursor: '1', upserts: { people: [person] } });
  const { setMany } = storage;
  let remainingCount = operationCount;
  jest
    .spyOn(storage, 'setMany')
    .mockImplementation(async (entries) => (remainingCount-- > 0 ? setMany(entries) : undefined));
  jest.spyOn(storage, 'removeMany').mockResolvedValue();

  await applyPage(cache, { cursor: '2', upserts: { people: [renamedPerson] } });
  const restoredCache = await loadCache(storage);

  expect(restoredCache.store.getState().cursor).toBe(cursor);
  expect(listPeople(restoredCache)).toEqual([expected]);
});

test('replaced chunks are removed', async () => {
  const storage = createMemoryStorage();
  const cache = await loadCache(storage);
  await applyPage(cache, { upserts: { people: [person] } });

  await applyPage(cache, { deletions: [{ collection: 'people', id: person.id }] });

  expect([...storage.values.keys()]).toEqual(['cache/manifest']);
});
