import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

import type { Clients } from '../../src/clients/clients';
import { createId } from '../../src/entities/ids';

const TAB_ID_KEY = 'skillyard.tabId';
const TOKEN_KEY = 'skillyard.token';

/** Returns storage that belongs to this browser tab and outlasts a reload, so that two tabs are two phones. */
export function createTabStorage(): Pick<Clients, 'storage' | 'tokenStorage'> {
  const tabId = sessionStorage.getItem(TAB_ID_KEY) ?? createId();
  sessionStorage.setItem(TAB_ID_KEY, tabId);

  return {
    // An IndexedDB database, because a large cache exceeds the quota of sessionStorage.
    storage: createAsyncStorage(`skillyard-${tabId}`),
    tokenStorage: {
      getToken: async () => sessionStorage.getItem(TOKEN_KEY),
      setToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
      removeToken: async () => sessionStorage.removeItem(TOKEN_KEY),
    },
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
