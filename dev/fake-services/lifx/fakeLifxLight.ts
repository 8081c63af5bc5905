import { z } from 'zod/v3';

import type { FakeColor } from '../fakeColor';
import { FakeLight, type FakeLightOptions } from '../fakeLight';
import type { JsonObject } from '../fakeService';

export interface FakeLifxLightOptions extends FakeLightOptions {
  /** Defaults to true. */
  supportsColor?: boolean;
}

function parseColor(text: string): FakeColor | null {
  const kelvin = Number(/^kelvin:(\d+)$/.exec(text)?.[1]);
  if (kelvin >= 1500 && kelvin <= 9000) return { mode: 'kelvin', kelvin };
  const match = /^hue:([\d.]+) saturation:([\d.]+)$/.exec(text);
  const [hueDegrees, saturation] = [Number(match?.[1]), Number(match?.[2])];
  return hueDegrees <= 360 && saturation <= 1 ? { mode: 'hueSaturation', hueDegrees, saturation } : null;
}

export const lifxStateSchema = z.strictObject({
  selector: z.string(),
  power: z.enum(['on', 'off']).optional(),
  color: z.string().refine(parseColor, 'Unable to parse color').optional(),
  brightness: z.number().min(0).max(1).optional(),
  duration: z.number().min(0).default(1),
});

export type LifxState = z.infer<typeof lifxStateSchema>;

export class FakeLifxLight extends FakeLight {
  readonly supportsColor: boolean;
  group: { id: string; name: string } | null = null;

  constructor(
    getCurrentTime: () => number,
    options: FakeLifxLightOptions,
    /** The serial number. */
    readonly remoteId: string,
  ) {
    super(getCurrentTime, { minKelvin: 1500, maxKelvin: 9000, ...options });
    this.supportsColor = options.supportsColor ?? true;
  }

  matchesSelector(selector: string): boolean {
    return (
      selector === 'all' || selector === `id:${this.remoteId}` || selector === `group_id:${this.group?.id}`
    );
  }

  /** Returns the light's entry in the `results` of the response. */
  applyState({ power, color, brightness, duration }: LifxState): JsonObject {
    const parsedColor = parseColor(color ?? '') ?? undefined;
    const isOn = power === undefined ? undefined : power === 'on';
    const change = {
      on: brightness === 0 ? false : isOn,
      brightness: brightness === undefined ? undefined : brightness * 100,
      color: this.supportsColor || parsedColor?.mode === 'kelvin' ? parsedColor : undefined,
    };
    this.applyCommand(change, duration, 'app');
    return { id: this.remoteId, label: this.name, status: this.reachable ? 'ok' : 'offline' };
  }

  /** Returns the light's entry in `GET /lights/all`. */
  serializeResource(): JsonObject {
    const { on, brightness, color } = this.getTargetState();
    return {
      id: this.remoteId,
      label: this.name,
      connected: this.reachable,
      power: on ? 'on' : 'off',
      // A bulb stores 16 bits, so 0.5 reads back as 0.499992.
      brightness: Math.floor((brightness / 100) * 65535) / 65535,
      color: {
        hue: color.mode === 'hueSaturation' ? color.hueDegrees : 0,
        saturation: color.mode === 'hueSaturation' ? color.saturation : 0,
        kelvin: color.mode === 'kelvin' ? color.kelvin : 3500,
      },
      group: this.group,
      product: {
        identifier: 'lifx_a19',
        capabilities: {
          has_color: this.supportsColor,
          min_kelvin: this.minKelvin,
          max_kelvin: this.maxKelvin,
        },
      },
    };
  }
}
