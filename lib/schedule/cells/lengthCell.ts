import { range } from 'es-toolkit';
import { MAX_CABLE_LENGTH } from '@/lib/cables/limits';
import { parseLengthField } from '@/lib/forms/fields';
import { fromMicrometres, toMicrometres } from '@/lib/units/length';
import type { LengthUnit, ProjectUnit } from '@/lib/units/length';
import { parseNumber } from '@/lib/units/number';
import type { ParseResult } from '@/lib/units/number';
import { parseLength } from '@/lib/units/parseLength';
import type { CellQuestion } from '../questions';
import { parseAmbiguousNumber, readNumberText } from './ambiguousNumber';
import type { NumberStyle } from './ambiguousNumber';
import { acceptCell, rejectCell, toReading, UNANSWERED } from './reading';
import type { CellReading } from './reading';

/** Six decimals of a metre, the largest unit, are one micrometre. */
const MAX_DECIMAL_COUNT = 6;
const MISSING_LENGTH_QUESTION: CellQuestion = { id: 'length', kind: 'length', text: '' };

interface LengthContext {
  /** The unit that the heading or the row states for a bare number. */
  statedUnit: LengthUnit | undefined;
  /** The cell of a separate unit column. Each unknown unit has a question of its own. */
  unitText: string;
  projectUnit: ProjectUnit;
  numberStyle: NumberStyle;
}

export function hasOwnUnit(text: string): boolean {
  return parseLength(text, 'm').ok && !parseNumber(text).ok;
}

/** Parses the length that the user types for the rows that have none. */
export function parseGivenLength(text: string | undefined, unit: ProjectUnit): ParseResult {
  return parseLengthField(text ?? '', { unit, maxLength: MAX_CABLE_LENGTH[unit] });
}

/** Applies the storage limit, so that a 400 m cable still imports into a project in feet. */
function parseStoredLength(text: string, unit: LengthUnit): ParseResult {
  return parseLengthField(text, { unit, maxLength: MAX_CABLE_LENGTH.m });
}

/** "3.048 m" needs no question where nothing suggests decimal commas: no cable is 3,048 m long. */
function isPlainDecimal(text: string, { statedUnit, numberStyle }: LengthContext): boolean {
  const number = parseAmbiguousNumber(text);
  if (number?.mark !== '.' || numberStyle.decimalMarks.has(',')) return false;
  // A spreadsheet formats a bare number for its region, but leaves text as it was typed.
  if (numberStyle.hasSemicolons && !hasOwnUnit(text)) return false;
  return !parseStoredLength(number.thousandsText, statedUnit ?? 'mm').ok;
}

export function readLengthCell(text: string, context: LengthContext): CellReading<number> {
  const { statedUnit, unitText, projectUnit, numberStyle } = context;
  if (text === '') {
    return {
      questions: [MISSING_LENGTH_QUESTION],
      resolve: (answers) =>
        parseGivenLength(answers[MISSING_LENGTH_QUESTION.id]?.lengthText, projectUnit),
    };
  }
  const numberReading = isPlainDecimal(text, context)
    ? toReading(acceptCell(text))
    : readNumberText(text, numberStyle);
  const unambiguousText = numberReading.resolve({});
  const bareNumber = parseNumber(
    unambiguousText.ok ? unambiguousText.value : text.replace(/[.,]/, ''),
  );
  const needsUnit = !statedUnit && bareNumber.ok && bareNumber.value > 0;
  const unitQuestion: CellQuestion = {
    id: `unit:${unitText.toLowerCase()}`,
    kind: 'unit',
    text: `${text} ${unitText}`.trim(),
  };

  return {
    questions: needsUnit ? [...numberReading.questions, unitQuestion] : numberReading.questions,
    resolve(answers) {
      const numberText = numberReading.resolve(answers);
      const unit = needsUnit ? answers[unitQuestion.id]?.unit : (statedUnit ?? projectUnit);
      if (!numberText.ok || !unit) return UNANSWERED;
      const length = parseStoredLength(numberText.value, unit);
      return length.ok ? length : rejectCell('length', text, length.message);
    },
  };
}

/** Formats the shortest bare number that reads back as exactly `length` micrometres. */
export function formatExactLength(length: number, unit: LengthUnit): string {
  const value = fromMicrometres(length, unit);
  const decimalCount = range(MAX_DECIMAL_COUNT).find(
    (count) => toMicrometres(Number(value.toFixed(count)), unit) === length,
  );
  const text = value.toFixed(decimalCount ?? MAX_DECIMAL_COUNT);
  return parseAmbiguousNumber(text) ? `${text}0` : text;
}
