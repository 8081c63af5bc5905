import type { Timer } from '@/platform/time';

import type { CancelEvent } from './virtualClock';

/** A storage or network call. */
export interface IoCall {
  kind: 'database' | 'secretStore' | 'keyValueStore' | 'network';
  /** The SQL text, the method and key, or the method and URL. */
  description: string;
  isWrite: boolean;
}

/** May kill the process, or throw to make the call reject. In the `before` phase, either prevents the effect. */
export type IoInterceptor = (call: IoCall, phase: 'before' | 'after') => void;

/** The lifetime of one process. Every call from the app to the phone passes through one of its guards. */
export class AppProcess {
  isAlive = true;

  constructor(
    private readonly timer: Timer,
    private readonly interceptIo: IoInterceptor,
  ) {}

  /** The returned function does nothing once the process is dead. */
  guardSync<Args extends unknown[]>(effect: (...args: Args) => unknown): (...args: Args) => void {
    return (...args) => {
      if (this.isAlive) effect(...args);
    };
  }

  /** The returned function does nothing, and its pending calls never settle, once the process is dead. */
  guardAsync<Args extends unknown[], Result>(
    effect: (...args: Args) => Result | Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    const applyEffect = async (args: Args): Promise<Result> => effect(...args);
    return (...args) =>
      new Promise((resolve, reject) => {
        if (this.isAlive) applyEffect(args).then(this.guardSync(resolve), this.guardSync(reject));
      });
  }

  /** Like `guardAsync`, and reports `call` to the interceptor before and after a successful `effect`. */
  performIo<Result>(call: IoCall, effect: () => Result | Promise<Result>): Promise<Result> {
    return this.guardAsync(async () => {
      this.interceptIo(call, 'before');
      const result = await this.guardAsync(effect)();
      this.interceptIo(call, 'after');
      return result;
    })();
  }

  startTimer = (delayMs: number, callback: () => void): CancelEvent =>
    this.timer.startTimer(delayMs, this.guardSync(callback));

  waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.startTimer(delayMs, resolve));
  }
}
