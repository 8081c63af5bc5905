import { useCallback } from 'react';

import type { RunLog } from '@/domain/runLog';
import { useEngine } from '@/hooks/useEngine';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';
import { type Query, useQuery } from '@/hooks/useQuery';

/** Returns the runs, newest first. They load again when a run closes or gains an event, but not at every step. */
export function useRunHistory(): Query<RunLog[]> {
  const engine = useEngine();
  const revision = useFocusedEngineStatus(({ historyRevision, openRuns }) => [
    historyRevision,
    ...openRuns.flatMap((run) => [run.state, run.events.length]),
  ]);
  const listRuns = useCallback(() => engine.listRuns(), [engine]);
  return useQuery('listRuns', listRuns, revision);
}
