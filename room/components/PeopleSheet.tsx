import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';

import type { Call } from '../call';
import type { Peer } from '../protocol';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

type Props = { ownPeer: Peer; otherPeers: Peer[]; call: Call; onClose(): void };

export function PeopleSheet({ ownPeer, otherPeers, call, onClose }: Props) {
  const [removalPeerId, setRemovalPeerId] = useState<string | null>(null);
  const removalPeer = otherPeers.find(({ id }) => id === removalPeerId);

  function removePeer(peerId: string) {
    call.removePeer(peerId);
    onClose();
  }

  if (removalPeer) {
    return (
      <Sheet key="removal" title={`Remove ${removalPeer.name}?`} onClose={() => setRemovalPeerId(null)}>
        <p class="sheet-message">They leave at once and cannot join this meeting again.</p>
        <div class="buttons">
          <button class="button danger" onClick={() => removePeer(removalPeer.id)}>
            Remove
          </button>
          <button class="button" onClick={() => setRemovalPeerId(null)}>
            Cancel
          </button>
        </div>
      </Sheet>
    );
  }

  return (
    <Sheet key="people" title="People" onClose={onClose}>
      <ul class="people">
        <PersonRow peer={ownPeer} name={`${ownPeer.name} (you)`} />
        {otherPeers.map((peer) => (
          <PersonRow key={peer.id} peer={peer} name={peer.name}>
            {ownPeer.isModerator && !peer.isModerator && (
              <IconButton icon="removePerson" label={`Remove ${peer.name}`} onClick={() => setRemovalPeerId(peer.id)} />
            )}
            {ownPeer.isModerator && (
              <button
                class="button compact"
                aria-label={`Mute ${peer.name}`}
                disabled={!peer.microphoneOn}
                onClick={() => call.mutePeer(peer.id)}
              >
                Mute
              </button>
            )}
          </PersonRow>
        ))}
      </ul>
    </Sheet>
  );
}

function PersonRow({ peer, name, children }: { peer: Peer; name: string; children?: ComponentChildren }) {
  const details = [peer.isModerator ? 'Moderator' : 'Attendee', !peer.microphoneOn && 'Muted'];
  return (
    <li>
      <Avatar peer={peer} />
      <div class="person-text">
        <strong class="truncated">{name}</strong>
        <p class="truncated">{peer.isConnected ? details.filter(Boolean).join(' · ') : 'Reconnecting…'}</p>
      </div>
      <div class="person-actions">{children}</div>
    </li>
  );
}
