import { z } from 'zod/v3';

import { nameSchema } from './name';

export interface IntegerRange {
  min: number;
  max: number;
}

export const PROFILE_RANGES = {
  offsetMin: { min: 0, max: 90 },
  durationMin: { min: 0, max: 90 },
  kelvin: { min: 1500, max: 6500 },
  startBri: { min: 1, max: 100 },
  endBri: { min: 1, max: 100 },
  twilightMin: { min: 0, max: 30 },
  twilightBri: { min: 1, max: 30 },
  autoOffMin: { min: 1, max: 120 },
} satisfies Record<string, IntegerRange>;

function createRangeSchema({ min, max }: IntegerRange): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

const profileColorSchema = z.object({
  mode: z.enum(['red', 'kelvin']),
  /** Ignored, but preserved, while `mode` is `red`. */
  kelvin: createRangeSchema(PROFILE_RANGES.kelvin),
});

export const profileSchema = z.object({
  id: z.string().min(1),
  name: nameSchema.min(1, 'Enter a name'),
  offsetMin: createRangeSchema(PROFILE_RANGES.offsetMin),
  durationMin: createRangeSchema(PROFILE_RANGES.durationMin),
  startColor: profileColorSchema,
  endColor: profileColorSchema,
  startBri: createRangeSchema(PROFILE_RANGES.startBri),
  endBri: createRangeSchema(PROFILE_RANGES.endBri),
  twilightOn: z.boolean(),
  twilightMin: createRangeSchema(PROFILE_RANGES.twilightMin),
  twilightBri: createRangeSchema(PROFILE_RANGES.twilightBri),
  autoOff: z.boolean(),
  autoOffMin: createRangeSchema(PROFILE_RANGES.autoOffMin),
});

export type ProfileColor = z.infer<typeof profileColorSchema>;
export type SunriseProfile = z.infer<typeof profileSchema>;

export function createDefaultProfile(id: string): SunriseProfile {
  return {
    id,
    name: 'Gentle',
    offsetMin: 30,
    durationMin: 30,
    startColor: { mode: 'red', kelvin: 1500 },
    endColor: { mode: 'kelvin', kelvin: 6500 },
    startBri: 1,
    endBri: 100,
    twilightOn: false,
    twilightMin: 10,
    twilightBri: 8,
    autoOff: true,
    autoOffMin: 20,
  };
}
