import type { Timer } from '@/platform/time';

import { foredawnAndroid } from './foredawnAndroid';

const callbacks = new Map<number, () => void>();
let lastTimerId = 0;

foredawnAndroid.addListener('onTimerFired', ({ timerId }) => {
  // The callback is missing if the timer was cancelled while its event was queued.
  const callback = callbacks.get(timerId);
  callbacks.delete(timerId);
  callback?.();
});

export const timer: Timer = {
  startTimer(delayMs, callback) {
    const timerId = ++lastTimerId;
    callbacks.set(timerId, callback);
    foredawnAndroid.startTimer(timerId, delayMs);
    return () => {
      callbacks.delete(timerId);
      foredawnAndroid.cancelTimer(timerId);
    };
  },
};
