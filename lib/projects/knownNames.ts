import { uniqBy } from 'es-toolkit';
import type { RowSets } from '@/lib/db/tables';
import { toNameKey } from '@/lib/text/search';

/** The tables whose rows have a name that other sections refer to, in order of suggestion. */
export const NAMED_TABLES = ['gear', 'amps', 'switches', 'endpoints', 'rooms'] as const;

export type NamedTable = (typeof NAMED_TABLES)[number];

/** Drops blank names, and repeats that differ only in case, accents or spacing. */
export function listDistinctNames(names: readonly string[]): string[] {
  return uniqBy(names, toNameKey).filter((name) => name.trim() !== '');
}

/** Lists the names in the given tables, to offer in a `SuggestField`. */
export function listKnownNames(tables: Partial<RowSets<NamedTable>>): string[] {
  return listDistinctNames(
    NAMED_TABLES.flatMap((table) => tables[table]?.map((row) => row.name) ?? []),
  );
}
