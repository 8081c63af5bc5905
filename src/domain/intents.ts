import { z } from 'zod/v3';

import { PROFILE_RANGES } from './profile';

export const APP_PACKAGE = 'app.foredawn';

export const INTENT_ACTIONS = {
  start: `${APP_PACKAGE}.action.START_SUNRISE`,
  cancel: `${APP_PACKAGE}.action.CANCEL_SUNRISE`,
  skip: `${APP_PACKAGE}.action.SKIP_SUNRISE`,
} as const;

export const BROADCAST_ACTIONS = {
  started: `${APP_PACKAGE}.event.SUNRISE_STARTED`,
  ended: `${APP_PACKAGE}.event.SUNRISE_ENDED`,
} as const;

export const DURATION_EXTRA = 'durationMin';

export interface IncomingIntent {
  action: string;
  extras: Record<string, unknown>;
}

const numericStringSchema = z
  .string()
  .trim()
  .regex(/^\d+(\.\d+)?$/)
  .transform(Number);

/** Tasker and Automate send a number as any numeric type or as a string. */
export const durationExtraSchema = z
  .union([z.number(), numericStringSchema])
  .pipe(z.number().min(PROFILE_RANGES.durationMin.min).max(PROFILE_RANGES.durationMin.max))
  .optional();
