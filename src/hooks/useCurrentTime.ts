import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/domain/localTime';

import { useDependencies } from './useDependencies';
import { useIsScreenActive } from './useVisibility';

/**
 * Returns the current time, rounded down to a multiple of `precisionMs`. It re-renders every `intervalMs`, but only
 * while the screen is focused and the app visible.
 */
export function useCurrentTime(intervalMs: number = MINUTE_MS, precisionMs: number = intervalMs): number {
  const { clock, timer } = useDependencies();
  const isScreenActive = useIsScreenActive();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let cancelTimer: (() => void) | undefined;
      function scheduleTick(): void {
        cancelTimer = timer.startTimer(intervalMs - (clock.getCurrentTime() % intervalMs), () => {
          scheduleTick();
          onTick();
        });
      }
      if (isScreenActive) scheduleTick();
      return () => cancelTimer?.();
    },
    [clock, timer, intervalMs, isScreenActive],
  );

  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getCurrentTime() / precisionMs) * precisionMs,
  );
}
