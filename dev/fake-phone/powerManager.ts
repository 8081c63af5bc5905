import type { Timer } from '@/platform/time';
import type { WakeLock } from '@/platform/wakeUps';

import type { CancelEvent, VirtualClock } from './virtualClock';

/** Decides whether the CPU is awake, and holds back the app's timers while it is not. */
export class PowerManager implements Timer, WakeLock {
  /** A renewal continues the period. `endAt` is Infinity while the lock is held. */
  readonly wakeLockPeriods: { startAt: number; endAt: number }[] = [];
  private wakeLock: { acquiredAt: number; cancelTimeout: CancelEvent } | null = null;
  private releasedWakeLockMs = 0;
  private readonly wakeSources = new Set<symbol>();
  private readonly overdueTimers = new Set<() => void>();

  constructor(private readonly clock: VirtualClock) {}

  get isWakeLockHeld(): boolean {
    return this.wakeLock !== null;
  }

  /** Returns the total time for which the app has held its wake lock. */
  getWakeLockMs(): number {
    const heldMs = this.wakeLock ? this.clock.getCurrentTime() - this.wakeLock.acquiredAt : 0;
    return this.releasedWakeLockMs + heldMs;
  }

  resetWakeLockMs(): void {
    this.releasedWakeLockMs -= this.getWakeLockMs();
  }

  acquireLock = (timeoutMs: number): void => {
    const renewedPeriod = this.isWakeLockHeld ? this.wakeLockPeriods.at(-1) : undefined;
    this.releaseLock();
    const acquiredAt = this.clock.getCurrentTime();
    if (renewedPeriod) renewedPeriod.endAt = Infinity;
    else this.wakeLockPeriods.push({ startAt: acquiredAt, endAt: Infinity });
    const cancelTimeout = this.clock.scheduleEvent(acquiredAt + timeoutMs, this.releaseLock);
    this.wakeLock = { acquiredAt, cancelTimeout };
    this.resumeOverdueTimers();
  };

  releaseLock = (): void => {
    const period = this.wakeLockPeriods.at(-1);
    if (period && this.isWakeLockHeld) period.endAt = this.clock.getCurrentTime();
    this.releasedWakeLockMs = this.getWakeLockMs();
    this.wakeLock?.cancelTimeout();
    this.wakeLock = null;
  };

  /** Keeps the CPU awake on behalf of the system, until the returned function is called. */
  addWakeSource(): () => void {
    const source = Symbol();
    this.wakeSources.add(source);
    this.resumeOverdueTimers();
    return () => this.wakeSources.delete(source);
  }

  releaseAllLocks(): void {
    this.releaseLock();
    this.wakeSources.clear();
  }

  startTimer = (delayMs: number, callback: () => void): CancelEvent => {
    const fireIfAwake = (): void => {
      if (this.isWakeLockHeld || this.wakeSources.size > 0) callback();
      else this.overdueTimers.add(resumeTimer);
    };
    const resumeTimer = (): void => {
      cancelEvent = this.clock.scheduleEvent(this.clock.getCurrentTime(), fireIfAwake);
    };
    let cancelEvent = this.clock.scheduleEvent(this.clock.getCurrentTime() + delayMs, fireIfAwake);
    return () => {
      cancelEvent();
      this.overdueTimers.delete(resumeTimer);
    };
  };

  private resumeOverdueTimers(): void {
    for (const resumeTimer of this.overdueTimers) resumeTimer();
    this.overdueTimers.clear();
  }
}
