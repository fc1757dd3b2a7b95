import { formatElapsedTime, getShortName } from '../../room/labels';
import { buildPeer } from '../support/factories/meetings';

test('a tile shows the first name', () => {
  const peer = buildPeer({ name: 'Jonas Neumann' });

  expect(getShortName(peer, [peer, buildPeer({ name: 'Priya Sharma' })])).toBe('Jonas');
});

test('a shared first name is shown in full', () => {
  const peer = buildPeer({ name: 'Jonas Neumann' });

  expect(getShortName(peer, [peer, buildPeer({ name: 'Jonas Weber' })])).toBe('Jonas Neumann');
});

test.each([
  [-300, '00:00'],
  [728_000, '12:08'],
  [3_728_000, '1:02:08'],
])('%d ms read %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
