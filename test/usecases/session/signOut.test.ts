import { http, HttpResponse } from 'msw';

import { flushWriteQueue } from '../../../src/usecases/queue/flushWriteQueue';
import { signIn } from '../../../src/usecases/session/signIn';
import { signOut } from '../../../src/usecases/session/signOut';
import { buildSeries } from '../../support/factories/appointments';
import { buildNotification } from '../../support/factories/notifications';
import { buildAccount } from '../../support/factories/people';
import { PASSWORD, startFakeServer } from '../../support/fakeServer';
import { apiUrl, mockApi } from '../../support/mockApi';
import { listQueuedWrites, queueSettingsWrite } from '../../support/queueSettingsWrite';
import { getSession, launchRoot, type RunningApp, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

/** Returns an offline phone with a cache, a trigger, a displayed notice, a draft and a pending write. */
async function startUsedSession() {
  const app = await startSession({ upserts: { appointments: buildSeries(['2099-01-06']) } });
  await app.session.updateNotifications();
  app.server.record({ upserts: { notifications: [buildNotification()] } });
  await app.runBackgroundFetch();
  app.device.setState({ isOnline: false });
  await app.session.drafts.setValue('composer', 'Half a sentence');
  await queueSettingsWrite(app.session);
  await flushWriteQueue(app.session);
  return app;
}

async function revokeSession({ server, device, session, root }: RunningApp) {
  server.revokeSessions();
  device.setState({ isOnline: true });
  await session.synchronize();
  await waitUntil(() => expect(root.authentication.getState()).toEqual({ session: null, wasRevoked: true }));
}

async function signInOtherUser({ root, device }: RunningApp) {
  const account = buildAccount({ email: 'daniel.kovac@centre.example' });
  const server = await startFakeServer(account);
  device.setState({ isOnline: true });
  await signIn(root, { email: account.email, password: PASSWORD });
  return server;
}

const listUserKeys = ({ storage, account }: RunningApp) =>
  [...storage.values.keys()].filter((key) => key.includes(account.id));

test('signing out ends the session on the server', async () => {
  const { root, session, server } = await startSession();

  await signOut(root, session);

  await waitUntil(() => expect(server.requests).toMatchObject([{ route: 'POST /auth/logout' }]));
});

test('after an offline sign-out the reconnection ends the session on the server', async () => {
  const { root, session, server, device } = await startSession();
  device.setState({ isOnline: false });
  await signOut(root, session);

  device.setState({ isOnline: true });

  await waitUntil(() => expect(server.requests).toContainEqual({ route: 'POST /auth/logout', body: null }));
});

test.each([204, 401])("the signed-out user's token is removed when the server answers %i", async (status) => {
  const { root, session, clients } = await startSession();
  const removeToken = jest.spyOn(clients.signedOutTokenStorage, 'removeToken');
  mockApi.use(http.post(`${apiUrl}/auth/logout`, () => new HttpResponse(null, { status })));

  await signOut(root, session);

  await waitUntil(() => expect(removeToken).toHaveBeenCalled());
});

test('signing out offline removes the token, the stored data, the triggers and the notices', async () => {
  const app = await startUsedSession();

  await signOut(app.root, app.session);

  expect(await app.clients.tokenStorage.getToken()).toBeNull();
  expect(listUserKeys(app)).toEqual([]);
  expect(app.notifications.getState()).toMatchObject({ triggers: [], displayed: [] });
});

test("after A signs out offline, nothing of A's is shown, sent or notified for B", async () => {
  const app = await startUsedSession();
  await signOut(app.root, app.session);

  const server = await signInOtherUser(app);
  await app.runBackgroundFetch();

  const { cache, drafts } = getSession(app.root);
  expect(cache.store.getState().collections.appointments.size).toBe(0);
  expect(drafts.store.getState()).toEqual({});
  const writeRoutes = server.requests.map(({ route }) => route).filter((route) => route !== 'POST /auth/logout');
  expect(writeRoutes).toEqual(['PUT /devices/current']);
  expect(app.notifications.getState()).toMatchObject({ triggers: [], displayed: [] });
});

test('a response that arrives after the sign-out is not stored', async () => {
  const app = await startSession();

  await app.session.cache.fetchEntities(async () => {
    await signOut(app.root, app.session);
    return { notifications: [buildNotification()] };
  });

  expect(listUserKeys(app)).toEqual([]);
});

test('a 401 removes the cache and the triggers', async () => {
  const app = await startUsedSession();

  await revokeSession(app);

  expect(listUserKeys(app).filter((key) => key.includes('/cache/'))).toEqual([]);
  expect(app.notifications.getState().triggers).toEqual([]);
});

test('after a 401 the same user gets the unsent writes and the drafts back', async () => {
  const app = await startUsedSession();
  await revokeSession(app);

  await signIn(app.root, { email: app.account.email, password: PASSWORD });

  const session = getSession(app.root);
  expect(listQueuedWrites(session)).toContainEqual(expect.objectContaining({ kind: 'saveNotificationSettings' }));
  expect(session.drafts.store.getState()).toEqual({ composer: 'Half a sentence' });
});

test('after a 401 the sign-in of another user removes what was kept', async () => {
  const app = await startUsedSession();
  await revokeSession(app);

  await signInOtherUser(app);

  expect(listUserKeys(app)).toEqual([]);
});

test('a token left in the keychain by an earlier installation does not sign in', async () => {
  const app = await startSession();
  app.storage.values.clear();

  const root = await launchRoot(app);

  expect(root.authentication.getState().session).toBeNull();
});
