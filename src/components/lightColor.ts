import { interpolateColor } from 'react-native-reanimated';

import { lightColors } from '@/constants/theme';
import { getSunriseState } from '@/domain/curve';
import type { LightColor } from '@/domain/light';
import type { SunriseProfile } from '@/domain/profile';

/** Evenly spaced stops, in the form that expo-linear-gradient requires. */
export type GradientColors = readonly [string, string, ...string[]];

export function getDisplayColor(color: LightColor): string {
  'worklet';
  if (typeof color !== 'number') return lightColors[color];
  return interpolateColor(color, lightColors.kelvinValues, lightColors.kelvinColors);
}

/** Returns six stops for the sunrise of `profile`, between two values of its progress. */
export function getProfileGradient(
  profile: SunriseProfile,
  startProgress = 0,
  endProgress = 1,
): GradientColors {
  'worklet';
  const getStop = (offset: number): string =>
    getDisplayColor(getSunriseState(profile, startProgress * (1 - offset) + endProgress * offset).color);
  return [getStop(0), getStop(0.2), getStop(0.4), getStop(0.6), getStop(0.8), getStop(1)];
}
