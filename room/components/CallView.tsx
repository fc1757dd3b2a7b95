import { useState } from 'preact/hooks';

import type { Call } from '../call';
import { getMediaState, type RoomState } from '../store';
import { CallHeader } from './CallHeader';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { JoiningView } from './JoiningView';
import { LeaveSheet } from './LeaveSheet';
import { Notice } from './Notice';
import { PeopleSheet } from './PeopleSheet';
import { TileGrid } from './TileGrid';

type Props = { state: RoomState; call: Call };

export function CallView({ state, call }: Props) {
  const [openSheet, setOpenSheet] = useState<'people' | 'leave' | null>(null);
  const listedPeer = state.roster.peers.find(({ id }) => id === state.ownPeerId);
  // A page that has timed out receives the roster with its new peer just before the id of that peer.
  if (!listedPeer) return <JoiningView onCancel={call.leave} />;

  const ownPeer = { ...listedPeer, ...getMediaState(state) };
  const otherPeers = state.roster.peers.filter(({ id }) => id !== ownPeer.id);
  const { microphoneOn, cameraOn } = ownPeer;

  return (
    <main class="call">
      <CallHeader
        title={state.title}
        startedAt={state.startedAt}
        peerCount={state.roster.peers.length}
        cameraOn={cameraOn}
        onSwitchCamera={call.switchCamera}
      />
      <div role="status">
        {state.isReconnecting && (
          <p class="banner warning">
            <span class="spinner" />
            <span>
              <strong>Reconnecting…</strong>
              Check your connection.
            </span>
          </p>
        )}
        {!state.isReconnecting && otherPeers.length === 0 && (
          <p class="banner">
            <Icon name="people" />
            <span>
              <strong>You are the only one here</strong>
              The others appear as soon as they join.
            </span>
          </p>
        )}
      </div>
      <TileGrid state={state} ownPeer={ownPeer} otherPeers={otherPeers} />
      <Notice notice={state.notice} />
      <footer class="controls">
        <IconButton
          icon={microphoneOn ? 'microphone' : 'microphoneOff'}
          label={microphoneOn ? 'Mute' : 'Unmute'}
          variant={microphoneOn ? 'control' : 'switched-off'}
          onClick={() => call.setMicrophone(!microphoneOn)}
        />
        <IconButton
          icon={cameraOn ? 'camera' : 'cameraOff'}
          label={cameraOn ? 'Turn camera off' : 'Turn camera on'}
          variant="control"
          onClick={() => call.setCamera(!cameraOn)}
        />
        <IconButton icon="people" label="People" variant="control" onClick={() => setOpenSheet('people')} />
        <IconButton
          icon="hangUp"
          label="Leave"
          variant="hang-up"
          onClick={ownPeer.isModerator ? () => setOpenSheet('leave') : call.leave}
        />
      </footer>
      {openSheet === 'people' && (
        <PeopleSheet ownPeer={ownPeer} otherPeers={otherPeers} call={call} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'leave' && <LeaveSheet call={call} onClose={() => setOpenSheet(null)} />}
    </main>
  );
}
