import { z } from 'zod/v3';

import { alarmFollowSchema } from '@/domain/alarmFollow';
import { iftttInputSchema } from '@/domain/ifttt';
import { profileSchema } from '@/domain/profile';
import { getScheduleSchema } from '@/domain/schedule';
import { instantSchema } from '@dev/environment/timeInput';
import { getZoneOffsetMs } from '@dev/fake-phone/wallClock';

import { formatIssues } from './formatIssues';

const idSchema = z.string().min(1);
const timeZoneSchema = z
  .string()
  .refine((id) => !Number.isNaN(getZoneOffsetMs(id, 0)), 'Unknown IANA time zone');
const scheduleSchema = getScheduleSchema(true);
const baseEventSchema = z.object({ timestamp: instantSchema });

const eventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({
    type: z.enum(['killProcess', 'powerOffPhone', 'bootPhone', 'changeBridgeAddress']),
  }),
  baseEventSchema.extend({ type: z.enum(['startTestRun', 'stopRun', 'skipNextRun']) }),
  baseEventSchema.extend({
    type: z.literal('setNextAlarm'),
    alarmAt: instantSchema.nullable(),
    sourcePackage: z.string().nullable(),
    sendsBroadcast: z.boolean(),
  }),
  baseEventSchema.extend({ type: z.literal('setTimeZone'), timeZone: timeZoneSchema }),
  baseEventSchema.extend({
    type: z.literal('setLight'),
    lightId: idSchema,
    on: z.boolean(),
    brightness: z.number().min(1).max(100).nullable(),
  }),
  baseEventSchema.extend({
    type: z.literal('setFault'),
    service: z.enum(['hue', 'lifx', 'ifttt']),
    fault: z.enum(['none', 'unreachable', 'timeout', 'serverError', 'unauthorized']),
  }),
  baseEventSchema.extend({
    type: z.literal('sendIntent'),
    action: z.string(),
    extras: z.record(z.string(), z.unknown()),
  }),
  baseEventSchema.extend({ type: z.literal('testProfile'), profileId: idSchema }),
  baseEventSchema.extend({ type: z.literal('saveSchedule'), schedule: scheduleSchema }),
  baseEventSchema.extend({ type: z.literal('deleteSchedule'), scheduleId: idSchema }),
]);

const lightSchema = z.object({
  id: idSchema,
  source: z.enum(['hue', 'lifx']),
  supportsColor: z.boolean(),
  minKelvin: z.number().int().positive(),
  maxKelvin: z.number().int().positive(),
});

const scenarioSchema = z.object({
  description: z.string(),
  timeZone: timeZoneSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  lights: z.array(lightSchema),
  groups: z.array(z.object({ id: idSchema, lightIds: z.array(idSchema) })),
  profiles: z.array(profileSchema).min(1),
  follow: alarmFollowSchema.omit({ ignoredPackages: true }),
  schedules: z.array(scheduleSchema),
  // The fake IFTTT accepts only the test key, which the set-up supplies.
  ifttt: iftttInputSchema.omit({ key: true }).nullable(),
  iftttOnlyMode: z.boolean(),
  events: z.array(eventSchema),
});

export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioEvent = z.infer<typeof eventSchema>;

/** Converts instants to epoch milliseconds. The error of an invalid `input` lists every invalid field. */
export function parseScenario(input: unknown): Scenario {
  const { data, error } = scenarioSchema.superRefine(checkTimeOrder).superRefine(checkIds).safeParse(input);
  if (error) throw new Error(`Invalid scenario\n${formatIssues(error)}`);
  return data;
}

function checkTimeOrder({ startAt, endAt, events }: Scenario, context: z.RefinementCtx): void {
  if (endAt < startAt) context.addIssue({ code: 'custom', message: 'endAt must not precede startAt' });
  for (const [index, { timestamp }] of events.entries()) {
    if (timestamp < (events[index - 1]?.timestamp ?? startAt) || timestamp > endAt) {
      const message = 'Events must be in order, from startAt to endAt';
      context.addIssue({ code: 'custom', path: ['events', index, 'timestamp'], message });
    }
  }
}

/** `FakeHome` reports an unknown light or group id during the replay. */
function checkIds({ lights, groups, profiles, follow, schedules }: Scenario, context: z.RefinementCtx): void {
  const targetIds = [...lights, ...groups].map(({ id }) => id);
  const duplicateId = targetIds.find((id, index) => targetIds.indexOf(id) !== index);
  if (duplicateId)
    context.addIssue({ code: 'custom', message: `Duplicate light or group: id=${duplicateId}` });
  for (const { profileId } of [follow, ...schedules]) {
    if (!profiles.some(({ id }) => id === profileId)) {
      context.addIssue({ code: 'custom', message: `Unknown profile: profileId=${profileId}` });
    }
  }
}
