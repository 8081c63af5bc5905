import { getLocalTime, MINUTE_MS, SECOND_MS } from '@/domain/localTime';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDependencies } from '@/hooks/useDependencies';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import type { HomeInput } from './content/homeModel';

export function useHomeInput(): HomeInput {
  const { clock, installedApps } = useDependencies();
  const status = useFocusedEngineStatus((currentStatus) => currentStatus);
  // A test counts seconds. Other runs update the status at each step, which re-renders with the current time.
  const isTestPlaying = status.openRuns.some((run) => run.trigger === 'test');
  const now = useCurrentTime(isTestPlaying ? SECOND_MS : MINUTE_MS, SECOND_MS);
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
