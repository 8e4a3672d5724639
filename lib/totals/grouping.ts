import { compareNaturally } from '@/lib/text/naturalOrder';

export interface Group<Item> {
  key: string;
  items: [Item, ...Item[]];
}

/** Groups in order of first occurrence. It uses a Map, because a key can be the user's own text. */
export function listGroups<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Group<Item>[] {
  const groupsByKey = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.items.push(item);
    else groupsByKey.set(key, { key, items: [item] });
  }
  return [...groupsByKey.values()];
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareNaturally(first.name, second.name));
}
