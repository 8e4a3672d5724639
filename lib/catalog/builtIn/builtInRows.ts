/** Marks `entries` as built in, and numbers them in the order of their definition. */
export function toBuiltInRows<Entry extends { aliases?: string[] }>(
  entries: readonly Entry[],
): (Entry & { aliases: string[]; sortOrder: number; builtIn: boolean })[] {
  return entries.map((entry, sortOrder) => ({
    ...entry,
    aliases: entry.aliases ?? [],
    sortOrder,
    builtIn: true,
  }));
}
