import type { Unsubscribe } from '../../clients/device';
import { subscribeToChatEvents } from '../chat/subscribeToChatEvents';
import { flushWriteQueue, hasWritesInProgress } from '../queue/flushWriteQueue';
import type { Session } from '../session/session';
import { createRetryTimer } from './retryTimer';

/** After each of these the server has a change, or a 401, that only a sync delivers. */
const SYNC_EVENTS = ['appointment:changed', 'badge:update', 'session:ended', 'sync:available', 'disconnect'] as const;

/** The one path for launch, reconnection and retry: resend the queue, then sync. */
function resumeSession(session: Session): void {
  if (session.isClosed) return;

  // Socket.IO reconnects by itself, except after the server closed or refused the connection.
  if (!session.socket.active) session.socket.connect();
  // The sync does not wait for the queue, where an upload can take minutes.
  void flushWriteQueue(session);
  void session.synchronize();
}

/** Keeps the socket open, the queue sent and the cache current until the returned function is called. */
export function keepConnected(session: Session): Unsubscribe {
  const { socket, clients, connection, queue } = session;
  const resume = (): void => resumeSession(session);
  const synchronize = (): void => void session.synchronize();
  const retryTimer = createRetryTimer({
    retry: resume,
    isRetryNeeded: () => !connection.getState().isOnline || !socket.connected || hasWritesInProgress(session),
  });

  function reconnectNow(): void {
    // Disconnecting cancels the wait for Socket.IO's next attempt.
    if (!socket.connected) socket.disconnect();
    resume();
  }

  socket.on('connect', resume);
  SYNC_EVENTS.forEach((event) => socket.on(event, synchronize));
  subscribeToChatEvents(session);

  const subscriptions = [
    connection.subscribe(retryTimer.update),
    queue.store.subscribe(retryTimer.update),
    clients.appState.subscribe((isActive) => isActive && reconnectNow()),
    clients.connectivity.subscribe((isOnline) => {
      if (!isOnline) connection.setState({ isOnline });
      else if (!connection.getState().isOnline) reconnectNow();
    }),
  ];
  resume();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retryTimer.stop();
    socket.removeAllListeners().disconnect();
  };
}
