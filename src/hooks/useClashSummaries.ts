import { getLocalTime, getWeekday } from '@/domain/localTime';
import type { Clash, UpcomingRun } from '@/domain/plannedRun';

import { useCurrentTime } from './useCurrentTime';
import { useDependencies } from './useDependencies';
import { useTimeFormat } from './useTimeFormat';

export interface ClashSummary {
  /** The first run that loses. */
  run: UpcomingRun;
  clash: Clash;
  /** Completes "Won't run …": `tomorrow`, `on Saturday`, `Mon–Fri` or `on any day`. */
  days: string;
}

/** Returns one summary for each pair of loser and winner among `runs`. */
export function useClashSummaries(runs: readonly UpcomingRun[]): ClashSummary[] {
  const { clock } = useDependencies();
  const { formatDayPhrase, formatWeekdays, orderedWeekdays } = useTimeFormat();
  const now = useCurrentTime();

  const groups = new Map<string, { run: UpcomingRun; clash: Clash; weekdays: Set<number> }>();
  for (const run of runs) {
    if (!run.clash) continue;
    const key = `${run.scheduleId}:${run.clash.winner.scheduleId}`;
    const group = groups.get(key) ?? { run, clash: run.clash, weekdays: new Set() };
    group.weekdays.add(getWeekday(getLocalTime(run.alarmAt, clock.getUtcOffsetMs).epochDay));
    groups.set(key, group);
  }

  function formatDays(firstRun: UpcomingRun, weekdays: Set<number>): string {
    if (weekdays.size === 1) return formatDayPhrase(firstRun.alarmAt, now);
    return weekdays.size === orderedWeekdays.length ? 'on any day' : formatWeekdays([...weekdays]);
  }

  return [...groups.values()].map(({ run, clash, weekdays }) => ({
    run,
    clash,
    days: formatDays(run, weekdays),
  }));
}
