import type { AlarmFollow } from './alarmFollow';
import type { LightTarget } from './light';

export function getSelectedTargetIds(targets: readonly LightTarget[]): string[] {
  return targets.filter((target) => target.selected).map((target) => target.id);
}

export function getFollowTargetIds(follow: AlarmFollow, targets: readonly LightTarget[]): string[] {
  return follow.targetIds.length > 0 ? follow.targetIds : getSelectedTargetIds(targets);
}

/** Returns the targets in `targetIds` that still exist on their connection. */
export function findTargets(targetIds: readonly string[], targets: readonly LightTarget[]): LightTarget[] {
  const ids = new Set(targetIds);
  return targets.filter((target) => ids.has(target.id) && !target.missing);
}

export function canShowSunrise({ missing, lightType }: LightTarget): boolean {
  return !missing && lightType !== 'onOff';
}

function containsLight(target: LightTarget, light: LightTarget): boolean {
  return (
    target === light ||
    (target.parentId === light.parentId && target.memberRemoteIds.includes(light.remoteId))
  );
}

/** Returns each physical light of `targetIds` that can show a sunrise, once. */
export function expandTargets(targetIds: readonly string[], targets: readonly LightTarget[]): LightTarget[] {
  const chosenTargets = findTargets(targetIds, targets);
  return targets.filter(
    (light) =>
      light.kind === 'light' &&
      canShowSunrise(light) &&
      chosenTargets.some((target) => containsLight(target, light)),
  );
}
