// A browser build maps this class to the browser's WebSocket, so the stand-in runs in the preview and in Jest.
import { NodeWebSocket as WebSocketTransport } from 'engine.io-client';

import type { ServerTransport } from '../../src/clients/serverTransport';
import { createServerTransport } from '../../src/infrastructures/createServerTransport';
import type { DeviceStore } from './device';

/** Returns the real transport behind a network that fails every request and socket while `device` is offline. */
export function createServerStandIn(apiUrl: string, device: DeviceStore): ServerTransport {
  class InterruptibleTransport extends WebSocketTransport {
    override doOpen(): this {
      if (!device.getState().isOnline) {
        // The engine adds its listeners after it has opened the transport.
        void Promise.resolve().then(() => this.onError('device is offline', null));
        return this;
      }
      const unsubscribe = device.subscribe(({ isOnline }) => isOnline || this.close());
      this.once('close', unsubscribe);
      return super.doOpen();
    }
  }

  function requireOnline(): void {
    if (!device.getState().isOnline) throw new TypeError('Network request failed: device is offline');
  }

  const server = createServerTransport(apiUrl, [InterruptibleTransport]);
  return {
    ...server,
    fetch: async (request, options) => {
      requireOnline();
      const response = await server.fetch(request, options);
      requireOnline();
      return response;
    },
  };
}
