import { HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

export const apiUrl = 'https://api.centre.example';

/** Importing this module starts msw for the test file. Handlers added with `use` last for one test. */
export const mockApi = setupServer();

export function respondWithError(status: number, code: string, fields: object = {}): Response {
  return HttpResponse.json({ code, message: code, ...fields }, { status });
}

beforeAll(() =>
  mockApi.listen({
    onUnhandledRequest: (request, print) => {
      const isSocketStandIn = new URL(request.url).hostname === '127.0.0.1';
      if (!isSocketStandIn) print.error();
    },
  }),
);
beforeEach(() => mockApi.resetHandlers());
afterAll(() => mockApi.close());
