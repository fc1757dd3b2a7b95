import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '../entities/ids';
import { logError } from '../entities/logError';
import type { QueuedWrite, QueueFields, Write } from '../entities/writes';
import type { StorageNamespace } from './storageNamespace';

export type WriteQueue = {
  /** `writes` is ordered from oldest to newest. */
  store: StoreApi<{ writes: readonly QueuedWrite[] }>;
  /** Saves `write` and only then adds it to `store`. Rejects when it cannot be saved. */
  addWrite(write: Write, fields: Pick<QueueFields, 'threadKey' | 'label'>): Promise<QueuedWrite>;
  getWrite(writeId: string): QueuedWrite | undefined;
  /** Does nothing when the write has left the queue. */
  updateWrite(writeId: string, changes: Partial<QueuedWrite>): Promise<void>;
  removeWrites(writeIds: string[]): Promise<void>;
};

/** Each write has its own key, so no stored value grows with the length of the queue. */
export async function loadWriteQueue(namespace: StorageNamespace): Promise<WriteQueue> {
  const storedWrites = Object.values(await namespace.readAll<QueuedWrite>());
  storedWrites.sort((first, second) => first.sequence - second.sequence);
  const store = createStore<{ writes: readonly QueuedWrite[] }>(() => ({ writes: storedWrites }));
  let lastSequence = storedWrites.at(-1)?.sequence ?? 0;

  const getWrite: WriteQueue['getWrite'] = (writeId) =>
    store.getState().writes.find((write) => write.writeId === writeId);

  return {
    store,
    getWrite,
    addWrite: async (write, { threadKey, label }) => {
      lastSequence += 1;
      const queuedWrite: QueuedWrite = {
        ...write,
        writeId: createId(),
        sequence: lastSequence,
        threadKey,
        label,
        queuedAt: new Date().toISOString(),
        status: 'pending',
        failure: null,
        serverErrorCount: 0,
      };
      await namespace.write({ [queuedWrite.writeId]: queuedWrite });
      store.setState(({ writes }) => ({ writes: [...writes, queuedWrite] }));
      return queuedWrite;
    },
    updateWrite: async (writeId, changes) => {
      const current = getWrite(writeId);
      if (!current) return;

      const updated = { ...current, ...changes } as QueuedWrite;
      const saving = namespace.write({ [writeId]: updated }).catch(logError);
      store.setState(({ writes }) => ({ writes: writes.map((write) => (write === current ? updated : write)) }));
      await saving;
    },
    removeWrites: async (writeIds) => {
      if (writeIds.length === 0) return;

      store.setState(({ writes }) => ({ writes: writes.filter(({ writeId }) => !writeIds.includes(writeId)) }));
      await namespace.remove(writeIds).catch(logError);
    },
  };
}
