import { formatClockTime, getLocalTime, type TimeOfDay, timeOfDaySchema } from '@/domain/localTime';
import type { FakePhone } from '@dev/fake-phone/fakePhone';

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'UTC',
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

/** Formats `timestamp`, by default the phone's current time, as the phone displays it. */
export function formatPhoneTime(
  { settings, wallClock }: FakePhone,
  timestamp = wallClock.getCurrentTime(),
): string {
  return formatClockTime(
    getLocalTime(timestamp, wallClock.getUtcOffsetMs).minuteOfDay,
    settings.uses24HourClock,
  );
}

export function formatPhoneDate({ wallClock }: FakePhone): string {
  const timestamp = wallClock.getCurrentTime();
  return DATE_FORMAT.format(timestamp + wallClock.getUtcOffsetMs(timestamp));
}

/** Accepts `07:00`, `7:00`, `7.00` and `0700`. Returns null for anything else. */
export function parseTypedTime(text: string): TimeOfDay | null {
  const normalizedText = text
    .trim()
    .replace(/^(\d{1,2})[:.]?(\d\d)$/, '$1:$2')
    .padStart(5, '0');
  return timeOfDaySchema.safeParse(normalizedText).data ?? null;
}
