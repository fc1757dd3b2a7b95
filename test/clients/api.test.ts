import { http, HttpResponse } from 'msw';

import { createApi } from '../../src/clients/api';
import { getErrorMessage } from '../../src/entities/errorMessages';
import { createServerTransport } from '../../src/infrastructures/createServerTransport';
import { apiUrl, mockApi, respondWithError } from '../support/mockApi';

const server = createServerTransport(apiUrl);

afterEach(() => jest.useRealTimers());

test('a request without a response times out after 15 s', async () => {
  jest.useFakeTimers();
  const fetch = (_: Request, { signal }: { signal: AbortSignal }) =>
    new Promise<Response>((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
  const onError = jest.fn();
  createApi({ ...server, fetch })
    .GET('/health')
    .catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test.each([
  ['a network error', () => HttpResponse.error(), 'No connection'],
  ['a 403 with an unknown code', () => respondWithError(403, 'not_yet_known'), 'No access'],
  [
    "a proxy's error page",
    () => HttpResponse.html('<h1>Bad gateway</h1>', { status: 502 }),
    'Something went wrong. Please try again.',
  ],
])('%s has a message for the user', async (_, respond, expected) => {
  mockApi.use(http.get(`${apiUrl}/health`, respond));

  expect(await createApi(server).GET('/health').catch(getErrorMessage)).toBe(expected);
});
