/** Records how the room page uses a connection. The end-to-end tests cover the browser's real one. */
class FakePeerConnection {
  connectionState: RTCPeerConnectionState = 'new';
  localDescription: { toJSON(): RTCSessionDescriptionInit } | null = null;
  remoteDescription: RTCSessionDescriptionInit | null = null;
  readonly candidates: RTCIceCandidateInit[] = [];
  onconnectionstatechange?: () => void;

  addTransceiver(): void {}

  getTransceivers(): RTCRtpTransceiver[] {
    return [];
  }

  async setLocalDescription(): Promise<void> {
    const type = this.remoteDescription ? 'answer' : 'offer';
    this.localDescription = { toJSON: () => ({ type }) };
  }

  async setRemoteDescription(description: RTCSessionDescriptionInit): Promise<void> {
    this.remoteDescription = description;
  }

  async addIceCandidate(candidate: RTCIceCandidateInit): Promise<void> {
    if (!this.remoteDescription) throw new Error('addIceCandidate was called before setRemoteDescription');
    this.candidates.push(candidate);
  }

  changeState(state: RTCPeerConnectionState): void {
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }

  close(): void {
    this.connectionState = 'closed';
  }
}

/** Defines the WebRTC globals and returns the list that collects every new connection. */
export function installFakeWebRtc(): FakePeerConnection[] {
  const connections: FakePeerConnection[] = [];
  const RTCPeerConnection = jest.fn(() => {
    connections.push(new FakePeerConnection());
    return connections.at(-1);
  });
  Object.assign(globalThis, { RTCPeerConnection, MediaStream: jest.fn() });
  return connections;
}
