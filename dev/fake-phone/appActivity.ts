import type { AppVisibility } from '@/platform/device';
import type { NotificationDestination, NotificationPresses } from '@/platform/notifier';

import { ListenerSet } from './listenerSet';
import type { PowerManager } from './powerManager';

/** The activity of one process. A process that starts in the background has not created it yet. */
export class AppActivity implements AppVisibility, NotificationPresses {
  isCreated = false;
  private removeWakeSource: (() => void) | null = null;
  private undeliveredPress: NotificationDestination | null = null;
  private readonly visibilityListeners = new ListenerSet<boolean>();
  private readonly pressListeners = new ListenerSet<NotificationDestination>();

  constructor(private readonly power: PowerManager) {}

  get isVisible(): boolean {
    return this.removeWakeSource !== null;
  }

  addVisibilityListener = this.visibilityListeners.addListener;

  addPressListener = (listener: (destination: NotificationDestination) => void): (() => void) => {
    const removeListener = this.pressListeners.addListener(listener);
    if (this.undeliveredPress) this.deliverPress(this.undeliveredPress);
    return removeListener;
  };

  setVisible(isVisible: boolean): void {
    if (isVisible === this.isVisible) return;
    this.isCreated = true;
    this.removeWakeSource?.();
    this.removeWakeSource = isVisible ? this.power.addWakeSource() : null;
    this.visibilityListeners.emitValue(isVisible);
  }

  /** Pauses and resumes a visible activity, as a visit to the system settings does. */
  returnFromSettings(): void {
    if (!this.isVisible) return;
    this.setVisible(false);
    this.setVisible(true);
  }

  deliverPress(destination: NotificationDestination): void {
    this.undeliveredPress = this.pressListeners.isEmpty ? destination : null;
    this.pressListeners.emitValue(destination);
  }
}
