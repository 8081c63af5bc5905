import { SECOND_MS } from '@/domain/localTime';
import type { EngineDependencies } from '@/platform/dependencies';

const MAX_COMMANDS_PER_SECOND = 10;

/** Limits a bridge's light commands with a sliding window of one second. */
export class CommandRateLimiter {
  private sendTimes: number[] = [];

  constructor(private readonly dependencies: Pick<EngineDependencies, 'clock' | 'timer'>) {}

  /** Resolves when one more command may be sent, and counts that command. */
  async acquirePermit(): Promise<void> {
    const { clock, timer } = this.dependencies;
    const now = clock.getCurrentTime();
    // A send time is in the future after the phone's clock was set back.
    this.sendTimes = this.sendTimes.filter((sentAt) => sentAt > now - SECOND_MS && sentAt <= now);
    if (this.sendTimes.length < MAX_COMMANDS_PER_SECOND) {
      this.sendTimes.push(now);
      return;
    }
    const delayMs = Math.min(...this.sendTimes) + SECOND_MS - now;
    await new Promise<void>((resolve) => timer.startTimer(delayMs, resolve));
    await this.acquirePermit();
  }
}
