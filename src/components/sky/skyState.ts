import type { skyColors } from '@/constants/theme';

/** `progress` is the height of the sun, from 0 to 1. */
export type SkyState = { phase: 'night' | 'twilight' } | { phase: 'sunrise'; progress: number };

interface SkyLayer {
  name: keyof typeof skyColors;
  opacity: number;
}

/** The progress at which the `sunrise` layer is opaque and `daylight` begins to cover it. */
const DAYLIGHT_START_PROGRESS = 0.6;

export function getSunProgress(state: SkyState): number {
  return state.phase === 'sunrise' ? state.progress : 0;
}

/** Returns the layers from back to front. */
export function getSkyLayers(state: SkyState): SkyLayer[] {
  const progress = getSunProgress(state);
  return [
    { name: 'night', opacity: 1 },
    { name: 'predawn', opacity: state.phase === 'night' ? 0 : 1 },
    { name: 'twilight', opacity: state.phase === 'twilight' ? 1 : 0 },
    { name: 'sunrise', opacity: Math.min(progress / DAYLIGHT_START_PROGRESS, 1) },
    {
      name: 'daylight',
      opacity: Math.max(progress - DAYLIGHT_START_PROGRESS, 0) / (1 - DAYLIGHT_START_PROGRESS),
    },
  ];
}
