import { mean } from 'simple-statistics';

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item> {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function countByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const item of items) adjustCount(counts, getKey(item), 1);
  return counts;
}

export function adjustCount<Key>(counts: Map<Key, number>, key: Key, delta: number): void {
  counts.set(key, (counts.get(key) ?? 0) + delta);
}

export function computeMean(values: number[]): number | null {
  return values.length === 0 ? null : mean(values);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Compares by UTF-16 code unit, so the order does not depend on the device's locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
