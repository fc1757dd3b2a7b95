import type { KeyValueStorage } from '../clients/storage';

/** JSON values under one key prefix. Operations run in the order of their calls. */
export type StorageNamespace = {
  /** Returns every value by key. A value that is not valid JSON is removed. */
  readAll<Value>(): Promise<Record<string, Value>>;
  write(values: Record<string, unknown>): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Waits for the operations in progress. Later writes and removals do nothing. */
  close(): Promise<void>;
};

export async function removeKeys(storage: KeyValueStorage, isRemoved: (key: string) => boolean): Promise<void> {
  await storage.removeMany((await storage.getAllKeys()).filter(isRemoved));
}

async function readValues<Value>(storage: KeyValueStorage, prefix: string): Promise<Record<string, Value>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const values: Record<string, Value> = {};
  for (const [key, json] of Object.entries(await storage.getMany(keys))) {
    try {
      values[key.slice(prefix.length)] = JSON.parse(json ?? '') as Value;
    } catch {
      await storage.removeMany([key]);
    }
  }
  return values;
}

export function createStorageNamespace(storage: KeyValueStorage, prefix: string): StorageNamespace {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function runInOrder(operation: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.resolve();
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    readAll: () => lastOperation.then(() => readValues(storage, prefix)),
    write: (values) => {
      const entries = Object.entries(values).map(([key, value]) => [prefix + key, JSON.stringify(value)] as const);
      return runInOrder(() => storage.setMany(Object.fromEntries(entries)));
    },
    remove: (keys) => runInOrder(() => storage.removeMany(keys.map((key) => prefix + key))),
    close: async () => {
      isClosed = true;
      await lastOperation;
    },
  };
}
