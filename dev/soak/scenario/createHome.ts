import type { Random } from './random';
import type { SoakLight, SoakScenario } from './soakScenario';

type Home = Pick<SoakScenario, 'lights' | 'groups'>;

const HUE_TYPES = ['extendedColor', 'extendedColor', 'color', 'colorTemperature', 'dimmable'] as const;

function createHueLight(random: Random, index: number): SoakLight {
  const type = index > 0 && random.pickBoolean(0.1) ? 'onOff' : random.pickItem(HUE_TYPES);
  return {
    id: `hue${index}`,
    source: 'hue',
    type,
    isIkea: random.pickBoolean(0.2),
    supportsColor: type === 'extendedColor' || type === 'color',
    // A light of type `color` reports no range of its own.
    minKelvin: type === 'color' ? 2000 : random.pickItem([2000, 2200]),
    maxKelvin: type === 'color' ? 6500 : random.pickItem([4000, 6500]),
  };
}

function createLifxLight(random: Random, index: number): SoakLight {
  const supportsColor = random.pickBoolean(0.7);
  return {
    id: `lifx${index}`,
    source: 'lifx',
    type: supportsColor ? 'extendedColor' : 'colorTemperature',
    isIkea: false,
    supportsColor,
    minKelvin: random.pickItem([1500, 2700]),
    maxKelvin: random.pickItem([2700, 4000, 9000]),
  };
}

/** The app does not offer a group that contains only plugs. */
function pickMembers(random: Random, lights: SoakLight[]): SoakLight[] {
  const members = random.pickSubset(lights, 0.7);
  return members.every(({ type }) => type === 'onOff') ? lights : members;
}

/** Hue groups overlap. There is at most one LIFX group, because a LIFX light belongs to only one. */
export function createHome(random: Random): Home {
  // More than 10 lights exceed the bridge's rate limit in one step.
  const maxHueCount = random.pickBoolean(0.12) ? 16 : 4;
  const hueLights = random.createItems(0.85, maxHueCount, (index) => createHueLight(random, index));
  const lifxProbability = hueLights.length === 0 ? 1 : 0.45;
  const lifxLights = random.createItems(lifxProbability, 3, (index) => createLifxLight(random, index));

  const createGroups = (prefix: string, lights: SoakLight[], maxCount: number): Home['groups'] =>
    random.createItems(lights.length > 0 ? 0.7 : 0, maxCount, (index) => ({
      id: `${prefix}${index}`,
      lightIds: pickMembers(random, lights).map(({ id }) => id),
    }));
  return {
    lights: [...hueLights, ...lifxLights],
    groups: [...createGroups('hueGroup', hueLights, 3), ...createGroups('lifxGroup', lifxLights, 1)],
  };
}

export function pickTargetIds(random: Random, { lights, groups }: Home): string[] {
  return random.pickSubset([...lights, ...groups], random.pickItem([0, 0.3, 0.6])).map(({ id }) => id);
}
