import { toMicrometres } from '@/lib/units/length';
import type { SmallUnit } from '@/lib/units/length';
import { normalizeNumberText } from '@/lib/units/number';

export interface HeatshrinkSize {
  /** As stored in `hsSize` and printed: "3/16 in", "4.8 mm", "6/2 mm". */
  name: string;
  /** The name without its unit. */
  shortName: string;
  unit: SmallUnit;
  /** The bore before shrinking, in micrometres. */
  bore: number;
  /** The bore shrinks to `bore / ratio`. */
  ratio: number;
}

const INCH_BORES: [string, number][] = [
  ['3/64', 3 / 64],
  ['1/16', 1 / 16],
  ['3/32', 3 / 32],
  ['1/8', 1 / 8],
  ['3/16', 3 / 16],
  ['1/4', 1 / 4],
  ['3/8', 3 / 8],
  ['1/2', 1 / 2],
  ['3/4', 3 / 4],
  ['1', 1],
  ['1½', 1.5],
  ['2', 2],
];
const METRIC_2_TO_1_BORES = [1.2, 1.6, 2.4, 3.2, 4.8, 6.4, 9.5, 12.7, 19.1, 25.4, 38.1, 50.8];
const METRIC_3_TO_1_BORES = [1.5, 3, 6, 9, 12, 18, 24];

function defineSize(
  shortName: string,
  unit: SmallUnit,
  bore: number,
  ratio: number,
): HeatshrinkSize {
  return { name: `${shortName} ${unit}`, shortName, unit, bore: toMicrometres(bore, unit), ratio };
}

export const HEATSHRINK_SIZES: readonly HeatshrinkSize[] = [
  ...INCH_BORES.map(([shortName, bore]) => defineSize(shortName, 'in', bore, 2)),
  ...METRIC_2_TO_1_BORES.map((bore) => defineSize(String(bore), 'mm', bore, 2)),
  // Named by the bores before and after shrinking: "6/2" is not a fraction.
  ...METRIC_3_TO_1_BORES.map((bore) => defineSize(`${bore}/${bore / 3}`, 'mm', bore, 3)),
];

const SIZES_BY_SPELLING = new Map(
  HEATSHRINK_SIZES.flatMap((size) => {
    // A bare "1" or "2" could be either unit.
    const spellings = /^\d+$/.test(size.shortName) ? [size.name] : [size.name, size.shortName];
    return spellings.map((spelling) => [normalizeNumberText(spelling), size] as const);
  }),
);

/** Finds a listed size from any usual spelling, such as `3/16"` or "4,8mm". A custom size has none. */
export function findHeatshrinkSize(text: string | null): HeatshrinkSize | undefined {
  if (text === null) return undefined;
  return (
    SIZES_BY_SPELLING.get(text) ??
    SIZES_BY_SPELLING.get(
      normalizeNumberText(text)
        .toLowerCase()
        .replace(/,/g, '.')
        .replace(/^1-1\//, '1 1/')
        .replace(/ ?(?:["”]|in(?:ch)?)$/, ' in')
        .replace(/ ?mm$/, ' mm'),
    )
  );
}

/** Returns the value to store as `hsSize`, so that one size is totalled once however it was typed. */
export function normalizeHeatshrinkSize(text: string): string {
  return findHeatshrinkSize(text)?.name ?? text.trim();
}

const USUAL_SHORT_NAMES: Record<SmallUnit, string[]> = {
  in: ['1/8', '3/16', '1/4', '3/8', '1/2', '3/4'],
  mm: ['3/1', '6/2', '9/3', '12/4', '18/6'],
};

/** Returns the sizes that fit over most audio-visual cables. */
export function listUsualSizes(unit: SmallUnit): HeatshrinkSize[] {
  return HEATSHRINK_SIZES.filter(({ shortName }) => USUAL_SHORT_NAMES[unit].includes(shortName));
}
