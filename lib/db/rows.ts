interface Identified {
  id: string;
}

export function listIds(rows: readonly Identified[]): string[] {
  return rows.map((row) => row.id);
}

export function indexById<Item extends Identified>(rows: readonly Item[]): Map<string, Item> {
  return new Map(rows.map((row) => [row.id, row]));
}
