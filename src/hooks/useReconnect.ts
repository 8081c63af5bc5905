import type { Connection } from '@/domain/connection';

import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens pairing or token entry for an existing connection. */
export function useReconnect(): (connection: Connection) => void {
  const navigation = useAppNavigation();
  return ({ source, id }) => {
    if (source === 'hue') navigation.navigate('BridgePairing', { bridgeId: id });
    else navigation.navigate('LifxToken', { accountId: id });
  };
}
