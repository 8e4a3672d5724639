import { formatCount } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';
import { FIELD_LABELS } from './fields';
import type { ColumnConflict } from './layout';
import type { CellQuestion, Question, QuestionKind } from './questions';

const MAX_SHOWN_LENGTH = 60;
const MAX_LISTED_COUNT = 3;

export function truncateText(text: string): string {
  return text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}

/** Formats "A1, A2" or "A1, A2, A3 and 12 more". */
export function formatShortList(names: readonly string[]): string {
  const text = names.slice(0, MAX_LISTED_COUNT).map(truncateText).join(', ');
  const remainingCount = names.length - MAX_LISTED_COUNT;
  return remainingCount > 0 ? `${text} and ${formatNumber(remainingCount)} more` : text;
}

export function describeColumnConflict({ field, usedName, unusedName }: ColumnConflict): string {
  return `Two columns could give the ${field}. Only ${quoteText(usedName)} is read, not ${quoteText(unusedName)}.`;
}

export function describeListedLabels(labelCount: number): string {
  return `${formatCount(labelCount, 'label is', 'labels are')} already in the list`;
}

export function describeQuestionRows({ rows }: Question): string {
  return `For ${formatShortList(rows.map(({ name }) => name))}`;
}

function describeMissingValue({ kind, endKey }: Pick<CellQuestion, 'kind' | 'endKey'>): string {
  return `No ${endKey ? FIELD_LABELS[endKey] : kind} is given`;
}

const QUESTION_OPENINGS: Record<QuestionKind, string> = {
  length: 'How long is',
  unit: 'In which unit is the length',
  number: 'Which number is',
  cable: 'Which cable is',
  end: 'Which end is',
  heatshrink: 'Which heatshrink is',
};

export function describeQuestion({ kind, text, endKeys }: Question): string {
  return text === ''
    ? describeMissingValue({ kind, endKey: endKeys[0] })
    : `${QUESTION_OPENINGS[kind]} ${quoteText(text)}?`;
}

export function describeLeftOut(question: CellQuestion): string {
  return question.text === ''
    ? `${describeMissingValue(question)}, and you left it out.`
    : `You left out the rows with ${quoteText(question.text)}.`;
}
