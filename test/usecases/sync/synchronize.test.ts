import { http, HttpResponse } from 'msw';

import type { Session } from '../../../src/usecases/session/session';
import { buildPerson } from '../../support/factories/people';
import { buildSyncPage } from '../../support/factories/sync';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { listQueuedWrites, queueSettingsWrite } from '../../support/queueSettingsWrite';
import { connectSession, restartSession, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

const person = buildPerson();
const hasPerson = (session: Session) => session.cache.store.getState().collections.people.has(person.id);

afterEach(() => jest.restoreAllMocks());

test('a sync follows every page', async () => {
  const { session, server } = await startSession();
  server.record({ upserts: { people: [buildPerson()] } });
  server.record({ upserts: { people: [person] } });

  await session.synchronize();

  expect(hasPerson(session)).toBe(true);
});

test('simultaneous calls share one request', async () => {
  const { session, clients } = await startSession();
  const fetchSpy = jest.spyOn(clients.server, 'fetch');

  await Promise.all([session.synchronize(), session.synchronize(), session.synchronize()]);

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('an entity that an older page purged after its socket event returns with a further sync', async () => {
  const { session, server } = await startSession();
  const sendOlderPage = async () => {
    server.record({ upserts: { people: [person] } });
    await session.cache.putEntities('people', [person]);
    return HttpResponse.json(buildSyncPage({ cursor: '1', resetScopeIds: [person.scopeId] }));
  };
  mockApi.use(http.get(`${apiUrl}/sync`, sendOlderPage, { once: true }));

  await session.synchronize();

  await waitUntil(() => expect(hasPerson(session)).toBe(true));
});

test('a 410 replaces the cache and keeps the queue', async () => {
  const { session, server } = await startSession();
  await session.cache.putEntities('people', [person]);
  await session.queue.addWrite(
    { kind: 'readNotifications', notificationIds: [] },
    { threadKey: 'thread', label: null },
  );
  server.record({});
  mockApi.use(http.get(`${apiUrl}/sync`, () => respondWithError(410, 'cursor_expired'), { once: true }));

  await session.synchronize();

  expect(hasPerson(session)).toBe(false);
  expect(session.cache.store.getState().cursor).toBe('2');
  expect(listQueuedWrites(session)).toHaveLength(1);
});

test.each(['manifest', 'chunk'])('a damaged %s causes a sync from empty and keeps the queue', async (part) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await startSession({ upserts: { people: [person] } });
  app.device.setState({ isOnline: false });
  await queueSettingsWrite(app.session);
  const cacheKeys = [...app.storage.values.keys()].filter((key) => key.includes('/cache/'));
  const damagedKeys = cacheKeys.filter((key) => key.endsWith('manifest') === (part === 'manifest'));
  damagedKeys.forEach((key) => app.storage.values.set(key, '[{"id":'));

  const { session } = await restartSession(app);
  app.device.setState({ isOnline: true });
  await session.synchronize();

  expect(hasPerson(session)).toBe(true);
  expect(listQueuedWrites(session)).toHaveLength(1);
});

test('sync:available starts a sync', async () => {
  const { session, server } = await startSession();
  await connectSession(session);
  await session.synchronize();

  server.publish({ upserts: { people: [person] } });

  await waitUntil(() => expect(hasPerson(session)).toBe(true));
});

test('a change made while the phone was offline arrives after the reconnection', async () => {
  const { session, server, device } = await startSession();
  await connectSession(session);
  device.setState({ isOnline: false });
  expect(session.connection.getState().isOnline).toBe(false);
  server.publish({ upserts: { people: [person] } });

  device.setState({ isOnline: true });

  await waitUntil(() => expect(hasPerson(session) && session.connection.getState().isOnline).toBe(true));
});

test('the socket reconnects after the server closed it', async () => {
  const { session, server } = await startSession();
  await connectSession(session);
  const firstSocketId = session.socket.id;

  server.socket.disconnectClients();

  await waitUntil(() => expect([undefined, firstSocketId]).not.toContain(session.socket.id));
});

test('a failing server counts as offline until it recovers', async () => {
  const { session } = await startSession();
  await connectSession(session);
  await session.synchronize();
  mockApi.use(http.get(`${apiUrl}/sync`, () => respondWithError(503, 'unavailable'), { once: true }));

  await session.synchronize();

  expect(session.connection.getState().isOnline).toBe(false);
  await waitUntil(() => expect(session.connection.getState().isOnline).toBe(true));
});
