import { useMemo, useSyncExternalStore } from 'react';

import { createTimeFormat, type TimeFormat } from './timeFormat';
import { useDependencies } from './useDependencies';

export function useTimeFormat(): TimeFormat {
  const { appVisibility, clock, locale } = useDependencies();
  // The user changes both values in the system settings, so they are read again when the app returns.
  const subscribeToVisibility = useMemo(
    () => appVisibility.addVisibilityListener.bind(appVisibility),
    [appVisibility],
  );
  const uses24HourClock = useSyncExternalStore(subscribeToVisibility, () => locale.uses24HourClock());
  const firstWeekday = useSyncExternalStore(subscribeToVisibility, () => locale.getFirstWeekday());
  return useMemo(
    () => createTimeFormat({ getUtcOffsetMs: clock.getUtcOffsetMs, uses24HourClock, firstWeekday }),
    [clock, uses24HourClock, firstWeekday],
  );
}
