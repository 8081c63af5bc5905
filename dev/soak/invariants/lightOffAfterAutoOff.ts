import type { LightChange } from '@dev/fake-services/fakeLight';

import { defineInvariant } from './invariant';
import { getForcedDelayMs, REACTION_TIME_MS } from './reactionTime';
import {
  getPlayedPeriod,
  getRunEnd,
  hasDeath,
  hasRunEvent,
  isDrivenByBridge,
  listLightChanges,
  wasPlayedByBridgeAlone,
  wasStateLost,
} from './recordQueries';
import type { ObservedRun, SoakRecord } from '../replay/soakRecord';
import {
  breaksService,
  hasEvent,
  isClockWrong,
  listFaults,
  listTargetLights,
  wasLightUnreachable,
} from '../scenario/scenarioQueries';
import { SCHEDULE_EDIT_TYPES, type SoakLight } from '../scenario/soakScenario';

interface AutoOffCase {
  timestamp: number;
  run: ObservedRun;
  light: SoakLight;
  /** The light's changes until `timestamp`. */
  changes: LightChange[];
}

function listAutoOffCases(record: SoakRecord): AutoOffCase[] {
  return record.runs.flatMap((run) => {
    const { autoOffAt } = run.timeline;
    if (
      !run.hasStarted ||
      autoOffAt === null ||
      hasRunEvent(run, 'cancelled') ||
      autoOffAt >= record.scenario.endAt
    )
      return [];
    // A bridge switches off by its own clock, which shows true time.
    const timestamp = Math.min(
      hasRunEvent(run, 'drivenByBridge') ? Math.max(run.endAt, autoOffAt) : run.endAt,
      record.scenario.endAt,
    );
    const lights = listTargetLights(record.scenario, run.lightIds).filter(
      ({ source }) => source === 'hue' || !wasPlayedByBridgeAlone(run),
    );
    return lights.map((light) => {
      const changes = listLightChanges(record, light.id).filter((change) => change.timestamp <= timestamp);
      return { timestamp, run, light, changes };
    });
  });
}

export const lightOffAfterAutoOff = defineInvariant<AutoOffCase>({
  listCases: listAutoOffCases,
  isSatisfied: ({ changes }) => !changes.at(-1)?.on,
  exemptions: {
    takenOver: ({ run, light, timestamp }, { runs }) =>
      runs
        .slice(runs.indexOf(run) + 1)
        .some((later) => later.hasStarted && later.lightIds.includes(light.id) && later.startAt <= timestamp),
    turnedOnByUser: ({ run, changes }) =>
      changes.some(
        ({ origin, on, timestamp }) => origin === 'user' && on && timestamp >= getPlayedPeriod(run).startAt,
      ),
    phoneClockWrong: ({ run, light }, { scenario }) =>
      isDrivenByBridge(run, light) &&
      [run.startAt, run.endAt].some((timestamp) => isClockWrong(scenario, timestamp)),
    /** The user withdrew the schedule after the phone's auto-off time and before the bridge's. */
    editedAtAutoOff: ({ run, light, timestamp }, { scenario }) =>
      isDrivenByBridge(run, light) &&
      hasEvent(scenario, SCHEDULE_EDIT_TYPES, { startAt: run.endAt, endAt: timestamp }),
    /** The process died between the two requests of the bulb's last step, so it differs from every step. */
    halfAppliedIkeaStep({ run, light, changes }, record) {
      const lastChange = changes.at(-1);
      if (!light.isIkea || lastChange?.transitionSec !== 0 || !hasRunEvent(run, 'autoOffOmitted'))
        return false;
      return hasDeath(record, {
        startAt: lastChange.timestamp,
        endAt: lastChange.timestamp + REACTION_TIME_MS,
      });
    },
    /** An auto-off that is more than 10 minutes late is not sent. */
    loggedOverdue: ({ run }, record) =>
      hasRunEvent(run, 'finalCommandOverdue') &&
      (getForcedDelayMs(record, getRunEnd(run)) > 0 ||
        hasDeath(record, { startAt: getRunEnd(run), endAt: run.endAt }) ||
        hasEvent(record.scenario, ['shiftClock'], { startAt: record.scenario.startAt, endAt: run.endAt }) ||
        wasStateLost(record, run)),
    loggedFailure: ({ run, light }, { scenario }) =>
      run.state === 'failed' && listFaults(scenario, run).some((fault) => breaksService(fault, light.source)),
    lightUnreachable: ({ light, timestamp }, { scenario }) =>
      wasLightUnreachable(scenario, light.id, { startAt: timestamp - REACTION_TIME_MS, endAt: timestamp }),
    /** A bridge accepts commands for an unreachable light, so the step that it missed looks like a manual change. */
    missedLastStep: ({ run, light }, { scenario }) =>
      light.source === 'hue' &&
      hasRunEvent(run, 'autoOffOmitted') &&
      wasLightUnreachable(scenario, light.id, {
        startAt: getPlayedPeriod(run).startAt,
        endAt: run.timeline.sunriseEnd + REACTION_TIME_MS,
      }),
  },
  describeViolation: ({ light, run }) => `lightId=${light.id} is on after auto-off: state=${run.state}`,
});
