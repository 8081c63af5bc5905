import { type BridgeTransport, TransportError } from '@/platform/network';

import { foredawnAndroid } from './foredawnAndroid';

export const bridgeTransport: BridgeTransport = {
  async sendRequest({ method, url, headers, body, timeoutMs }, trust) {
    const result = await foredawnAndroid.sendBridgeRequest(method, url, headers, body, timeoutMs, trust);
    if ('errorKind' in result) throw new TransportError(result.errorKind);
    return result;
  },
};
