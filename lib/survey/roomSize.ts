import { fromMicrometres } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';
import { findItem } from './area';
import type { Area } from './area';

export const SIZE_QUESTION_IDS = [
  'mounting.room_length',
  'mounting.room_width',
  'mounting.ceiling_height',
];

/** Gives "60 × 40 × 21 ft", or "30 × 18 ft" without a height. It needs a length and a width. */
export function describeRoomSize(area: Area, unit: ProjectUnit): string | null {
  const [length, width, height] = SIZE_QUESTION_IDS.map((questionId) => {
    const answer = findItem(area, questionId)?.answer;
    return answer?.state === 'answered'
      ? formatNumber(fromMicrometres(Number(answer.value), unit), 2)
      : null;
  });
  return length && width ? `${[length, width, height].filter(Boolean).join(' × ')} ${unit}` : null;
}
