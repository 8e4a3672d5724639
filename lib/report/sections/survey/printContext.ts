import { formatAnswer } from '@/lib/survey/answerText';
import type { SurveyItem } from '@/lib/survey/area';
import type { Survey } from '@/lib/survey/survey';
import { NOT_CHECKED_TEXT } from '@/lib/survey/wording';
import type { ProjectUnit } from '@/lib/units/length';

export interface PrintContext {
  survey: Survey;
  unit: ProjectUnit;
  /** Keyed by photo id. */
  photoNumbers: ReadonlyMap<string, number>;
}

export function describeAnswer(item: SurveyItem | undefined, unit: ProjectUnit): string {
  return (item && formatAnswer(item.question, item.answer, unit)) ?? NOT_CHECKED_TEXT;
}
