import { wasChangedByUser } from '@/domain/autoOff';
import type { OpenRun, RunConnection } from '@/domain/openRun';
import { getRunEnd, getRunPhase, MAX_OVERDUE_MS, START_TOLERANCE_MS } from '@/domain/timeline';

import type { EngineState } from '../engineState';
import { closeConnection } from './attemptResults';
import { addLightEvent, addRunEventOnce } from './runEvents';
import { closeRun, hasOutcome } from './runLifecycle';

type IsAttemptRunning = (run: OpenRun, connection: RunConnection) => boolean;

function updatePhase(run: OpenRun, now: number): void {
  if (run.cancelledAt !== null) return;
  const { sunriseStart, sunriseEnd } = run.timeline;
  const reachedAt = Math.min(now, getRunEnd(run.timeline));
  if (reachedAt >= sunriseStart) addRunEventOnce(run, { type: 'sunriseStarted' }, sunriseStart);
  if (reachedAt >= sunriseEnd) addRunEventOnce(run, { type: 'sunriseEnded' }, sunriseEnd);
  if (!hasOutcome(run)) run.state = getRunPhase(run.timeline, now);
}

/** A bridge's auto-off schedule cannot omit a light. */
function updateAutoOffDriver(run: OpenRun, connection: RunConnection): void {
  if (connection.autoOffDriver === 'phone' || run.timeline.autoOffAt === null) return;
  const omitsLight = run.lights.some(
    (light) => light.parentId === connection.id && (light.status === 'takenOver' || wasChangedByUser(light)),
  );
  if (omitsLight) connection.autoOffDriver = 'phone';
}

/** After `runEnd`, a step is still sent if it is on time, a retry, or the first of the sunrise. */
function hasPendingStep(run: OpenRun, connection: RunConnection, now: number): boolean {
  if (connection.nextAttemptAt === null || run.cancelledAt !== null || run.timeline.autoOffAt !== null)
    return false;
  const isFirstStep =
    connection.lastAttemptAt === null || connection.lastAttemptAt < run.timeline.sunriseStart;
  return now <= getRunEnd(run.timeline) + START_TOLERANCE_MS || connection.failureCount > 0 || isFirstStep;
}

function endConnection(run: OpenRun, connection: RunConnection, isOverdue: boolean, now: number): void {
  const hasFinalStage =
    run.trigger === 'test' || (run.timeline.autoOffAt !== null && connection.autoOffDriver === 'phone');
  if (isOverdue) {
    if (hasFinalStage) addRunEventOnce(run, { type: 'finalCommandOverdue' }, now);
    closeConnection(connection);
    return;
  }
  if (connection.stage === 'final' || hasPendingStep(run, connection, now)) return;
  if (!hasFinalStage) {
    closeConnection(connection);
    return;
  }
  connection.stage = 'final';
  connection.nextAttemptAt = now;
}

/** Moves each open run to its phase at `now`, and closes it once its end has passed and no request is pending. */
export function advanceRuns(draft: EngineState, now: number, isAttemptRunning: IsAttemptRunning): void {
  for (const run of draft.openRuns) {
    updatePhase(run, now);
    for (const connection of run.connections) updateAutoOffDriver(run, connection);
    if (run.cancelledAt === null && now < getRunEnd(run.timeline)) continue;

    const isOverdue = now > (run.cancelledAt ?? getRunEnd(run.timeline)) + MAX_OVERDUE_MS;
    for (const connection of run.connections) {
      if (connection.stage !== 'closed' && !isAttemptRunning(run, connection)) {
        endConnection(run, connection, isOverdue, now);
      }
    }
    if (run.connections.every(({ stage }) => stage === 'closed')) {
      const omittedLights = run.lights.filter(
        (light) => light.status !== 'takenOver' && wasChangedByUser(light),
      );
      addLightEvent(run, 'autoOffOmitted', omittedLights, now);
      closeRun(draft, run, now);
    }
  }
}
