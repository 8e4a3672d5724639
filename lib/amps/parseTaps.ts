import { round } from 'es-toolkit';
import { acceptValue, normalizeNumberText, parseMagnitude } from '@/lib/units/number';
import type { ParseResult } from '@/lib/units/number';

const INVALID_MESSAGE = 'Type watts, such as 90, or a sum, such as 8 x 7.5 + 30.';

/** Parses a total in watts, or a sum of products such as "8 x 7.5 W + 30". */
export function parseTaps(text: string): ParseResult {
  let totalWatts = 0;
  for (const term of normalizeNumberText(text).split('+')) {
    let termWatts = 1;
    for (const factor of term.split(/[x×*]/i)) {
      const result = parseMagnitude(factor.trim().replace(/ ?w(atts?)?$/i, ''), INVALID_MESSAGE);
      if (!result.ok) return result;
      termWatts *= result.value;
    }
    totalWatts += termWatts;
  }
  return acceptValue(round(totalWatts, 3));
}
