import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/platform/network';

function hasInternetAccess(state: NetworkState): boolean {
  return state.isInternetReachable === true;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: () => getNetworkStateAsync().then(hasInternetAccess),

  addOnlineListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasInternetAccess(state)));
    return () => subscription.remove();
  },
};
