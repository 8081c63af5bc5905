import type { CancelReason, LightEventType } from '@/domain/runLog';
import type { LightChange } from '@dev/fake-services/fakeLight';

import type { ObservedRun } from '../replay/soakRecord';
import { breaksService, hasEvent, listFaults, wasLightUnreachable } from '../scenario/scenarioQueries';
import { SCHEDULE_EDIT_TYPES, type SoakEvent, type SoakLight } from '../scenario/soakScenario';
import { createInstant, isWithinPeriod, MINUTE_MS, SECOND_MS } from '../time';
import type { Exemptions } from './invariant';
import { getForcedDelayMs } from './reactionTime';
import {
  getPlayedPeriod,
  getRunEnd,
  wasStateLost,
  isDrivenByBridge,
  hasRunEvent,
  getLastStartTime,
  wasPlayedByBridgeAlone,
} from './recordQueries';
import type { WakeTime } from './wakeTimes';

export interface WakeCase extends WakeTime {
  light: SoakLight;
  deadline: number;
  /** The light's changes until `deadline`. */
  changes: LightChange[];
}

const STEP_INTERVAL_MS = 30 * SECOND_MS;
const RATE_LIMIT_WINDOW_MS = MINUTE_MS;

const CANCELLING_EVENTS: Partial<Record<CancelReason, SoakEvent['type'][]>> = {
  skipped: ['skipNextRun', 'sendIntent'],
  stopped: ['stopRun', 'sendIntent'],
  triggerChanged: [...SCHEDULE_EDIT_TYPES, 'setFollowEnabled'],
};

function hasLightEvent({ events }: ObservedRun, light: SoakLight, type: LightEventType): boolean {
  return events.some((event) => event.type === type && event.lightNames.includes(light.id));
}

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
    if (!run || switchOff?.origin !== 'user') return false;
    const { startAt } = getPlayedPeriod(run);
    if (switchOff.timestamp < startAt) return false;
    const lastStepAt =
      timestamp + Math.min(run.timeline.sunriseEnd - run.timeline.alarmAt, 0) - STEP_INTERVAL_MS;
    const wasCommanded = changes.some((change) => change.origin !== 'user' && change.timestamp >= startAt);
    return wasCommanded || switchOff.timestamp >= lastStepAt;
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
    hasLightEvent(run, light, 'notResponding') &&
    wasLightUnreachable(scenario, light.id, run),

  /** The phone was off or asleep until the run was missed or over. */
  phoneUnavailable({ run, light, timestamp }, record) {
    const delayMs = getForcedDelayMs(record, timestamp);
    if (!run || delayMs === 0 || isDrivenByBridge(run, light)) return false;
    if (wasPlayedByBridgeAlone(run) && !hasLightEvent(run, light, 'notPlayed')) return false;
    const wasOpen = run.hasStarted && !wasPlayedByBridgeAlone(run);
    return run.timeline.alarmAt + delayMs >= (wasOpen ? getRunEnd(run) : getLastStartTime(run));
  },

  /** A run holds its lights only until its wake time, so a run that starts at that instant takes them. */
  takenOver: ({ run, light, timestamp, deadline }, { runs }) =>
    run !== undefined &&
    hasLightEvent(run, light, 'takenOver') &&
    runs.some(
      (later) =>
        later !== run &&
        later.lightIds.includes(light.id) &&
        isWithinPeriod(later.startAt, { startAt: timestamp, endAt: deadline }),
    ),

  /** An occurrence runs at most once, so it is not repeated when a clock or zone change brings its time back. */
  ranBeforeClockChange: ({ run, timestamp }, { scenario }) =>
    run?.hasStarted === true &&
    !wasPlayedByBridgeAlone(run) &&
    run.endAt <= timestamp &&
    hasEvent(scenario, ['shiftClock', 'setTimeZone'], { startAt: run.startAt, endAt: timestamp }),

  /** A bridge has its own clock, so it starts late for a phone whose clock is ahead. */
  bridgeClockBehind: ({ run, light, deadline }) =>
    run !== undefined && isDrivenByBridge(run, light) && run.timeline.sunriseStart > deadline,

  /** The app could not store the run, so its reason died with the process. */
  stateLost: ({ run, timestamp }, record) =>
    (run?.startAt ?? Infinity) > timestamp && wasStateLost(record, createInstant(timestamp)),

  /** A started run keeps the lights that it started with. */
  addedAfterStart: ({ run, light, timestamp }, { scenario }) =>
    run !== undefined &&
    !run.lightIds.includes(light.id) &&
    hasEvent(scenario, ['saveSchedule'], { startAt: run.startAt, endAt: timestamp }),
};
