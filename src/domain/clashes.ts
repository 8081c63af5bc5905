import type { Light } from './light';
import type { OpenRun } from './openRun';
import type { Clash, PlannedRun, RunRequest, UpcomingRun } from './plannedRun';
import { getRunIdentity } from './runLog';
import { getActualTimeline, getHoldEnd, isTooLateToStart, type RunTimeline } from './timeline';

interface LightHold extends Omit<Clash, 'lightName'> {
  /** Exclusive. */
  endsAt: number;
}

/** By light id. */
type LightHolds = Map<string, LightHold>;

/** Returns the timeline that the run has if it starts when due. A bridge plays the planned one regardless. */
export function getStartTimeline(request: RunRequest, now: number): RunTimeline {
  return request.drivingBridgeIds.length > 0 ? request.timeline : getActualTimeline(request.timeline, now);
}

/** A test holds no light, because it never displaces a real run. */
export function getLightHolds(openRuns: readonly OpenRun[]): LightHolds {
  const holds: LightHolds = new Map();
  for (const run of openRuns) {
    if (run.trigger === 'test' || run.lightsReleased) continue;
    const hold = { winner: getRunIdentity(run), winnerHasStarted: true, endsAt: getHoldEnd(run.timeline) };
    for (const light of run.lights) {
      if (light.status !== 'takenOver') holds.set(light.id, hold);
    }
  }
  return holds;
}

export function findClash(holds: LightHolds, lights: readonly Light[], startAt: number): Clash | null {
  for (const light of lights) {
    const hold = holds.get(light.id);
    if (hold && startAt < hold.endsAt) {
      return { winner: hold.winner, winnerHasStarted: hold.winnerHasStarted, lightName: light.name };
    }
  }
  return null;
}

/**
 * Starts `plannedRuns`, which must be in start order, in a simulation. The result is the decision for the runs
 * that are due at `now`, and the prediction for the others.
 */
export function predictClashes(
  plannedRuns: readonly PlannedRun[],
  openRuns: readonly OpenRun[],
  now: number,
): UpcomingRun[] {
  const holds = getLightHolds(openRuns);
  return plannedRuns.map((run) => {
    if (run.skipped || isTooLateToStart(run.timeline, now)) return { ...run, clash: null };

    const clash = findClash(holds, run.lights, Math.max(run.timeline.runStart, now));
    if (!clash) {
      const endsAt = getHoldEnd(getStartTimeline(run, now));
      const hold = { winner: getRunIdentity(run), winnerHasStarted: false, endsAt };
      for (const light of run.lights) holds.set(light.id, hold);
    }
    return { ...run, clash };
  });
}
