import { FIELD_LABELS } from '../fields';
import type { ScheduleField } from '../fields';
import type { Answers, CellQuestion } from '../questions';
import { quoteText } from '../wording';

interface CellFailure {
  ok: false;
  /** Why the row is left out. */
  message: string;
}

export type CellResult<Value> = { ok: true; value: Value } | CellFailure;

/** A parsed cell, whose value may depend on the answers to its questions. */
export interface CellReading<Value> {
  questions: readonly CellQuestion[];
  resolve(answers: Answers): CellResult<Value>;
}

export const UNANSWERED: CellFailure = { ok: false, message: 'Its question has no answer yet.' };

export function acceptCell<Value>(value: Value): CellResult<Value> {
  return { ok: true, value };
}

export function rejectCell(field: ScheduleField, text: string, advice: string): CellFailure {
  return { ok: false, message: `${FIELD_LABELS[field]} is ${quoteText(text)}. ${advice}` };
}

/** Wraps the result of a cell that needs no question. */
export function toReading<Value>(result: CellResult<Value>): CellReading<Value> {
  return { questions: [], resolve: () => result };
}
