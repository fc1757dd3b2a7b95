import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { Clients } from '../clients/clients';
import { createFileClients } from './createFileClients';
import { createImageClients } from './createImageClients';
import { createKeychainTokenStorage } from './createKeychainTokenStorage';
import { createMeetingClients } from './createMeetingClients';
import { createNetInfoConnectivity } from './createNetInfoConnectivity';
import { createNotifeePushGateway } from './createNotifeePushGateway';
import { createServerTransport } from './createServerTransport';
import { nativeBackgroundFetch } from './nativeBackgroundFetch';
import { nativePermissions } from './nativePermissions';

export function createNativeClients(apiUrl: string): Clients {
  const server = createServerTransport(apiUrl);

  return {
    server,
    storage: createAsyncStorage('skillyard'),
    tokenStorage: createKeychainTokenStorage('session'),
    signedOutTokenStorage: createKeychainTokenStorage('signedOutSession'),
    pushGateway: createNotifeePushGateway(),
    appState: {
      isActive: () => AppState.currentState === 'active',
      subscribe: (listener) => {
        const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
        return () => subscription.remove();
      },
    },
    backgroundFetch: nativeBackgroundFetch,
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    connectivity: createNetInfoConnectivity(server.url),
    links: {
      getInitialUrl: () => Linking.getInitialURL(),
      subscribe: (listener) => {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
      openUrl: (url) => Linking.openURL(url),
    },
    permissions: nativePermissions,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    files: createFileClients(),
    images: createImageClients(),
    meetings: createMeetingClients(),
  };
}
