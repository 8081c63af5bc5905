import type { ReactNode } from 'react';

import { InlineNote } from '@/components/InlineNote';
import { getCurveState } from '@/domain/curve';
import type { SunriseProfile } from '@/domain/profile';
import { planTimeline } from '@/domain/timeline';
import { formatPercent } from '@/hooks/textFormat';
import { formatDuration } from '@/hooks/timeFormat';

/** Belongs in the footer, because sliders at both ends of the form can cause it. */
export function EarlyAutoOffNote({ profile }: { profile: SunriseProfile }): ReactNode {
  const timeline = planTimeline(profile, 0);
  const { autoOffAt, sunriseEnd } = timeline;
  if (autoOffAt === null || autoOffAt >= sunriseEnd) return null;
  const { brightness } = getCurveState(profile, timeline, autoOffAt);
  return (
    <InlineNote tone="warning">
      {`Auto-off ends the sunrise at ${formatPercent(brightness)}, ${formatDuration(sunriseEnd - autoOffAt)} early.`}
    </InlineNote>
  );
}
