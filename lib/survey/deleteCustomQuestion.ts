import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';

/** Deletes the question and its answers. Its photos stay in Photos. */
export async function deleteCustomQuestion(
  transaction: Transaction,
  questionId: string,
): Promise<void> {
  const answers = await transaction.listRows('surveyAnswers', { questionId });
  const photos = await transaction.listRows('photos', { questionId });
  await transaction.deleteRows('surveyAnswers', listIds(answers));
  await transaction.updateRows('photos', listIds(photos), { questionId: null });
  await transaction.deleteRows('customQuestions', [questionId]);
}
