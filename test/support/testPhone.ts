import { createPushStandIn, type PushStandIn } from '../../dev/standIns/createPushStandIn';
import { createServerStandIn } from '../../dev/standIns/createServerStandIn';
import { createSystemStandIns } from '../../dev/standIns/createSystemStandIns';
import { createDeviceStandIns, createDeviceStore, type DeviceState, type DeviceStore } from '../../dev/standIns/device';
import type { Clients } from '../../src/clients/clients';
import type { Entity, Upserts } from '../../src/entities/collections';
import { saveCredentials } from '../../src/repositories/credentials';
import { createFileFakes } from './createFileFakes';
import { createImageFakes } from './createImageFakes';
import { createMeetingFakes } from './createMeetingFakes';
import { buildAccount } from './factories/people';
import { type FakeServer, startFakeServer } from './fakeServer';
import { createMemoryStorage, createMemoryTokenStorage, type MemoryStorage } from './memoryStorage';
import { apiUrl } from './mockApi';

export type PhoneOptions = {
  account?: Entity<'accounts'>;
  /** What the first sync brings, besides `account` and its directory entry. */
  upserts?: Upserts;
  /** The deep link path that launches the app. */
  link?: string;
  isSignedIn?: boolean;
  permissions?: Partial<DeviceState['permissions']>;
  /** Replaces fakes. */
  clients?: Partial<Clients>;
};

export type TestPhone = Omit<PushStandIn, 'pushGateway'> & {
  account: Entity<'accounts'>;
  clients: Clients;
  device: DeviceStore;
  server: FakeServer;
  storage: MemoryStorage;
  openLink(url: string): void;
  runBackgroundFetch(): Promise<void>;
};

/** Returns a phone on which the app is installed and not running, with a fake server behind it. */
export async function createTestPhone(options: PhoneOptions = {}): Promise<TestPhone> {
  const { account = buildAccount(), upserts, link = null, isSignedIn = true } = options;
  const server = await startFakeServer(account, upserts);
  const device = createDeviceStore();
  device.setState(({ permissions }) => ({ permissions: { ...permissions, ...options.permissions } }));
  const { pushGateway, ...push } = createPushStandIn(device);
  const { clients: systemClients, ...system } = createSystemStandIns(link);
  const storage = createMemoryStorage();

  const clients: Clients = {
    ...createDeviceStandIns(device),
    ...systemClients,
    server: { ...createServerStandIn(server.socket.url, device), url: apiUrl },
    storage,
    tokenStorage: createMemoryTokenStorage(),
    signedOutTokenStorage: createMemoryTokenStorage(),
    pushGateway,
    clipboard: { copyText: jest.fn() },
    links: { ...systemClients.links, openUrl: jest.fn().mockResolvedValue(undefined) },
    files: createFileFakes(),
    images: createImageFakes(),
    meetings: createMeetingFakes(),
    ...options.clients,
  };
  if (isSignedIn) await saveCredentials(clients, server.createCredentials());

  return { ...push, ...system, account, clients, device, server, storage };
}
