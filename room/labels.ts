import { splitWords } from '../src/entities/text';
import type { Peer } from './protocol';

/** Returns the first name, or the full name when another of `peers` has the same first name. */
export function getShortName(peer: Peer, peers: Peer[]): string {
  const [firstName = peer.name] = splitWords(peer.name);
  const isAmbiguous = peers.some(({ id, name }) => id !== peer.id && splitWords(name)[0] === firstName);
  return isAmbiguous ? peer.name : firstName;
}

/** "12:08", "1:02:08" */
export function formatElapsedTime(elapsedMs: number): string {
  const [hours, minutes, seconds] = new Date(Math.max(elapsedMs, 0)).toISOString().slice(11, 19).split(':');
  return hours === '00' ? `${minutes}:${seconds}` : `${Number(hours)}:${minutes}:${seconds}`;
}
