import type { Socket } from 'socket.io-client';

import {
  type Acknowledgement,
  type HeartbeatResponse,
  type MediaState,
  REFUSAL_CODES,
  type Requests,
  type Roster,
} from './protocol';
import { applyRoster, exitRoom, getMediaState, type RoomStore } from './store';

const HEARTBEAT_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 6000;

class RequestError extends Error {
  constructor(readonly code: string) {
    super(`The server refused the request with code=${code}`);
  }
}

/** Rejects when the socket is disconnected, on a timeout, and on a refusal. */
export async function sendRequest<Name extends keyof Requests>(
  socket: Socket,
  name: Name,
  body: Parameters<Requests[Name]>[0],
): Promise<ReturnType<Requests[Name]>> {
  // Socket.IO would buffer the request and send it ahead of the next join.
  if (!socket.connected) throw new Error(`Cannot send the request "${name}" while the socket is disconnected`);

  const acknowledgement: Acknowledgement<ReturnType<Requests[Name]>> = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name as string, body);
  if ('error' in acknowledgement) throw new RequestError(acknowledgement.error.code);
  return acknowledgement.data;
}

type Options = {
  roomId: string;
  token: string;
  /** The first join waits for this, so that it reports the real state of the microphone and the camera. */
  mediaReady: Promise<void>;
  /** Receives the server's record of this peer's devices, unless they changed while the request was under way. */
  onMediaListed(media: MediaState): void;
};

/** Joins on every new connection and then sends heartbeats. Any failure except a refusal starts a new connection. */
export function maintainPresence(socket: Socket, store: RoomStore, options: Options): void {
  let { token } = options;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(code?: string): void {
    const refusalCode = REFUSAL_CODES.find((candidate) => candidate === code);
    if (refusalCode) {
      exitRoom(store, refusalCode);
    } else if (socket.connected) {
      socket.io.engine.close();
    }
  }

  function runRequest(send: () => Promise<HeartbeatResponse>): void {
    const tracksAtStart = store.getState().localTracks;
    send().then(
      ({ roster, iceServers }) => {
        store.setState({ iceServers });
        applyRoster(store, roster);
        const { ownPeerId, localTracks } = store.getState();
        const ownPeer = roster.peers.find(({ id }) => id === ownPeerId);
        if (ownPeer && localTracks === tracksAtStart) options.onMediaListed(ownPeer);

        clearTimeout(heartbeatTimer);
        heartbeatTimer = setTimeout(
          () => runRequest(() => sendRequest(socket, 'heartbeat', null)),
          HEARTBEAT_INTERVAL_MS,
        );
      },
      (error) => handleFailure(error instanceof RequestError ? error.code : undefined),
    );
  }

  async function sendJoin(): Promise<HeartbeatResponse> {
    await options.mediaReady;
    const body = { roomId: options.roomId, token, ...getMediaState(store.getState()) };
    const response = await sendRequest(socket, 'join', body);
    token = response.reconnectToken;
    applyRoster(store, response.roster);
    store.setState({
      ownPeerId: response.peerId,
      isReconnecting: false,
      title: response.title,
      startedAt: Date.now() - response.elapsedSeconds * 1000,
      iceServers: response.iceServers,
    });
    return response;
  }

  socket.on('connect', () => runRequest(sendJoin));
  socket.on('disconnect', () => {
    clearTimeout(heartbeatTimer);
    store.setState({ isReconnecting: true });
  });
  socket.on('roster', (roster: Roster) => applyRoster(store, roster));
  socket.on('closed', ({ code }: { code: string }) => handleFailure(code));
}
