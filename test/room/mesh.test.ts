import { connectMesh, getVideoEncoding } from '../../room/media/mesh';
import { ANSWER_TIMEOUT_MS } from '../../room/media/PeerLink';
import type { Signal, SignalPayload } from '../../room/protocol';
import { applyRoster, createRoomStore } from '../../room/store';
import { buildPeer } from '../support/factories/meetings';
import { installFakeWebRtc } from '../support/fakeWebRtc';

const OFFER = { attempt: 1, description: { type: 'offer' } } as const;
const CANDIDATE = { attempt: 1, candidate: { candidate: 'candidate:1' } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildRoster(revision: number, peerIds: string[]) {
  return { revision, peers: peerIds.map((id) => buildPeer({ id })) };
}

/** Joins as the peer "own" of a roster with `peerIds`. */
async function joinMesh(peerIds: string[]) {
  const connections = installFakeWebRtc();
  const store = createRoomStore();
  const sentSignals: Signal[] = [];
  const mesh = connectMesh(store, (signal) => sentSignals.push(signal));
  store.setState({ ownPeerId: 'own', roster: buildRoster(5, peerIds) });
  await jest.advanceTimersByTimeAsync(0);

  async function receiveSignals(peerId: string, ...payloads: SignalPayload[]) {
    payloads.forEach((payload) => mesh.receiveSignal({ peerId, payload }));
    await jest.advanceTimersByTimeAsync(0);
  }
  return { connections, store, sentSignals, receiveSignals };
}

test('a newcomer offers to earlier peers only', async () => {
  const { sentSignals } = await joinMesh(['earlier', 'own', 'later']);

  expect(sentSignals).toEqual([{ peerId: 'earlier', payload: OFFER }]);
});

test('an offer is answered', async () => {
  const { sentSignals, receiveSignals } = await joinMesh(['own', 'later']);

  await receiveSignals('later', OFFER);

  expect(sentSignals).toEqual([{ peerId: 'later', payload: { attempt: 1, description: { type: 'answer' } } }]);
});

test('an offer from outside the roster is ignored', async () => {
  const { connections, receiveSignals } = await joinMesh(['own']);

  await receiveSignals('stranger', OFFER);

  expect(connections).toEqual([]);
});

test('a candidate that overtakes its offer is kept', async () => {
  const { connections, receiveSignals } = await joinMesh(['own', 'later']);

  await receiveSignals('later', CANDIDATE, OFFER);

  expect(connections[0]?.candidates).toEqual([CANDIDATE.candidate]);
});

test('a candidate of an earlier attempt is ignored', async () => {
  const { connections, receiveSignals } = await joinMesh(['own', 'later']);

  await receiveSignals('later', { ...OFFER, attempt: 2 }, CANDIDATE);

  expect(connections.map(({ candidates }) => candidates)).toEqual([[]]);
});

test('an unanswered offer is repeated on a new connection', async () => {
  const { connections, sentSignals } = await joinMesh(['earlier', 'own']);

  await jest.advanceTimersByTimeAsync(ANSWER_TIMEOUT_MS);

  expect(sentSignals.map(({ payload }) => payload.attempt)).toEqual([1, 2]);
  expect(connections[0]?.connectionState).toBe('closed');
});

test('a connection that recovers by itself is kept', async () => {
  const { connections } = await joinMesh(['earlier', 'own']);

  connections[0]?.changeState('disconnected');
  connections[0]?.changeState('connected');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections).toHaveLength(1);
});

test('repeated failures are reported', async () => {
  const { store } = await joinMesh(['earlier', 'own']);

  await jest.advanceTimersByTimeAsync(2 * ANSWER_TIMEOUT_MS);

  expect(store.getState().remoteMedia.earlier?.status).toBe('failing');
});

test('the connection to a removed peer is closed', async () => {
  const { connections, store } = await joinMesh(['earlier', 'own']);

  applyRoster(store, buildRoster(6, ['own']));

  expect(connections[0]?.connectionState).toBe('closed');
});

test('an overtaken roster closes nothing', async () => {
  const { connections, store } = await joinMesh(['earlier', 'own']);

  applyRoster(store, buildRoster(4, ['own']));

  expect(connections[0]?.connectionState).toBe('new');
});

test('a full room uploads no more video than a room of two', () => {
  expect(7 * Number(getVideoEncoding(7).maxBitrate)).toBeCloseTo(Number(getVideoEncoding(1).maxBitrate), -1);
});
