import { type BridgeTrust, type HttpRequest, type HttpResponse, TransportError } from '@/platform/network';

export const CLOUD_ADDRESSES = { lifx: '127.0.2.1', ifttt: '127.0.3.1' };

interface FakeServer {
  /** The network implements `unreachable` and `timeout`. The server implements the other faults. */
  readonly fault: string;
  handleRequest(request: HttpRequest): HttpResponse;
}

export interface BridgeHost {
  service: 'hue';
  server: FakeServer & Readonly<{ id: string; name: string; address: string }>;
  /** Null for a bridge without HTTPS. */
  certificate: { issuer: 'signify' | 'self'; fingerprint: string } | null;
}

interface CloudHost {
  service: 'lifx' | 'ifttt';
  server: FakeServer;
}

export type NetworkHost = BridgeHost | CloudHost;
export type ServiceName = NetworkHost['service'];

export function getHostAddress(host: NetworkHost): string {
  return host.service === 'hue' ? host.server.address : CLOUD_ADDRESSES[host.service];
}

/** Returns the pin of a self-signed certificate, or null. Throws the `TransportError` of a failed handshake. */
export function verifyCertificate(
  { certificate, server }: BridgeHost,
  trust: BridgeTrust | null,
): string | null {
  if (!certificate) throw new TransportError('refused');
  const isTrusted =
    trust?.mode === 'firstContact' ||
    (trust?.mode === 'pinned' && trust.certificatePin === certificate.fingerprint) ||
    (trust?.mode === 'signify' && certificate.issuer === 'signify' && trust.bridgeId === server.id);
  if (!isTrusted) throw new TransportError('certificate');
  return certificate.issuer === 'self' ? certificate.fingerprint : null;
}
