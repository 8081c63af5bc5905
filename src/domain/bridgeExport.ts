import type { LightColor, LightState } from './light';

export const MAX_BRIDGE_SCHEDULES = 10;

/** The subset of a schedule's lights that a bridge command addresses. */
export type LightSet = 'all' | 'color' | 'white';

/** `switchOn` and `setColor` have transition 0. */
export type BridgeAction =
  | { type: 'switchOn'; state: LightState }
  | { type: 'fade'; state: LightState; transitionMs: number }
  | { type: 'setColor'; color: LightColor }
  | { type: 'switchOff' };

/** One weekly bridge schedule, in the bridge's local time. */
export interface BridgeCommand {
  /** 0 is Sunday. */
  weekdays: number[];
  secondOfDay: number;
  lightSet: LightSet;
  action: BridgeAction;
}

/** What one bridge must store to play one custom schedule without the phone. */
export interface BridgeProgram {
  /** The bridge's light ids. A set that no command addresses may be empty. */
  remoteIds: Record<LightSet, string[]>;
  /** True if a light of type `color` takes part, so that white must be sent as xy too. */
  needsXyWhite: boolean;
  /** In chronological order; at most `MAX_BRIDGE_SCHEDULES`. */
  commands: BridgeCommand[];
}

/** Which of a program's bridge schedules are enabled. */
export type ExportMode = 'enabled' | 'autoOffDisabled' | 'disabled';

export interface DesiredExport {
  scheduleId: string;
  program: BridgeProgram;
  mode: ExportMode;
}

/** What a bridge is known to store for one custom schedule. */
export interface BridgeExport extends DesiredExport {
  /** `<bridgeId>:<scheduleId>` */
  id: string;
  bridgeId: string;
  bridgeScheduleIds: string[];
  /** The phone's time zone at the last synchronization. */
  timeZoneId: string;
  /** Since when the bridge has had this program and mode. Null while a change may be partly applied. */
  syncedAt: number | null;
}

export type ExportFailure = 'unreachable' | 'unauthorized' | 'bridgeFull' | 'timeZoneMismatch' | 'rejected';

/**
 * `paused`: the bridge schedules are disabled. `pending`: a removal, disable or enable could not reach the bridge and
 * is retried every 15 minutes.
 */
export type ExportStatus = 'exporting' | 'exported' | 'paused' | 'pending';
