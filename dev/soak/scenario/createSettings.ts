import type { ProfileColor, SunriseProfile } from '@/domain/profile';
import type { ScheduleInput } from '@/domain/schedule';

import { DAY_MS, formatTimeOfDay, MINUTE_MS } from '../time';
import { pickTargetIds } from './createHome';
import type { Random } from './random';
import type { SoakScenario } from './soakScenario';

/** `wakeAt` is the main alarm. Other times are chosen near it, so that runs interact. */
export type SettingsContext = Pick<SoakScenario, 'timeZone' | 'lights' | 'groups' | 'profiles'> & {
  wakeAt: number;
};

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function createColor(random: Random, redProbability: number): ProfileColor {
  return {
    mode: random.pickBoolean(redProbability) ? 'red' : 'kelvin',
    kelvin: random.pickIntegerNearBounds(1500, 6500),
  };
}

/** Each saved version has its own name, so that the database shows which one it holds. */
function createVersionName(random: Random, id: string): string {
  return `${id} v${random.pickInteger(0, 999_999)}`;
}

export function createProfile(random: Random, id: string): SunriseProfile {
  const offsetMin = random.pickIntegerNearBounds(0, random.pickItem([15, 30, 90]));
  const isRising = random.pickBoolean(0.5);
  return {
    id,
    name: createVersionName(random, id),
    offsetMin,
    durationMin: random.pickBoolean(0.5)
      ? offsetMin
      : random.pickIntegerNearBounds(0, random.pickItem([15, 30, 90])),
    startColor: createColor(random, 0.5),
    endColor: createColor(random, 0.15),
    startBri: isRising ? 1 : random.pickIntegerNearBounds(1, 100),
    endBri: isRising ? 100 : random.pickIntegerNearBounds(1, 100),
    twilightOn: random.pickBoolean(0.35),
    twilightMin: random.pickIntegerNearBounds(0, 30),
    twilightBri: random.pickIntegerNearBounds(1, 30),
    autoOff: random.pickBoolean(0.7),
    autoOffMin: random.pickIntegerNearBounds(1, random.pickItem([10, 20, 120])),
  };
}

export function pickNearbyWakeTime(random: Random, wakeAt: number): number {
  const distanceMin = random.pickItem([
    0,
    1,
    10,
    30,
    31,
    random.pickInteger(0, 45),
    random.pickInteger(0, 180),
  ]);
  return wakeAt + random.pickItem([-1, 1]) * distanceMin * MINUTE_MS;
}

export function createSchedule(random: Random, context: SettingsContext, id: string): ScheduleInput {
  return {
    id,
    name: createVersionName(random, id),
    // The previous day's local time can be one that a daylight-saving change skips.
    time: formatTimeOfDay(
      pickNearbyWakeTime(random, context.wakeAt) - random.pickItem([0, DAY_MS]),
      context.timeZone,
    ),
    weekdays: random.pickSubset(WEEKDAYS, random.pickItem([0.4, 0.8, 1, 1])),
    enabled: random.pickBoolean(0.92),
    profileId: random.pickItem(context.profiles).id,
    targetIds: pickTargetIds(random, context),
    exportToBridge: random.pickBoolean(0.5),
  };
}

export function createFollow(random: Random, context: SettingsContext): SoakScenario['follow'] {
  const hasActiveHours = random.pickBoolean(0.2);
  const pickBound = (): string =>
    hasActiveHours ? formatTimeOfDay(pickNearbyWakeTime(random, context.wakeAt), context.timeZone) : '00:00';
  return {
    enabled: random.pickBoolean(0.95),
    profileId: random.pickItem(context.profiles).id,
    activeStart: pickBound(),
    activeEnd: pickBound(),
    targetIds: pickTargetIds(random, context),
    alarmCorrectionMin: random.pickBoolean(0.2) ? random.pickItem([5, 15, 60]) : 0,
  };
}
