import type { LightSource } from '@/domain/connection';
import type { FakeHueLightOptions } from '@dev/fake-services/hue/fakeHueLight';

export interface LightDescription extends FakeHueLightOptions {
  /** Defaults to `hue`. */
  source?: LightSource;
  /** Defaults to true. For a Hue light, `type` takes precedence. */
  supportsColor?: boolean;
}

/** A Hue room or a LIFX group, depending on its lights. */
export interface GroupDescription {
  id: string;
  /** Defaults to `id`. */
  name?: string;
  lightIds: string[];
}

export interface HomeDescription {
  lights: LightDescription[];
  groups: GroupDescription[];
}

export const DEFAULT_HOME: HomeDescription = {
  lights: [
    { id: 'bedside', name: 'Bedside lamp' },
    { id: 'ceiling', name: 'Ceiling', supportsColor: false, minKelvin: 2200 },
    { id: 'wardrobe', name: 'Wardrobe strip' },
    { id: 'floor', name: 'Floor lamp', source: 'lifx' },
    { id: 'desk', name: 'Desk', source: 'lifx', supportsColor: false, minKelvin: 2700, maxKelvin: 4000 },
  ],
  groups: [{ id: 'bedroom', name: 'Bedroom', lightIds: ['bedside', 'ceiling', 'wardrobe'] }],
};
