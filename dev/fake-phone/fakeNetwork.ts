import type { AppDependencies } from '@/platform/dependencies';
import {
  type BridgeDiscovery,
  type BridgeResponse,
  type BridgeTrust,
  type DiscoveredBridge,
  type HttpRequest,
  TransportError,
} from '@/platform/network';

import type { AppProcess } from './appProcess';
import { ListenerSet } from './listenerSet';
import {
  CLOUD_ADDRESSES,
  getHostAddress,
  type NetworkHost,
  type ServiceName,
  verifyCertificate,
} from './networkHost';
import type { VirtualClock } from './virtualClock';

export interface RequestRecord {
  timestamp: number;
  service: ServiceName;
  method: HttpRequest['method'];
}

type NetworkDependencies = Pick<
  AppDependencies,
  'httpTransport' | 'bridgeTransport' | 'bridgeDiscovery' | 'networkMonitor' | 'serviceUrls'
>;

/** Routes requests to in-process servers by address. It opens no socket. */
export class FakeNetwork {
  readonly hosts: NetworkHost[] = [];
  /** Every attempt, failed ones included. */
  readonly requests: RequestRecord[] = [];
  /** The round-trip time. A server handles a request after half of it. */
  latencyMs = 0;
  private hasInternet = true;
  private readonly onlineListeners = new ListenerSet<boolean>();

  constructor(private readonly clock: VirtualClock) {}

  get isOnline(): boolean {
    return this.hasInternet;
  }

  /** Bridges stay reachable without internet access. */
  setOnline(isOnline: boolean): void {
    this.hasInternet = isOnline;
    this.onlineListeners.emitValue(isOnline);
  }

  createDependencies(process: AppProcess): NetworkDependencies {
    const sendRequest = (request: HttpRequest, trust: BridgeTrust | null): Promise<BridgeResponse> =>
      process.performIo(
        {
          kind: 'network',
          description: `${request.method} ${request.url}`,
          isWrite: request.method !== 'GET',
        },
        () => this.routeRequest(process, request, trust),
      );
    return {
      serviceUrls: { lifx: `https://${CLOUD_ADDRESSES.lifx}/v1`, ifttt: `https://${CLOUD_ADDRESSES.ifttt}` },
      httpTransport: { sendRequest: (request) => sendRequest(request, null) },
      bridgeTransport: { sendRequest },
      bridgeDiscovery: this.createDiscovery(process),
      networkMonitor: {
        isOnline: process.guardAsync(() => this.hasInternet),
        addOnlineListener: (listener) => this.onlineListeners.addListener(process.guardSync(listener)),
      },
    };
  }

  /** `trust` is null for the HTTP transport, which cannot verify a bridge. */
  private async routeRequest(
    process: AppProcess,
    request: HttpRequest,
    trust: BridgeTrust | null,
  ): Promise<BridgeResponse> {
    const url = new URL(request.url);
    const host = this.hosts.find((candidate) => getHostAddress(candidate) === url.host);
    // Only a bridge has an address that can be mistyped or out of date.
    const service = host?.service ?? 'hue';
    this.requests.push({ timestamp: this.clock.getCurrentTime(), service, method: request.method });

    if (!host || host.server.fault === 'unreachable' || (service !== 'hue' && !this.hasInternet)) {
      throw new TransportError('network');
    }
    if (host.server.fault === 'timeout') return rejectAfterDelay(process, request.timeoutMs);
    const certificatePin =
      host.service === 'hue' && url.protocol === 'https:' ? verifyCertificate(host, trust) : null;

    const oneWayMs = Math.round(this.latencyMs / 2);
    if (oneWayMs >= request.timeoutMs) return rejectAfterDelay(process, request.timeoutMs);
    if (oneWayMs > 0) await process.waitForDelay(oneWayMs);
    const response = host.server.handleRequest(request);
    if (2 * oneWayMs >= request.timeoutMs) return rejectAfterDelay(process, request.timeoutMs - oneWayMs);
    if (oneWayMs > 0) await process.waitForDelay(oneWayMs);
    return { ...response, certificatePin };
  }

  private createDiscovery(process: AppProcess): BridgeDiscovery {
    const findBridge = (bridgeId: string): DiscoveredBridge | null =>
      this.listRespondingBridges().find(({ id }) => id === bridgeId) ?? null;
    return {
      discoverBridges: process.guardAsync(async (timeoutMs) => {
        await process.waitForDelay(timeoutMs);
        return this.listRespondingBridges();
      }),
      findBridge: process.guardAsync(async (bridgeId, timeoutMs) => {
        if (!findBridge(bridgeId)) await process.waitForDelay(timeoutMs);
        return findBridge(bridgeId);
      }),
    };
  }

  private listRespondingBridges(): DiscoveredBridge[] {
    return this.hosts
      .filter((host) => host.service === 'hue')
      .filter(({ server }) => server.fault !== 'unreachable' && server.fault !== 'timeout')
      .map(({ server }) => ({ id: server.id, ip: server.address, name: server.name }));
  }
}

async function rejectAfterDelay(process: AppProcess, delayMs: number): Promise<never> {
  await process.waitForDelay(delayMs);
  throw new TransportError('timeout');
}
