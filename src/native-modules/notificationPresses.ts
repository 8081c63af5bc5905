import type { NotificationDestination, NotificationPresses } from '@/platform/notifier';

const listeners = new Set<(destination: NotificationDestination) => void>();

/** A press that launches the app arrives before the UI has subscribed. */
let pendingDestination: NotificationDestination | null = null;

export function emitNotificationPress(destination: NotificationDestination): void {
  pendingDestination = listeners.size === 0 ? destination : null;
  listeners.forEach((listener) => listener(destination));
}

export const notificationPresses: NotificationPresses = {
  addPressListener(listener) {
    listeners.add(listener);
    if (pendingDestination) emitNotificationPress(pendingDestination);
    return () => {
      listeners.delete(listener);
    };
  },
};
