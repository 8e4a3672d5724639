import { sumBy } from 'es-toolkit';
import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import type { ProjectData } from '@/lib/db/tables';
import { formatCount } from '@/lib/text/phrases';
import type { Room } from './rooms';

const SURVEY_RECORD_TABLES = [
  'surveyAnswers',
  'sectionNotes',
  'actionClosures',
  'customActions',
] as const;

/** Names the records that refer to a room and outlive its survey: ["3 cables", "the rack"]. */
export function listRoomUses(data: ProjectData, roomId: string): string[] {
  const isInRoom = (row: { roomId: string | null }): boolean => row.roomId === roomId;
  const endsInRoom = (row: { fromRoomId: string | null; toRoomId: string | null }): boolean =>
    row.fromRoomId === roomId || row.toRoomId === roomId;
  const countsByNoun = {
    cable: sumBy(data.cableRuns.filter(endsInRoom), (run) => run.quantity),
    endpoint: data.endpoints.filter(isInRoom).length,
    photo: data.photos.filter(isInRoom).length,
    'measured route': data.measuredRoutes.filter(endsInRoom).length,
  };
  const uses = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return data.rackSettings.some(isInRoom) ? [...uses, 'the rack'] : uses;
}

export function describeRoomDeletion(
  room: Room,
  uses: readonly string[],
  hasOpenStop: boolean,
): string {
  const usage = `It is used by ${uses.join(', ')}.`;
  if (!room.surveyed) {
    return uses.length > 0
      ? `${usage} Nothing else is deleted, but they lose this place.`
      : 'Nothing uses it.';
  }
  const stopWarning = hasOpenStop ? ', including a stop-work item that is still open' : '';
  const loss = `Its survey answers, notes and actions are deleted${stopWarning}.`;
  return uses.length > 0 ? `${loss} ${usage} Those stay, so it remains as a place.` : loss;
}

/** A surveyed room that other records use only leaves the survey. Any other room is deleted. */
export async function deleteRoom(
  transaction: Transaction,
  room: Room,
  uses: readonly string[],
): Promise<void> {
  if (!room.surveyed || uses.length === 0) {
    await transaction.deleteRows('rooms', [room.id]);
    return;
  }
  for (const table of SURVEY_RECORD_TABLES) {
    await transaction.deleteRows(
      table,
      listIds(await transaction.listRows(table, { roomId: room.id })),
    );
  }
  await transaction.updateRows('rooms', [room.id], { surveyed: false, copyConfirmed: true });
}
