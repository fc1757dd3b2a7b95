import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { TokenStorage } from '../clients/storage';

export function createKeychainTokenStorage(name: string): TokenStorage {
  const service = `org.skillyard.app.${name}`;

  return {
    getToken: async () => {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    setToken: async (token) => {
      // Background fetch reads the token while the phone is locked.
      await setGenericPassword(name, token, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
    },
    removeToken: async () => {
      await resetGenericPassword({ service });
    },
  };
}
