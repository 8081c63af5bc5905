import type { SoakRecord } from '../replay/soakRecord';
import type { Fault } from '../scenario/soakScenario';
import { hasOverlap, MINUTE_MS, SECOND_MS, type Period } from '../time';

/** Enough for a read and a command to each of 16 lights, at the usual latency and within the rate limit. */
export const REACTION_TIME_MS = 10 * SECOND_MS;
export const STEP_INTERVAL_MS = 30 * SECOND_MS;
const WATCHDOG_INTERVAL_MS = MINUTE_MS;

/** Work that is due within the period can be `delayMs` late. */
interface Hindrance extends Period {
  delayMs: number;
}

function listFaultHindrances(fault: Fault, dueAt: number, lightCount: number): Hindrance[] {
  const { startAt, endAt } = fault;
  if (fault.type === 'poweredOff')
    return [{ startAt, endAt, delayMs: endAt - Math.min(dueAt, endAt) + fault.republishDelayMs }];
  if (fault.type !== 'lateWakeUps' && fault.type !== 'slowNetwork') return [];
  const delayMs = fault.type === 'lateWakeUps' ? fault.delayMs : fault.latencyMs * (3 + lightCount);
  return [{ startAt, endAt: endAt + delayMs, delayMs }];
}

/** Returns for how long the phone itself kept the app from work that was due at `dueAt`. */
export function getForcedDelayMs({ scenario, deaths }: SoakRecord, dueAt: number): number {
  const hindrances = [
    ...deaths.map(({ timestamp }) => ({
      startAt: timestamp,
      endAt: timestamp + WATCHDOG_INTERVAL_MS,
      delayMs: WATCHDOG_INTERVAL_MS,
    })),
    ...scenario.faults.flatMap((fault) => listFaultHindrances(fault, dueAt, scenario.lights.length)),
  ];
  let totalMs = 0;
  for (const hindrance of hindrances.sort((first, second) => first.startAt - second.startAt)) {
    const period = { startAt: dueAt, endAt: dueAt + totalMs + REACTION_TIME_MS };
    if (hasOverlap(hindrance, period)) totalMs += hindrance.delayMs;
  }
  return totalMs;
}

/** Returns when the app must have completed work that was due at `dueAt`. */
export function getReactionDeadline(record: SoakRecord, dueAt: number): number {
  return dueAt + getForcedDelayMs(record, dueAt) + REACTION_TIME_MS;
}
