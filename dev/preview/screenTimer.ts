import type { Timer } from '@/platform/time';

const REAL_DELAY_MS = 250;

/**
 * Delays each callback of `timer` by a little real time. A screen that renders once per virtual second would
 * otherwise limit the clock's speed to its frame rate. The engine keeps the exact timer.
 */
export function createScreenTimer(timer: Timer): Timer {
  return {
    startTimer(delayMs, callback) {
      let timeoutId: number | undefined;
      const cancelTimer = timer.startTimer(delayMs, () => {
        timeoutId = window.setTimeout(callback, REAL_DELAY_MS);
      });
      return () => {
        cancelTimer();
        window.clearTimeout(timeoutId);
      };
    },
  };
}
