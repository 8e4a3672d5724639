export type ParseResult = { ok: true; value: number } | { ok: false; message: string };

export const acceptValue = (value: number): ParseResult => ({ ok: true, value });
export const rejectValue = (message: string): ParseResult => ({ ok: false, message });

const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(?:,\d{3})+\.\d+$/;
const DOT_GROUPED = /^[1-9]\d{0,2}(?:\.\d{3})+,\d+$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;

/** Rewrites fraction glyphs, typographic dashes, full-width digits and odd spaces as ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseFraction(text: string): number | null {
  const [, whole, numerator, denominator] = FRACTION.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  // "11/2" is far more likely a mistyped "1 1/2" than 5.5, so only proper fractions are read.
  return fraction < 1 ? Number(whole ?? 0) + fraction : null;
}

export function rejectAmbiguousNumber(text: string): ParseResult {
  const asThousands = text.replace(/[.,]/, '');
  const asDecimal = Number(text.replace(',', '.'));
  return rejectValue(`${text} can be read two ways. Type ${asThousands} or ${asDecimal}.`);
}

/** Parses normalized text as an unsigned decimal (point or comma), fraction or mixed number. */
export function parseMagnitude(text: string, invalidMessage: string): ParseResult {
  if (AMBIGUOUS_COMMA.test(text)) return rejectAmbiguousNumber(text);
  if (DECIMAL.test(text)) return acceptValue(Number(text.replace(',', '.')));
  if (COMMA_GROUPED.test(text)) return acceptValue(Number(text.replace(/,/g, '')));
  if (DOT_GROUPED.test(text)) return acceptValue(Number(text.replace(/\./g, '').replace(',', '.')));
  const fraction = parseFraction(text);
  return fraction === null ? rejectValue(invalidMessage) : acceptValue(fraction);
}

/** Parses a signed number as people type it. */
export function parseNumber(
  text: string,
  invalidMessage = 'Type a number, such as 2.5.',
): ParseResult {
  const normalized = normalizeNumberText(text);
  const result = parseMagnitude(normalized.replace(/^[-+] ?/, ''), invalidMessage);
  const isNegative = normalized.startsWith('-');
  return result.ok && isNegative && result.value > 0 ? acceptValue(-result.value) : result;
}

/** Formats a number for a text field: no digit grouping, no trailing zeros, empty for null. */
export function formatNumberInput(value: number | null | undefined, maxDecimals = 3): string {
  if (value === null || value === undefined) return '';
  const scale = 10 ** maxDecimals;
  // toPrecision drops the binary error that would round 6.35 down to 6.3.
  return String(Math.round(Number((value * scale).toPrecision(15))) / scale);
}

export function formatNumber(value: number, maxDecimals = 3): string {
  const [whole = '', decimals] = formatNumberInput(value, maxDecimals).split('.');
  const grouped = whole.replace(/\B(?=(?:\d{3})+$)/g, ',');
  return decimals ? `${grouped}.${decimals}` : grouped;
}
