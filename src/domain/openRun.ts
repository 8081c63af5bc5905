import type { Light, LightReading, LightState } from './light';
import type { RunLog } from './runLog';

export type RunLightStatus =
  /** Must be read before its first command. */
  | 'unread'
  /** Receives its first command without a read. */
  | 'assumedOff'
  /** Was on before the run, and is read at every step until the curve reaches its brightness. */
  | 'alreadyOn'
  /** Its connection accepted the first command but reported the light as unreachable. */
  | 'unconfirmed'
  | 'active'
  /** Belongs to a later run. */
  | 'takenOver';

export interface RunLight extends Light {
  status: RunLightStatus;
  /** The last reading before the light became `active`. A test restores it. */
  initialReading: LightReading | null;
  /** The last state that the light accepted, and the end of its transition. */
  lastStep: { state: LightState; endsAt: number } | null;
  /** What the reads after `sunriseEnd` showed. */
  wasReadOff: boolean;
  wasTurnedOn: boolean;
  differsFromLastStep: boolean;
}

export interface RunConnection {
  id: string;
  name: string;
  /** Exported bridge schedules play the run, so the phone sends no steps. */
  drivenByBridge: boolean;
  /** The phone takes auto-off over from the bridge as soon as it must omit a light. */
  autoOffDriver: 'phone' | 'bridge';
  /** `final` sends auto-off, or the restore after a test. */
  stage: 'steps' | 'final' | 'closed';
  /** Null if the stage needs no further attempt. */
  nextAttemptAt: number | null;
  lastAttemptAt: number | null;
  /** The last read while awaiting auto-off. */
  lastPollAt: number | null;
  /** Consecutive failed attempts. */
  failureCount: number;
  retriesExhausted: boolean;
}

/** The stored progress that lets a run resume after process death. */
export interface RunProgress {
  stepIntervalMs: number;
  /** True after the alarm was removed while holding: the run keeps its auto-off but wins no clash. */
  lightsReleased: boolean;
  /** When a test was cancelled. It stays open until its lights are restored. */
  cancelledAt: number | null;
  lights: RunLight[];
  connections: RunConnection[];
}

/** A run that has started and not yet closed. */
export interface OpenRun extends RunLog, RunProgress {}

/** Returns the lights of `connectionId` that the run still controls. */
export function listControlledLights(run: OpenRun, connectionId: string): RunLight[] {
  return run.lights.filter((light) => light.parentId === connectionId && light.status !== 'takenOver');
}

export function splitOpenRun(run: OpenRun): { log: RunLog; progress: RunProgress } {
  const { stepIntervalMs, lightsReleased, cancelledAt, lights, connections, ...log } = run;
  return { log, progress: { stepIntervalMs, lightsReleased, cancelledAt, lights, connections } };
}
