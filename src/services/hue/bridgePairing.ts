import { z } from 'zod/v3';

import type { BridgeEndpoint } from '@/domain/connection';
import { SECOND_MS } from '@/domain/localTime';
import type { EngineDependencies } from '@/platform/dependencies';
import { TransportError, type BridgeTransport, type BridgeTrust } from '@/platform/network';

import { ConnectionError } from '../connectionError';
import { assertSuccessStatus, createJsonRequest, parseJsonBody, validateBody } from '../jsonHttp';
import { normalizeBridgeAddress } from './bridgeAddress';
import { sendBridgeRequest, type BridgeRequest } from './bridgeRequest';
import { HUE_ERROR_TYPES, parseResult } from './hueResults';

export const PAIRING_TIMEOUT_MS = 30 * SECOND_MS;
const POLL_INTERVAL_MS = 2 * SECOND_MS;
const USERNAME_REQUEST: BridgeRequest = {
  method: 'POST',
  path: '/api',
  body: { devicetype: 'Foredawn#Android' },
};

const publicConfigSchema = z.object({ name: z.string(), bridgeid: z.string().min(1) });

export type ProbeResult =
  | { type: 'found'; endpoint: BridgeEndpoint }
  | { type: 'invalidAddress' | 'unreachable' | 'notABridge' | 'untrustedCertificate' };

type UsernameResult =
  { type: 'paired'; username: string } | { type: 'linkButtonNotPressed' | 'unreachable' | 'cancelled' };

type PairingDependencies = Pick<EngineDependencies, 'bridgeTransport' | 'clock' | 'timer'>;

async function readEndpoint(
  transport: BridgeTransport,
  protocol: BridgeEndpoint['protocol'],
  ip: string,
  trust: BridgeTrust = { mode: 'firstContact' },
): Promise<BridgeEndpoint> {
  const response = await transport.sendRequest(
    createJsonRequest('GET', `${protocol}://${ip}/api/config`),
    trust,
  );
  assertSuccessStatus(response);
  const { name, bridgeid } = validateBody(parseJsonBody(response), publicConfigSchema);
  return { id: bridgeid.toLowerCase(), ip, name, protocol, certificatePin: response.certificatePin };
}

async function identifyBridge(transport: BridgeTransport, ip: string): Promise<BridgeEndpoint> {
  const endpoint = await readEndpoint(transport, 'https', ip).catch((error: unknown) => {
    if (error instanceof TransportError && error.kind === 'refused')
      return readEndpoint(transport, 'http', ip);
    throw error;
  });
  if (endpoint.protocol === 'https' && endpoint.certificatePin === null) {
    // The first contact could not check the certificate's CN, because the bridge id was still unknown.
    await readEndpoint(transport, 'https', ip, { mode: 'signify', bridgeId: endpoint.id });
  }
  return endpoint;
}

/** Identifies the bridge at a discovered or typed `address`, and decides its protocol and certificate pin. */
export async function probeBridge(
  { bridgeTransport }: Pick<EngineDependencies, 'bridgeTransport'>,
  address: string,
): Promise<ProbeResult> {
  const ip = normalizeBridgeAddress(address);
  if (ip === null) return { type: 'invalidAddress' };
  try {
    return { type: 'found', endpoint: await identifyBridge(bridgeTransport, ip) };
  } catch (error) {
    if (error instanceof ConnectionError) return { type: 'notABridge' };
    if (!(error instanceof TransportError)) throw error;
    return { type: error.kind === 'certificate' ? 'untrustedCertificate' : 'unreachable' };
  }
}

async function sendUsernameRequest(
  transport: BridgeTransport,
  endpoint: BridgeEndpoint,
): Promise<UsernameResult> {
  try {
    const { successes, errorTypes } = parseResult(
      await sendBridgeRequest(transport, endpoint, USERNAME_REQUEST),
    );
    if (errorTypes.includes(HUE_ERROR_TYPES.linkButtonNotPressed)) return { type: 'linkButtonNotPressed' };
    return { type: 'paired', username: validateBody(successes.username, z.string().min(1)) };
  } catch (error) {
    if (error instanceof ConnectionError) return { type: 'unreachable' };
    throw error;
  }
}

async function pollLinkButton(
  { bridgeTransport, clock, timer }: PairingDependencies,
  endpoint: BridgeEndpoint,
  signal: AbortSignal,
): Promise<UsernameResult> {
  const deadline = clock.getCurrentTime() + PAIRING_TIMEOUT_MS;
  let consecutiveFailureCount = 0;
  while (!signal.aborted) {
    const nextPollAt = Math.min(clock.getCurrentTime() + POLL_INTERVAL_MS, deadline);
    const result = await sendUsernameRequest(bridgeTransport, endpoint);
    consecutiveFailureCount = result.type === 'unreachable' ? consecutiveFailureCount + 1 : 0;
    if (result.type === 'paired' || consecutiveFailureCount > 1) return result;
    const now = clock.getCurrentTime();
    if (now >= deadline) return { type: 'linkButtonNotPressed' };
    await new Promise<void>((resolve) => timer.startTimer(Math.max(0, nextPollAt - now), resolve));
  }
  return { type: 'cancelled' };
}

/** Polls until the link button is pressed. An abort resolves at once, even while a request is in flight. */
export function requestUsername(
  dependencies: PairingDependencies,
  endpoint: BridgeEndpoint,
  signal: AbortSignal,
): Promise<UsernameResult> {
  const cancellation = new Promise<UsernameResult>((resolve) => {
    signal.addEventListener('abort', () => resolve({ type: 'cancelled' }), { once: true });
  });
  return Promise.race([cancellation, pollLinkButton(dependencies, endpoint, signal)]);
}
