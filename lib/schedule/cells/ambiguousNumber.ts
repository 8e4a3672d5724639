// "1.000" and "1,000" each mean one in some countries and a thousand in others.
import { normalizeNumberText } from '@/lib/units/number';
import { acceptCell, toReading, UNANSWERED } from './reading';
import type { CellReading } from './reading';

const AMBIGUOUS_NUMBER = /^\+?([1-9]\d{0,2})([.,])(\d{3})(\D*)$/;
const SPACE_OR_APOSTROPHE_GROUP = /^([1-9]\d{0,2})[ '’](\d{3})(?![\d/])/;
const DECIMAL_NUMBER = /([.,])\d+\D*$/;

export interface NumberStyle {
  /** The marks that start decimals in the schedule's unambiguous numbers. */
  decimalMarks: ReadonlySet<string>;
  /** Spreadsheets separate cells with semicolons where the comma is the decimal mark. */
  hasSemicolons: boolean;
}

interface AmbiguousNumber {
  mark: string;
  decimalText: string;
  thousandsText: string;
}

export function parseAmbiguousNumber(text: string): AmbiguousNumber | null {
  const [, whole, mark, digits, suffix] = AMBIGUOUS_NUMBER.exec(normalizeNumberText(text)) ?? [];
  if (!mark) return null;
  return {
    mark,
    decimalText: `${Number(`${whole}.${digits}`)}${suffix}`,
    thousandsText: `${whole}${digits}${suffix}`,
  };
}

export function detectNumberStyle(numberTexts: readonly string[], delimiter: string): NumberStyle {
  const decimalMarks = new Set<string>();
  for (const text of new Set(numberTexts)) {
    const [, mark] = DECIMAL_NUMBER.exec(text) ?? [];
    if (mark && !parseAmbiguousNumber(text)) decimalMarks.add(mark);
  }
  return { decimalMarks, hasSemicolons: delimiter === ';' };
}

/** Rewrites `text` with one meaning. It asks unless the other numbers show the mark as decimal. */
export function readNumberText(text: string, { decimalMarks }: NumberStyle): CellReading<string> {
  const number = parseAmbiguousNumber(text);
  if (!number) {
    return toReading(
      acceptCell(normalizeNumberText(text).replace(SPACE_OR_APOSTROPHE_GROUP, '$1$2')),
    );
  }
  if (decimalMarks.size === 1 && decimalMarks.has(number.mark)) {
    return toReading(acceptCell(number.decimalText));
  }
  const id = `number:${number.mark}`;
  return {
    questions: [{ id, kind: 'number', text }],
    resolve(answers) {
      const isDecimal = answers[id]?.isDecimal;
      if (isDecimal === undefined) return UNANSWERED;
      return acceptCell(isDecimal ? number.decimalText : number.thousandsText);
    },
  };
}
