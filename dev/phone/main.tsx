// The preview's entry point: runs the app at viewport size with the stand-ins as its clients.
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';

import { createRootComponent } from '../../src/main';
import { apiUrl } from '../apiUrl';
import { createStandIns } from '../standIns/createStandIns';
import { NotificationBanners } from '../standIns/NotificationBanners';
import { cancelClickAfterDrag } from './cancelClickAfterDrag';
import { setFontScale } from './fontScale';
import { SystemBars } from './SystemBars';

const { clients, controls } = createStandIns({ apiUrl });

// The `session` parameter is a login response. It is removed so that a reload keeps a later sign-out.
const url = new URL(location.href);
const session = url.searchParams.get('session');
if (session) {
  await controls.storeSession(JSON.parse(session));
  url.searchParams.delete('session');
  history.replaceState(null, '', url);
}

const Root = createRootComponent(clients);

function Phone() {
  const isOnline = useStore(controls.device, (device) => device.isOnline);
  return (
    <>
      <Root />
      <NotificationBanners controls={controls} />
      <SystemBars isOnline={isOnline} />
    </>
  );
}

cancelClickAfterDrag();
createRoot(document.getElementById('root') as HTMLElement).render(<Phone />);
window.phone = { controls, setFontScale };
window.frameElement?.dispatchEvent(new Event('phoneready'));
