import { exitRoom, type RoomStore, showNotice, type Tracks } from '../store';

const AUDIO_CONSTRAINTS = { echoCancellation: true, noiseSuppression: true };
const VIDEO_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 };

/** Owns the microphone and the camera, and publishes their tracks as the store's `localTracks`. */
export class LocalMedia {
  /** Stays open while muted, because reopening it interrupts the call's sound on phones. */
  private microphoneTrack: MediaStreamTrack | undefined;
  private isCameraRequested = false;
  private isOpeningDevice = false;

  constructor(private readonly store: RoomStore) {}

  /** Falls back to the microphone alone. Without a microphone it exits the room. */
  async start({ withCamera }: { withCamera: boolean }): Promise<void> {
    this.isCameraRequested = withCamera;
    if (withCamera && (await this.openDevices({ audio: AUDIO_CONSTRAINTS, video: this.getVideoConstraints() }))) return;

    if (!(await this.openDevices({ audio: AUDIO_CONSTRAINTS }))) {
      exitRoom(this.store, 'microphone_unavailable');
    } else if (withCamera) {
      showNotice(this.store, 'Your camera is not available');
    }
  }

  setMicrophone(isOn: boolean): void {
    if (this.microphoneTrack?.readyState === 'live') {
      this.microphoneTrack.enabled = isOn;
      this.publishTracks({ audioTrack: isOn ? this.microphoneTrack : null });
    } else if (isOn) {
      void this.reopenDevice({ audio: AUDIO_CONSTRAINTS }, 'Your microphone is not available');
    }
  }

  setCamera(isOn: boolean): void {
    this.isCameraRequested = isOn;
    // Phones cannot open a second camera while the first is running.
    this.store.getState().localTracks.videoTrack?.stop();
    if (isOn) {
      void this.reopenDevice({ video: this.getVideoConstraints() }, 'Your camera is not available');
    } else {
      this.publishTracks({ videoTrack: null });
    }
  }

  switchCamera(): void {
    if (this.isOpeningDevice) return;
    this.store.setState(({ facingMode }) => ({ facingMode: facingMode === 'user' ? 'environment' : 'user' }));
    this.setCamera(true);
  }

  stop(): void {
    this.microphoneTrack?.stop();
    this.store.getState().localTracks.videoTrack?.stop();
  }

  private getVideoConstraints(): MediaTrackConstraints {
    return { ...VIDEO_CONSTRAINTS, facingMode: this.store.getState().facingMode };
  }

  private async reopenDevice(constraints: MediaStreamConstraints, failureNotice: string): Promise<void> {
    if (this.isOpeningDevice) return;
    this.isOpeningDevice = true;
    const isOpen = await this.openDevices(constraints);
    this.isOpeningDevice = false;
    if (isOpen) return;

    this.publishTracks(constraints.video ? { videoTrack: null } : { audioTrack: null });
    showNotice(this.store, failureNotice);
  }

  /** Returns false when a device is missing, in use or not permitted. */
  private async openDevices(constraints: MediaStreamConstraints): Promise<boolean> {
    let stream: MediaStream;
    try {
      stream = await navigator.mediaDevices.getUserMedia(constraints);
    } catch {
      return false;
    }

    for (const track of stream.getTracks()) {
      const name = track.kind === 'audio' ? 'audioTrack' : 'videoTrack';
      if (name === 'audioTrack') {
        this.microphoneTrack = track;
      } else if (!this.isCameraRequested) {
        // The user turned the camera off while it was opening.
        track.stop();
        continue;
      }
      // Another app can take a device away.
      track.onended = () => this.publishTracks({ [name]: null });
      this.publishTracks({ [name]: track });
    }
    if (this.store.getState().exitReason) this.stop();
    return true;
  }

  private publishTracks(tracks: Partial<Tracks>): void {
    this.store.setState(({ localTracks }) => ({ localTracks: { ...localTracks, ...tracks } }));
  }
}
