import type { Clients } from '../../src/clients/clients';
import { type Credentials, saveCredentials } from '../../src/repositories/credentials';
import { removeOtherUsersData } from '../../src/repositories/userStores';
import { createFileStandIns } from './createFileStandIns';
import { createImageStandIns } from './createImageStandIns';
import { createMeetingStandIns } from './createMeetingStandIns';
import { createPushStandIn, type PushStandIn } from './createPushStandIn';
import { createServerStandIn } from './createServerStandIn';
import { createSystemStandIns } from './createSystemStandIns';
import { createDeviceStandIns, createDeviceStore, type DeviceStore } from './device';
import { createTabStorage, persistInTab } from './tabStorage';

const TRIGGER_INTERVAL_MS = 250;

/** What the control panel and the end-to-end tests use to act as the phone and its operating system. */
export type StandInControls = Pick<PushStandIn, 'notifications' | 'pressNotice'> & {
  device: DeviceStore;
  openLink(url: string): void;
  runBackgroundFetch(): Promise<void>;
  /** Makes the next launch start signed in with `credentials`, the body of a sign-in response. */
  storeSession(credentials: Credentials): Promise<void>;
};

export function createStandIns({ apiUrl }: { apiUrl: string }): { clients: Clients; controls: StandInControls } {
  const device = createDeviceStore();
  const { pushGateway, notifications, fireDueTriggers, pressNotice } = createPushStandIn(device);
  const system = createSystemStandIns(new URLSearchParams(location.search).get('link'));
  persistInTab('skillyard.device', device, ({ isOnline, permissions }) => ({ isOnline, permissions }));
  persistInTab('skillyard.notifications', notifications, ({ displayed, triggers }) => ({ displayed, triggers }));
  setInterval(fireDueTriggers, TRIGGER_INTERVAL_MS);

  const clients: Clients = {
    ...createTabStorage(),
    ...createDeviceStandIns(device),
    ...system.clients,
    server: createServerStandIn(apiUrl, device),
    pushGateway,
    clipboard: { copyText: (text) => void navigator.clipboard.writeText(text) },
    links: { ...system.clients.links, openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
    files: createFileStandIns(),
    images: createImageStandIns(device),
    meetings: createMeetingStandIns(),
  };

  async function storeSession(credentials: Credentials): Promise<void> {
    await pushGateway.cancelAllNotices();
    await removeOtherUsersData(clients.storage, credentials.user.id);
    await saveCredentials(clients, credentials);
  }

  const { openLink, runBackgroundFetch } = system;
  return { clients, controls: { device, notifications, pressNotice, openLink, runBackgroundFetch, storeSession } };
}
