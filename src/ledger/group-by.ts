export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Like `Map.groupBy`, with groups typed as non-empty. Order is preserved. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}

/** The groups of `groupBy`, without their keys. */
export function listGroups<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): NonEmptyArray<Item>[] {
  return [...groupBy(items, getKey).values()];
}
