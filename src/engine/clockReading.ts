import type { ClockReading } from '@/domain/localTime';
import type { Clock } from '@/platform/time';

/** Each offset is a native call, and planning asks for the same few instants repeatedly, so a reading caches them. */
export function readClock(clock: Clock): ClockReading {
  const offsets = new Map<number, number>();
  return {
    now: clock.getCurrentTime(),
    timeZoneId: clock.getTimeZoneId(),
    getUtcOffsetMs(timestamp) {
      const offset = offsets.get(timestamp) ?? clock.getUtcOffsetMs(timestamp);
      offsets.set(timestamp, offset);
      return offset;
    },
  };
}
