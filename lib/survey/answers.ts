import type { Row } from '@/lib/db/tables';
import { fromMicrometres } from '@/lib/units/length';
import { QUESTIONS_BY_ID } from './questions';
import type { Concern, Question } from './questions';

export type Answer = Row<'surveyAnswers'>;
export type AnswerValue = Pick<Answer, 'state' | 'yes' | 'value'>;
export type AnswersByQuestionId = ReadonlyMap<string, Answer>;

export const UNANSWERED: AnswerValue = { state: 'unanswered', yes: null, value: null };

/** Returns `yes`, `no`, `unknown`, `na` or the stored value. Null means unanswered. */
export function getAnswerKey(answer: AnswerValue | undefined): string | null {
  if (answer?.state === 'unknown' || answer?.state === 'na') return answer.state;
  if (answer?.state !== 'answered') return null;
  if (answer.yes === null) return answer.value;
  return answer.yes ? 'yes' : 'no';
}

/** The inverse of `getAnswerKey`, for an answer that is selected rather than typed. */
export function toSelectedValue(question: Question, key: string | null): AnswerValue {
  if (key === null) return UNANSWERED;
  if (key === 'unknown' || key === 'na') return { ...UNANSWERED, state: key };
  if (question.kind === 'yesno') return { state: 'answered', yes: key === 'yes', value: null };
  return { state: 'answered', yes: null, value: key };
}

/** Unknown and N/A count as answered. */
export function isAnswered(answer: AnswerValue | undefined): boolean {
  return getAnswerKey(answer) !== null;
}

/** Indexes the answers of one room, or of the site when `roomId` is null. */
export function indexAnswers(
  answers: readonly Answer[],
  roomId: string | null,
): AnswersByQuestionId {
  const roomAnswers = answers.filter((answer) => answer.roomId === roomId);
  return new Map(roomAnswers.map((answer) => [answer.questionId, answer]));
}

/** False for a follow-up that the answer to its parent, or to any ancestor, hides. */
export function isApplicable(questionId: string, answers: AnswersByQuestionId): boolean {
  const condition = QUESTIONS_BY_ID.get(questionId)?.showIf;
  if (!condition) return true;
  const parentKey = getAnswerKey(answers.get(condition.questionId));
  return (
    condition.is.some((key) => key === parentKey) && isApplicable(condition.questionId, answers)
  );
}

export function findRaisedConcern(
  question: Question,
  answer: AnswerValue | undefined,
): Concern | undefined {
  const { concern } = question;
  const key = getAnswerKey(answer);
  if (!concern || key === null) return undefined;
  if (concern.is) return concern.is.includes(key) ? concern : undefined;
  if (answer?.state !== 'answered') return undefined;

  const { above = Infinity, below = -Infinity } = concern;
  const amount =
    question.kind === 'length' ? fromMicrometres(Number(key), question.unit) : Number(key);
  return amount > above || amount < below ? concern : undefined;
}

/** Each method gives null for an answer that is missing, hidden, unknown or N/A. */
interface AnswerReader {
  getKey(questionId: string): string | null;
  /** A length is in micrometres. */
  getNumber(questionId: string): number | null;
  getNote(questionId: string): string | null;
}

/** The way for other features to use answers, so that a hidden one is never used. */
export function createAnswerReader(
  answers: readonly Answer[],
  roomId: string | null,
): AnswerReader {
  const roomAnswers = indexAnswers(answers, roomId);

  function findUsableAnswer(questionId: string): Answer | undefined {
    const answer = roomAnswers.get(questionId);
    return answer?.state === 'answered' && isApplicable(questionId, roomAnswers)
      ? answer
      : undefined;
  }

  return {
    getKey: (questionId) => getAnswerKey(findUsableAnswer(questionId)),
    getNote: (questionId) => findUsableAnswer(questionId)?.text?.trim() || null,
    getNumber(questionId) {
      const answer = findUsableAnswer(questionId);
      return answer ? Number(answer.value) : null;
    },
  };
}
