import { formatLength, formatLengthInput, getSmallUnit, toMicrometres } from '@/lib/units/length';
import type { LengthUnit, ProjectUnit } from '@/lib/units/length';
import { formatNumber, formatNumberInput, parseNumber, rejectValue } from '@/lib/units/number';
import type { ParseResult } from '@/lib/units/number';
import { parseLength } from '@/lib/units/parseLength';
import { UNANSWERED } from './answers';
import type { AnswerValue } from './answers';
import type { Question } from './questions';
import { NO_VALUE_LABELS, YES_NO_LABELS } from './wording';

type LengthQuestion = Extract<Question, { kind: 'length' }>;
type NumberQuestion = Extract<Question, { kind: 'number' }>;

const MAX_LENGTH_IN_PROJECT_UNIT = 1000;
const MAX_NUMBER = 1_000_000;

/** The limit of a typed measurement or route, in micrometres. */
export function getMaxLength(projectUnit: ProjectUnit): number {
  return toMicrometres(MAX_LENGTH_IN_PROJECT_UNIT, projectUnit);
}

export function isMeasurement(question: Question): question is LengthQuestion | NumberQuestion {
  return question.kind === 'length' || question.kind === 'number';
}

export function getLengthUnit(question: LengthQuestion, projectUnit: ProjectUnit): LengthUnit {
  return question.unit === 'm' ? projectUnit : getSmallUnit(projectUnit);
}

function parseLengthAnswer(
  question: LengthQuestion,
  text: string,
  projectUnit: ProjectUnit,
): ParseResult {
  const result = parseLength(text, getLengthUnit(question, projectUnit));
  const maxLength = getMaxLength(projectUnit);
  if (!result.ok || result.value <= maxLength) return result;
  return rejectValue(`The length can be at most ${formatLength(maxLength, projectUnit)}.`);
}

function parseNumberAnswer(
  { unit = '', isInteger, isCustom }: NumberQuestion,
  text: string,
): ParseResult {
  const textWithoutUnit = text.trim().replace(new RegExp(`${unit}$`, 'i'), '');
  const result = parseNumber(textWithoutUnit, 'Type a number, such as 16.');
  if (!result.ok) return result;
  if (result.value < 0 && !isCustom) return rejectValue('Use 0 or more.');
  if (isInteger && !Number.isInteger(result.value)) return rejectValue('Use a whole number.');
  if (Math.abs(result.value) > MAX_NUMBER)
    return rejectValue(`Use at most ${formatNumber(MAX_NUMBER)}.`);
  return result;
}

/** Text that does not parse replaces the previous number, and is kept so that it can be corrected. */
export function parseTypedAnswer(
  question: Question,
  text: string,
  projectUnit: ProjectUnit,
): { answerValue: AnswerValue; error?: string } {
  if (text.trim() === '') return { answerValue: UNANSWERED };
  if (!isMeasurement(question))
    return { answerValue: { state: 'answered', yes: null, value: text } };

  const result =
    question.kind === 'length'
      ? parseLengthAnswer(question, text, projectUnit)
      : parseNumberAnswer(question, text);
  return result.ok
    ? { answerValue: { state: 'answered', yes: null, value: String(result.value) } }
    : { answerValue: { state: 'invalid', yes: null, value: text }, error: result.message };
}

/** Formats a typed answer for its text field. */
export function formatAnswerInput(
  question: Question,
  answer: AnswerValue | undefined,
  projectUnit: ProjectUnit,
): string {
  const value = answer?.value ?? '';
  if (answer?.state !== 'answered' || !isMeasurement(question)) return value;
  return question.kind === 'length'
    ? formatLengthInput(Number(value), getLengthUnit(question, projectUnit))
    : formatNumberInput(Number(value));
}

/** Returns the answer in words, or null when the question is unanswered. */
export function formatAnswer(
  question: Question,
  answer: AnswerValue | undefined,
  projectUnit: ProjectUnit,
): string | null {
  if (answer?.state === 'unknown' || answer?.state === 'na') return NO_VALUE_LABELS[answer.state];
  if (answer?.state !== 'answered') return null;
  const value = answer.value ?? '';
  switch (question.kind) {
    case 'yesno':
      return answer.yes ? YES_NO_LABELS.yes : YES_NO_LABELS.no;
    case 'choice':
      return question.choices[value] ?? null;
    case 'length':
      return formatLength(Number(value), getLengthUnit(question, projectUnit));
    case 'number':
      // A count's unit is already in the question, and "1 circuits" would read wrongly.
      return [formatNumber(Number(value)), !question.isInteger && question.unit]
        .filter(Boolean)
        .join(' ');
    case 'text':
      return value.trim();
  }
}
