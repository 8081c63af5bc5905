import type { Clock } from '@/platform/time';

import { foredawnAndroid } from './foredawnAndroid';

/** Reads the time zone from Android, because Hermes keeps the zone that the process started in. */
export const clock: Clock = {
  getCurrentTime: () => Date.now(),
  getTimeZoneId: () => foredawnAndroid.getTimeZoneId(),
  getUtcOffsetMs: (timestamp) => foredawnAndroid.getUtcOffsetMs(timestamp),
  getZoneOffsetMs: (timeZoneId, timestamp) => foredawnAndroid.getZoneOffsetMs(timeZoneId, timestamp),
};
