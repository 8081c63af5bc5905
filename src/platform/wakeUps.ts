/** A partial wake lock that is not reference counted. */
export interface WakeLock {
  /** Takes the lock, or restarts its timeout if it is held. */
  acquireLock(timeoutMs: number): void;
  /** Does nothing if the lock is not held. */
  releaseLock(): void;
}

/** `deadline` and `watchdog` fire in Doze. Doze may defer `poll`, which therefore uses none of the Doze quota. */
export type ExactAlarmKind = 'deadline' | 'watchdog' | 'poll';

/**
 * An alarm starts the process if necessary and calls `Engine.reconcileRuns`, and keeps the CPU awake until that
 * call settles. Alarms survive process death, but not a reboot.
 */
export interface ExactAlarmScheduler {
  /** Replaces the pending alarm of the same `kind`. */
  scheduleExactAlarm(kind: ExactAlarmKind, timestamp: number): void;
  cancelExactAlarm(kind: ExactAlarmKind): void;
}
