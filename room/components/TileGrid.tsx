import { getShortName } from '../labels';
import type { Peer } from '../protocol';
import type { RoomState } from '../store';
import { Tile } from './Tile';

type Props = { state: RoomState; ownPeer: Peer; otherPeers: Peer[] };

export function TileGrid({ state, ownPeer, otherPeers }: Props) {
  return (
    <ul class="tiles" data-count={otherPeers.length + 1}>
      {otherPeers.map((peer) => {
        const media = state.remoteMedia[peer.id];
        return (
          <Tile
            key={peer.id}
            peer={peer}
            label={getShortName(peer, otherPeers)}
            hasModeratorTag={peer.isModerator}
            audioTrack={media?.audioTrack}
            videoTrack={media?.videoTrack}
            status={media?.status ?? 'connecting'}
            isSpeaking={peer.id === state.speakingPeerId && otherPeers.length > 1}
          />
        );
      })}
      <Tile
        key="own"
        peer={ownPeer}
        status="connected"
        label="You"
        videoTrack={state.localTracks.videoTrack}
        isMirrored={state.facingMode === 'user'}
      />
    </ul>
  );
}
