import type { SignalPayload } from '../protocol';
import type { RemoteMedia, Tracks } from '../store';

export const ANSWER_TIMEOUT_MS = 6000;

/** How long a connection may stay in a state before the offerer replaces it. */
const STATE_TIMEOUTS_MS: Partial<Record<RTCPeerConnectionState, number>> = {
  connecting: 15_000,
  disconnected: 2000,
  failed: 1000,
};

const MAX_SILENT_RETRY_COUNT = 2;

type Outbound = Tracks & { videoEncoding: RTCRtpEncodingParameters };

type Options = {
  /** Exactly one side of a link offers, so that offers never collide. */
  isOfferer: boolean;
  getIceServers(): RTCIceServer[];
  getOutbound(): Outbound;
  sendSignal(payload: SignalPayload): void;
  onChange(): void;
};

/**
 * The media connection to one other peer. A connection always negotiates audio and video, so switching a device needs
 * no renegotiation. After any failure the offerer starts over with a new connection.
 */
export class PeerLink {
  private attempt = 0;
  private lastConnectedAttempt = 0;
  private connection: RTCPeerConnection | undefined;
  private earlyCandidates: RTCIceCandidateInit[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Tracks that share a stream are played in sync. */
  private readonly stream = new MediaStream();

  constructor(private readonly options: Options) {
    if (options.isOfferer) this.sendOffer().catch(console.warn);
  }

  getRemoteMedia(): RemoteMedia {
    const isFailing = this.attempt - this.lastConnectedAttempt > MAX_SILENT_RETRY_COUNT;
    const pendingStatus = isFailing ? 'failing' : 'connecting';
    return {
      audioTrack: this.findTransceiver('audio')?.receiver.track ?? null,
      videoTrack: this.findTransceiver('video')?.receiver.track ?? null,
      status: this.connection?.connectionState === 'connected' ? 'connected' : pendingStatus,
    };
  }

  /** Returns the volume that the peer is sending, from 0 to 1. */
  getAudioLevel(): number {
    return this.findTransceiver('audio')?.receiver.getSynchronizationSources()[0]?.audioLevel ?? 0;
  }

  async receiveSignal(payload: SignalPayload): Promise<void> {
    if (payload.attempt > this.attempt && !this.options.isOfferer) this.replaceConnection(payload.attempt);
    const { connection } = this;
    if (!connection || payload.attempt !== this.attempt) return;

    if ('description' in payload) {
      await connection.setRemoteDescription(payload.description);
      if (!this.options.isOfferer) await this.sendDescription(connection);
      await Promise.all(this.earlyCandidates.splice(0).map((candidate) => connection.addIceCandidate(candidate)));
    } else if (connection.remoteDescription) {
      await connection.addIceCandidate(payload.candidate);
    } else {
      // The server relays signals concurrently, so a candidate can overtake its description.
      this.earlyCandidates.push(payload.candidate);
    }
  }

  async updateOutbound(): Promise<void> {
    const { audioTrack, videoTrack, videoEncoding } = this.options.getOutbound();
    const videoSender = this.findTransceiver('video')?.sender;
    await Promise.all([
      this.findTransceiver('audio')?.sender.replaceTrack(audioTrack),
      videoSender?.replaceTrack(videoTrack),
    ]);
    if (videoSender && this.connection?.connectionState === 'connected') {
      const parameters = videoSender.getParameters();
      parameters.encodings.forEach((encoding) => Object.assign(encoding, videoEncoding));
      await videoSender.setParameters(parameters);
    }
  }

  close(): void {
    clearTimeout(this.retryTimer);
    this.connection?.close();
  }

  private findTransceiver(kind: 'audio' | 'video'): RTCRtpTransceiver | undefined {
    return this.connection?.getTransceivers().find(({ receiver }) => receiver.track.kind === kind);
  }

  private async sendOffer(): Promise<void> {
    this.scheduleRetry(ANSWER_TIMEOUT_MS);
    const connection = this.replaceConnection(this.attempt + 1);
    connection.addTransceiver('audio');
    connection.addTransceiver('video');
    await this.sendDescription(connection);
  }

  private async sendDescription(connection: RTCPeerConnection): Promise<void> {
    const { attempt } = this;
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
      transceiver.sender.setStreams(this.stream);
    }
    await this.updateOutbound();
    await connection.setLocalDescription();
    if (connection.localDescription) {
      this.options.sendSignal({ attempt, description: connection.localDescription.toJSON() });
    }
  }

  private replaceConnection(attempt: number): RTCPeerConnection {
    this.connection?.close();
    const connection = new RTCPeerConnection({ iceServers: this.options.getIceServers(), bundlePolicy: 'max-bundle' });
    this.connection = connection;
    this.attempt = attempt;
    this.earlyCandidates = [];

    connection.onicecandidate = ({ candidate }) => {
      if (candidate) this.options.sendSignal({ attempt, candidate: candidate.toJSON() });
    };
    connection.ontrack = this.options.onChange;
    connection.onconnectionstatechange = () => {
      if (connection.connectionState === 'connected') this.lastConnectedAttempt = attempt;
      this.scheduleRetry(STATE_TIMEOUTS_MS[connection.connectionState]);
      this.updateOutbound().catch(console.warn);
      this.options.onChange();
    };
    this.options.onChange();
    return connection;
  }

  private scheduleRetry(delayMs: number | undefined): void {
    clearTimeout(this.retryTimer);
    if (this.options.isOfferer && delayMs !== undefined) {
      this.retryTimer = setTimeout(() => this.sendOffer().catch(console.warn), delayMs);
    }
  }
}
