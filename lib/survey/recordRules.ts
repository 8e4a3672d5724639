import { z } from 'zod';
import { createRequiredTextField } from '@/lib/forms/fields';
import { getMaxLength, isMeasurement } from './answerText';
import { QUESTIONS_BY_ID } from './questions';

export const customQuestionRules = z.object({
  text: createRequiredTextField('Type the question.'),
});

export const customActionRules = z.object({
  text: createRequiredTextField('Say what has to be done.'),
});

export const actionClosureRules = z.object({
  note: createRequiredTextField('Say how it was settled.'),
});

export const measuredRouteRules = z.object({
  name: createRequiredTextField('Name the route, such as “Rack to left speaker”.'),
  length: z.number().int().positive().max(getMaxLength('m')),
});

export const surveyAnswerRules = z
  .object({
    questionId: z.string(),
    state: z.string(),
    yes: z.boolean().nullable(),
    value: z.string().nullable(),
  })
  .refine(({ questionId, state, yes, value }) => {
    const question = QUESTIONS_BY_ID.get(questionId);
    if (state !== 'answered') return yes === null;
    if (!question) return true;
    if (question.kind === 'yesno') return yes !== null;
    if (value === null) return false;
    if (question.kind === 'choice') return Object.keys(question.choices).includes(value);
    return !isMeasurement(question) || Number(value) >= 0;
  }, 'The answer does not fit its question.');
