import type { CancelReason } from '@/domain/runLog';

import type { ObservedRun } from '../replay/soakRecord';
import { hasEvent } from '../scenario/scenarioQueries';
import { SCHEDULE_EDIT_TYPES, type SoakEvent } from '../scenario/soakScenario';
import { isWithinPeriod } from '../time';
import type { Exemptions } from './invariant';
import { REACTION_TIME_MS, STEP_INTERVAL_MS } from './reactionTime';
import { getPlayedPeriod, hasLightEvent, isDatedInFuture } from './recordQueries';
import type { WakeCase } from './wakeTimes';

const CANCELLING_EVENTS: Partial<Record<CancelReason, SoakEvent['type'][]>> = {
  skipped: ['skipNextRun', 'sendIntent'],
  stopped: ['stopRun', 'sendIntent'],
  triggerChanged: [...SCHEDULE_EDIT_TYPES, 'setFollowEnabled'],
};

function holdsLightOf(winner: ObservedRun, loser: ObservedRun): boolean {
  const { sunriseEnd, alarmAt } = winner.timeline;
  return (
    winner.hasStarted &&
    winner.trigger !== 'test' &&
    isWithinPeriod(loser.startAt, winner) &&
    !isDatedInFuture(winner, loser.closedAt) &&
    Number(loser.closedAt) < Math.max(sunriseEnd, alarmAt) &&
    winner.lightIds.some((lightId) => loser.lightIds.includes(lightId))
  );
}

/** Why the scheduling rules leave a light off. A reason in the log counts only if the scenario confirms it. */
export const RULE_EXEMPTIONS: Exemptions<WakeCase> = {
  cancelledByUser: ({ run }, { scenario }) =>
    run?.events.some(
      (event) => event.type === 'cancelled' && hasEvent(scenario, CANCELLING_EVENTS[event.reason] ?? [], run),
    ) ?? false,

  lostClash: ({ run }, { runs }) =>
    run?.reason === 'clash' && runs.some((winner) => holdsLightOf(winner, run)),

  /** A light that the run has not commanded yet must still come on, if a step remains before the wake time. */
  switchedOffByUser({ run, light, changes, timestamp }, { hueCommands }) {
    const switchOff = changes.findLast((_, index) => changes[index - 1]?.on);
    if (!run || switchOff?.origin !== 'user') return false;
    const { startAt } = getPlayedPeriod(run);
    if (switchOff.timestamp < startAt) return false;
    const lastStepAt =
      timestamp + Math.min(run.timeline.sunriseEnd - run.timeline.alarmAt, 0) - STEP_INTERVAL_MS;
    const wasCommanded = changes.some((change) => change.origin !== 'user' && change.timestamp >= startAt);
    // A step that crosses the manual off changes nothing, but the bridge's answer counts as accepted.
    const crossedStep = hueCommands.some(
      (command) =>
        command.lightId === light.id && Math.abs(command.timestamp - switchOff.timestamp) <= REACTION_TIME_MS,
    );
    return wasCommanded || crossedStep || switchOff.timestamp >= lastStepAt;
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

  /** A started run keeps the lights that it started with. */
  addedAfterStart: ({ run, light, timestamp }, { scenario }) =>
    run !== undefined &&
    !run.lightIds.includes(light.id) &&
    hasEvent(scenario, ['saveSchedule'], { startAt: run.startAt, endAt: timestamp }),
};
