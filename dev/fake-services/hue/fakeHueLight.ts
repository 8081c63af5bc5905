import type { LightType } from '@/domain/light';

import { getChromaticity, type FakeColor } from '../fakeColor';
import { FakeLight, type ChangeOrigin, type FakeLightOptions } from '../fakeLight';
import type { JsonObject } from '../fakeService';
import type { StateParameters } from './stateParameters';

export interface FakeHueLightOptions extends FakeLightOptions {
  /** Defaults to `extendedColor`. */
  type?: LightType;
  /** An IKEA bulb drops the brightness when brightness and colour fade together. */
  isIkea?: boolean;
}

const LIGHT_TYPES: Record<LightType, { typeName: string; fields: string[] }> = {
  extendedColor: { typeName: 'Extended color light', fields: ['on', 'bri', 'hue', 'sat', 'xy', 'ct'] },
  color: { typeName: 'Color light', fields: ['on', 'bri', 'hue', 'sat', 'xy'] },
  colorTemperature: { typeName: 'Color temperature light', fields: ['on', 'bri', 'ct'] },
  dimmable: { typeName: 'Dimmable light', fields: ['on', 'bri'] },
  onOff: { typeName: 'On/Off plug-in unit', fields: ['on'] },
};
const COLOR_MODES = { kelvin: 'ct', hueSaturation: 'hs', xy: 'xy' };
const DEFAULT_TRANSITION_TIME = 4;

export class FakeHueLight extends FakeLight {
  readonly type: LightType;
  private readonly isIkea: boolean;

  constructor(
    getCurrentTime: () => number,
    options: FakeHueLightOptions,
    readonly remoteId: string,
    private readonly uniqueId: string,
  ) {
    super(getCurrentTime, options);
    this.type = options.type ?? 'extendedColor';
    this.isIkea = options.isIkea ?? false;
  }

  supportsParameter(name: string): boolean {
    return name === 'transitiontime' || LIGHT_TYPES[this.type].fields.includes(name);
  }

  /** Applies the parameters that the light supports. A light that stays off ignores all but `on`. */
  applyParameters(allParameters: StateParameters, origin: ChangeOrigin): void {
    const { on, transitiontime = DEFAULT_TRANSITION_TIME } = allParameters;
    const parameters = on || this.getTargetState().on ? this.pickSupportedFields(allParameters) : {};
    const color = this.selectColor(parameters);
    let brightness = parameters.bri === undefined ? undefined : 1 + ((parameters.bri - 1) * 99) / 253;
    if (this.isIkea && color && transitiontime > 0) brightness = undefined;
    // A light that is switched off with a transition time comes back at its minimum brightness.
    if (on === false && parameters.transitiontime !== undefined) brightness = 1;
    if (on === undefined && brightness === undefined && color === undefined) return;
    this.applyCommand({ on, brightness, color }, transitiontime / 10, origin);
  }

  /** Returns the light's entry in `GET /lights`. */
  serializeResource(): JsonObject {
    const { on, brightness, color } = this.getTargetState();
    const ctRange = { min: Math.floor(1e6 / this.maxKelvin), max: Math.floor(1e6 / this.minKelvin) };
    const state = this.pickSupportedFields({
      on,
      bri: Math.round(1 + ((brightness - 1) * 253) / 99),
      ...this.getHueAndSat(),
      xy: getChromaticity(color),
      ct: color.mode === 'kelvin' ? Math.min(ctRange.max, Math.round(1e6 / color.kelvin)) : ctRange.min,
    });
    const colormode = state.xy || state.ct ? COLOR_MODES[color.mode] : undefined;
    return {
      state: { ...state, colormode, reachable: this.reachable },
      type: LIGHT_TYPES[this.type].typeName,
      name: this.name,
      manufacturername: this.isIkea ? 'IKEA of Sweden' : 'Signify Netherlands B.V.',
      uniqueid: this.uniqueId,
      capabilities: { control: state.ct ? { ct: ctRange } : {} },
    };
  }

  private pickSupportedFields(parameters: StateParameters): StateParameters {
    return Object.fromEntries(Object.entries(parameters).filter(([name]) => this.supportsParameter(name)));
  }

  private getHueAndSat(): { hue: number; sat: number } {
    const { color } = this.getTargetState();
    if (color.mode !== 'hueSaturation') return { hue: 0, sat: 0 };
    return { hue: Math.round((color.hueDegrees / 360) * 65535), sat: Math.round(color.saturation * 254) };
  }

  private selectColor(parameters: StateParameters): FakeColor | undefined {
    if (parameters.xy) return { mode: 'xy', x: parameters.xy[0], y: parameters.xy[1] };
    if (parameters.ct !== undefined) return { mode: 'kelvin', kelvin: Math.round(1e6 / parameters.ct) };
    if (parameters.hue === undefined && parameters.sat === undefined) return undefined;
    const { hue, sat } = { ...this.getHueAndSat(), ...parameters };
    return { mode: 'hueSaturation', hueDegrees: (hue / 65535) * 360, saturation: sat / 254 };
  }
}
