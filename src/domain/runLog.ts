import type { SunriseProfile } from './profile';
import type { RunPhase, RunTimeline } from './timeline';

export type RunTrigger = 'alarm' | 'schedule' | 'intent' | 'test';

/** A waiting run is derived from the settings and has no log entry. `failed` persists while the timeline continues. */
export type RunState = RunPhase | 'done' | 'cancelled' | 'failed';

export type CancelReason =
  'alarmChanged' | 'triggerChanged' | 'clockChanged' | 'skipped' | 'stopped' | 'clash';
export type FailureReason = 'missed' | 'unreachable' | 'unauthorized' | 'noLights';

/** Identifies a run to the user. */
export interface RunIdentity {
  trigger: RunTrigger;
  scheduleId: string | null;
  scheduleName: string | null;
  /** The wake time. Null for tests. */
  alarmAt: number | null;
}

export type RunEventDetail =
  | { type: 'twilightStarted' | 'sunriseStarted' | 'sunriseEnded' }
  /** The sunrise was compressed because the alarm was set late or the phone woke late. */
  | { type: 'startedLate' }
  /** The process restarted before the sunrise had ended. */
  | { type: 'resumed' }
  /** A snooze or backup alarm moved auto-off. */
  | { type: 'snoozed'; followUpAt: number }
  /** The alarm was removed after the sunrise had ended. Auto-off is kept. */
  | { type: 'alarmRemoved' }
  /** Auto-off, or the restore after a test, was more than 10 minutes overdue and was not sent. */
  | { type: 'finalCommandOverdue' }
  | { type: 'cancelled'; reason: CancelReason }
  | { type: 'missed' | 'noLights' }
  | { type: ConnectionEventType; connectionId: string; connectionName: string }
  | { type: LightEventType; lightNames: string[] };

export type ConnectionEventType =
  'drivenByBridge' | 'retrying' | 'unreachable' | 'unauthorized' | 'recovered';

export type LightEventType =
  /** The lights have no colour support. */
  | 'twilightSkipped'
  /** The lights were on, so they join the curve when it reaches their brightness. */
  | 'alreadyOn'
  | 'notResponding'
  /** A bridge played the run while the phone, which these lights need, was off. */
  | 'notPlayed'
  /** A later run took the lights. */
  | 'takenOver'
  /** The user turned the lights on or changed them after the sunrise. */
  | 'autoOffOmitted'
  | 'switchedOff'
  | 'restored';

export type RunEvent = RunEventDetail & { timestamp: number };

export interface RunLog extends RunIdentity {
  id: string;
  /** Identifies the alarm or schedule occurrence. Null for intent and test runs. */
  occurrenceKey: string | null;
  /** The actual start, or the planned `runStart` of a run that did not start. */
  startedAt: number;
  /** Null while the run is open. */
  closedAt: number | null;
  state: RunState;
  reason: CancelReason | FailureReason | null;
  /** The technical cause of a failure, without secrets. */
  error: string | null;
  clashWinner: RunIdentity | null;
  /** Snapshots from the start of the run. Later edits do not change them. */
  profile: SunriseProfile;
  targetNames: string[];
  timeline: RunTimeline;
  events: RunEvent[];
}

export function getRunIdentity({ trigger, scheduleId, scheduleName, alarmAt }: RunIdentity): RunIdentity {
  return { trigger, scheduleId, scheduleName, alarmAt };
}
