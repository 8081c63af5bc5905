import { z } from 'zod/v3';

import type { LightReading, LightType, RemoteTarget, ReportedColor } from '@/domain/light';

import { createGroupTarget } from '../groupTarget';

const MAX_WHITE_SATURATION = 0.01;

const lightSchema = z.object({
  id: z.string(),
  label: z.string().catch(''),
  connected: z.boolean(),
  power: z.string(),
  brightness: z.number(),
  color: z.object({ hue: z.number().catch(0), saturation: z.number().catch(0), kelvin: z.number() }),
  group: z.object({ id: z.string(), name: z.string() }).nullable().catch(null),
  product: z.object({
    capabilities: z.object({
      has_color: z.boolean(),
      min_kelvin: z.number().positive().nullable().catch(null),
      max_kelvin: z.number().positive().nullable().catch(null),
    }),
  }),
  // Only wall switches have relays.
  relays: z.tuple([]).nullish(),
});

type LifxLight = z.infer<typeof lightSchema>;

/** Omits switches and entries that cannot be parsed. */
export const lightListSchema = z
  .array(lightSchema.nullable().catch(null))
  .transform((lights) => lights.filter((light) => light !== null));

/** A response without a range comes from an early model; the defaults are those models' ranges. */
function getKelvinRange({ product: { capabilities } }: LifxLight): { minKelvin: number; maxKelvin: number } {
  return {
    minKelvin: capabilities.min_kelvin ?? (capabilities.has_color ? 2500 : 2700),
    maxKelvin: capabilities.max_kelvin ?? (capabilities.has_color ? 9000 : 6500),
  };
}

function getLightType(light: LifxLight): LightType {
  if (light.product.capabilities.has_color) return 'extendedColor';
  const { minKelvin, maxKelvin } = getKelvinRange(light);
  return minKelvin < maxKelvin ? 'colorTemperature' : 'dimmable';
}

function createLightTarget(light: LifxLight): RemoteTarget {
  return {
    remoteId: light.id,
    kind: 'light',
    name: light.label || `LIFX ${light.id}`,
    lightType: getLightType(light),
    supportsColor: light.product.capabilities.has_color,
    ...getKelvinRange(light),
    hardwareId: light.id,
    needsSeparateTransitions: false,
    reachable: light.connected,
    memberRemoteIds: [],
  };
}

/** The API has no list of groups, so they are derived from the lights. */
export function createTargets(lights: LifxLight[]): RemoteTarget[] {
  const groupNames = new Map(lights.flatMap(({ group }) => (group ? [[group.id, group.name]] : [])));
  const groupTargets = [...groupNames].flatMap(([remoteId, name]) => {
    const members = lights.filter((light) => light.group?.id === remoteId).map(createLightTarget);
    return createGroupTarget({ remoteId, kind: 'group', name }, members) ?? [];
  });
  return [...groupTargets, ...lights.map(createLightTarget)];
}

function getReportedColor(light: LifxLight): ReportedColor | null {
  if (getLightType(light) === 'dimmable') return null;
  const { hue, saturation, kelvin } = light.color;
  if (saturation <= MAX_WHITE_SATURATION) return { mode: 'kelvin', kelvin };
  return { mode: 'hueSaturation', hueDegrees: hue, saturation };
}

export function createLightReading(light: LifxLight): LightReading {
  return {
    reachable: light.connected,
    on: light.power === 'on',
    // A bulb stores 16 bits, so 0.5 reads back as 0.499992.
    brightness: Math.round(light.brightness * 10_000) / 100,
    color: getReportedColor(light),
  };
}
