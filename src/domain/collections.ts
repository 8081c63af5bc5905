export interface Identified {
  id: string;
}

export function findById<Item extends Identified>(items: readonly Item[], id: string): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Throws if no item has `id`. */
export function getById<Item extends Identified>(items: readonly Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`No item with id=${id}`);
  return item;
}

/** Returns `items` with `item` in the position of the item with the same id, or appended. */
export function upsertById<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  return findById(items, item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
