import type { SoakRecord } from '../replay/soakRecord';
import { hasEvent, listClockSegments } from '../scenario/scenarioQueries';
import { createInstant, hasOverlap, MINUTE_MS, SECOND_MS, type Period } from '../time';
import { defineInvariant } from './invariant';
import { wasStateLost } from './recordQueries';

/** The longest wait between two requests is that for the end of a rate limit. */
const MAX_REQUEST_GAP_MS = MINUTE_MS;
/** Android delays an exact alarm that is nearer than this, so the app must stay awake for it. */
const MAX_IDLE_HOLD_MS = 10 * SECOND_MS;

/** Returns the periods in which a run was in twilight or sunrise, or a request was recent. */
function listBusyPeriods({ scenario, runs, requests }: SoakRecord): Period[] {
  const runPeriods = listClockSegments(scenario).flatMap(({ startAt, endAt, skewMs }) =>
    runs.map((run) => ({
      startAt: Math.max(startAt, run.startAt, run.timeline.runStart - skewMs),
      endAt: Math.min(endAt, run.endAt, run.timeline.sunriseEnd - skewMs),
    })),
  );
  const requestPeriods = requests.map(({ timestamp }) => ({
    startAt: timestamp,
    endAt: timestamp + MAX_REQUEST_GAP_MS,
  }));
  return [...runPeriods, ...requestPeriods]
    .filter(({ startAt, endAt }) => startAt < endAt)
    .sort((first, second) => first.startAt - second.startAt);
}

/** Returns the longest part of `hold` that no busy period covers. `busyPeriods` must be in start order. */
function findLongestGap(hold: Period, busyPeriods: Period[]): { timestamp: number; idleMs: number } {
  let longestGap = { timestamp: hold.startAt, idleMs: 0 };
  let idleSince = hold.startAt;
  for (const { startAt, endAt } of [
    ...busyPeriods.filter((period) => hasOverlap(period, hold)),
    createInstant(hold.endAt),
  ]) {
    if (startAt - idleSince > longestGap.idleMs)
      longestGap = { timestamp: idleSince, idleMs: startAt - idleSince };
    idleSince = Math.max(idleSince, endAt);
  }
  return longestGap;
}

export const noLeakedWakeLock = defineInvariant({
  listCases(record) {
    const busyPeriods = listBusyPeriods(record);
    return record.wakeLockPeriods.map(({ startAt, endAt }) =>
      findLongestGap({ startAt, endAt: Math.min(endAt, record.scenario.endAt) }, busyPeriods),
    );
  },
  isSatisfied: ({ idleMs }) => idleMs <= MAX_IDLE_HOLD_MS,
  exemptions: {
    /** The wait for the next attempt grows by as much as the phone's clock is set back. */
    clockSetBack: ({ timestamp, idleMs }, { scenario }) =>
      idleMs <= 2 * MAX_REQUEST_GAP_MS &&
      hasEvent(scenario, ['shiftClock'], { startAt: timestamp - MAX_REQUEST_GAP_MS, endAt: timestamp }),
    /** The run that needed the lock never reached the log. */
    stateLost: ({ timestamp }, record) => wasStateLost(record, createInstant(timestamp)),
  },
  describeViolation: ({ idleMs }) => `The wake lock was held without work: idleMs=${idleMs}`,
});
