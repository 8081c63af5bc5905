import { useEffect } from 'react';

import { expandTargets, getFollowTargetIds } from '@/domain/targetExpansion';
import type { Engine, EngineStatus } from '@/engine/engine';

import { useDependencies } from './useDependencies';
import { useEngine } from './useEngine';

function hasLightFault({ connections, follow, schedules, targets }: EngineStatus): boolean {
  const usedTargetIds = [
    ...getFollowTargetIds(follow, targets),
    ...schedules.flatMap((schedule) => (schedule.enabled ? schedule.targetIds : [])),
  ];
  return (
    connections.some((connection) => connection.status !== 'ok') ||
    expandTargets(usedTargetIds, targets).some((light) => !light.reachable)
  );
}

async function refreshStatus(engine: Engine): Promise<void> {
  await engine.refreshPermissions();
  if (hasLightFault(engine.statusStore.getState())) await engine.refreshLights();
}

/** Reads what the user may have changed outside the app. The engine outlives the activity, so a mount counts too. */
export function useRefreshOnResume(): void {
  const engine = useEngine();
  const { appVisibility } = useDependencies();
  useEffect(() => {
    function handleVisibilityChange(isVisible: boolean): void {
      if (isVisible) refreshStatus(engine).catch((error: unknown) => engine.logError('refreshStatus', error));
    }
    handleVisibilityChange(true);
    return appVisibility.addVisibilityListener(handleVisibilityChange);
  }, [appVisibility, engine]);
}
