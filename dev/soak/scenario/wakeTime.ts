import { getZoneOffsetMs } from '@dev/fake-phone/wallClock';

import { DAY_MS, MINUTE_MS } from '../time';
import type { Random } from './random';

const YEAR_START = Date.parse('2027-01-01T00:00Z');

/** The daylight-saving changes of 2027. Santiago changes at midnight, and Lord Howe by 30 minutes. */
const OFFSET_CHANGES: Record<string, string[]> = {
  'Europe/Berlin': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Europe/Amsterdam': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Europe/London': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'America/New_York': ['2027-03-14T07:00Z', '2027-11-07T06:00Z'],
  'America/Santiago': ['2027-04-04T03:00Z', '2027-09-05T04:00Z'],
  'Australia/Lord_Howe': ['2027-04-03T15:00Z', '2027-10-02T15:30Z'],
  'Asia/Kathmandu': [],
  'Pacific/Kiritimati': [],
  'Pacific/Pago_Pago': [],
};

export const TIME_ZONES = Object.keys(OFFSET_CHANGES);

/** Returns a whole minute: in the morning, around midnight, or around a daylight-saving change. */
export function pickWakeTime(random: Random, timeZone: string): number {
  const offsetChanges = OFFSET_CHANGES[timeZone] ?? [];
  if (offsetChanges.length > 0 && random.pickBoolean(0.2)) {
    const distanceMin = random.pickItem([-60, -30, -5, -1, 0, 1, 5, 15, 30, 60, 90, 300]);
    return Date.parse(random.pickItem(offsetChanges)) + distanceMin * MINUTE_MS;
  }
  const minuteOfDay = random.pickBoolean(0.2) ? random.pickInteger(-30, 30) : random.pickInteger(240, 600);
  const localTime = YEAR_START + random.pickInteger(1, 364) * DAY_MS + minuteOfDay * MINUTE_MS;
  return localTime - getZoneOffsetMs(timeZone, localTime);
}
