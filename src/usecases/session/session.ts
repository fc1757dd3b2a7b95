import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Api, createApi } from '../../clients/api';
import type { Clients } from '../../clients/clients';
import type { ServerSocket } from '../../clients/serverTransport';
import { coalesceCalls } from '../../entities/coalesceCalls';
import type { Snapshot } from '../../entities/snapshot';
import type { Credentials } from '../../repositories/credentials';
import { createImageUploads, type ImageUploads } from '../../repositories/imageUploads';
import { loadUserStores, type UserStores } from '../../repositories/userStores';
import { createNotificationUpdater } from '../notifications/createNotificationUpdater';
import { cancelAllUploads } from '../images/uploadAttachments';
import { synchronizeCache } from '../sync/synchronizeCache';

/**
 * One signed-in user's stores and connections. Each sign-in creates a new one, so a late response to an earlier user's
 * request can reach only that user's closed stores.
 */
export type Session = UserStores & {
  userId: string;
  clients: Clients;
  credentials: Credentials;
  api: Api;
  socket: ServerSocket;
  /** `isOnline` is false from a failed sync or the loss of the network until the next successful sync. */
  connection: StoreApi<{ isOnline: boolean }>;
  /** The sending loop of each thread of the write queue that has one, by thread key. */
  activeThreads: Map<string, Promise<void>>;
  /** The deep link path of the screen in front. */
  currentLink: string | null;
  uploads: ImageUploads;
  isClosed: boolean;
  /** Resolves when a sync that started after the call has ended. A failure is reported through `connection`. */
  synchronize(): Promise<void>;
  /** Makes the displayed notices and the triggers match the cache and the queue. Never rejects. */
  updateNotifications(): Promise<void>;
};

export async function openSession(
  clients: Clients,
  credentials: Credentials,
  onUnauthorized: (session: Session) => void,
): Promise<Session> {
  const { token } = credentials;
  const session: Session = {
    ...(await loadUserStores(clients.storage, credentials.user.id)),
    userId: credentials.user.id,
    clients,
    credentials,
    api: createApi(clients.server, { token, onUnauthorized: () => onUnauthorized(session) }),
    socket: clients.server.createSocket(token),
    connection: createStore<{ isOnline: boolean }>(() => ({ isOnline: true })),
    activeThreads: new Map(),
    currentLink: null,
    uploads: createImageUploads(),
    isClosed: false,
    synchronize: coalesceCalls(() => synchronizeCache(session)),
    updateNotifications: createNotificationUpdater(() => session),
  };
  return session;
}

export async function closeSession(session: Session): Promise<void> {
  session.isClosed = true;
  session.socket.disconnect();
  cancelAllUploads(session);
  await session.closeStores();
}

export function getSnapshot({ cache, queue, userId, credentials }: Session): Snapshot {
  const { collections } = cache.store.getState();
  return {
    collections,
    writes: queue.store.getState().writes,
    account: collections.accounts.get(userId) ?? credentials.user,
    now: Date.now(),
  };
}
