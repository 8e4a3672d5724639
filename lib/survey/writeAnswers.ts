import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import type { ProjectUnit } from '@/lib/units/length';
import { getAnswerKey, UNANSWERED } from './answers';
import type { Answer, AnswerValue } from './answers';
import { formatAnswer } from './answerText';
import type { Question, Section } from './questions';

/** A room of a project, or its site when `roomId` is null. */
interface AreaKey {
  projectId: string;
  roomId: string | null;
}

/** Returns the stored answer, or a blank one that is not stored yet. */
async function loadAnswer(
  transaction: Transaction,
  areaKey: AreaKey,
  question: Question,
): Promise<Answer> {
  const answerKey = { ...areaKey, questionId: question.id };
  const [storedAnswer] = await transaction.listRows('surveyAnswers', answerKey);
  return (
    storedAnswer ?? {
      ...answerKey,
      ...UNANSWERED,
      id: transaction.createId(),
      section: question.section,
      question: question.text,
      formattedValue: null,
      text: null,
      copied: false,
    }
  );
}

export async function deleteClosures(
  transaction: Transaction,
  areaKey: AreaKey,
  questionId: string,
): Promise<void> {
  const closures = await transaction.listRows('actionClosures', { ...areaKey, questionId });
  if (closures.length > 0) await transaction.deleteRows('actionClosures', listIds(closures));
}

/** A changed answer reopens its action in this area, and is no longer a copy. */
export async function saveAnswer(
  transaction: Transaction,
  areaKey: AreaKey,
  question: Question,
  answerValue: AnswerValue,
  projectUnit: ProjectUnit,
): Promise<void> {
  const answer = await loadAnswer(transaction, areaKey, question);
  const formattedValue = formatAnswer(question, answerValue, projectUnit);
  await transaction.saveRows('surveyAnswers', [
    { ...answer, ...answerValue, question: question.text, formattedValue, copied: false },
  ]);
  if (question.concern && getAnswerKey(answer) !== getAnswerKey(answerValue)) {
    await deleteClosures(transaction, areaKey, question.id);
  }
}

export async function saveAnswerNote(
  transaction: Transaction,
  areaKey: AreaKey,
  question: Question,
  text: string,
): Promise<void> {
  const answer = await loadAnswer(transaction, areaKey, question);
  await transaction.saveRows('surveyAnswers', [{ ...answer, text: text || null }]);
}

export async function saveSectionNote(
  transaction: Transaction,
  areaKey: AreaKey,
  section: Section,
  text: string,
): Promise<void> {
  const [note] = await transaction.listRows('sectionNotes', { ...areaKey, section });
  await transaction.saveRows('sectionNotes', [
    { ...areaKey, id: note?.id ?? transaction.createId(), section, text },
  ]);
}
