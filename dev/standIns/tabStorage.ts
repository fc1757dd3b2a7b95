import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

import type { Clients } from '../../src/clients/clients';
import type { TokenStorage } from '../../src/clients/storage';
import { createId } from '../../src/entities/ids';

const TAB_ID_KEY = 'skillyard.tabId';

function createTokenStorage(key: string): TokenStorage {
  return {
    getToken: async () => sessionStorage.getItem(key),
    setToken: async (token) => sessionStorage.setItem(key, token),
    removeToken: async () => sessionStorage.removeItem(key),
  };
}

/** Returns storage that belongs to this browser tab and outlasts a reload, so that two tabs are two phones. */
export function createTabStorage(): Pick<Clients, 'storage' | 'tokenStorage' | 'signedOutTokenStorage'> {
  const tabId = sessionStorage.getItem(TAB_ID_KEY) ?? createId();
  sessionStorage.setItem(TAB_ID_KEY, tabId);

  return {
    // An IndexedDB database, because a large cache exceeds the quota of sessionStorage.
    storage: createAsyncStorage(`skillyard-${tabId}`),
    tokenStorage: createTokenStorage('skillyard.token'),
    signedOutTokenStorage: createTokenStorage('skillyard.signedOutToken'),
  };
}

/** Restores the part of `store` that `select` returns from before a reload, and saves it on every change. */
export function persistInTab<State>(
  key: string,
  store: StoreApi<State>,
  select: (state: State) => Partial<State>,
): void {
  store.setState(JSON.parse(sessionStorage.getItem(key) ?? '{}') as Partial<State>);
  store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(select(state))));
}
