import type { BridgeAction } from '@/domain/bridgeExport';
import type { LightColor, LightCommand, LightReading, ReportedColor } from '@/domain/light';

import { convertKelvinToXy, type Xy } from './blackBody';
import {
  convertKelvinToMired,
  convertPercentToBri,
  convertToTransitionTime,
  MAX_HUE,
  MAX_SAT,
} from './hueUnits';

const NAMED_HUES = { red: 0, blue: 46920 };

interface ColorFields {
  ct?: number;
  xy?: Xy;
  hue?: number;
  sat?: number;
}

/** The body of a light state or group action request. */
export interface StateBody extends ColorFields {
  on?: boolean;
  bri?: number;
  transitiontime?: number;
}

/** With `ctAndXy`, each light of a group takes the field that it supports. */
type WhiteEncoding = 'ct' | 'xy' | 'ctAndXy';

function encodeColor(color: LightColor | null, whiteEncoding: WhiteEncoding): ColorFields {
  if (color === null) return {};
  if (typeof color === 'string') return { hue: NAMED_HUES[color], sat: MAX_SAT };
  return {
    ...(whiteEncoding !== 'xy' && { ct: convertKelvinToMired(color) }),
    ...(whiteEncoding !== 'ct' && { xy: convertKelvinToXy(color) }),
  };
}

function encodeReportedColor(color: ReportedColor | null, whiteEncoding: WhiteEncoding): ColorFields {
  if (color === null) return {};
  if (color.mode === 'kelvin') return encodeColor(color.kelvin, whiteEncoding);
  if (color.mode === 'xy') return { xy: [color.x, color.y] };
  return { hue: Math.round((color.hueDegrees / 360) * MAX_HUE), sat: Math.round(color.saturation * MAX_SAT) };
}

export function createActionBody(action: BridgeAction, whiteEncoding: WhiteEncoding): StateBody {
  // With any transitiontime, the light would next come on at its minimum brightness.
  if (action.type === 'switchOff') return { on: false };
  if (action.type === 'setColor') return { ...encodeColor(action.color, whiteEncoding), transitiontime: 0 };
  const { brightness, color } = action.state;
  const fields = { bri: convertPercentToBri(brightness), ...encodeColor(color, whiteEncoding) };
  if (action.type === 'switchOn') return { on: true, ...fields, transitiontime: 0 };
  return { ...fields, transitiontime: convertToTransitionTime(action.transitionMs) };
}

/**
 * Brightness and colour share a request with `on: false`. In an earlier request they would be visible, and in a
 * later one the bridge would refuse them.
 */
function createRestoreBody({ on, brightness, color }: LightReading, whiteEncoding: WhiteEncoding): StateBody {
  return { on, bri: convertPercentToBri(brightness), ...encodeReportedColor(color, whiteEncoding) };
}

function separateTransitions(body: StateBody): StateBody[] {
  const { on, bri, transitiontime, ...colorFields } = body;
  if (transitiontime === 0 || Object.keys(colorFields).length === 0) return [body];
  // A light that is off refuses a colour without `on: true`.
  return [
    { ...(on && { on }), ...colorFields, transitiontime: 0 },
    { on, bri, transitiontime },
  ];
}

/** Returns the request bodies that perform a command, in order. */
export function createCommandBodies({ light, action }: LightCommand): StateBody[] {
  const whiteEncoding = light.lightType === 'color' ? 'xy' : 'ct';
  const body =
    action.type === 'restore'
      ? createRestoreBody(action.reading, whiteEncoding)
      : createActionBody(action, whiteEncoding);
  return light.needsSeparateTransitions ? separateTransitions(body) : [body];
}
