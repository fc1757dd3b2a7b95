import { io } from 'socket.io-client';

import { LocalMedia } from './media/LocalMedia';
import { connectMesh } from './media/mesh';
import { notifyApp } from './notifyApp';
import type { MediaState } from './protocol';
import { maintainPresence, sendRequest } from './signaling';
import { exitRoom, getMediaState, type RoomStore, showNotice } from './store';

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
  initializeWebRtc();
  const mesh = connectMesh(store, (signal) => sendRequest(socket, 'signal', signal).catch(ignoreFailure));

  function muteWithNotice(text: string): void {
    if (!getMediaState(store.getState()).microphoneOn) return;
    localMedia.setMicrophone(false);
    showNotice(store, text);
  }

  function reportMediaChanges(knownMedia: MediaState): void {
    const media = getMediaState(store.getState());
    for (const name of ['microphoneOn', 'cameraOn'] as const) {
      if (media[name] !== knownMedia[name]) {
        sendRequest(socket, 'media', { [name]: media[name] }).catch(ignoreFailure);
      }
    }
  }

  /** Makes up for a lost request or event. When in doubt, the microphone is off. */
  function reconcileMedia(listedMedia: MediaState): void {
    if (!listedMedia.microphoneOn) muteWithNotice('You are muted');
    reportMediaChanges(listedMedia);
  }

  function exitUnlessJoined(): void {
    if (store.getState().ownPeerId === null) exitRoom(store, 'unreachable');
  }

  function reportFailure(request: Promise<unknown>): void {
    request.catch(() => showNotice(store, 'That did not work. Please try again.'));
  }

  maintainPresence(socket, store, { roomId, token, mediaReady, onMediaListed: reconcileMedia });
  socket.on('signal', mesh.receiveSignal);
  socket.on('muted', () => muteWithNotice('A moderator muted you'));
  document.addEventListener('visibilitychange', keepScreenAwake);
  keepScreenAwake();
  void mediaReady.then(() => {
    setTimeout(exitUnlessJoined, JOIN_TIMEOUT_MS);
  });

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.exitReason) {
      unsubscribe();
      socket.disconnect();
      mesh.close();
      localMedia.stop();
      notifyApp(state.exitReason === 'left' ? 'leave' : 'closed');
    } else if (state.ownPeerId) {
      reportMediaChanges(getMediaState(previousState));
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

/** A page's first connection starts the browser's WebRTC engine, which need not wait for the camera and the join. */
function initializeWebRtc(): void {
  new RTCPeerConnection().close();
}

/** A browser releases the lock whenever the page is hidden. Not every WebView has the API. */
function keepScreenAwake(): void {
  if ('wakeLock' in navigator && !document.hidden) navigator.wakeLock.request('screen').catch(ignoreFailure);
}

/** For what is optional or repeated later: a peer link offers again, and a heartbeat reconciles the media state. */
function ignoreFailure(): void {}
