import { Mutex } from 'async-mutex';

const MAX_EVENTS_PER_INSTANT = 1000;

export type CancelEvent = () => void;

interface ClockEvent {
  timestamp: number;
  callback: () => void;
}

/** True time, which moves only when it is advanced. Events with equal timestamps run in insertion order. */
export class VirtualClock {
  private readonly events: ClockEvent[] = [];
  private readonly pendingOperations = new Set<Promise<unknown>>();
  private readonly advanceMutex = new Mutex();

  constructor(
    private currentTime: number,
    private readonly waitForMacrotask: () => Promise<unknown>,
  ) {}

  getCurrentTime = (): number => this.currentTime;

  /** An event whose `timestamp` has passed is due now. */
  scheduleEvent(timestamp: number, callback: () => void): CancelEvent {
    assertFiniteTimestamp(timestamp);
    const event = { timestamp: Math.max(timestamp, this.currentTime), callback };
    const previousIndex = this.events.findLastIndex((other) => other.timestamp <= event.timestamp);
    this.events.splice(previousIndex + 1, 0, event);
    return () => {
      const index = this.events.indexOf(event);
      if (index !== -1) this.events.splice(index, 1);
    };
  }

  /** Stops virtual time until `operation` settles. It is for I/O that takes more than microtasks. */
  async trackOperation<T>(operation: Promise<T>): Promise<T> {
    this.pendingOperations.add(operation);
    try {
      return await operation;
    } finally {
      this.pendingOperations.delete(operation);
    }
  }

  /** Runs every event up to and including `timestamp`. */
  advanceTo(timestamp: number): Promise<void> {
    return this.advanceMutex.runExclusive(() => this.moveTo(timestamp, { isInclusive: true }));
  }

  /** Like `advanceTo`, but the events at `timestamp` stay pending. */
  advanceToStartOf(timestamp: number): Promise<void> {
    return this.advanceMutex.runExclusive(() => this.moveTo(timestamp, { isInclusive: false }));
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceMutex.runExclusive(() =>
      this.moveTo(this.currentTime + durationMs, { isInclusive: true }),
    );
  }

  /** Advances only as far as `operation` needs, and rejects if that is more than `timeoutMs`. */
  advanceUntilSettled<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
    let isSettled = false;
    void Promise.allSettled([operation]).then(() => (isSettled = true));
    return this.advanceMutex.runExclusive(async () => {
      const deadline = this.currentTime + timeoutMs;
      await this.runEventsWhile((event) => !isSettled && event.timestamp <= deadline);
      if (!isSettled) throw new Error(`Operation did not settle in virtual time: timeoutMs=${timeoutMs}`);
      return operation;
    });
  }

  private async moveTo(timestamp: number, { isInclusive }: { isInclusive: boolean }): Promise<void> {
    assertFiniteTimestamp(timestamp);
    if (timestamp < this.currentTime) {
      throw new RangeError(
        `Cannot advance backwards: timestamp=${timestamp}, currentTime=${this.currentTime}`,
      );
    }
    await this.runEventsWhile((event) =>
      isInclusive ? event.timestamp <= timestamp : event.timestamp < timestamp,
    );
    this.currentTime = timestamp;
  }

  private async runEventsWhile(isDue: (event: ClockEvent) => boolean): Promise<void> {
    let sameInstantCount = 0;
    await this.settlePromises();
    for (let event = this.events[0]; event && isDue(event); event = this.events[0]) {
      sameInstantCount = event.timestamp === this.currentTime ? sameInstantCount + 1 : 0;
      if (sameInstantCount > MAX_EVENTS_PER_INSTANT) {
        throw new Error(`Events are rescheduled without delay: currentTime=${this.currentTime}`);
      }
      this.events.shift();
      this.currentTime = event.timestamp;
      event.callback();
      await this.settlePromises();
    }
  }

  /** The fakes use only microtasks, so one macrotask completes every chain that awaits no tracked operation. */
  private async settlePromises(): Promise<void> {
    await this.waitForMacrotask();
    while (this.pendingOperations.size > 0) {
      await Promise.allSettled(this.pendingOperations);
      await this.waitForMacrotask();
    }
  }
}

function assertFiniteTimestamp(timestamp: number): void {
  if (!Number.isFinite(timestamp)) throw new RangeError(`timestamp must be finite: timestamp=${timestamp}`);
}
