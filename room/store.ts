import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaState, RefusalCode, Roster } from './protocol';

export type ExitReason = RefusalCode | 'left' | 'microphone_unavailable' | 'unreachable';

export type Tracks = { audioTrack: MediaStreamTrack | null; videoTrack: MediaStreamTrack | null };

export type RemoteMedia = Tracks & { status: 'connecting' | 'connected' | 'failing' };

export type RoomState = {
  exitReason: ExitReason | null;
  /** Null until the first join. */
  ownPeerId: string | null;
  isReconnecting: boolean;
  title: string;
  /** Epoch milliseconds on this device's clock. */
  startedAt: number;
  roster: Roster;
  iceServers: RTCIceServer[];
  /** A track is null while its device is switched off. */
  localTracks: Tracks;
  facingMode: 'user' | 'environment';
  remoteMedia: Record<string, RemoteMedia>;
  speakingPeerId: string | null;
  /** An object, so that the same text can show twice. */
  notice: { text: string } | null;
};

export type RoomStore = StoreApi<RoomState>;

export function createRoomStore(): RoomStore {
  return createStore<RoomState>(() => ({
    exitReason: null,
    ownPeerId: null,
    isReconnecting: false,
    title: '',
    startedAt: 0,
    roster: { revision: 0, peers: [] },
    iceServers: [],
    localTracks: { audioTrack: null, videoTrack: null },
    facingMode: 'user',
    remoteMedia: {},
    speakingPeerId: null,
    notice: null,
  }));
}

export function getMediaState({ localTracks }: RoomState): MediaState {
  return { microphoneOn: localTracks.audioTrack !== null, cameraOn: localTracks.videoTrack !== null };
}

/** Ignores a roster that a newer one has overtaken. */
export function applyRoster(store: RoomStore, roster: Roster): void {
  if (roster.revision >= store.getState().roster.revision) store.setState({ roster });
}

export function showNotice(store: RoomStore, text: string): void {
  store.setState({ notice: { text } });
}

/** The first reason stands. */
export function exitRoom(store: RoomStore, reason: ExitReason): void {
  if (!store.getState().exitReason) store.setState({ exitReason: reason });
}
