import { findById } from '@/domain/collections';
import type { Bridge } from '@/domain/connection';
import { MINUTE_MS } from '@/domain/localTime';

import type { EngineState } from '../engineState';

/** Avoids a write to the bridge's row at every step. */
const LAST_SEEN_RESOLUTION_MS = 10 * MINUTE_MS;

export function setConnectionStatus(
  draft: EngineState,
  connectionId: string,
  status: Bridge['status'],
  now: number,
): void {
  const connection = findById(draft.connections, connectionId);
  if (connection?.source === 'lifx') connection.status = status === 'unreachable' ? 'offline' : status;
  if (connection?.source !== 'hue') return;

  connection.status = status;
  if (status === 'ok' && Math.abs(now - connection.lastSeenAt) >= LAST_SEEN_RESOLUTION_MS)
    connection.lastSeenAt = now;
}
