import { getConnectionName } from '@/domain/connection';
import type { UpcomingRun } from '@/domain/plannedRun';

import { createReadinessAlert } from '../alerts';
import type { EngineContext } from '../engineContext';
import type { EngineState } from '../engineState';
import { refreshConnections } from './refreshConnections';

function listUnreachableNames(state: EngineState, runs: UpcomingRun[]): string[] {
  const lightIds = new Set(runs.flatMap((run) => run.lights.map((light) => light.id)));
  return state.connections.flatMap((connection) => {
    const lights = state.targets.filter(
      (target) => target.parentId === connection.id && lightIds.has(target.id),
    );
    if (lights.length > 0 && connection.status !== 'ok') return getConnectionName(connection);
    return lights.filter((light) => !light.reachable || light.missing).map((light) => light.name);
  });
}

/** Reads the lights of `runs`, and reports the connections and lights that do not answer. */
export async function checkReadiness(
  context: EngineContext,
  runs: UpcomingRun[],
  upcomingRuns: UpcomingRun[],
): Promise<void> {
  await refreshConnections(
    context,
    new Set(runs.flatMap((run) => run.lights.map((light) => light.parentId))),
  );

  const unreachableNames = listUnreachableNames(context.store.state, runs);
  await context.store.commitProgress((draft) => {
    const checkedKeys = new Set([...draft.checkedOccurrenceKeys, ...runs.map((run) => run.occurrenceKey)]);
    draft.checkedOccurrenceKeys = upcomingRuns
      .map((run) => run.occurrenceKey)
      .filter((key) => checkedKeys.has(key));
    if (unreachableNames.length > 0) draft.outbox.alerts.push(createReadinessAlert(unreachableNames));
  });
  if (unreachableNames.length === 0) await context.dependencies.notifier.cancelAlert('readiness');
}
