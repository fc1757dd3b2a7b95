import { http, HttpResponse } from 'msw';

import type { NotificationSettings } from '../../../src/entities/notifications/settings';
import { discardWrite, retryWrite, submitWrite } from '../../../src/usecases/queue/enqueueWrite';
import { flushWriteQueue, MAX_SERVER_ERROR_COUNT } from '../../../src/usecases/queue/flushWriteQueue';
import type { Session } from '../../../src/usecases/session/session';
import { buildAccount } from '../../support/factories/people';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { buildSettingsWrite, listQueuedWrites, queueSettingsWrite } from '../../support/queueSettingsWrite';
import { connectSession, restartSession, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

const options = { threadKey: 'settings', label: 'Settings' };

/** Answers the first requests with `failures` and returns the kinds of the accepted writes, in order. */
function serveSettings(...failures: Response[]) {
  const acceptedKinds: string[] = [];
  mockApi.use(
    http.put<never, NotificationSettings>(`${apiUrl}/notification-settings`, async ({ request }) => {
      const failure = failures.shift();
      if (!failure) acceptedKinds.push(...(await request.json()).disabledKinds);
      return failure ?? new HttpResponse(null, { status: 204 });
    }),
  );
  return acceptedKinds;
}

async function startWithRefusedWrite() {
  const app = await startSession();
  const acceptedKinds = serveSettings(respondWithError(403, 'forbidden'));
  const refusedWrite = await queueSettingsWrite(app.session, 'news');
  await queueSettingsWrite(app.session, 'message');
  await flushWriteQueue(app.session);
  return { ...app, acceptedKinds, refusedWrite };
}

async function failRepeatedly(session: Session, status: number) {
  mockApi.use(http.put(`${apiUrl}/notification-settings`, () => respondWithError(status, 'server_error')));
  await queueSettingsWrite(session);
  for (let attemptIndex = 0; attemptIndex < MAX_SERVER_ERROR_COUNT; attemptIndex++) await flushWriteQueue(session);
}

test('a write that cannot be stored is rejected and not shown', async () => {
  const { session, storage } = await startSession();
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await expect(queueSettingsWrite(session)).rejects.toThrow('disk full');

  expect(listQueuedWrites(session)).toEqual([]);
});

test('writes made offline are sent in order after a restart and a reconnection', async () => {
  const app = await startSession();
  const acceptedKinds = serveSettings();
  app.device.setState({ isOnline: false });
  for (const kind of ['news', 'message', 'meeting'] as const) await queueSettingsWrite(app.session, kind);

  const { session } = await restartSession(app);
  const connecting = connectSession(session);
  app.device.setState({ isOnline: true });
  await connecting;

  await waitUntil(() => expect(listQueuedWrites(session)).toEqual([]));
  expect(acceptedKinds).toEqual(['news', 'message', 'meeting']);
});

test('a transient failure is retried without being overtaken', async () => {
  const { session } = await startSession();
  await connectSession(session);
  const acceptedKinds = serveSettings(respondWithError(503, 'unavailable'), HttpResponse.error());

  await queueSettingsWrite(session, 'news');
  await queueSettingsWrite(session, 'message');

  await waitUntil(() => expect(acceptedKinds).toEqual(['news', 'message']));
});

test('a write that keeps getting status 500 fails, so that the user can discard it', async () => {
  const { session } = await startSession();

  await failRepeatedly(session, 500);

  expect(listQueuedWrites(session)).toMatchObject([{ status: 'failed', failure: { status: 500 } }]);
});

test('a write stays pending for as long as the server is unavailable', async () => {
  const { session } = await startSession();

  await failRepeatedly(session, 503);

  expect(listQueuedWrites(session)).toMatchObject([{ status: 'pending' }]);
});

test('a write stays pending on status 500 while syncs fail too', async () => {
  const { session } = await startSession();
  mockApi.use(http.get(`${apiUrl}/sync`, () => respondWithError(500, 'server_error')));
  await session.synchronize();

  await failRepeatedly(session, 500);

  expect(listQueuedWrites(session)).toMatchObject([{ status: 'pending' }]);
});

test('a refused write keeps its reason across a restart and holds back its thread', async () => {
  const app = await startWithRefusedWrite();

  const { session } = await restartSession(app);
  await flushWriteQueue(session);

  expect(listQueuedWrites(session)).toMatchObject([
    { status: 'failed', failure: { code: 'forbidden' } },
    { status: 'pending' },
  ]);
});

test('a refused write blocks no other thread', async () => {
  const { session, acceptedKinds } = await startWithRefusedWrite();

  await queueSettingsWrite(session, 'meeting', { threadKey: 'other' });

  await waitUntil(() => expect(acceptedKinds).toEqual(['meeting']));
});

test('retrying a refused write sends its whole thread', async () => {
  const { session, acceptedKinds, refusedWrite } = await startWithRefusedWrite();

  await retryWrite(session, refusedWrite);

  await waitUntil(() => expect(acceptedKinds).toEqual(['news', 'message']));
});

test('discarding a refused write releases its thread', async () => {
  const { session, acceptedKinds, refusedWrite } = await startWithRefusedWrite();

  await discardWrite(session, refusedWrite);

  await waitUntil(() => expect(acceptedKinds).toEqual(['message']));
});

test('a refused write without a label is dropped', async () => {
  const { session } = await startSession();
  serveSettings(respondWithError(404, 'not_found'));

  await queueSettingsWrite(session, 'news', { label: null });
  await flushWriteQueue(session);

  expect(listQueuedWrites(session)).toEqual([]);
});

test('replacesQueued drops the earlier writes of the thread', async () => {
  const { session, device } = await startSession();
  device.setState({ isOnline: false });
  await queueSettingsWrite(session, 'news');

  const latestWrite = await queueSettingsWrite(session, 'message', { replacesQueued: true });

  expect(listQueuedWrites(session)).toEqual([latestWrite]);
});

test('a write leaves the queue only when the cache shows its effect', async () => {
  const account = buildAccount();
  const { session, server } = await startSession({ account });
  server.record({ upserts: { accounts: [{ ...account, displayName: 'After the write' }] } });
  const namesAtRemoval: unknown[] = [];
  session.queue.store.subscribe(({ writes }) => {
    if (writes.length === 0)
      namesAtRemoval.push(session.cache.store.getState().collections.accounts.get(account.id)?.displayName);
  });

  await submitWrite(session, buildSettingsWrite(), options);

  expect(namesAtRemoval).toEqual(['After the write']);
});

test('submitWrite returns a refusal with its body and removes the write', async () => {
  const { session } = await startSession();
  serveSettings(respondWithError(409, 'stale_revision', { revision: 2 }));

  const outcome = await submitWrite(session, buildSettingsWrite(), options);

  expect(outcome).toMatchObject({ status: 'refused', error: { status: 409, body: { revision: 2 } } });
  expect(listQueuedWrites(session)).toEqual([]);
});

test('submitWrite reports a write that could not reach the server as queued', async () => {
  const { session, device } = await startSession();
  device.setState({ isOnline: false });

  expect(await submitWrite(session, buildSettingsWrite(), options)).toEqual({ status: 'queued' });
});
