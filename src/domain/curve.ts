// The functions marked 'worklet' also run on the UI thread, where they draw the profile preview.
import type { Light, LightColor, LightState } from './light';
import type { ProfileColor, SunriseProfile } from './profile';
import { getRunPhase, getSunriseProgress, type RunTimeline } from './timeline';

/** The value of red when it is interpolated with a Kelvin colour. */
const RED_KELVIN = 1500;

/** A point on a profile's curve, before it is limited to a light's capabilities. */
export interface CurveState extends LightState {
  color: LightColor;
}

export const TWILIGHT_START_STATE: CurveState = { brightness: 1, color: 'blue' };

function getKelvin(color: ProfileColor): number {
  'worklet';
  return color.mode === 'red' ? RED_KELVIN : color.kelvin;
}

function interpolateValue(start: number, end: number, progress: number): number {
  'worklet';
  return start + (end - start) * progress;
}

/** Returns the state at `progress` (0 to 1). The colour is red only where every contributing end point is red. */
export function getSunriseState(profile: SunriseProfile, progress: number): CurveState {
  'worklet';
  const { startColor, endColor } = profile;
  const isRed = (startColor.mode === 'red' || progress === 1) && (endColor.mode === 'red' || progress === 0);
  return {
    brightness: interpolateValue(profile.startBri, profile.endBri, progress),
    color: isRed ? 'red' : Math.round(interpolateValue(getKelvin(startColor), getKelvin(endColor), progress)),
  };
}

export function getTwilightState(profile: SunriseProfile): CurveState {
  'worklet';
  return { brightness: profile.twilightBri, color: 'blue' };
}

/** Returns the state at `timestamp`, without the fades at both ends of twilight. */
export function getCurveState(profile: SunriseProfile, timeline: RunTimeline, timestamp: number): CurveState {
  'worklet';
  return getRunPhase(timeline, timestamp) === 'twilight'
    ? getTwilightState(profile)
    : getSunriseState(profile, getSunriseProgress(timeline, timestamp));
}

export type LightCapabilities = Pick<Light, 'lightType' | 'supportsColor' | 'minKelvin' | 'maxKelvin'>;

export function clampKelvin(kelvin: number, light: LightCapabilities): number {
  return Math.min(Math.max(kelvin, light.minKelvin), light.maxKelvin);
}

export function clampStateToLight({ brightness, color }: CurveState, light: LightCapabilities): LightState {
  if (light.lightType === 'dimmable') return { brightness, color: null };
  if (typeof color !== 'number') return { brightness, color: light.supportsColor ? color : light.minKelvin };
  return { brightness, color: clampKelvin(color, light) };
}
