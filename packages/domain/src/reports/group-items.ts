export type Group<Item> = [Item, ...Item[]];

/** Returns the groups of items with equal keys, in the order of their first items. */
export function groupItems<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Group<Item>[] {
  const groups = new Map<unknown, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
