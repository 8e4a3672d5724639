// One shared collator: `localeCompare` creates one per call, which stalls a sort on Android.
const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders "A2" before "A10". */
export function compareNaturally(first: string, second: string): number {
  return collator.compare(first, second);
}
