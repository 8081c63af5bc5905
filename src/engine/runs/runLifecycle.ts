import { removeById } from '@/domain/collections';
import { splitOpenRun, type OpenRun } from '@/domain/openRun';
import type { CancelReason, FailureReason, RunLog } from '@/domain/runLog';

import { createFailureAlert } from '../alerts';
import type { AutomationEvent, EngineState } from '../engineState';
import { addRunEvent } from './runEvents';

/** The first outcome is final, although the run may stay open. */
export function hasOutcome(run: RunLog): boolean {
  return run.reason !== null;
}

export function queueAutomationEvent(draft: EngineState, type: AutomationEvent['type'], run: RunLog): void {
  const { trigger, state, reason, alarmAt } = run;
  draft.outbox.events.push({ type, trigger, state, reason, alarmAt });
}

export function markCancelled(run: RunLog, reason: CancelReason, now: number): void {
  addRunEvent(run, { type: 'cancelled', reason }, now);
  if (hasOutcome(run)) return;
  run.state = 'cancelled';
  run.reason = reason;
}

/** The run's timeline continues. */
export function markFailed(
  draft: EngineState,
  run: RunLog,
  reason: FailureReason,
  connectionName?: string,
): void {
  if (run.state !== 'cancelled') draft.outbox.alerts.push(createFailureAlert(run.id, reason, connectionName));
  if (hasOutcome(run)) return;
  run.state = 'failed';
  run.reason = reason;
}

export function addToHistory(draft: EngineState, run: RunLog, now: number): void {
  const closedRun: RunLog = { ...run, closedAt: now, state: hasOutcome(run) ? run.state : 'done' };
  draft.closedRuns.push(closedRun);
  if (closedRun.state === 'failed') draft.lastFailedRun = closedRun;
  if (closedRun.state === 'done' && closedRun.startedAt >= (draft.lastFailedRun?.closedAt ?? Infinity)) {
    draft.lastFailedRun = null;
  }
}

export function closeRun(draft: EngineState, run: OpenRun, now: number): void {
  if (!hasOutcome(run)) run.state = 'done';
  draft.openRuns = removeById(draft.openRuns, run.id);
  addToHistory(draft, splitOpenRun(run).log, now);
  queueAutomationEvent(draft, 'ended', run);
}

/** Leaves the lights as they are, except that a test stays open to restore them. */
export function cancelRun(draft: EngineState, run: OpenRun, reason: CancelReason, now: number): void {
  if (run.cancelledAt !== null) return;
  markCancelled(run, reason, now);
  if (run.trigger === 'test') run.cancelledAt = now;
  else closeRun(draft, run, now);
}

/** Records the restart of the process in each run that still had steps to send. */
export function logResumedRuns(draft: EngineState, now: number): void {
  for (const run of draft.openRuns) {
    const hasSteps = run.connections.some(
      ({ stage, nextAttemptAt }) => stage === 'steps' && nextAttemptAt !== null,
    );
    if (hasSteps) addRunEvent(run, { type: 'resumed' }, now);
  }
}
