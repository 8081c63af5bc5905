import { z } from 'zod/v3';

const MAX_PORT = 65535;
/** Keeping port 80 would make the HTTPS attempt fail, and downgrade a bridge that supports HTTPS. */
const DEFAULT_PORTS = [80, 443];
const HOST_AND_PORT_PATTERN = /^(\[.+\]|[^:]+)(?::(\d+))?$/;
const HOST_LABEL_PATTERN = /^(?!-)[a-z\d-]{0,62}[a-z\d]$/;
const MAX_HOST_NAME_LENGTH = 253;

function isIpAddress(text: string, version: 'v4' | 'v6'): boolean {
  return z.string().ip({ version }).safeParse(text).success;
}

function isHostName(text: string): boolean {
  const name = text.replace(/\.$/, '');
  return (
    name.length <= MAX_HOST_NAME_LENGTH && name.split('.').every((label) => HOST_LABEL_PATTERN.test(label))
  );
}

function normalizeIpv6(text: string): string | null {
  const addressWithoutZone = text.replace(/%\w+$/, '');
  return isIpAddress(addressWithoutZone, 'v6') ? `[${text}]` : null;
}

function normalizeHost(host: string): string | null {
  if (host.startsWith('[')) return normalizeIpv6(host.slice(1, -1));
  if (!/^[\d.]+$/.test(host)) return isHostName(host) ? host : null;
  // A resolver can read a number with a leading zero as octal.
  const ipv4 = host.replace(/\b0+(?=\d)/g, '').replace(/\.$/, '');
  return isIpAddress(ipv4, 'v4') ? ipv4 : null;
}

/** Returns the host, with its port unless that is a default one, or null if `text` is not an address. */
export function normalizeBridgeAddress(text: string): string | null {
  const authority = text
    .toLowerCase()
    // In many locales the numeric keypad has a comma instead of a full stop.
    .replace(/,/g, '.')
    .replace(/\s*([.:/])\s*/g, '$1')
    .trim()
    .replace(/^https?:\/\//, '')
    .replace(/[/?#].*$/, '');
  const match = HOST_AND_PORT_PATTERN.exec(authority);
  if (!match) return normalizeIpv6(authority);
  const [, hostText = '', portText = '443'] = match;
  const host = normalizeHost(hostText);
  const port = Number(portText);
  if (host === null || port < 1 || port > MAX_PORT) return null;
  return DEFAULT_PORTS.includes(port) ? host : `${host}:${port}`;
}
