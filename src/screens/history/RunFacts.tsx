import { Fragment, type ReactNode } from 'react';

import { Card, Divider } from '@/components/Card';
import { ProfileSwatch } from '@/components/ProfileSwatch';
import { Row, type RowProps } from '@/components/Row';
import type { RunLog, RunTrigger } from '@/domain/runLog';
import { capitalizeText, joinDetails } from '@/hooks/textFormat';
import { formatDuration } from '@/hooks/timeFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';

const TRIGGER_DESCRIPTIONS: Record<RunTrigger, string> = {
  alarm: 'Your phone alarm',
  schedule: 'A custom schedule',
  intent: 'An intent from another app',
  test: 'A test',
};

export function RunFacts({ run }: { run: RunLog }): ReactNode {
  const { formatDay, formatTime } = useTimeFormat();
  const now = useCurrentTime();
  const { sunriseStart, sunriseEnd } = run.timeline;
  const facts: RowProps[] = [
    {
      title: 'Planned sunrise',
      subtitle: joinDetails(
        `${capitalizeText(formatDay(sunriseStart, now, 'long'))} at ${formatTime(sunriseStart)}`,
        formatDuration(sunriseEnd - sunriseStart),
      ),
    },
    { title: 'Trigger', subtitle: TRIGGER_DESCRIPTIONS[run.trigger] },
    { title: 'Profile', subtitle: run.profile.name, trailing: <ProfileSwatch profile={run.profile} /> },
    { title: 'Lights', subtitle: run.targetNames.join(', ') || 'None' },
  ];
  if (run.error !== null) facts.push({ title: 'Technical cause', subtitle: run.error });

  return (
    <Card padded={false}>
      {facts.map((fact, index) => (
        <Fragment key={fact.title}>
          {index > 0 && <Divider />}
          <Row grouped titleVariant="value" {...fact} />
        </Fragment>
      ))}
    </Card>
  );
}
