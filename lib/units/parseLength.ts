import { toMicrometres } from './length';
import type { LengthUnit } from './length';
import {
  acceptValue,
  normalizeNumberText,
  parseMagnitude,
  rejectAmbiguousNumber,
  rejectValue,
} from './number';
import type { ParseResult } from './number';

const MAX_TEXT_LENGTH = 40;

const EXAMPLES: Record<LengthUnit, string> = {
  ft: `10, 12.5 or 12'6"`,
  in: '1, 3/4 or 1 1/2',
  m: '3, 2.5 or 350cm',
  cm: '30 or 2.5',
  mm: '25 or 12.5',
};

/** Inches come first, because two apostrophes are an inch mark. */
const UNIT_SPELLINGS: [RegExp, LengthUnit][] = [
  [/["“”″]|['‘’′]{2}|inch(?:es)?|ins?\b\.?/g, 'in'],
  [/['‘’′]|f(?:ee|oo)t|ft\b\.?/g, 'ft'],
  [/millimet(?:re|er)s?/g, 'mm'],
  [/centimet(?:re|er)s?/g, 'cm'],
  [/met(?:re|er)s?|mtrs?/g, 'm'],
];

const FEET_AND_INCHES = /^(\d+) ?ft ?-? ?([^a-z]+?) ?(?:in)?$/;
// "3m5" is refused: it could be 3.05 m or 3.5 m.
const METRES_AND_CENTIMETRES = /^(\d+) ?m ?(?:(\d{2})|(\d{1,2}) ?cm)$/;
// In millimetres, "1.500" is as likely to mean 1500 as 1.5.
const DOT_GROUPED_THOUSANDS = /^[1-9]\.\d\d0$/;
const SINGLE_UNIT = /^([^a-z]+?) ?(ft|in|mm|cm|m)?$/;

function normalizeLengthText(text: string): string {
  return UNIT_SPELLINGS.reduce(
    (normalized, [spelling, unit]) => normalized.replace(spelling, unit),
    normalizeNumberText(text).toLowerCase(),
  );
}

/** Parses a typed length into micrometres. A bare number is in `defaultUnit`. */
export function parseLength(text: string, defaultUnit: LengthUnit): ParseResult {
  const invalidMessage = `Type a length such as ${EXAMPLES[defaultUnit]}.`;
  if (text.trim().length > MAX_TEXT_LENGTH) return rejectValue(invalidMessage);
  const normalized = normalizeLengthText(text);

  const [, feet, inchesText] = FEET_AND_INCHES.exec(normalized) ?? [];
  if (inchesText) {
    const inches = parseMagnitude(inchesText, invalidMessage);
    if (!inches.ok || inches.value >= 12) return rejectValue(invalidMessage);
    return acceptValue(toMicrometres(Number(feet) * 12 + inches.value, 'in'));
  }

  const [, metres, bareCentimetres, centimetres] = METRES_AND_CENTIMETRES.exec(normalized) ?? [];
  if (metres) {
    return acceptValue(
      toMicrometres(Number(metres) * 100 + Number(bareCentimetres ?? centimetres), 'cm'),
    );
  }

  const [, magnitudeText = '', unit = defaultUnit] = SINGLE_UNIT.exec(normalized) ?? [];
  if (unit === 'mm' && DOT_GROUPED_THOUSANDS.test(magnitudeText))
    return rejectAmbiguousNumber(magnitudeText);
  const magnitude = parseMagnitude(magnitudeText, invalidMessage);
  return magnitude.ok ? acceptValue(toMicrometres(magnitude.value, unit as LengthUnit)) : magnitude;
}
