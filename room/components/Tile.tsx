import { useLayoutEffect, useRef } from 'preact/hooks';

import type { Peer } from '../protocol';
import type { RemoteMedia, Tracks } from '../store';
import { Avatar } from './Avatar';
import { Icon } from './Icon';

type Props = Partial<Tracks> & {
  peer: Peer;
  label: string;
  status: RemoteMedia['status'];
  hasModeratorTag?: boolean;
  isMirrored?: boolean;
  isSpeaking?: boolean;
};

function useTrack<Element extends HTMLMediaElement>(track: MediaStreamTrack | null | undefined) {
  const ref = useRef<Element>(null);
  useLayoutEffect(() => {
    if (ref.current) ref.current.srcObject = track ? new MediaStream([track]) : null;
  }, [track]);
  return ref;
}

/** Sound has an element of its own, because a video element stays silent until it has a frame. */
export function Tile({ peer, label, audioTrack, videoTrack, status, hasModeratorTag, isMirrored, isSpeaking }: Props) {
  const hasVideo = peer.cameraOn && status === 'connected';
  const audioRef = useTrack<HTMLAudioElement>(audioTrack);
  const videoRef = useTrack<HTMLVideoElement>(hasVideo ? videoTrack : null);

  return (
    <li class="tile" aria-label={peer.name} data-speaking={isSpeaking && peer.microphoneOn}>
      {status === 'connected' ? (
        <Avatar peer={peer} />
      ) : (
        <p class="tile-status">
          <span class="spinner" />
          {status === 'failing' ? 'Poor connection' : 'Connecting…'}
        </p>
      )}
      <video ref={videoRef} hidden={!hasVideo} data-mirrored={isMirrored} autoplay playsInline muted />
      <audio ref={audioRef} autoplay muted={!peer.microphoneOn} />
      <p class="tile-label">
        {!peer.microphoneOn && <Icon name="microphoneOff" label="Muted" />}
        <span class="truncated">
          <bdi>{label}</bdi>
          {hasModeratorTag && ' · Moderator'}
        </span>
      </p>
    </li>
  );
}
