import { uniq } from 'es-toolkit';
import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import { loadProjectTables } from '@/lib/db/snapshots';
import { indexAnswers, isAnswered, isApplicable } from './answers';
import type { Answer } from './answers';
import { buildArea, SURVEY_TABLES } from './area';
import type { Area } from './area';

export function listCopyableAnswers({ items }: Area): Answer[] {
  return items.flatMap(({ question, answer }) =>
    answer && isAnswered(answer) && !question.isNeverCopied ? answer : [],
  );
}

/** Fills the unanswered questions of each target room. Notes and photos are not copied. */
export async function copyRoomAnswers(
  transaction: Transaction,
  projectId: string,
  sourceRoom: Pick<Area, 'id' | 'name'>,
  targetRoomIds: readonly string[],
): Promise<void> {
  const tables = await loadProjectTables(transaction, projectId, SURVEY_TABLES);
  const sourceAnswers = listCopyableAnswers(buildArea(tables, sourceRoom));

  const copies = targetRoomIds.flatMap((roomId) => {
    const targetAnswers = indexAnswers(tables.surveyAnswers, roomId);
    return sourceAnswers.flatMap((answer) => {
      const target = targetAnswers.get(answer.questionId);
      if (target && target.state !== 'unanswered') return [];
      return {
        ...answer,
        id: target?.id ?? transaction.createId(),
        roomId,
        text: target?.text ?? null,
        copied: true,
      };
    });
  });

  await transaction.saveRows('surveyAnswers', copies);
  await transaction.updateRows('rooms', uniq(copies.map((copy) => copy.roomId)), {
    copyConfirmed: false,
  });
}

/** A hidden follow-up could not be checked, so it stays marked as copied. */
export async function confirmRoom(transaction: Transaction, roomId: string): Promise<void> {
  const answers = await transaction.listRows('surveyAnswers', { roomId });
  const answersByQuestionId = indexAnswers(answers, roomId);
  const copies = answers.filter(
    ({ copied, questionId }) => copied && isApplicable(questionId, answersByQuestionId),
  );
  await transaction.updateRows('surveyAnswers', listIds(copies), { copied: false });
  await transaction.updateRows('rooms', [roomId], { copyConfirmed: true });
}
