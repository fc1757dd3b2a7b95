import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Api, createApi } from '../../clients/api';
import type { Clients } from '../../clients/clients';
import type { PersistedRecord } from '../../repositories/persistedRecord';
import { loadPreferences, type Preferences } from '../../repositories/preferences';
import type { Session } from './session';

/** What exists whether or not a user is signed in. */
export type Root = {
  clients: Clients;
  /** The client for the routes that need no token. */
  publicApi: Api;
  preferences: PersistedRecord<Preferences>;
  /** `wasRevoked` is true when the server, not the user, ended the last session. */
  authentication: StoreApi<{ session: Session | null; wasRevoked: boolean }>;
  /** `pendingLink` is the deep link path that opens as soon as a signed-in user's screens are up. */
  navigation: StoreApi<{ pendingLink: string | null }>;
};

export async function createRoot(clients: Clients): Promise<Root> {
  return {
    clients,
    publicApi: createApi(clients.server),
    preferences: await loadPreferences(clients.storage),
    authentication: createStore<{ session: Session | null; wasRevoked: boolean }>(() => ({
      session: null,
      wasRevoked: false,
    })),
    navigation: createStore<{ pendingLink: string | null }>(() => ({
      pendingLink: null,
    })),
  };
}
