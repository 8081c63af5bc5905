import { breaksService, hasEvent, listFaults, wasLightUnreachable } from '../scenario/scenarioQueries';
import { createInstant, MINUTE_MS } from '../time';
import type { Exemptions } from './invariant';
import { getForcedDelayMs, STEP_INTERVAL_MS } from './reactionTime';
import {
  getLastStartTime,
  getRunEnd,
  hasLightEvent,
  hasRunEvent,
  isDrivenByBridge,
  wasPlayedByBridgeAlone,
  wasStateLost,
} from './recordQueries';
import type { WakeCase } from './wakeTimes';

const RATE_LIMIT_WINDOW_MS = MINUTE_MS;

/** Why an injected fault may leave a light off. */
export const FAULT_EXEMPTIONS: Exemptions<WakeCase> = {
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

  /** Only a bridge's first command carries power, and the bridge does not report its result. */
  unreachableAtBridgeStart({ run, light }, { scenario }) {
    if (!run || !isDrivenByBridge(run, light)) return false;
    const switchOnAt = light.supportsColor ? run.timeline.runStart : run.timeline.sunriseStart;
    return wasLightUnreachable(scenario, light.id, createInstant(switchOnAt));
  },

  /** An occurrence runs at most once, so it is not repeated when a clock or zone change brings its time back. */
  movedByClockChange: ({ run, deadline }, { scenario }) =>
    run?.hasStarted === true &&
    !wasPlayedByBridgeAlone(run) &&
    run.endAt <= deadline &&
    hasEvent(scenario, ['shiftClock', 'setTimeZone'], { startAt: run.startAt, endAt: deadline }),

  /** A bridge plays by its own clock, which shows true time. */
  bridgeClockDiffers: ({ run, light, timestamp, deadline }) =>
    run !== undefined &&
    isDrivenByBridge(run, light) &&
    (run.timeline.sunriseStart > deadline || (run.timeline.autoOffAt ?? Infinity) <= timestamp),

  /** The app could not store the run, so its reason died with the process. */
  stateLost: ({ run, timestamp }, record) =>
    (run?.startAt ?? Infinity) > timestamp && wasStateLost(record, createInstant(timestamp)),
};
