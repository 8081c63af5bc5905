import { convertToFakeColor, convertToNamedColor, type FakeColor, type NamedColor } from './fakeColor';

export interface FakeLightOptions {
  /** An arbitrary id, such as "bedside". The service assigns the id that the app sees. */
  id: string;
  /** Defaults to `id`. */
  name?: string;
  minKelvin?: number;
  maxKelvin?: number;
}

export interface FakeLightState {
  on: boolean;
  /** Percent. */
  brightness: number;
  color: FakeColor;
}

export interface LightOutput extends Omit<FakeLightState, 'color'> {
  color: NamedColor;
}

/** `bridge`: a bridge schedule fired. */
export type ChangeOrigin = 'app' | 'bridge' | 'user';

/** A light's whole target state after an accepted command. */
export interface LightChange extends LightOutput {
  timestamp: number;
  lightId: string;
  origin: ChangeOrigin;
  transitionSec: number;
}

/** One bulb, independent of the protocol that controls it. */
export class FakeLight {
  readonly id: string;
  readonly minKelvin: number;
  readonly maxKelvin: number;
  name: string;
  /** An unreachable light ignores commands from its service. */
  reachable = true;
  private targetState: FakeLightState;
  private transition: { start: LightOutput; end: LightOutput; startAt: number; durationMs: number };
  private readonly listeners = new Set<(change: LightChange) => void>();

  constructor(
    private readonly getCurrentTime: () => number,
    options: FakeLightOptions,
  ) {
    this.id = options.id;
    this.name = options.name ?? options.id;
    this.minKelvin = options.minKelvin ?? 2000;
    this.maxKelvin = options.maxKelvin ?? 6500;
    const output = { on: false, brightness: 100, color: this.maxKelvin };
    this.targetState = { ...output, color: convertToFakeColor(output.color) };
    this.transition = { start: output, end: output, startAt: 0, durationMs: 0 };
  }

  /** Returns the state at the end of the current transition. */
  getTargetState(): FakeLightState {
    return this.targetState;
  }

  /** Returns what the light emits at `timestamp`. Only a fade between two whites has intermediate colours. */
  getOutput(timestamp: number): LightOutput {
    const { start, end, startAt, durationMs } = this.transition;
    const elapsedMs = Math.max(0, timestamp - startAt);
    if (elapsedMs >= durationMs) return end;
    const interpolateValue = (startValue: number, endValue: number): number =>
      startValue + ((endValue - startValue) * elapsedMs) / durationMs;
    return {
      on: end.on,
      brightness: interpolateValue(start.brightness, end.brightness),
      color:
        typeof start.color === 'number' && typeof end.color === 'number'
          ? interpolateValue(start.color, end.color)
          : start.color,
    };
  }

  applyCommand(change: Partial<FakeLightState>, transitionSec: number, origin: ChangeOrigin): void {
    if (this.reachable) this.startTransition(change, transitionSec, origin);
  }

  /** Changes the light at once, as a wall switch or another app does. Omitted fields stay unchanged. */
  applyUserChange({ on, brightness, color }: Partial<LightOutput>): void {
    const fakeColor = color === undefined ? undefined : convertToFakeColor(color);
    this.startTransition({ on, brightness, color: fakeColor }, 0, 'user');
  }

  /** Returns a function that unsubscribes. */
  addChangeListener(listener: (change: LightChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private startTransition(
    change: Partial<FakeLightState>,
    transitionSec: number,
    origin: ChangeOrigin,
  ): void {
    const timestamp = this.getCurrentTime();
    this.targetState = {
      on: change.on ?? this.targetState.on,
      brightness: change.brightness ?? this.targetState.brightness,
      color: this.clampColor(change.color ?? this.targetState.color),
    };
    const start = this.getOutput(timestamp);
    const end = { ...this.targetState, color: convertToNamedColor(this.targetState.color) };
    this.transition = { start, end, startAt: timestamp, durationMs: transitionSec * 1000 };
    for (const listener of this.listeners) {
      listener({ timestamp, lightId: this.id, origin, ...end, transitionSec });
    }
  }

  private clampColor(color: FakeColor): FakeColor {
    if (color.mode !== 'kelvin') return color;
    return { mode: 'kelvin', kelvin: Math.min(this.maxKelvin, Math.max(this.minKelvin, color.kelvin)) };
  }
}
