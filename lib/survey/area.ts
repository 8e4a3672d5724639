import { sortBy } from 'es-toolkit';
import type { ProjectData, Row } from '@/lib/db/tables';
import type { Photo, PhotoTarget } from '@/lib/photos/photo';
import type { Room } from '@/lib/rooms/rooms';
import { formatNumber } from '@/lib/units/number';
import { findRaisedConcern, getAnswerKey, indexAnswers, isAnswered, isApplicable } from './answers';
import type { Answer, AnswersByQuestionId } from './answers';
import { QUESTIONS, SECTIONS } from './questions';
import type { Concern, Question, Scope } from './questions';
import { getSurveySettings } from './settings';
import { SITE_NAME } from './wording';

export const SURVEY_TABLES = [
  'rooms',
  'surveySettings',
  'customQuestions',
  'surveyAnswers',
  'sectionNotes',
  'actionClosures',
  'customActions',
  'measuredRoutes',
  'photos',
] as const;

export type SurveyTables = Pick<ProjectData, (typeof SURVEY_TABLES)[number]>;

export const SITE_AREA_ID = 'site';

/** Tells a general photo of the site from a project photo, which has no room either. */
const SITE_PHOTO_QUESTION_ID = 'site.general';

/** A question that applies in an area, with everything recorded against it there. */
export interface SurveyItem {
  question: Question;
  answer: Answer | undefined;
  photos: readonly Photo[];
  /** Set while the answer raises an action. */
  concern: Concern | undefined;
  closingNote: string | null;
  /** False for a question that the Quick view leaves out. Its answer still raises actions. */
  isInView: boolean;
}

/** The site, or one surveyed room. */
export interface Area {
  id: string;
  /** Null for the site. */
  roomId: string | null;
  name: string;
  /** In section order, without hidden follow-ups. */
  items: readonly SurveyItem[];
  sectionNotes: readonly Row<'sectionNotes'>[];
  /** The photos that belong to no question. */
  generalPhotos: readonly Photo[];
  hasUnconfirmedCopy: boolean;
}

function toCustomQuestion({ id, section, scope, text, kind }: Row<'customQuestions'>): Question {
  const rules = { id, section, scope, text, isCore: true, isCustom: true };
  return kind === 'length' ? { ...rules, kind, unit: 'm' } : { ...rules, kind };
}

function listQuestions(tables: SurveyTables, scope: Scope): Question[] {
  const questions = [...QUESTIONS, ...tables.customQuestions.map(toCustomQuestion)];
  return questions.filter((question) => question.scope === scope);
}

/** An answer whose question no longer exists becomes a text answer, under its stored wording. */
function toRetiredEntry(answer: Answer, scope: Scope): Pick<SurveyItem, 'question' | 'answer'> {
  const { questionId: id, section, question: text, state, formattedValue } = answer;
  return {
    question: { id, section, scope, text, kind: 'text', isCore: true, isNeverCopied: true },
    answer: state === 'answered' ? { ...answer, yes: null, value: formattedValue } : answer,
  };
}

function listEntries(
  tables: SurveyTables,
  scope: Scope,
  answers: AnswersByQuestionId,
): Pick<SurveyItem, 'question' | 'answer'>[] {
  const questions = listQuestions(tables, scope);
  const questionIds = new Set(questions.map((question) => question.id));
  const currentEntries = questions
    .filter((question) => isApplicable(question.id, answers))
    .map((question) => ({ question, answer: answers.get(question.id) }));
  const retiredEntries = [...answers.values()]
    .filter((answer) => !questionIds.has(answer.questionId))
    .map((answer) => toRetiredEntry(answer, scope));
  return sortBy(
    [...currentEntries, ...retiredEntries],
    [({ question }) => SECTIONS.indexOf(question.section)],
  );
}

/** Evaluates one room, or the site when `room` is null. */
export function buildArea(tables: SurveyTables, room: Pick<Room, 'id' | 'name'> | null): Area {
  const roomId = room?.id ?? null;
  const isInArea = (row: { roomId: string | null }): boolean => row.roomId === roomId;
  const { mode } = getSurveySettings(tables.surveySettings);
  const photos = tables.photos.filter(isInArea);
  const closures = tables.actionClosures.filter(isInArea);
  const entries = listEntries(
    tables,
    room ? 'room' : 'site',
    indexAnswers(tables.surveyAnswers, roomId),
  );

  const items = entries.map(({ question, answer }): SurveyItem => {
    const closure = closures.find(
      ({ questionId, closedAnswer }) =>
        questionId === question.id && closedAnswer === getAnswerKey(answer),
    );
    return {
      question,
      answer,
      photos: photos.filter((photo) => photo.questionId === question.id),
      concern: findRaisedConcern(question, answer),
      closingNote: closure?.note ?? null,
      isInView: mode === 'full' || Boolean(question.isCore),
    };
  });

  return {
    id: roomId ?? SITE_AREA_ID,
    roomId,
    name: room?.name ?? SITE_NAME,
    items,
    sectionNotes: tables.sectionNotes.filter((note) => isInArea(note) && note.text.trim() !== ''),
    generalPhotos: photos.filter(
      (photo) => photo.questionId === (room ? null : SITE_PHOTO_QUESTION_ID),
    ),
    hasUnconfirmedCopy: items.some((item) => item.answer?.copied),
  };
}

export function hasContent({ answer, photos }: SurveyItem): boolean {
  const hasEntry =
    answer !== undefined && (answer.state !== 'unanswered' || Boolean(answer.text?.trim()));
  return hasEntry || photos.length > 0;
}

export function isBlank({ items, sectionNotes, generalPhotos }: Area): boolean {
  return !items.some(hasContent) && sectionNotes.length === 0 && generalPhotos.length === 0;
}

export function listAreaPhotos({ items, generalPhotos }: Area): Photo[] {
  return [...items.flatMap((item) => item.photos), ...generalPhotos];
}

export function findItem(
  area: Area,
  questionId: string | null | undefined,
): SurveyItem | undefined {
  return area.items.find((item) => item.question.id === questionId);
}

export interface Progress {
  answeredCount: number;
  questionCount: number;
}

export function countProgress(items: readonly SurveyItem[]): Progress {
  const itemsInView = items.filter((item) => item.isInView);
  return {
    answeredCount: itemsInView.filter((item) => isAnswered(item.answer)).length,
    questionCount: itemsInView.length,
  };
}

export function getGeneralPhotoTarget({ roomId }: Area): PhotoTarget {
  return roomId ? { roomId } : { roomId, questionId: SITE_PHOTO_QUESTION_ID, caption: SITE_NAME };
}

export function describeProgress({ answeredCount, questionCount }: Progress): string {
  return `${formatNumber(answeredCount)} of ${formatNumber(questionCount)}`;
}

/** Describes "30 of 34 answered". */
export function describeAnswered(items: readonly SurveyItem[]): string {
  return `${describeProgress(countProgress(items))} answered`;
}
