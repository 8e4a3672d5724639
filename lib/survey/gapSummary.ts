// Condenses a survey's gaps: one line per question, or two sentences for the overview.
import { groupBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { formatCount } from '@/lib/text/phrases';
import type { Area } from './area';
import { listMissingSubjects, needsPhoto } from './gaps';
import type { Gap } from './gaps';

/** The same gap in every area that has it. */
export interface GapGroup extends Pick<Gap, 'id' | 'kind' | 'text' | 'position'> {
  areas: readonly Area[];
}

export function groupGaps(gaps: readonly Gap[]): GapGroup[] {
  const gapsByKey = groupBy(
    gaps,
    ({ kind, text, position }) => `${kind}:${position.questionId ?? text}`,
  );
  return Object.entries(gapsByKey).flatMap(([id, members]) => {
    if (!members[0]) return [];
    const { kind, text, position } = members[0];
    return { id, kind, text, position, areas: members.map(({ area }) => area) };
  });
}

function countMissingPhotos(area: Area): number {
  return listMissingSubjects(area).length + area.items.filter(needsPhoto).length;
}

/** Describes `gap` together with all the other `gaps` of its kind. */
function describeGap({ kind, area, item }: Gap, gaps: readonly Gap[]): string {
  const kindGaps = gaps.filter((gap) => gap.kind === kind);
  const areas = uniq(kindGaps.map((gap) => gap.area));
  const isSingleArea = areas.length === 1;
  const subject = isSingleArea ? area.name : `${area.name} and ${areas.length - 1} more`;
  const hasPhrase = `${subject} ${isSingleArea ? 'has' : 'have'}`;
  const needsPhrase = `${subject} ${isSingleArea ? 'needs' : 'need'}`;

  switch (kind) {
    case 'unvisited':
      if (!areas.some((member) => member.hasUnconfirmedCopy)) return `${hasPhrase} no answers yet.`;
      return isSingleArea ? `${subject} is copied, not confirmed.` : `${needsPhrase} a visit.`;
    case 'safety':
      return `${hasPhrase} ${formatCount(kindGaps.length, 'open safety question')}.`;
    case 'measurement':
      return kindGaps.length === 1 && item?.question.shortName
        ? `${hasPhrase} no ${item.question.shortName}.`
        : `${needsPhrase} ${formatCount(kindGaps.length, 'measurement')}.`;
    case 'photo':
      return `${needsPhrase} ${formatCount(sumBy(areas, countMissingPhotos), 'photo')}.`;
    case 'other':
      return `${hasPhrase} ${formatCount(kindGaps.length, 'open question')}.`;
    case 'phone':
      return 'A phone call can settle the rest.';
  }
}

const SUMMARY_SENTENCE_COUNT = 2;

/** Gives "Lobby has no ceiling height. Main hall needs 2 photos." */
export function summarizeGaps(gaps: readonly Gap[]): string {
  return uniqBy(gaps, (gap) => gap.kind)
    .slice(0, SUMMARY_SENTENCE_COUNT)
    .map((gap) => describeGap(gap, gaps))
    .join(' ');
}
