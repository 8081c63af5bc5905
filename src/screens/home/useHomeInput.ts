import { getLocalTime, MINUTE_MS, SECOND_MS } from '@/domain/localTime';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDependencies } from '@/hooks/useDependencies';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import type { HomeInput } from './homeModel';

export function useHomeInput(): HomeInput {
  const { clock, installedApps } = useDependencies();
  const status = useFocusedEngineStatus((currentStatus) => currentStatus);
  const now = useCurrentTime(status.openRuns.length > 0 ? SECOND_MS : MINUTE_MS);
  const isOnline = useIsOnline();
  const timeFormat = useTimeFormat();
  return {
    ...status,
    now,
    isOnline,
    timeFormat,
    minuteOfDay: getLocalTime(now, clock.getUtcOffsetMs).minuteOfDay,
    getAppLabel: (packageName) => packageName && installedApps.getAppLabel(packageName),
  };
}
