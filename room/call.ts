import { io } from 'socket.io-client';

import { LocalMedia } from './media/LocalMedia';
import { connectMesh } from './media/mesh';
import { notifyApp } from './notifyApp';
import type { JoinResponse, MediaState } from './protocol';
import { maintainPresence, sendRequest } from './signaling';
import { exitRoom, getMediaState, type RoomState, type RoomStore, showNotice } from './store';

const JOIN_TIMEOUT_MS = 15_000;

type Options = { roomId: string; token: string; withCamera: boolean };

/** What the user can do during a call. */
export type Call = ReturnType<typeof startCall>;

/** Connects the devices, the socket and the other peers to `store`, until it has an `exitReason`. */
export function startCall(store: RoomStore, { roomId, token, withCamera }: Options) {
  const socket = io('/room', {
    path: new URL('../socket.io', location.href).pathname,
    transports: ['websocket'],
    reconnectionDelay: 500,
    reconnectionDelayMax: 3000,
    timeout: 8000,
  });
  const localMedia = new LocalMedia(store);
  const mediaReady = localMedia.start({ withCamera });
  const mesh = connectMesh(store, (signal) => sendRequest(socket, 'signal', signal).catch(ignoreLostRequest));

  function handleMuted(): void {
    if (!getMediaState(store.getState()).microphoneOn) return;
    localMedia.setMicrophone(false);
    showNotice(store, 'A moderator muted you');
  }

  function handleJoined({ peerId, roster }: JoinResponse): void {
    if (!roster.peers.find(({ id }) => id === peerId)?.microphoneOn) handleMuted();
  }

  function reportMediaChange(state: RoomState, previousState: RoomState): void {
    const [media, previousMedia] = [getMediaState(state), getMediaState(previousState)];
    for (const name of Object.keys(media) as (keyof MediaState)[]) {
      if (media[name] !== previousMedia[name]) {
        sendRequest(socket, 'media', { [name]: media[name] }).catch(ignoreLostRequest);
      }
    }
  }

  function reportFailure(request: Promise<unknown>): void {
    request.catch(() => showNotice(store, 'That did not work. Please try again.'));
  }

  maintainPresence(socket, store, { roomId, token, mediaReady, onJoined: handleJoined });
  socket.on('signal', mesh.receiveSignal);
  socket.on('muted', handleMuted);
  void mediaReady.then(() => {
    setTimeout(() => store.getState().ownPeerId ?? exitRoom(store, 'unreachable'), JOIN_TIMEOUT_MS);
  });

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.exitReason) {
      unsubscribe();
      socket.disconnect();
      mesh.close();
      localMedia.stop();
      notifyApp(state.exitReason === 'left' ? 'leave' : 'closed');
    } else if (state.ownPeerId) {
      reportMediaChange(state, previousState);
    }
  });

  return {
    setMicrophone: (isOn: boolean) => localMedia.setMicrophone(isOn),
    setCamera: (isOn: boolean) => localMedia.setCamera(isOn),
    switchCamera: () => localMedia.switchCamera(),
    mutePeer: (peerId: string) => reportFailure(sendRequest(socket, 'mute', { peerId })),
    removePeer: (peerId: string) => reportFailure(sendRequest(socket, 'remove', { peerId })),
    endMeeting: () => reportFailure(sendRequest(socket, 'end', null)),
    leave: () => exitRoom(store, 'left'),
  };
}

/** A peer link offers again after a lost signal, and the next join reports the media state. */
function ignoreLostRequest(): void {}
