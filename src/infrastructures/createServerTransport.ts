import { io, type ManagerOptions } from 'socket.io-client';

import type { ServerTransport } from '../clients/serverTransport';

export function createServerTransport(
  apiUrl: string,
  transports: ManagerOptions['transports'] = ['websocket'],
): ServerTransport {
  const url = apiUrl.replace(/\/$/, '');
  return {
    url,
    fetch: (request, options) => fetch(request, options),
    createSocket: (token) =>
      io(url, {
        transports,
        auth: { token },
        autoConnect: false,
        forceNew: true,
        reconnectionDelayMax: 20_000,
      }),
  };
}
