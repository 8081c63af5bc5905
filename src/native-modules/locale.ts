import { getCalendars, Weekday } from 'expo-localization';

import type { LocaleSettings } from '@/platform/time';

export const locale: LocaleSettings = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
};
