import { render } from 'preact';

import { darkColors } from '../src/app/styles/colors';
import { EXIT_ROOM_ID } from '../src/entities/meetings/roomEvents';
import { startCall } from './call';
import { CallView } from './components/CallView';
import { ExitView } from './components/ExitView';
import { JoiningView } from './components/JoiningView';
import { notifyApp } from './notifyApp';
import { createRoomStore, type RoomState } from './store';

function showCall(roomId: string, fragment: URLSearchParams): void {
  const store = createRoomStore();
  const call = startCall(store, {
    roomId,
    token: fragment.get('token') ?? '',
    withCamera: fragment.get('camera') !== 'off',
  });

  function selectView(state: RoomState) {
    if (state.exitReason) return <ExitView reason={state.exitReason} />;
    if (state.ownPeerId === null) return <JoiningView onCancel={call.leave} />;
    return <CallView state={state} call={call} />;
  }

  // The app shows the page after its load event, which the download of fonts would delay if there were text before.
  addEventListener('load', () => {
    render(selectView(store.getState()), document.body);
    store.subscribe((state) => render(selectView(state), document.body));
  });
  addEventListener('pagehide', call.leave);
}

for (const [name, color] of Object.entries(darkColors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

const roomId = location.pathname.split('/').pop() ?? '';
const fragment = new URLSearchParams(location.hash.slice(1));
document.documentElement.style.fontSize = `${Number(fragment.get('fontScale') ?? 1) * 100}%`;
// Keeps the token out of the browser's history.
history.replaceState(null, '', location.pathname);

if (roomId === EXIT_ROOM_ID) {
  render(<ExitView reason="left" />, document.body);
  notifyApp('leave');
} else {
  showCall(roomId, fragment);
}
