import type {
  AppStateMonitor,
  BackgroundFetch,
  Clipboard,
  Connectivity,
  Links,
  Permissions,
  SplashScreen,
} from './device';
import type { FileClients } from './fileClients';
import type { ImageClients } from './imageClients';
import type { MeetingClients } from './meetingClients';
import type { PushGateway } from './pushGateway';
import type { ServerTransport } from './serverTransport';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Every I/O boundary of the app. An entry point passes the implementations to `createRootComponent`. */
export type Clients = {
  server: ServerTransport;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** Holds a signed-out user's token until the server has ended its session. */
  signedOutTokenStorage: TokenStorage;
  pushGateway: PushGateway;
  appState: AppStateMonitor;
  backgroundFetch: BackgroundFetch;
  clipboard: Clipboard;
  connectivity: Connectivity;
  links: Links;
  permissions: Permissions;
  splashScreen: SplashScreen;
  files: FileClients;
  images: ImageClients;
  meetings: MeetingClients;
};
