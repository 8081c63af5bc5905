import { z } from 'zod/v3';

import { parseTimeOfDay, timeOfDaySchema } from './localTime';

export const ALARM_CORRECTIONS_MIN: readonly number[] = [0, 5, 15, 60];

export const alarmFollowSchema = z.object({
  enabled: z.boolean(),
  profileId: z.string().min(1),
  activeStart: timeOfDaySchema,
  activeEnd: timeOfDaySchema,
  /** An empty list means the targets whose `selected` is true. */
  targetIds: z.array(z.string()),
  /** Added to the published time, for clock apps that publish their alarm early. */
  alarmCorrectionMin: z.number().refine((minutes) => ALARM_CORRECTIONS_MIN.includes(minutes)),
  ignoredPackages: z.array(z.string()),
});

export type AlarmFollow = z.infer<typeof alarmFollowSchema>;

export function createDefaultAlarmFollow(profileId: string): AlarmFollow {
  return {
    enabled: true,
    profileId,
    activeStart: '00:00',
    activeEnd: '00:00',
    targetIds: [],
    alarmCorrectionMin: 0,
    ignoredPackages: [],
  };
}

/** The window includes both ends, may cross midnight, and covers the whole day if its ends are equal. */
export function isWithinActiveHours(
  { activeStart, activeEnd }: Pick<AlarmFollow, 'activeStart' | 'activeEnd'>,
  minuteOfDay: number,
): boolean {
  const startMinute = parseTimeOfDay(activeStart);
  const endMinute = parseTimeOfDay(activeEnd);
  return startMinute < endMinute
    ? minuteOfDay >= startMinute && minuteOfDay <= endMinute
    : minuteOfDay >= startMinute || minuteOfDay <= endMinute;
}
