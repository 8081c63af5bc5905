import type { CancelReason } from '@/domain/runLog';
import type { LightChange } from '@dev/fake-services/fakeLight';

import type { ObservedRun, SoakRecord } from '../replay/soakRecord';
import { breaksService, hasEvent, listFaults, wasLightUnreachable } from '../scenario/scenarioQueries';
import type { SoakEvent, SoakLight } from '../scenario/soakScenario';
import { isWithinPeriod, MINUTE_MS, SECOND_MS } from '../time';
import type { Exemptions } from './invariant';
import { hasRunEvent } from './recordQueries';
import type { WakeTime } from './wakeTimes';

export interface WakeCase extends WakeTime {
  light: SoakLight;
  forcedDelayMs: number;
  deadline: number;
  /** The light's changes until `deadline`. */
  changes: LightChange[];
}

const STEP_INTERVAL_MS = 30 * SECOND_MS;
const RATE_LIMIT_WINDOW_MS = MINUTE_MS;
const FOLLOW_UP_WINDOW_MS = 30 * MINUTE_MS;
const MAX_OVERDUE_MS = 10 * MINUTE_MS;

const CANCELLING_EVENTS: Partial<Record<CancelReason, SoakEvent['type'][]>> = {
  skipped: ['skipNextRun', 'sendIntent'],
  stopped: ['stopRun', 'sendIntent'],
  triggerChanged: ['saveSchedule', 'deleteSchedule', 'setScheduleEnabled', 'setFollowEnabled'],
};

function holdsLightOf(winner: ObservedRun, loser: ObservedRun): boolean {
  const { sunriseEnd, alarmAt } = winner.timeline;
  return (
    winner.hasStarted &&
    winner.trigger !== 'test' &&
    isWithinPeriod(loser.startAt, winner) &&
    Number(loser.closedAt) < Math.max(sunriseEnd, alarmAt) &&
    winner.lightIds.some((lightId) => loser.lightIds.includes(lightId))
  );
}

/** Each alarm that was published for a time within the window extends it. */
function getFollowUpWindowEnd(firedAt: number, { publishedAlarmTimes }: SoakRecord): number {
  return publishedAlarmTimes
    .toSorted((first, second) => first - second)
    .reduce(
      (endAt, alarmAt) => (alarmAt <= endAt ? Math.max(endAt, alarmAt + FOLLOW_UP_WINDOW_MS) : endAt),
      firedAt + FOLLOW_UP_WINDOW_MS,
    );
}

/** A reason in the log counts only if the scenario confirms it. */
export const WAKE_EXEMPTIONS: Exemptions<WakeCase> = {
  cancelledByUser: ({ run }, { scenario }) =>
    run?.events.some(
      (event) => event.type === 'cancelled' && hasEvent(scenario, CANCELLING_EVENTS[event.reason] ?? [], run),
    ) ?? false,

  lostClash: ({ run }, { runs }) =>
    run?.reason === 'clash' && runs.some((winner) => holdsLightOf(winner, run)),

  /** A light that the run has not commanded yet must still come on, if a step remains before the wake time. */
  switchedOffByUser({ run, changes, timestamp }) {
    const switchOff = changes[changes.findLastIndex((change) => change.on) + 1];
    if (!run || switchOff?.origin !== 'user' || switchOff.timestamp < run.startAt) return false;
    const lastStepAt =
      timestamp + Math.min(run.timeline.sunriseEnd - run.timeline.alarmAt, 0) - STEP_INTERVAL_MS;
    const wasCommanded = changes.some(
      (change) => change.origin !== 'user' && change.timestamp >= run.startAt,
    );
    return wasCommanded || switchOff.timestamp >= lastStepAt;
  },

  /** It was masked, set without a broadcast, or set after the time at which the clock app publishes early. */
  alarmNeverAnnounced: ({ ring }) => ring?.wasAnnounced === false,

  /** An alarm that follows a fired one within 30 minutes starts no run. */
  backupAlarm({ ring, run }, record) {
    if (!ring || (run && run.reason !== 'alarmChanged')) return false;
    const publishedAt = ring.alarmAt - record.scenario.follow.alarmCorrectionMin * MINUTE_MS;
    return record.runs
      .filter(
        (other) =>
          other.trigger === 'alarm' && other.reason !== 'alarmChanged' && !hasRunEvent(other, 'alarmRemoved'),
      )
      .some(
        ({ timeline: { alarmAt } }) =>
          alarmAt < ring.alarmAt && publishedAt <= getFollowUpWindowEnd(alarmAt, record),
      );
  },

  /** The light or its service did not work at the last attempt before the wake time. */
  unreachable({ light, timestamp, deadline }, { scenario }) {
    const period = { startAt: timestamp - STEP_INTERVAL_MS, endAt: deadline };
    const faults = [
      ...listFaults(scenario, period),
      ...listFaults(scenario, { ...period, startAt: timestamp - RATE_LIMIT_WINDOW_MS }).filter(
        (fault) => fault.type === 'service' && fault.fault === 'rateLimited',
      ),
    ];
    return (
      wasLightUnreachable(scenario, light.id, period) ||
      faults.some((fault) => breaksService(fault, light.source))
    );
  },

  /** An unauthorized response ends the connection's requests for the run. */
  loggedUnauthorized: ({ run, light }, { scenario }) =>
    run !== undefined &&
    hasRunEvent(run, 'unauthorized') &&
    listFaults(scenario, run).some(
      (fault) => fault.type === 'service' && fault.service === light.source && fault.fault === 'unauthorized',
    ),

  loggedNotResponding: ({ run, light }, { scenario }) =>
    run !== undefined &&
    run.events.some((event) => event.type === 'notResponding' && event.lightNames.includes(light.id)) &&
    wasLightUnreachable(scenario, light.id, run),

  /** The phone was off or asleep until the run was missed or over. */
  phoneUnavailable({ run, forcedDelayMs }) {
    if (!run || forcedDelayMs === 0) return false;
    const { alarmAt, sunriseEnd, autoOffAt } = run.timeline;
    const wakeEnd = Math.max(alarmAt, sunriseEnd);
    const lastChanceAt = run.hasStarted
      ? (autoOffAt ?? wakeEnd)
      : Math.min(autoOffAt ?? Infinity, wakeEnd + MAX_OVERDUE_MS);
    return alarmAt + forcedDelayMs >= lastChanceAt;
  },

  /** An occurrence runs at most once, so it is not repeated when a clock or zone change brings its time back. */
  ranBeforeClockChange: ({ run, timestamp }, { scenario }) =>
    run?.hasStarted === true &&
    run.endAt <= timestamp &&
    hasEvent(scenario, ['shiftClock', 'setTimeZone'], { startAt: run.startAt, endAt: timestamp }),

  /** A started run keeps the lights that it started with. */
  addedAfterStart: ({ run, light, timestamp }, { scenario }) =>
    run !== undefined &&
    !run.lightIds.includes(light.id) &&
    hasEvent(scenario, ['saveSchedule'], { startAt: run.startAt, endAt: timestamp }),
};
