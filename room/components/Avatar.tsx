import { getHashedSwatch } from '../../src/app/styles/palette';
import { getInitials } from '../../src/entities/text';
import type { Peer } from '../protocol';

export function Avatar({ peer }: { peer: Peer }) {
  return (
    <span class="avatar" aria-hidden style={{ backgroundColor: getHashedSwatch(peer.userId, 'dark').fill }}>
      {getInitials(peer.name, 2)}
      {peer.photoUrl && <img src={peer.photoUrl} alt="" />}
    </span>
  );
}
