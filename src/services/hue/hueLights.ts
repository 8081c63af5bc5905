import { z } from 'zod/v3';

import type { LightReading, LightType, RemoteTarget, ReportedColor } from '@/domain/light';

import { convertXyToKelvin } from './blackBody';
import { convertBriToPercent, convertMiredToKelvin, MAX_HUE, MAX_SAT } from './hueUnits';

const DEFAULT_MIRED_RANGE = { min: 153, max: 500 };
/** The usual white of a light without colour temperature. */
const FIXED_WHITE_KELVIN = 2700;
/** The white that a light shows at `sat` 0. */
const UNSATURATED_KELVIN = 4000;

const miredSchema = z.number().min(50).max(1000);

export const lightSchema = z.object({
  name: z.string(),
  type: z.string(),
  manufacturername: z.string().catch(''),
  uniqueid: z.string().min(1).nullable().catch(null),
  state: z.object({
    on: z.boolean(),
    reachable: z.boolean().catch(true),
    bri: z.number().nullable().catch(null),
    colormode: z.string().nullable().catch(null),
    ct: z.number().nullable().catch(null),
    xy: z.tuple([z.number(), z.number()]).nullable().catch(null),
    hue: z.number().catch(0),
    sat: z.number().catch(0),
  }),
  // Old firmware has no capabilities, and some bulbs report a range of 0 to 65535.
  capabilities: z
    .object({ control: z.object({ ct: z.object({ min: miredSchema, max: miredSchema }) }) })
    .refine(({ control }) => control.ct.min <= control.ct.max)
    .catch({ control: { ct: DEFAULT_MIRED_RANGE } }),
});

type HueLight = z.infer<typeof lightSchema> & { id: string };

const LIGHT_TYPES_BY_NAME = new Map<string, LightType>([
  ['extended color light', 'extendedColor'],
  ['color light', 'color'],
  ['color temperature light', 'colorTemperature'],
  ['dimmable light', 'dimmable'],
  ['on/off plug-in unit', 'onOff'],
  ['on/off light', 'onOff'],
]);

/** An unknown type name, such as "Dimmable plug-in unit", is classified by its state fields. */
function getLightType({ type, state }: HueLight): LightType {
  const lightType = LIGHT_TYPES_BY_NAME.get(type.toLowerCase());
  if (lightType) return lightType;
  if (state.bri === null) return 'onOff';
  if (state.ct === null) return state.xy ? 'color' : 'dimmable';
  return state.xy ? 'extendedColor' : 'colorTemperature';
}

function hasFixedColor(lightType: LightType): boolean {
  return lightType === 'dimmable' || lightType === 'onOff';
}

/** Rounds to the figure that the manufacturer states: 153 mired is 6500 K. */
function getNominalKelvin(mired: number): number {
  return Math.round(convertMiredToKelvin(mired) / 100) * 100;
}

export function createLightTarget(light: HueLight): RemoteTarget {
  const lightType = getLightType(light);
  const isFixed = hasFixedColor(lightType);
  const miredRange = light.capabilities.control.ct;
  return {
    remoteId: light.id,
    kind: 'light',
    name: light.name,
    lightType,
    supportsColor: lightType === 'extendedColor' || lightType === 'color',
    minKelvin: isFixed ? FIXED_WHITE_KELVIN : getNominalKelvin(miredRange.max),
    maxKelvin: isFixed ? FIXED_WHITE_KELVIN : getNominalKelvin(miredRange.min),
    hardwareId: light.uniqueid,
    needsSeparateTransitions: !isFixed && light.manufacturername.startsWith('IKEA'),
    reachable: light.state.reachable,
    memberRemoteIds: [],
  };
}

/**
 * The meaning of `hue` and `sat` depends on the light's gamut, so a white is recognized by the `xy` that the bridge
 * derives from them. For other makers' lights that `xy` can be stale, so it does not decide the two extremes.
 */
function findWhiteKelvin({ colormode, ct, xy, sat }: HueLight['state']): number | null {
  if (colormode === 'hs') {
    if (sat === 0) return UNSATURATED_KELVIN;
    return xy && sat < MAX_SAT ? convertXyToKelvin(xy) : null;
  }
  if (ct && (colormode === 'ct' || !xy)) return convertMiredToKelvin(ct);
  return xy && convertXyToKelvin(xy);
}

function getReportedColor(state: HueLight['state']): ReportedColor | null {
  const kelvin = findWhiteKelvin(state);
  if (kelvin !== null) return { mode: 'kelvin', kelvin };
  if (state.colormode === 'hs') {
    return {
      mode: 'hueSaturation',
      hueDegrees: (state.hue / MAX_HUE) * 360,
      saturation: state.sat / MAX_SAT,
    };
  }
  return state.xy && { mode: 'xy', x: state.xy[0], y: state.xy[1] };
}

export function createLightReading(light: HueLight): LightReading {
  const { reachable, on, bri } = light.state;
  return {
    reachable,
    on,
    brightness: bri === null ? 100 : convertBriToPercent(bri),
    color: hasFixedColor(getLightType(light)) ? null : getReportedColor(light.state),
  };
}
