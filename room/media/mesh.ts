import type { Signal } from '../protocol';
import type { RoomState, RoomStore } from '../store';
import { PeerLink } from './PeerLink';

const VIDEO_UPLOAD_BITS_PER_SECOND = 1_200_000;
const MAX_FULL_RESOLUTION_LINK_COUNT = 3;
const SPEAKER_POLL_INTERVAL_MS = 400;
const MIN_SPEECH_LEVEL = 0.02;

/** A phone encodes and uploads its video once for each link, so all links share one budget. */
export function getVideoEncoding(linkCount: number): RTCRtpEncodingParameters {
  return {
    maxBitrate: Math.round(VIDEO_UPLOAD_BITS_PER_SECOND / Math.max(linkCount, 1)),
    scaleResolutionDownBy: linkCount > MAX_FULL_RESOLUTION_LINK_COUNT ? 2 : 1,
  };
}

/** Keeps one link to every other peer in the store's roster, and none to anyone else. */
export function connectMesh(store: RoomStore, sendSignal: (signal: Signal) => void) {
  const links = new Map<string, PeerLink>();

  function publishRemoteMedia(): void {
    const entries = [...links].map(([peerId, link]) => [peerId, link.getRemoteMedia()] as const);
    store.setState({ remoteMedia: Object.fromEntries(entries) });
  }

  function closeLinks(keptPeerIds: string[]): void {
    for (const [peerId, link] of links) {
      if (keptPeerIds.includes(peerId)) continue;
      link.close();
      links.delete(peerId);
    }
  }

  function updateLinks({ roster, ownPeerId }: RoomState): void {
    const ownIndex = roster.peers.findIndex(({ id }) => id === ownPeerId);
    const peerIds = ownIndex === -1 ? [] : roster.peers.map(({ id }) => id);
    closeLinks(peerIds);

    for (const [index, peerId] of peerIds.entries()) {
      if (index === ownIndex || links.has(peerId)) continue;
      const link = new PeerLink({
        // The later peer offers, because the earlier one has received the roster by then.
        isOfferer: index < ownIndex,
        getIceServers: () => store.getState().iceServers,
        getOutbound: () => ({ ...store.getState().localTracks, videoEncoding: getVideoEncoding(links.size) }),
        sendSignal: (payload) => sendSignal({ peerId, payload }),
        onChange: publishRemoteMedia,
      });
      links.set(peerId, link);
    }
  }

  function updateSpeaker(): void {
    const [loudest] = store
      .getState()
      .roster.peers.filter(({ microphoneOn }) => microphoneOn)
      .map(({ id }) => ({ id, level: links.get(id)?.getAudioLevel() ?? 0 }))
      .filter(({ level }) => level >= MIN_SPEECH_LEVEL)
      .sort((first, second) => second.level - first.level);
    // The latest speaker stays marked during a pause, so that the mark does not flicker.
    if (loudest && loudest.id !== store.getState().speakingPeerId) store.setState({ speakingPeerId: loudest.id });
  }

  const speakerTimer = setInterval(updateSpeaker, SPEAKER_POLL_INTERVAL_MS);
  const unsubscribe = store.subscribe((state, previousState) => {
    const hasNewPeerId = state.ownPeerId !== previousState.ownPeerId;
    if (!hasNewPeerId && state.roster === previousState.roster && state.localTracks === previousState.localTracks)
      return;

    if (hasNewPeerId) closeLinks([]);
    updateLinks(state);
    links.forEach((link) => link.updateOutbound().catch(console.warn));
  });

  return {
    receiveSignal({ peerId, payload }: Signal): void {
      links.get(peerId)?.receiveSignal(payload).catch(console.warn);
    },
    close(): void {
      unsubscribe();
      clearInterval(speakerTimer);
      closeLinks([]);
    },
  };
}
