import type { EngineContext } from '../engineContext';
import type { StateChange } from '../engineState';

/** Stores a user's edit and acts on it. Rejects, with nothing changed, if it cannot be stored. */
export function applyEdit(context: EngineContext, change: StateChange): Promise<void> {
  return context.store.commitEdit(change).finally(context.reconcileRuns);
}

/** Acts on a command even if it cannot be stored yet: Stop must work on a full disk. */
export async function applyRunCommand(context: EngineContext, change: StateChange): Promise<void> {
  await context.store.commitProgress(change);
  await context.reconcileRuns();
}
