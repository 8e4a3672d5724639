import { sortBy } from 'es-toolkit';
import type { Transaction } from '@/lib/db/repository';
import { isAnswered } from './answers';
import type { Area, SurveyItem } from './area';
import { SECTIONS } from './questions';
import type { Question } from './questions';
import { saveSurveySettings } from './settings';
import type { SurveySettings } from './settings';
import { SECTION_LABELS } from './wording';

export type Page = NonNullable<SurveySettings['lastPage']>;

export interface Position {
  page: Page;
  questionId: string | null;
}

export const START_POSITION: Position = { page: 'start', questionId: null };

export const PAGE_LABELS: Record<Page, string> = {
  start: 'Start',
  ...SECTION_LABELS,
  photos: 'Photos',
};

export const PAGES: readonly Page[] = ['start', ...SECTIONS, 'photos'];

/** Stop-work questions lead the opening page, so asbestos is asked before anyone lifts a tile. */
export function listPageItems(area: Area, page: Page): SurveyItem[] {
  if (page !== 'start') return area.items.filter((item) => item.question.section === page);
  const openingItems = area.items.filter((item) => item.question.isFirst);
  return sortBy(openingItems, [
    ({ question }) => !question.concern?.stopTopic || Boolean(question.showIf),
  ]);
}

/** True for a follow-up that only other follow-ups of the same parent separate from that parent. */
export function followsParent(items: readonly SurveyItem[], index: number): boolean {
  const parentId = items[index]?.question.showIf?.questionId;
  const previous = items[index - 1]?.question;
  if (!parentId || !previous) return false;
  return (
    previous.id === parentId ||
    (previous.showIf?.questionId === parentId && followsParent(items, index - 1))
  );
}

export function getQuestionPosition(question: Question): Position {
  return { page: question.isFirst ? 'start' : question.section, questionId: question.id };
}

export function getStoredPosition(settings: SurveySettings, areaId: string): Position | null {
  const { lastAreaId, lastPage, lastQuestionId } = settings;
  return lastPage && lastAreaId === areaId ? { page: lastPage, questionId: lastQuestionId } : null;
}

/** Finds the first unanswered question after `position`, and wraps round at the end. */
export function findNextUnanswered(area: Area, position: Position): Position | null {
  const steps = PAGES.flatMap((page) => [
    { page, questionId: null, isUnanswered: false },
    ...listPageItems(area, page).map(({ question, answer, isInView }) => ({
      page,
      questionId: question.id,
      isUnanswered: isInView && !isAnswered(answer),
    })),
  ]);
  const nextIndex =
    steps.findIndex(
      ({ page, questionId }) => page === position.page && questionId === position.questionId,
    ) + 1;
  const step = [...steps.slice(nextIndex), ...steps.slice(0, nextIndex)].find(
    ({ isUnanswered }) => isUnanswered,
  );
  return step ? { page: step.page, questionId: step.questionId } : null;
}

export function savePosition(
  transaction: Transaction,
  projectId: string,
  areaId: string,
  { page, questionId }: Position,
): Promise<void> {
  return saveSurveySettings(transaction, projectId, {
    lastAreaId: areaId,
    lastPage: page,
    lastQuestionId: questionId,
  });
}
