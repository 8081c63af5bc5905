import type { PublishedAlarm } from '@/domain/alarmSource';
import type { NextAlarmReader } from '@/platform/device';

import { ListenerSet } from './listenerSet';
import type { CancelEvent } from './virtualClock';
import type { WallClock } from './wallClock';

/** Android's next alarm, which clock apps publish. */
export class NextAlarm implements NextAlarmReader {
  private publishedAlarm: PublishedAlarm | null = null;
  private cancelFiring: CancelEvent | null = null;
  private readonly readListeners = new ListenerSet<void>();

  constructor(
    private readonly wallClock: WallClock,
    private readonly sendBroadcast: () => void,
  ) {}

  addReadListener = this.readListeners.addListener;

  getNextAlarm = (): PublishedAlarm | null => {
    this.readListeners.emitValue();
    return this.publishedAlarm && { ...this.publishedAlarm };
  };

  /** Sets the value, which then stays as it is, even after `triggerAt`. */
  publishAlarm(alarm: PublishedAlarm | null, { sendsBroadcast = true } = {}): void {
    this.cancelFiring?.();
    this.publishedAlarm = alarm;
    if (sendsBroadcast) this.sendBroadcast();
  }

  /** Acts as a clock app does: the value is cleared, with a broadcast, when the alarm fires. */
  setAlarm(alarm: PublishedAlarm): void {
    this.publishAlarm(alarm);
    this.cancelFiring = this.wallClock.scheduleEvent(alarm.triggerAt, () => this.publishAlarm(null));
  }
}
