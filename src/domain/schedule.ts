import { z } from 'zod/v3';

import type { ExportFailure } from './bridgeExport';
import { timeOfDaySchema } from './localTime';
import { nameSchema } from './name';

const scheduleInputSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  /** The wake time, in the phone's current time zone. */
  time: timeOfDaySchema,
  /** The days of the wake time; 0 is Sunday. */
  weekdays: z.array(z.number().int().min(0).max(6)).min(1, 'Choose at least one day'),
  enabled: z.boolean(),
  profileId: z.string().min(1),
  targetIds: z.array(z.string()),
  exportToBridge: z.boolean(),
});

const scheduleWithLightsSchema = scheduleInputSchema.extend({
  targetIds: z.array(z.string()).min(1, 'Choose at least one light'),
});

/** The fields of a schedule that the user edits. */
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export interface CustomSchedule extends ScheduleInput {
  /** When the schedule was last saved or enabled. Earlier occurrences are not planned. */
  savedAt: number;
  /** Why `exportToBridge` was switched off. The next save clears it. */
  exportFailure: ExportFailure | null;
}

export function getScheduleSchema(iftttOnlyMode: boolean): z.ZodType<ScheduleInput> {
  return iftttOnlyMode ? scheduleInputSchema : scheduleWithLightsSchema;
}

/** Returns the name to display; `name` is optional. */
export function getScheduleName({ name }: Pick<ScheduleInput, 'name'>): string {
  return name || 'Schedule';
}

export function createSavedSchedule(input: ScheduleInput, savedAt: number): CustomSchedule {
  return { ...input, weekdays: [...new Set(input.weekdays)].sort(), savedAt, exportFailure: null };
}
