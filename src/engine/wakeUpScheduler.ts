import { getNextPollAt } from '@/domain/autoOff';
import { MINUTE_MS, SECOND_MS } from '@/domain/localTime';
import type { OpenRun } from '@/domain/openRun';
import { getRunEnd } from '@/domain/timeline';
import type { EngineDependencies } from '@/platform/dependencies';
import type { ExactAlarmKind } from '@/platform/wakeUps';

import type { EngineContext } from './engineContext';

const WATCHDOG_DELAY_MS = MINUTE_MS;
/** Every reconcile restarts the timeout, and the watchdog causes one each minute. */
const WAKE_LOCK_TIMEOUT_MS = 3 * MINUTE_MS;
/** Exceeds the longest wait for a step, retry or rate limit. A longer one means that the clock was set back. */
const MAX_ATTEMPT_WAIT_MS = 90 * SECOND_MS;
/** Android delays an exact alarm that is nearer than this. */
const MIN_ALARM_DELAY_MS = 5 * SECOND_MS;

/** Restarts the engine in a minute, unless a reconcile completes first and finds no work in progress. */
export function armWatchdog({ exactAlarms, clock }: EngineDependencies): void {
  exactAlarms.scheduleExactAlarm('watchdog', clock.getCurrentTime() + WATCHDOG_DELAY_MS);
}

/** Returns the earliest timestamp after `now`, or Infinity. */
function findNextTime(timestamps: (number | null)[], now: number): number {
  return Math.min(
    ...timestamps.map((timestamp) => (timestamp !== null && timestamp > now ? timestamp : Infinity)),
  );
}

function listAttemptTimes(run: OpenRun): (number | null)[] {
  return run.connections.map((connection) => connection.nextAttemptAt);
}

/** A late read or phase change has no effect on the lights, so Doze may defer it. */
function listPollTimes(run: OpenRun): (number | null)[] {
  const { sunriseStart, sunriseEnd } = run.timeline;
  return [sunriseStart, sunriseEnd, ...run.connections.map((connection) => getNextPollAt(run, connection))];
}

/** Holds the wake lock while steps or requests are in progress, and otherwise relies on exact alarms. */
export class WakeUpScheduler {
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly context: EngineContext) {}

  /** `deadlines` are the instants, besides those of the open runs, that need a reconcile. */
  scheduleWakeUps(deadlines: (number | null)[], now: number): void {
    const { dependencies, store, tasks } = this.context;
    const { openRuns } = store.state;
    const attemptAt = findNextTime(openRuns.flatMap(listAttemptTimes), now);
    const isAttemptNear = attemptAt - now <= MAX_ATTEMPT_WAIT_MS;
    const runEnds = openRuns.map((run) => getRunEnd(run.timeline));
    const deadlineAt = findNextTime([...deadlines, ...runEnds, isAttemptNear ? null : attemptAt], now);
    const pollAt = findNextTime(openRuns.flatMap(listPollTimes), now);
    const needsWakeLock = tasks.hasRunningTasks() || isAttemptNear || deadlineAt - now < MIN_ALARM_DELAY_MS;

    this.setAlarm('deadline', deadlineAt);
    this.setAlarm('poll', pollAt < deadlineAt && !needsWakeLock ? pollAt : Infinity);
    if (needsWakeLock || store.hasUnsavedChanges()) armWatchdog(dependencies);
    else dependencies.exactAlarms.cancelExactAlarm('watchdog');
    this.setTimer(Math.min(attemptAt, deadlineAt, pollAt));

    if (needsWakeLock) dependencies.wakeLock.acquireLock(WAKE_LOCK_TIMEOUT_MS);
    else dependencies.wakeLock.releaseLock();
  }

  private setAlarm(kind: ExactAlarmKind, timestamp: number): void {
    const { exactAlarms } = this.context.dependencies;
    if (timestamp === Infinity) exactAlarms.cancelExactAlarm(kind);
    else exactAlarms.scheduleExactAlarm(kind, timestamp);
  }

  private setTimer(timestamp: number): void {
    const { timer, clock } = this.context.dependencies;
    this.cancelTimer?.();
    this.cancelTimer = null;
    if (timestamp === Infinity) return;
    const delayMs = Math.max(timestamp - clock.getCurrentTime(), 0);
    this.cancelTimer = timer.startTimer(delayMs, () => void this.context.reconcileRuns());
  }
}
