import type { LightTarget } from '@/domain/light';

const KIND_RANKS: Record<LightTarget['kind'], number> = { room: 0, group: 1, light: 2 };
const NAME_COLLATOR = new Intl.Collator('en-GB', { numeric: true });

/** Returns rooms, then groups, then lights, each by name. */
export function sortTargets(targets: readonly LightTarget[]): LightTarget[] {
  return [...targets].sort(
    (first, second) =>
      KIND_RANKS[first.kind] - KIND_RANKS[second.kind] || NAME_COLLATOR.compare(first.name, second.name),
  );
}
