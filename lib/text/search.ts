import { deburr } from 'es-toolkit';

/** Removes case and accents. SQLite's `lower()` folds ASCII only, so matching happens here. */
export function foldText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Returns a key that is equal for names that differ only in case, accents or spacing. */
export function toNameKey(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

/** Like `createSearchMatcher`, for a long list that folds each row's text once and keeps it. */
export function createFoldedMatcher(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(/\s+/);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

/** Returns a predicate that is true when each word of `query` occurs in one of the fields. */
export function createSearchMatcher(
  query: string,
): (...fields: (string | null | undefined)[]) => boolean {
  if (query.trim() === '') return () => true;
  const matchesFoldedText = createFoldedMatcher(query);
  return (...fields) => matchesFoldedText(foldText(fields.join(' ')));
}
