import { weakMapMemoize } from 'reselect';

import { removeById } from '@/domain/collections';
import { DAY_MS, HOUR_MS, type ClockReading } from '@/domain/localTime';
import { listWeekOccurrences, type OccurrenceRecord } from '@/domain/recurrence';
import type { CustomSchedule } from '@/domain/schedule';

import type { EngineState } from '../engineState';
import { cancelRun } from './runLifecycle';

/** Exceeds the largest difference between two time zones. */
const MAX_ZONE_SHIFT_MS = 2 * DAY_MS;
/** After a smaller correction of the clock, an open run pauses until the clock has caught up. */
const MAX_PAUSE_MS = 2 * HOUR_MS;

const listUnobservedRecords = weakMapMemoize((records: OccurrenceRecord[]) =>
  records.filter(({ outcome }) => outcome === 'missed' || outcome === 'playedByBridge'),
);

function isPremature(record: OccurrenceRecord, schedules: CustomSchedule[], clock: ClockReading): boolean {
  const { outcome, alarmAt } = record;
  if (alarmAt > clock.now) return true;
  if (outcome !== 'missed' || alarmAt < clock.now - MAX_ZONE_SHIFT_MS) return false;
  // After a move to the west, the same local time may still be ahead.
  return schedules
    .flatMap((schedule) => listWeekOccurrences(schedule, 0, clock))
    .some((occurrence) => occurrence.key === record.id && occurrence.alarmAt > clock.now);
}

/** Removes what a clock that was ahead has left behind, because it would suppress runs that have not happened. */
export function discardFutureRecords(draft: EngineState, state: EngineState, clock: ClockReading): void {
  const { now } = clock;
  for (const run of draft.openRuns) {
    if (run.timeline.runStart > now + MAX_PAUSE_MS) cancelRun(draft, run, 'clockChanged', now);
  }
  for (const record of listUnobservedRecords(state.occurrences)) {
    if (!isPremature(record, state.schedules, clock)) continue;
    draft.occurrences = removeById(draft.occurrences, record.id);
    draft.deletedRunIds.push(record.runId);
    if (draft.lastFailedRun?.id === record.runId) draft.lastFailedRun = null;
  }
}
