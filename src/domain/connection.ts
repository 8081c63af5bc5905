export type LightSource = 'hue' | 'lifx';

/** How to reach and authenticate a bridge. Pairing decides `protocol` and `certificatePin`. */
export interface BridgeEndpoint {
  /** The bridge id, in lower case. */
  id: string;
  /** A host, with a port if it is not the protocol's default. */
  ip: string;
  name: string;
  protocol: 'https' | 'http';
  /** SHA-256 fingerprint of a self-signed certificate; null if it chains to a Signify root, and for HTTP. */
  certificatePin: string | null;
}

/** The bridge's username is in the secret store. */
export interface Bridge extends BridgeEndpoint {
  source: 'hue';
  lastSeenAt: number;
  status: 'ok' | 'unreachable' | 'unauthorized';
}

/** The account's token is in the secret store. */
export interface LifxAccount {
  source: 'lifx';
  id: string;
  label: string;
  status: 'ok' | 'unauthorized' | 'offline';
}

export type Connection = Bridge | LifxAccount;

export function getConnectionName(connection: Connection): string {
  return connection.source === 'hue' ? connection.name : connection.label;
}
