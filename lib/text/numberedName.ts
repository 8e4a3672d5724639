/** A name split around its last number: "MIC-07b" is "MIC-", 7 padded to 2 digits, and "b". */
export interface NumberedName {
  prefix: string;
  number: number;
  digitCount: number;
  suffix: string;
}

// A longer run of digits would exceed the range of exact integers.
const MAX_DIGIT_COUNT = 15;

export function parseNumberedName(name: string): NumberedName | null {
  const match = [...name.matchAll(/\d+/g)].at(-1);
  if (!match || match[0].length > MAX_DIGIT_COUNT) return null;
  const digits = match[0];
  return {
    prefix: name.slice(0, match.index),
    number: Number(digits),
    digitCount: digits.length,
    suffix: name.slice(match.index + digits.length),
  };
}

/** Formats `name` with `number` in the position of its own, keeping its leading zeros. */
export function formatNumberedName(
  { prefix, digitCount, suffix }: NumberedName,
  number: number,
): string {
  return `${prefix}${String(number).padStart(digitCount, '0')}${suffix}`;
}
