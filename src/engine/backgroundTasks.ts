import type { Logger } from './logger';

/** Network work that runs outside the state lock. The engine holds its wake lock while any task is running. */
export class BackgroundTasks {
  private readonly runningKeys = new Set<string>();

  constructor(
    private readonly logger: Logger,
    private readonly onTaskSettled: () => void,
  ) {}

  /** Does nothing if a task with `key` is running. */
  startTask(key: string, work: () => Promise<void>): void {
    if (this.runningKeys.has(key)) return;
    this.runningKeys.add(key);
    void work()
      .catch((error: unknown) => this.logger.logError(`Task ${key}`, error))
      .then(() => {
        this.runningKeys.delete(key);
        this.onTaskSettled();
      });
  }

  isRunning(key: string): boolean {
    return this.runningKeys.has(key);
  }

  hasRunningTasks(): boolean {
    return this.runningKeys.size > 0;
  }
}
