import { type Connection, getConnectionName } from '@/domain/connection';
import type { LightTarget } from '@/domain/light';

const KIND_RANKS: Record<LightTarget['kind'], number> = { room: 0, group: 1, light: 2 };
const NAME_COLLATOR = new Intl.Collator('en-GB', { numeric: true });

/** Returns rooms, then groups, then lights, each by name. */
function sortTargets(targets: readonly LightTarget[]): LightTarget[] {
  return [...targets].sort(
    (first, second) =>
      KIND_RANKS[first.kind] - KIND_RANKS[second.kind] || NAME_COLLATOR.compare(first.name, second.name),
  );
}

export interface TargetSection {
  key: string;
  title: string;
  /** Null for the section of missing targets. */
  connection: Connection | null;
  data: LightTarget[];
}

/** Returns a section for the chosen targets that are missing, if any, and then one for each connection. */
export function createTargetSections(
  connections: readonly Connection[],
  targets: readonly LightTarget[],
  isChosen: (target: LightTarget) => boolean,
): TargetSection[] {
  const sortedTargets = sortTargets(targets);
  const missingTargets = sortedTargets.filter((target) => target.missing && isChosen(target));
  const sections = connections.map((connection) => ({
    key: connection.id,
    title: getConnectionName(connection),
    connection,
    data: sortedTargets.filter((target) => target.parentId === connection.id && !target.missing),
  }));
  return missingTargets.length === 0
    ? sections
    : [{ key: 'missing', title: 'Missing', connection: null, data: missingTargets }, ...sections];
}
