import type { Transaction } from '@/lib/db/repository';
import type { AreaAction } from './actions';
import { getAnswerKey } from './answers';
import { deleteClosures } from './writeAnswers';

/** Closes `action` in its own area only. A null `note` reopens it. */
export async function saveClosingNote(
  transaction: Transaction,
  projectId: string,
  { area, source }: AreaAction,
  note: string | null,
): Promise<void> {
  if (source.kind === 'custom') {
    await transaction.updateRows('customActions', [source.id], { closingNote: note });
    return;
  }
  const areaKey = { projectId, roomId: area.roomId };
  const closedAnswer = getAnswerKey(source.item.answer);
  await deleteClosures(transaction, areaKey, source.id);
  if (note === null || closedAnswer === null) return;
  await transaction.insertRows('actionClosures', [
    { ...areaKey, id: transaction.createId(), questionId: source.id, closedAnswer, note },
  ]);
}
