import { LocalMedia } from '../../room/media/LocalMedia';
import { createRoomStore, exitRoom, getMediaState } from '../../room/store';

type Kind = 'audio' | 'video';

function createTrack(kind: Kind) {
  const track = { kind, enabled: true, readyState: 'live', stop: () => (track.readyState = 'ended') };
  return track;
}

function createLocalMedia(availableKinds: Kind[] = ['audio', 'video']) {
  const openedTracks: ReturnType<typeof createTrack>[] = [];
  async function getUserMedia(constraints: MediaStreamConstraints) {
    const kinds = Object.keys(constraints) as Kind[];
    if (!kinds.every((kind) => availableKinds.includes(kind))) throw new Error('NotReadableError');
    const tracks = kinds.map(createTrack);
    openedTracks.push(...tracks);
    return { getTracks: () => tracks };
  }
  Object.defineProperty(globalThis, 'navigator', { configurable: true, value: { mediaDevices: { getUserMedia } } });

  const store = createRoomStore();
  const listCapturingKinds = () =>
    openedTracks.filter(({ readyState, enabled }) => readyState === 'live' && enabled).map(({ kind }) => kind);
  return { store, media: new LocalMedia(store), listCapturingKinds };
}

test('joining with audio never opens the camera', async () => {
  const { media, listCapturingKinds } = createLocalMedia();

  await media.start({ withCamera: false });

  expect(listCapturingKinds()).toEqual(['audio']);
});

test('a busy camera leaves the microphone', async () => {
  const { store, media } = createLocalMedia(['audio']);

  await media.start({ withCamera: true });

  expect(getMediaState(store.getState())).toEqual({ microphoneOn: true, cameraOn: false });
  expect(store.getState().notice).toEqual({ text: 'Your camera is not available' });
});

test('a busy microphone exits the room', async () => {
  const { store, media } = createLocalMedia(['video']);

  await media.start({ withCamera: true });

  expect(store.getState().exitReason).toBe('microphone_unavailable');
});

test('muting disables the microphone', async () => {
  const { media, listCapturingKinds } = createLocalMedia();
  await media.start({ withCamera: true });

  media.setMicrophone(false);

  expect(listCapturingKinds()).toEqual(['video']);
});

test('a camera that is turned off during a switch stays off', async () => {
  const { media, listCapturingKinds } = createLocalMedia();
  await media.start({ withCamera: true });

  media.switchCamera();
  media.setCamera(false);
  await new Promise((resolve) => setTimeout(resolve));

  expect(listCapturingKinds()).toEqual(['audio']);
});

test('devices that open after leaving are released', async () => {
  const { store, media, listCapturingKinds } = createLocalMedia();

  const started = media.start({ withCamera: true });
  exitRoom(store, 'left');
  await started;

  expect(listCapturingKinds()).toEqual([]);
});
