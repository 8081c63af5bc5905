import { exportMatchesSchedule, foreignSchedulesKept, noOrphanedBridgeResource } from './bridgeSchedules';
import type { InvariantResult } from './invariant';
import { lightOnByWakeTime } from './lightOnByWakeTime';
import { noFlash } from './noFlash';
import { noRelighting } from './noRelighting';
import { noRepeatedRun, noRepeatedWebhook, oneBroadcastPerEvent } from './noRepetition';
import { hueRateLimit, noLeakedWakeLock, noUnexpectedError } from './resourceUse';
import type { SoakRecord } from '../replay/soakRecord';

const INVARIANTS = {
  lightOnByWakeTime,
  noFlash,
  noRelighting,
  noRepeatedRun,
  oneBroadcastPerEvent,
  noRepeatedWebhook,
  noLeakedWakeLock,
  noOrphanedBridgeResource,
  exportMatchesSchedule,
  foreignSchedulesKept,
  hueRateLimit,
  noUnexpectedError,
};

export type NamedResult = InvariantResult & { name: string };

export function checkInvariants(record: SoakRecord): NamedResult[] {
  return Object.entries(INVARIANTS).map(([name, checkInvariant]) => ({ name, ...checkInvariant(record) }));
}
