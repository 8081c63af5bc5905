import type { BridgeEndpoint } from '@/domain/connection';
import type { BridgeTransport, BridgeTrust, HttpRequest } from '@/platform/network';

import { assertSuccessStatus, createJsonRequest, parseJsonBody, rethrowTransportError } from '../jsonHttp';

export interface BridgeRequest {
  method: HttpRequest['method'];
  path: string;
  body?: object;
}

/** Resolves with the parsed response body, and rejects with a `ConnectionError`. */
export async function sendBridgeRequest(
  transport: BridgeTransport,
  { id, ip, protocol, certificatePin }: BridgeEndpoint,
  { method, path, body }: BridgeRequest,
): Promise<unknown> {
  const trust: BridgeTrust =
    certificatePin === null ? { mode: 'signify', bridgeId: id } : { mode: 'pinned', certificatePin };
  const request = createJsonRequest(method, `${protocol}://${ip}${path}`, body);
  const response = await transport.sendRequest(request, trust).catch(rethrowTransportError);
  assertSuccessStatus(response);
  return parseJsonBody(response);
}
