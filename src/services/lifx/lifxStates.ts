import type { LightAction, LightColor, LightState, ReportedColor } from '@/domain/light';
import { SECOND_MS } from '@/domain/localTime';

const NAMED_COLORS = { red: 'hue:0 saturation:1', blue: 'hue:250 saturation:1' };

/** An omitted field stays unchanged. */
export interface LifxState {
  power?: 'on' | 'off';
  color?: string;
  /** From 0 to 1. */
  brightness?: number;
  /** Seconds. */
  duration: number;
}

/** One value outside the API's range would invalidate the whole batch. */
function formatKelvin(kelvin: number): string {
  return `kelvin:${Math.min(9000, Math.max(1500, Math.round(kelvin)))}`;
}

function formatColor(color: LightColor | null): string | undefined {
  if (color === null) return undefined;
  return typeof color === 'number' ? formatKelvin(color) : NAMED_COLORS[color];
}

/** A LIFX light never reports xy. */
function formatReportedColor(color: ReportedColor | null): string | undefined {
  if (color?.mode === 'hueSaturation') return `hue:${color.hueDegrees} saturation:${color.saturation}`;
  return color?.mode === 'kelvin' ? formatKelvin(color.kelvin) : undefined;
}

/** Never returns 0, which can switch the light off. */
function convertBrightness(percent: number): number {
  return Math.round(Math.max(1, percent) * 100) / 10_000;
}

function createTransition({ brightness, color }: LightState, transitionMs: number): LifxState {
  return {
    brightness: convertBrightness(brightness),
    color: formatColor(color),
    duration: transitionMs / SECOND_MS,
  };
}

/** Returns the states that perform `action`. Each must be accepted before the next is sent. */
export function createLifxStates(action: LightAction): LifxState[] {
  switch (action.type) {
    case 'switchOn':
      return [{ power: 'on', ...createTransition(action.state, 0) }];
    case 'fade':
      return [createTransition(action.state, action.transitionMs)];
    case 'switchOff':
      return [{ power: 'off', duration: 1 }];
    case 'restore': {
      const { on, brightness, color } = action.reading;
      const state = {
        brightness: convertBrightness(brightness),
        color: formatReportedColor(color),
        duration: 0,
      };
      // A light accepts brightness and colour while it is off, so switching it off first hides the change.
      return on ? [{ power: 'on', ...state }] : [{ power: 'off', duration: 0 }, state];
    }
  }
}
