import * as fc from 'fast-check';

import { formatTimeOfDay } from '@/domain/localTime';
import { PROFILE_RANGES } from '@/domain/profile';

export const SEED = 20270111;

const colorArbitrary = fc.record({
  mode: fc.constantFrom('red' as const, 'kelvin' as const),
  kelvin: fc.integer(PROFILE_RANGES.kelvin),
});

export const profileArbitrary = fc.record({
  id: fc.constant('main'),
  name: fc.constant('Main'),
  offsetMin: fc.integer(PROFILE_RANGES.offsetMin),
  durationMin: fc.integer(PROFILE_RANGES.durationMin),
  startColor: colorArbitrary,
  endColor: colorArbitrary,
  startBri: fc.integer(PROFILE_RANGES.startBri),
  endBri: fc.integer(PROFILE_RANGES.endBri),
  twilightOn: fc.boolean(),
  twilightMin: fc.integer(PROFILE_RANGES.twilightMin),
  twilightBri: fc.integer(PROFILE_RANGES.twilightBri),
  autoOff: fc.boolean(),
  autoOffMin: fc.integer(PROFILE_RANGES.autoOffMin),
});

export const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });

export function createTimeArbitrary(startHour: number, endHour: number) {
  return fc.integer({ min: startHour * 60, max: endHour * 60 - 1 }).map(formatTimeOfDay);
}
