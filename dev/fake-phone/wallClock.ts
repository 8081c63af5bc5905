import { tzOffset } from '@date-fns/tz';

import { MINUTE_MS } from '@/domain/localTime';
import type { Clock } from '@/platform/time';

import type { CancelEvent, VirtualClock } from './virtualClock';

interface WallClockEvent {
  timestamp: number;
  callback: () => void;
}

export function getZoneOffsetMs(timeZoneId: string, timestamp: number): number {
  return tzOffset(timeZoneId, new Date(timestamp)) * MINUTE_MS;
}

/** The time that the phone displays, which the user can set apart from true time. */
export class WallClock implements Clock {
  private skewMs = 0;
  private readonly pendingEvents = new Map<WallClockEvent, CancelEvent>();

  constructor(
    private readonly clock: VirtualClock,
    private timeZoneId: string,
    private readonly onChange: () => void,
  ) {}

  getCurrentTime = (): number => this.clock.getCurrentTime() + this.skewMs;
  getTimeZoneId = (): string => this.timeZoneId;
  getUtcOffsetMs = (timestamp: number): number => getZoneOffsetMs(this.timeZoneId, timestamp);
  getZoneOffsetMs = getZoneOffsetMs;

  setCurrentTime(timestamp: number): void {
    this.skewMs = timestamp - this.clock.getCurrentTime();
    for (const event of [...this.pendingEvents.keys()]) {
      this.dequeueEvent(event);
      this.enqueueEvent(event);
    }
    this.onChange();
  }

  setTimeZone(timeZoneId: string): void {
    this.timeZoneId = timeZoneId;
    this.onChange();
  }

  /** Calls `callback` when the wall clock reaches `timestamp`, even if it is set meanwhile. */
  scheduleEvent(timestamp: number, callback: () => void): CancelEvent {
    const event = { timestamp, callback };
    this.enqueueEvent(event);
    return () => this.dequeueEvent(event);
  }

  private enqueueEvent(event: WallClockEvent): void {
    const cancelEvent = this.clock.scheduleEvent(event.timestamp - this.skewMs, () => {
      this.pendingEvents.delete(event);
      event.callback();
    });
    this.pendingEvents.set(event, cancelEvent);
  }

  private dequeueEvent(event: WallClockEvent): void {
    this.pendingEvents.get(event)?.();
    this.pendingEvents.delete(event);
  }
}
