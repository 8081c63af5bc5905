import type { LightSource } from './connection';

/** `color` has no colour temperature channel, so it receives white as xy. `onOff` cannot show a sunrise. */
export type LightType = 'extendedColor' | 'color' | 'colorTemperature' | 'dimmable' | 'onOff';

/** A light, group or room as its connection reports it. */
export interface RemoteTarget {
  remoteId: string;
  kind: 'light' | 'group' | 'room';
  name: string;
  /** Null for groups and rooms. */
  lightType: LightType | null;
  /** For groups and rooms, this and the Kelvin range are the union over the members. */
  supportsColor: boolean;
  minKelvin: number;
  maxKelvin: number;
  /** Identifies the device when a bridge reuses its `remoteId`. Null if the connection reports none. */
  hardwareId: string | null;
  /** True for bulbs that drop one change when brightness and colour fade together. */
  needsSeparateTransitions: boolean;
  /** Always true for groups and rooms. */
  reachable: boolean;
  /** The `remoteId` of each light in a group or room. Empty for lights. */
  memberRemoteIds: string[];
}

export interface LightTarget extends RemoteTarget {
  id: string;
  source: LightSource;
  /** The id of the bridge or account. */
  parentId: string;
  selected: boolean;
  /** The target left its connection, or the connection was removed. It is kept while a selection refers to it. */
  missing: boolean;
}

/** The properties of one physical light that a run or driver needs. */
export type Light = Pick<
  LightTarget,
  | 'id'
  | 'parentId'
  | 'remoteId'
  | 'name'
  | 'lightType'
  | 'supportsColor'
  | 'minKelvin'
  | 'maxKelvin'
  | 'needsSeparateTransitions'
>;

/** A number is a colour temperature in Kelvin. */
export type LightColor = 'red' | 'blue' | number;

export interface LightState {
  /** Percent, from 1 to 100; may be fractional. */
  brightness: number;
  /** Null leaves the colour unchanged. */
  color: LightColor | null;
}

/** Any white is reported as `kelvin`, whichever mode the light is in. */
export type ReportedColor =
  | { mode: 'kelvin'; kelvin: number }
  | { mode: 'hueSaturation'; hueDegrees: number; saturation: number }
  | { mode: 'xy'; x: number; y: number };

export interface LightReading {
  /** If false, the other fields are the last values that the connection knew. */
  reachable: boolean;
  on: boolean;
  /** Percent. */
  brightness: number;
  /** Null for a dimmable-only light. */
  color: ReportedColor | null;
}

/** `switchOn` has transition 0. `fade` never carries power. */
export type LightAction =
  | { type: 'switchOn'; state: LightState }
  | { type: 'fade'; state: LightState; transitionMs: number }
  | { type: 'switchOff' }
  | { type: 'restore'; reading: LightReading };

export interface LightCommand {
  light: Light;
  action: LightAction;
}
