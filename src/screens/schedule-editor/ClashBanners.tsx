import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import type { ScheduleInput } from '@/domain/schedule';
import { capitalizeText, formatClashCause, getRunName } from '@/hooks/textFormat';
import { type ClashSummary, useClashSummaries } from '@/hooks/useClashSummaries';
import { useEngine } from '@/hooks/useEngine';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';

function describeClash(
  { run, clash, days }: ClashSummary,
  scheduleId: string,
): { title: string; message: string } {
  if (run.scheduleId === scheduleId) {
    return {
      title: `Won't run ${days}`,
      message: `${capitalizeText(formatClashCause(clash))} on ${clash.lightName}.`,
    };
  }
  const loserName = run.trigger === 'alarm' ? "Your alarm's sunrise" : `“${getRunName(run)}”`;
  return {
    title: `${loserName} won't run ${days}`,
    message: `This schedule starts first on ${clash.lightName}.`,
  };
}

/** Shows the clashes that `schedule` would lose or win if it were saved. */
export const ClashBanners = memo(function ClashBanners({ schedule }: { schedule: ScheduleInput }): ReactNode {
  const engine = useEngine();
  // The preview changes with the other runs, so this subscribes to them.
  useFocusedEngineStatus((status) => status.upcomingRuns);
  const runs = engine
    .previewSchedule(schedule)
    .filter((run) => run.scheduleId === schedule.id || run.clash?.winner.scheduleId === schedule.id);

  return useClashSummaries(runs).map((summary) => (
    <Banner
      key={summary.run.occurrenceKey}
      color="warning"
      icon="warning-outline"
      {...describeClash(summary, schedule.id)}
    />
  ));
}, dequal);
