// The messages of the Socket.IO namespace /room. The server declares them in meetings/room/schemas.py.

export type MediaState = { microphoneOn: boolean; cameraOn: boolean };

export type Peer = MediaState & {
  id: string;
  userId: string;
  name: string;
  photoUrl: string | null;
  isModerator: boolean;
  isConnected: boolean;
};

/** Lists the peers in the order of joining. */
export type Roster = { revision: number; peers: Peer[] };

/** `attempt` numbers the connections between two peers, so that a late signal cannot disturb a newer connection. */
export type SignalPayload = { attempt: number } & (
  { description: RTCSessionDescriptionInit } | { candidate: RTCIceCandidateInit }
);

export type Signal = { peerId: string; payload: SignalPayload };

export type HeartbeatResponse = { roster: Roster; iceServers: RTCIceServer[] };

export type JoinResponse = HeartbeatResponse & {
  peerId: string;
  reconnectToken: string;
  title: string;
  elapsedSeconds: number;
};

export type Requests = {
  join(body: MediaState & { roomId: string; token: string }): JoinResponse;
  heartbeat(body: null): HeartbeatResponse;
  media(body: Partial<MediaState>): null;
  signal(body: Signal): null;
  mute(body: { peerId: string }): null;
  remove(body: { peerId: string }): null;
  end(body: null): null;
};

export type Acknowledgement<Data> = { data: Data } | { error: { code: string; message: string } };

/** The error codes after which joining again with the same token is pointless. */
export const REFUSAL_CODES = [
  'invalid_link',
  'joined_elsewhere',
  'link_expired',
  'meeting_ended',
  'meeting_source_cancelled',
  'no_access',
  'removed_from_meeting',
  'room_full',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];
