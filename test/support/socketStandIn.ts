import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Server } from 'socket.io';

import { addCleanUp } from './cleanUp';

export type SocketStandIn = {
  url: string;
  /** The events that clients have sent, oldest first. */
  receivedEvents: { event: string; payload: unknown }[];
  emit(event: string, payload?: unknown): void;
  /** Sets the acknowledgement of `event`. Without one the payload is echoed; `undefined` loses the acknowledgement. */
  acknowledge(event: string, getAcknowledgement: (payload: never) => unknown): void;
  disconnectClients(): void;
};

/** Starts a Socket.IO server on loopback for the current test. */
export async function startSocketStandIn(isValidToken: (token: unknown) => boolean): Promise<SocketStandIn> {
  const httpServer = createServer();
  const server = new Server(httpServer, { transports: ['websocket'] });
  const receivedEvents: SocketStandIn['receivedEvents'] = [];
  const acknowledgers = new Map<string, (payload: never) => unknown>();

  server.use((socket, next) =>
    next(isValidToken(socket.handshake.auth.token) ? undefined : new Error('not_authenticated')),
  );
  server.on('connection', (socket) =>
    socket.onAny((event: string, payload: unknown, sendAcknowledgement?: (acknowledgement: unknown) => void) => {
      receivedEvents.push({ event, payload });
      const acknowledger = acknowledgers.get(event);
      const acknowledgement = acknowledger ? acknowledger(payload as never) : payload;
      if (acknowledgement !== undefined) sendAcknowledgement?.(acknowledgement);
    }),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  addCleanUp(() => server.close());

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    receivedEvents,
    emit: (event, payload = {}) => void server.emit(event, payload),
    acknowledge: (event, getAcknowledgement) => void acknowledgers.set(event, getAcknowledgement),
    disconnectClients: () => server.disconnectSockets(true),
  };
}
