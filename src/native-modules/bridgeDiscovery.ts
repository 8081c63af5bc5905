import type { BridgeDiscovery } from '@/platform/network';

import { foredawnAndroid } from './foredawnAndroid';

export const bridgeDiscovery: BridgeDiscovery = {
  discoverBridges: (timeoutMs) => foredawnAndroid.discoverBridges(timeoutMs, null),

  async findBridge(bridgeId, timeoutMs) {
    const bridges = await foredawnAndroid.discoverBridges(timeoutMs, bridgeId);
    return bridges.find((bridge) => bridge.id === bridgeId) ?? null;
  },
};
