import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../entities/logError';
import type { StorageNamespace } from './storageNamespace';

/** A store whose properties are each saved under their own key. */
export type PersistedRecord<Values> = {
  store: StoreApi<Values>;
  /** Updates the store at once and resolves when the value is saved. `undefined` removes the property. */
  setValue<Key extends keyof Values & string>(key: Key, value: Values[Key]): Promise<void>;
};

export async function loadPersistedRecord<Values extends object>(
  namespace: StorageNamespace,
  defaults: Values,
): Promise<PersistedRecord<Values>> {
  const storedValues = await namespace.readAll().catch(logError);
  const store = createStore<Values>(() => ({ ...defaults, ...storedValues }));

  return {
    store,
    setValue: (key, value) => {
      if (JSON.stringify(value) === JSON.stringify(store.getState()[key])) return Promise.resolve();

      const values = { ...store.getState(), [key]: value };
      if (value === undefined) Reflect.deleteProperty(values, key);
      store.setState(values, true);
      return (value === undefined ? namespace.remove([key]) : namespace.write({ [key]: value })).catch(logError);
    },
  };
}
