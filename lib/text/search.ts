import { deburr } from 'es-toolkit';

/** Removes case and accents. SQLite's `lower()` folds ASCII only, so matching happens here. */
export function foldText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Returns a key that is equal for names that differ only in case, accents or spacing. */
export function toNameKey(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

/** Returns a predicate that is true when each word of `query` occurs in one of the fields. */
export function createSearchMatcher(
  query: string,
): (...fields: (string | null | undefined)[]) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...fields) => {
    const text = foldText(fields.join(' '));
    return words.every((word) => text.includes(word));
  };
}
