import { useEngineStatus } from './useEngineStatus';

/** Returns the number of physical lights that the connection reports. */
export function useLightCount(connectionId: string): number {
  return useEngineStatus(
    ({ targets }) =>
      targets.filter(
        ({ parentId, kind, missing }) => parentId === connectionId && kind === 'light' && !missing,
      ).length,
  );
}
