import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createResponseError } from '../entities/apiError';
import type { paths } from '../generated/api';
import type { ServerTransport } from './serverTransport';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Api = Client<paths>;

type Authentication = { token: string; onUnauthorized?(): void };

async function fetchWithTimeout(server: ServerTransport, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await server.fetch(request, { signal: controller.signal });
  } catch {
    throw new ApiError({ code: controller.signal.aborted ? 'timeout' : 'no_connection', status: null });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the typed client. Its calls reject with an `ApiError` unless the response status is 2xx. */
export function createApi(server: ServerTransport, authentication?: Authentication): Api {
  return createClient<paths>({
    baseUrl: server.url,
    fetch: async (request) => {
      if (authentication) request.headers.set('Authorization', `Bearer ${authentication.token}`);

      const response = await fetchWithTimeout(server, request);
      if (response.ok) return response;

      if (response.status === 401) authentication?.onUnauthorized?.();
      throw createResponseError(response.status, await response.json().catch(() => null));
    },
  });
}

/** Returns the response body of a call to an `Api`. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  // `createApi` rejects on every error status, which is the only case in which openapi-fetch omits `data`.
  return data as Data;
}
