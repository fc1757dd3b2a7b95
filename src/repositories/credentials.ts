import type { Clients } from '../clients/clients';
import type { Account } from '../entities/people';
import { createStorageNamespace } from './storageNamespace';

/** The response to a sign-in. `user` stands in for the synced account until the first sync. */
export type Credentials = { token: string; user: Account };

type Storages = Pick<Clients, 'storage' | 'tokenStorage'>;

const PREFIX = 'credentials/';

/** The iOS keychain outlasts a reinstallation, so a token counts only together with the stored user. */
export async function loadCredentials({ storage, tokenStorage }: Storages): Promise<Credentials | null> {
  const [token, { user }] = await Promise.all([
    tokenStorage.getToken(),
    createStorageNamespace(storage, PREFIX).readAll<Account>(),
  ]);
  return token && user ? { token, user } : null;
}

export async function saveCredentials(
  { storage, tokenStorage }: Storages,
  { token, user }: Credentials,
): Promise<void> {
  await tokenStorage.setToken(token);
  await createStorageNamespace(storage, PREFIX).write({ user });
}

export async function removeCredentials({ storage, tokenStorage }: Storages): Promise<void> {
  await createStorageNamespace(storage, PREFIX).remove(['user']);
  await tokenStorage.removeToken();
}
