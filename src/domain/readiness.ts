import { HOUR_MS } from './localTime';
import type { UpcomingRun } from './plannedRun';

const READINESS_LEAD_MS = 9 * HOUR_MS;
/** A check also covers the runs whose own check would follow within this time, so a night has one wake-up for it. */
const COALESCING_WINDOW_MS = 3 * HOUR_MS;

export interface ReadinessCheck {
  dueAt: number;
  runs: UpcomingRun[];
}

/** Returns the next readiness check, or null if every upcoming run has had one. */
export function planReadinessCheck(
  upcomingRuns: readonly UpcomingRun[],
  checkedOccurrenceKeys: readonly string[],
  now: number,
): ReadinessCheck | null {
  const checkedKeys = new Set(checkedOccurrenceKeys);
  const uncheckedRuns = upcomingRuns.filter(
    (run) => !run.skipped && run.lights.length > 0 && !checkedKeys.has(run.occurrenceKey),
  );
  const [firstRun] = uncheckedRuns;
  if (!firstRun) return null;

  const dueAt = Math.max(firstRun.timeline.runStart - READINESS_LEAD_MS, now);
  const latestRunStart = dueAt + READINESS_LEAD_MS + COALESCING_WINDOW_MS;
  return { dueAt, runs: uncheckedRuns.filter((run) => run.timeline.runStart <= latestRunStart) };
}
