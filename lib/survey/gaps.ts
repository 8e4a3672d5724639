// What is still missing from a survey, for "Before you leave" and the report's first page.
import { sortBy } from 'es-toolkit';
import { PHOTO_SUBJECTS, SUBJECT_LABELS } from '@/lib/photos/photo';
import type { PhotoSubject } from '@/lib/photos/photo';
import { isMeasurement } from './answerText';
import { countProgress, isBlank } from './area';
import type { Area, SurveyItem } from './area';
import { getQuestionPosition, START_POSITION } from './pages';
import type { Position } from './pages';
import { QUESTIONS } from './questions';
import type { Survey } from './survey';
import { COPIED_TEXT } from './wording';

/** In the order in which they are listed. */
export const GAP_TITLES = {
  unvisited: 'Not visited',
  safety: 'Open safety questions',
  measurement: 'Missing measurements',
  photo: 'Missing photos',
  other: 'Other open questions',
  phone: 'A phone call can settle these',
};

export type GapKind = keyof typeof GAP_TITLES;

const GAP_KINDS = Object.keys(GAP_TITLES);

export interface Gap {
  id: string;
  kind: GapKind;
  area: Area;
  text: string;
  position: Position;
  item?: SurveyItem;
}

/** Left unanswered, one of these hides a stop-work question. */
const STOP_PARENT_IDS = new Set(
  QUESTIONS.flatMap(({ concern, showIf }) =>
    concern?.stopTopic && showIf ? showIf.questionId : [],
  ),
);

/** Only Yes or No settles a stop-work question: Unknown and N/A never pass as safe. */
export function isOpenSafetyQuestion({ question, answer }: SurveyItem): boolean {
  if (answer?.state === 'answered') return false;
  if (question.concern?.stopTopic) return true;
  return STOP_PARENT_IDS.has(question.id) && answer?.state !== 'unknown';
}

export function isAreaComplete({ items, hasUnconfirmedCopy }: Area): boolean {
  const { answeredCount, questionCount } = countProgress(items);
  return (
    answeredCount === questionCount && !hasUnconfirmedCopy && !items.some(isOpenSafetyQuestion)
  );
}

/** An Unknown that raised an action already has an owner, so it is no longer the surveyor's gap. */
function isOpenQuestion({ answer, concern, isInView }: SurveyItem): boolean {
  return isInView && answer?.state !== 'answered' && answer?.state !== 'na' && !concern;
}

function classifyQuestionGap(item: SurveyItem): GapKind | null {
  if (isOpenSafetyQuestion(item)) return 'safety';
  if (!isOpenQuestion(item)) return null;
  if (item.question.isAnswerableByPhone) return 'phone';
  return isMeasurement(item.question) ? 'measurement' : 'other';
}

export function needsPhoto({ question, answer, photos, isInView }: SurveyItem): boolean {
  return (
    Boolean(question.promptsForPhoto) &&
    isInView &&
    answer?.state === 'answered' &&
    photos.length === 0
  );
}

/** The walls, ceiling and floor of a room that have no photo yet. */
export function listMissingSubjects({ roomId, generalPhotos }: Area): PhotoSubject[] {
  if (roomId === null) return [];
  return PHOTO_SUBJECTS.filter(
    (subject) => !generalPhotos.some((photo) => photo.subject === subject),
  );
}

function createItemGap(kind: GapKind, area: Area, item: SurveyItem): Gap {
  const { question } = item;
  const position = getQuestionPosition(question);
  return {
    id: `${kind}:${area.id}:${question.id}`,
    kind,
    area,
    text: question.text,
    position,
    item,
  };
}

function createAreaGap(kind: GapKind, area: Area, text: string, position = START_POSITION): Gap {
  return { id: `${kind}:${area.id}`, kind, area, text, position };
}

function listPhotoGaps(area: Area): Gap[] {
  const gaps = area.items.filter(needsPhoto).map((item) => createItemGap('photo', area, item));
  const labels = listMissingSubjects(area).map((subject) => SUBJECT_LABELS[subject]);
  if (labels.length === 0) return gaps;
  return [
    createAreaGap('photo', area, labels.join(', '), { page: 'photos', questionId: null }),
    ...gaps,
  ];
}

function listAreaGaps(area: Area, arePhotosAllowed: boolean): Gap[] {
  if (isBlank(area)) {
    return [createAreaGap('unvisited', area, 'Nothing recorded yet')];
  }
  const questionGaps = area.items.flatMap((item) => {
    const kind = classifyQuestionGap(item);
    return kind ? createItemGap(kind, area, item) : [];
  });
  return [
    ...(area.hasUnconfirmedCopy ? [createAreaGap('unvisited', area, COPIED_TEXT)] : []),
    ...questionGaps,
    ...(arePhotosAllowed ? listPhotoGaps(area) : []),
  ];
}

export function listGaps({ areas, arePhotosAllowed }: Survey): Gap[] {
  const gaps = areas.flatMap((area) => listAreaGaps(area, arePhotosAllowed));
  return sortBy(gaps, [(gap) => GAP_KINDS.indexOf(gap.kind)]);
}
