export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body: string | null;
  /** The limit for the whole exchange. The transport enforces it. */
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

/**
 * `refused`: the host answered, but nothing listens on the port. `certificate`: the server failed verification,
 * and no request was sent. `network`: any other failure.
 */
export type TransportErrorKind = 'timeout' | 'refused' | 'certificate' | 'network';

/** Carries no text from the underlying error, because URLs and headers contain secrets. */
export class TransportError extends Error {
  constructor(readonly kind: TransportErrorKind) {
    super(`Request failed: kind=${kind}`);
    this.name = 'TransportError';
  }
}

export interface HttpTransport {
  /** Resolves for any HTTP status, and rejects with a `TransportError`. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

export type BridgeTrust =
  /** The certificate must chain to a Signify root, and its CN must be `bridgeId`. */
  | { mode: 'signify'; bridgeId: string }
  /** The certificate's SHA-256 fingerprint must be `certificatePin`. */
  | { mode: 'pinned'; certificatePin: string }
  /** Accepts a Signify or self-signed certificate. Only for the first request of pairing, which has no secret. */
  | { mode: 'firstContact' };

export interface BridgeResponse extends HttpResponse {
  /** The fingerprint of a self-signed certificate; null if it chains to a Signify root, and for HTTP. */
  certificatePin: string | null;
}

/** Reaches a Hue bridge over Wi-Fi, and follows no redirects. */
export interface BridgeTransport {
  /** Resolves for any HTTP status, and rejects with a `TransportError`. An `http:` URL ignores `trust`. */
  sendRequest(request: HttpRequest, trust: BridgeTrust): Promise<BridgeResponse>;
}

export interface DiscoveredBridge {
  /** The bridge id, in lower case. */
  id: string;
  ip: string;
  name: string;
}

export interface BridgeDiscovery {
  /** Returns the bridges that answered within `timeoutMs`. */
  discoverBridges(timeoutMs: number): Promise<DiscoveredBridge[]>;
  /** Resolves as soon as the bridge answers, or with null after `timeoutMs`. */
  findBridge(bridgeId: string, timeoutMs: number): Promise<DiscoveredBridge | null>;
}

/** Describes internet access. A bridge may be reachable while the phone is offline. */
export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  addOnlineListener(listener: (isOnline: boolean) => void): () => void;
}
