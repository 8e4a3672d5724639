import { xor } from 'es-toolkit';
import { joinAreaNames } from '@/lib/survey/actions';
import { formatAnswer } from '@/lib/survey/answerText';
import type { Area, SurveyItem } from '@/lib/survey/area';
import type { Survey } from '@/lib/survey/survey';
import { NOT_CHECKED_TEXT } from '@/lib/survey/wording';
import type { ProjectUnit } from '@/lib/units/length';

const MAX_LISTED_ROOM_COUNT = 3;

export interface PrintContext {
  survey: Survey;
  unit: ProjectUnit;
  /** Keyed by photo id. */
  photoNumbers: ReadonlyMap<string, number>;
}

export function describeAnswer(item: SurveyItem | undefined, unit: ProjectUnit): string {
  return (item && formatAnswer(item.question, item.answer, unit)) ?? NOT_CHECKED_TEXT;
}

/** Names the areas of `entries`, or gives "All 12 surveyed rooms" in place of a long, complete list. */
export function describeAreas({ rooms }: Survey, entries: readonly { area: Area }[]): string {
  const areas = entries.map(({ area }) => area);
  return rooms.length > MAX_LISTED_ROOM_COUNT && xor(rooms, areas).length === 0
    ? `All ${rooms.length} surveyed rooms`
    : joinAreaNames(entries);
}
