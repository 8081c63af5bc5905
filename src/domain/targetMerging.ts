import { dequal } from 'dequal';

import type { AppData } from './appData';
import type { Connection } from './connection';
import type { LightTarget, RemoteTarget } from './light';

type TargetData = Pick<AppData, 'targets' | 'follow' | 'schedules'>;
type TargetParent = Pick<Connection, 'id' | 'source'>;

function isSameTarget(target: LightTarget, remote: RemoteTarget, parent: TargetParent): boolean {
  if (target.source !== parent.source || target.kind !== remote.kind || target.remoteId !== remote.remoteId) {
    return false;
  }
  // LIFX ids are global, so an account that is added again finds the targets of the removed one.
  if (parent.source === 'lifx') return target.parentId === parent.id || target.missing;
  if (target.parentId !== parent.id) return false;
  // A bridge reuses the id of a deleted light or group.
  if (target.hardwareId !== null && remote.hardwareId !== null)
    return target.hardwareId === remote.hardwareId;
  return !target.missing || target.name === remote.name;
}

/**
 * Returns all targets, with those of `parent` replaced by `remoteTargets`. A known target keeps its id and selection.
 * One that is gone is marked `missing` while a selection refers to it, so that it works again if it returns.
 */
export function mergeTargets(
  { targets, follow, schedules }: TargetData,
  parent: TargetParent,
  remoteTargets: readonly RemoteTarget[],
  createId: () => string,
): LightTarget[] {
  const referencedIds = new Set([follow, ...schedules].flatMap(({ targetIds }) => targetIds));
  const ownership = { source: parent.source, parentId: parent.id, missing: false };
  let unmatchedTargets = remoteTargets;

  const knownTargets = targets.flatMap((target) => {
    const remote = unmatchedTargets.find((candidate) => isSameTarget(target, candidate, parent));
    unmatchedTargets = unmatchedTargets.filter((candidate) => candidate !== remote);
    const updated = remote
      ? { ...target, ...remote, ...ownership }
      : { ...target, missing: target.missing || target.parentId === parent.id };
    if (updated.missing && !updated.selected && !referencedIds.has(target.id)) return [];
    return dequal(updated, target) ? target : updated;
  });
  const newTargets = unmatchedTargets.map((remote) => ({
    ...remote,
    ...ownership,
    id: createId(),
    selected: false,
  }));
  return [...knownTargets, ...newTargets];
}
