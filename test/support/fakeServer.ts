import { http, HttpResponse } from 'msw';

import type { Entity, Upserts } from '../../src/entities/collections';
import { createId } from '../../src/entities/ids';
import type { Credentials } from '../../src/repositories/credentials';
import { buildPerson } from './factories/people';
import { buildSyncPage, type PageOverrides } from './factories/sync';
import { apiUrl, mockApi, respondWithError } from './mockApi';
import { type SocketStandIn, startSocketStandIn } from './socketStandIn';

export const PASSWORD = 'correct horse battery';

export type FakeServer = {
  socket: SocketStandIn;
  /** The writes that reached the default handlers, such as `POST /notifications/read`, oldest first. */
  requests: { route: string; body: unknown }[];
  createCredentials(): Credentials;
  /** Adds a change for the next sync. */
  record(change: PageOverrides): void;
  /** Adds a change and announces it with `sync:available`. */
  publish(change: PageOverrides): void;
  revokeSessions(): void;
};

/** Serves sign-in, sync and the notification routes of one user from memory. It replaces an earlier fake server. */
export async function startFakeServer(account: Entity<'accounts'>, upserts: Upserts = {}): Promise<FakeServer> {
  const { id, displayName, role } = account;
  const people = [buildPerson({ id, displayName, role }), ...(upserts.people ?? [])];
  const changes: PageOverrides[] = [{ upserts: { accounts: [account], ...upserts, people } }];
  const tokens = new Set<unknown>();
  const requests: FakeServer['requests'] = [];
  const socket = await startSocketStandIn((token) => tokens.has(token));

  function createCredentials(): Credentials {
    const token = createId();
    tokens.add(token);
    return { token, user: account };
  }

  async function recordRequest({ request }: { request: Request }): Promise<Response> {
    const body: unknown = await request.json().catch(() => null);
    requests.push({ route: `${request.method} ${new URL(request.url).pathname}`, body });
    return new HttpResponse(null, { status: 204 });
  }

  mockApi.use(
    http.post<never, { email: string; password: string }>(`${apiUrl}/auth/login`, async ({ request }) => {
      const { email, password } = await request.json();
      const isValid = email === account.email && password === PASSWORD;
      return isValid ? HttpResponse.json(createCredentials()) : respondWithError(401, 'invalid_credentials');
    }),
    http.get(`${apiUrl}/sync`, ({ request }) => {
      const token = request.headers.get('Authorization')?.replace('Bearer ', '');
      if (!tokens.has(token)) return respondWithError(401, 'not_authenticated');

      const index = Number(new URL(request.url).searchParams.get('since'));
      if (index > changes.length) return respondWithError(410, 'cursor_expired');

      const cursor = Math.min(index + 1, changes.length);
      return HttpResponse.json(
        buildSyncPage({ ...changes[index], cursor: String(cursor), hasMore: cursor < changes.length }),
      );
    }),
    http.post(`${apiUrl}/auth/logout`, recordRequest),
    http.post(`${apiUrl}/notifications/*`, recordRequest),
    http.put(`${apiUrl}/devices/current`, recordRequest),
    http.put(`${apiUrl}/notification-settings`, recordRequest),
  );

  return {
    socket,
    requests,
    createCredentials,
    record: (change) => void changes.push(change),
    publish: (change) => {
      changes.push(change);
      socket.emit('sync:available');
    },
    revokeSessions: () => tokens.clear(),
  };
}
