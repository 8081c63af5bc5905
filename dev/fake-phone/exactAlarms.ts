import type { ExactAlarmKind, ExactAlarmScheduler } from '@/platform/wakeUps';

import type { CancelEvent } from './virtualClock';
import type { WallClock } from './wallClock';

export class ExactAlarms implements ExactAlarmScheduler {
  /** How late an alarm is delivered. It is read when the alarm becomes due. */
  deliveryDelayMs = 0;
  private readonly pendingAlarms = new Map<ExactAlarmKind, { timestamp: number; cancelEvent: CancelEvent }>();

  constructor(
    private readonly wallClock: WallClock,
    private readonly deliverAlarm: (kind: ExactAlarmKind) => void,
  ) {}

  /** Returns the wall-clock time of the earliest pending alarm. */
  getNextAlarmTime(): number | null {
    const timestamps = [...this.pendingAlarms.values()].map((alarm) => alarm.timestamp);
    return timestamps.length > 0 ? Math.min(...timestamps) : null;
  }

  scheduleExactAlarm = (kind: ExactAlarmKind, timestamp: number): void => {
    this.replaceAlarm(kind, timestamp, () => {
      if (this.deliveryDelayMs === 0) return this.deliverAlarm(kind);
      const deliveryAt = this.wallClock.getCurrentTime() + this.deliveryDelayMs;
      this.replaceAlarm(kind, deliveryAt, () => this.deliverAlarm(kind));
    });
  };

  cancelExactAlarm = (kind: ExactAlarmKind): void => {
    this.pendingAlarms.get(kind)?.cancelEvent();
    this.pendingAlarms.delete(kind);
  };

  cancelAllAlarms(): void {
    for (const kind of this.pendingAlarms.keys()) this.cancelExactAlarm(kind);
  }

  private replaceAlarm(kind: ExactAlarmKind, timestamp: number, callback: () => void): void {
    this.cancelExactAlarm(kind);
    const cancelEvent = this.wallClock.scheduleEvent(timestamp, () => {
      this.pendingAlarms.delete(kind);
      callback();
    });
    this.pendingAlarms.set(kind, { timestamp, cancelEvent });
  }
}
