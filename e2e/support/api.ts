import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/generated/api';
import { apiUrl } from './settings';

export type Api = Client<paths>;
type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };
type Mail = { recipient: string; subject: string; body: string };

export function createApi(token?: string): Api {
  return createClient<paths>({ baseUrl: apiUrl, headers: token ? { Authorization: `Bearer ${token}` } : {} });
}

/** Returns the body of a successful response and throws for any other status. */
export async function getData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

/** Calls one of the dev server's `/dev` routes, which the OpenAPI file does not describe. A `body` makes it a POST. */
export async function requestDevRoute<Data>(route: string, body?: object): Promise<Data> {
  const response = await fetch(`${apiUrl}/dev/${route}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function listMails(recipient: string): Promise<Mail[]> {
  const mails = await requestDevRoute<Mail[]>('mailbox');
  return mails.filter((mail) => mail.recipient === recipient);
}
