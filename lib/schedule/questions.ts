// Whatever a schedule leaves open becomes one question, which is answered for all of its rows.
import type { CableEnd, Heatshrink, EndKey } from '@/lib/cables/cable';
import type { LengthUnit } from '@/lib/units/length';
import { toTradeNameKey } from './entryNames';

/** In the order that they are asked. */
const QUESTION_KINDS = ['length', 'unit', 'number', 'cable', 'end', 'heatshrink'] as const;

export type QuestionKind = (typeof QUESTION_KINDS)[number];

export interface RowIdentity {
  line: number;
  /** The label, or else the first cell with text. */
  name: string;
}

export interface CellQuestion {
  /** Equal for all the cells that one answer settles. */
  id: string;
  kind: QuestionKind;
  /** As the schedule has it. Empty for a missing value. */
  text: string;
  endKey?: EndKey;
}

export interface Question extends Omit<CellQuestion, 'endKey'> {
  rows: RowIdentity[];
  /** For an `end` question, the ends at which its name occurs. */
  endKeys: EndKey[];
}

/** Each kind of question sets only its own fields. */
export interface Answer {
  /** The question's rows are not imported. */
  isLeftOut?: boolean;
  lengthText?: string;
  unit?: LengthUnit;
  /** Whether the mark in "1.000" starts decimals, as opposed to grouping thousands. */
  isDecimal?: boolean;
  cableSpecId?: string;
  endA?: CableEnd;
  endB?: CableEnd;
  /** The name means something else at each end, as "XLR" does on a mic lead. */
  isPerEnd?: boolean;
  heatshrink?: Heatshrink;
}

/** By question id. */
export type Answers = Readonly<Record<string, Answer | undefined>>;

/** Creates a question that is shared by every spelling of `text`. */
export function createNameQuestion(kind: QuestionKind, text: string): CellQuestion {
  return { id: `${kind}:${toTradeNameKey(text) || text}`, kind, text };
}

export function collectQuestions(
  rows: readonly (RowIdentity & { questions: readonly CellQuestion[] })[],
): Question[] {
  const questionsById = new Map<string, Question>();
  for (const row of rows) {
    for (const { id, kind, text, endKey } of row.questions) {
      const question = questionsById.get(id) ?? { id, kind, text, rows: [], endKeys: [] };
      if (question.rows.at(-1) !== row) question.rows.push(row);
      if (endKey && !question.endKeys.includes(endKey)) question.endKeys.push(endKey);
      questionsById.set(id, question);
    }
  }
  const questions = [...questionsById.values()];
  return QUESTION_KINDS.flatMap((kind) => questions.filter((question) => question.kind === kind));
}
