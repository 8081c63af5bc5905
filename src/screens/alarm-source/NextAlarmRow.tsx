import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import { capitalizeText } from '@/hooks/textFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useTimeFormat } from '@/hooks/useTimeFormat';

/** The alarm after the ignore list and the correction, so that a change to either shows at once. */
export function NextAlarmRow(): ReactNode {
  const { installedApps } = useDependencies();
  const { formatDay, formatTime } = useTimeFormat();
  const now = useCurrentTime();
  const alarm = useEngineStatus((status) => status.phoneAlarm);
  const getAppName = (packageName: string | null): string =>
    (packageName && installedApps.getAppLabel(packageName)) ?? 'an unknown app';

  switch (alarm.type) {
    case 'none':
      return (
        <Row
          icon="alarm-outline"
          iconColor="textSecondary"
          title="No alarm found"
          subtitle="Set one in your clock app"
        />
      );
    case 'hidden':
      return (
        <Row
          icon="eye-off-outline"
          iconColor="warning"
          title={`Hidden by ${getAppName(alarm.maskedBy.sourcePackage)}`}
          subtitle={`Android shows only the earliest alarm of any app. Yours appears after ${formatTime(alarm.maskedBy.triggerAt)}.`}
        />
      );
    default:
      return (
        <Row
          icon="alarm-outline"
          title={`${capitalizeText(formatDay(alarm.alarmAt, now, 'long'))} at ${formatTime(alarm.alarmAt)}`}
          subtitle={`Next alarm, set by ${getAppName(alarm.sourcePackage)}`}
        />
      );
  }
}
