import { http, HttpResponse } from 'msw';

import type { ManagedUser } from '../../src/entities/account/managedUsers';
import { buildAccount } from './factories/people';
import { apiUrl, mockApi } from './mockApi';
import { renderApp } from './renderApp';
import type { PhoneOptions } from './testPhone';

/** Answers `method path` with `createResponse`, and returns the list to which each request's JSON body is added. */
export function recordRequests(
  method: 'post' | 'put' | 'patch' | 'delete',
  path: string,
  createResponse: () => Response = () => new HttpResponse(null, { status: 204 }),
): unknown[] {
  const bodies: unknown[] = [];
  mockApi.use(
    http[method](`${apiUrl}${path}`, async ({ request }) => {
      bodies.push(await request.json().catch(() => null));
      return createResponse();
    }),
  );
  return bodies;
}

/** Opens Admin as an administrator. The server lists what `users` holds at the time of each request. */
export function renderAdmin(users: ManagedUser[], options: PhoneOptions = {}) {
  mockApi.use(http.get(`${apiUrl}/users`, () => HttpResponse.json(users)));
  return renderApp({ account: buildAccount({ role: 'admin', displayName: 'Ruth Eckert' }), link: 'admin', ...options });
}
