import { exportMatchesSchedule, foreignSchedulesKept, noOrphanedBridgeResource } from './bridgeSchedules';
import { hueRateLimit } from './hueRateLimit';
import type { InvariantResult } from './invariant';
import { lightOffAfterAutoOff } from './lightOffAfterAutoOff';
import { lightOnByWakeTime } from './lightOnByWakeTime';
import { noDimming } from './noDimming';
import { noFlash } from './noFlash';
import { noLeakedWakeLock } from './noLeakedWakeLock';
import { noRelighting } from './noRelighting';
import { noRepeatedRun, noRepeatedWebhook, oneBroadcastPerEvent } from './noRepetition';
import { noUnexpectedError } from './noUnexpectedError';
import { noUnplannedBridgeRun } from './noUnplannedBridgeRun';
import type { SoakRecord } from '../replay/soakRecord';

const INVARIANTS = {
  lightOnByWakeTime,
  lightOffAfterAutoOff,
  noFlash,
  noDimming,
  noRelighting,
  noRepeatedRun,
  oneBroadcastPerEvent,
  noRepeatedWebhook,
  noLeakedWakeLock,
  noOrphanedBridgeResource,
  noUnplannedBridgeRun,
  exportMatchesSchedule,
  foreignSchedulesKept,
  hueRateLimit,
  noUnexpectedError,
};

export type NamedResult = InvariantResult & { name: string };

export function checkInvariants(record: SoakRecord): NamedResult[] {
  return Object.entries(INVARIANTS).map(([name, checkInvariant]) => ({ name, ...checkInvariant(record) }));
}
