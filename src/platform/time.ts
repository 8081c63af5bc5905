import type { GetUtcOffsetMs } from '@/domain/localTime';

export interface Clock {
  /** Returns epoch milliseconds. */
  getCurrentTime: () => number;
  /** Returns the IANA name of the phone's current time zone. */
  getTimeZoneId: () => string;
  getUtcOffsetMs: GetUtcOffsetMs;
  /** Returns the UTC offset of any IANA time zone at `timestamp`. */
  getZoneOffsetMs: (timeZoneId: string, timestamp: number) => number;
}

export interface Timer {
  /**
   * Calls `callback` once after `delayMs`, and returns a function that cancels it. The timer runs with the screen
   * off, but only while a wake lock is held or the app is visible.
   */
  startTimer(delayMs: number, callback: () => void): () => void;
}

export interface LocaleSettings {
  uses24HourClock(): boolean;
  /** Returns 0 for Sunday to 6 for Saturday. */
  getFirstWeekday(): number;
}
