import { getNextPollAt } from '@/domain/autoOff';
import type { OpenRun, RunConnection } from '@/domain/openRun';

import type { EngineContext } from '../engineContext';
import { RunAttempt } from './runAttempt';

export function getAttemptKey(run: OpenRun, connection: RunConnection): string {
  return `attempt:${run.id}:${connection.id}`;
}

/** Queues each attempt or poll that is due on its connection. */
export function startDueAttempts(context: EngineContext, now: number): void {
  for (const run of context.store.state.openRuns) {
    for (const connection of run.connections) {
      const isAttemptDue = (connection.nextAttemptAt ?? Infinity) <= now;
      const isPollDue = (getNextPollAt(run, connection) ?? Infinity) <= now;
      if (!isAttemptDue && !isPollDue) continue;

      context.tasks.startTask(getAttemptKey(run, connection), () =>
        context.connectionPool.runQueued(connection.id, 'lights', () => {
          const attempt = new RunAttempt(context, run.id, connection);
          return isAttemptDue ? attempt.sendDueCommands() : attempt.pollLights();
        }),
      );
    }
  }
}
