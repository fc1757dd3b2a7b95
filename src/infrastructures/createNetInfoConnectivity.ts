import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../clients/device';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The default reachability URL belongs to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
