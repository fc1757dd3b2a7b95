import type { Peer } from '../../../room/protocol';
import { createId } from '../../../src/entities/ids';
import type { Meeting } from '../../../src/entities/meetings/meeting';

export function buildMeeting({ sourceId = createId(), ...overrides }: Partial<Meeting> = {}): Meeting {
  return {
    id: createId(),
    scopeId: sourceId,
    sourceType: 'appointment',
    sourceId,
    roomId: createId(),
    startedBy: null,
    startedAt: new Date().toISOString(),
    state: 'running',
    ...overrides,
  };
}

export function buildPeer(overrides: Partial<Peer> = {}): Peer {
  return {
    id: createId(),
    userId: createId(),
    name: 'Amira Yilmaz',
    photoUrl: null,
    isModerator: false,
    isConnected: true,
    microphoneOn: true,
    cameraOn: true,
    ...overrides,
  };
}
