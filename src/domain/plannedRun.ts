import type { Light } from './light';
import type { SunriseProfile } from './profile';
import type { RunIdentity } from './runLog';
import type { RunTimeline } from './timeline';

/** Everything that is needed to start a run. */
export interface RunRequest extends RunIdentity {
  occurrenceKey: string | null;
  profile: SunriseProfile;
  /** The names of the chosen rooms, groups and lights. */
  targetNames: string[];
  /** The physical lights. Empty in "IFTTT / Tasker only" mode. */
  lights: Light[];
  /** The bridges whose exported schedules play this run. */
  drivingBridgeIds: string[];
  timeline: RunTimeline;
}

/** An alarm or schedule occurrence that has not started. */
export interface PlannedRun extends RunRequest {
  trigger: 'alarm' | 'schedule';
  occurrenceKey: string;
  alarmAt: number;
  skipped: boolean;
}

export interface Clash {
  winner: RunIdentity;
  winnerHasStarted: boolean;
  /** One of the lights that both runs use. */
  lightName: string;
}

export interface UpcomingRun extends PlannedRun {
  /** Set if another run will hold one of the lights when this run is due. */
  clash: Clash | null;
}

/** Returns the earliest run that is neither skipped nor predicted to lose a clash. */
export function findNextRun(upcomingRuns: readonly UpcomingRun[]): UpcomingRun | undefined {
  return upcomingRuns.find((run) => !run.skipped && run.clash === null);
}

export function canUndoSkip({ skipped, timeline }: PlannedRun, now: number): boolean {
  return skipped && now < timeline.runStart;
}
