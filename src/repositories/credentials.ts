import type { Clients } from '../clients/clients';
import type { Account } from '../entities/people';
import { createStorageNamespace } from './storageNamespace';

export type Credentials = {
  token: string;
  /** The account as it was at sign-in, used until the first sync. */
  account: Account;
  /** When `token` was issued, in epoch milliseconds. */
  issuedAt: number;
};

type Storages = Pick<Clients, 'storage' | 'tokenStorage'>;

const PREFIX = 'credentials/';

/** The iOS keychain outlasts a reinstallation, so a token counts only together with the stored account. */
export async function loadCredentials({ storage, tokenStorage }: Storages): Promise<Credentials | null> {
  const [token, { current }] = await Promise.all([
    tokenStorage.getToken(),
    createStorageNamespace(storage, PREFIX).readAll<Omit<Credentials, 'token'>>(),
  ]);
  return token && current ? { ...current, token } : null;
}

export async function saveCredentials({ storage, tokenStorage }: Storages, credentials: Credentials): Promise<void> {
  const { token, ...current } = credentials;
  await tokenStorage.setToken(token);
  await createStorageNamespace(storage, PREFIX).write({ current });
}

export async function removeCredentials({ storage, tokenStorage }: Storages): Promise<void> {
  await createStorageNamespace(storage, PREFIX).remove(['current']);
  await tokenStorage.removeToken();
}
