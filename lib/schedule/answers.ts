import { z } from 'zod';
import { checkCutLengthText, toHeatshrink } from '@/lib/cables/heatshrinkForm';
import type { HeatshrinkValues } from '@/lib/cables/heatshrinkForm';
import { heatshrinkRules } from '@/lib/cables/recordRules';
import type { ProjectUnit } from '@/lib/units/length';
import { parseGivenLength } from './cells/lengthCell';
import type { Answer, Question } from './questions';

export const heatshrinkAnswerSchema = z
  .custom<HeatshrinkValues>()
  .superRefine(checkCutLengthText)
  .transform(toHeatshrink)
  .pipe(heatshrinkRules);

export function isAnswered(
  question: Question,
  answer: Answer | undefined,
  unit: ProjectUnit,
): boolean {
  if (!answer) return false;
  if (answer.isLeftOut) return true;
  switch (question.kind) {
    case 'length':
      return parseGivenLength(answer.lengthText, unit).ok;
    case 'unit':
      return answer.unit !== undefined;
    case 'number':
      return answer.isDecimal !== undefined;
    case 'cable':
      return answer.cableSpecId !== undefined;
    case 'end':
      return question.endKeys.every((endKey) => answer[endKey]);
    case 'heatshrink':
      return answer.heatshrink !== undefined;
  }
}
