import { z } from 'zod';
import { createLengthField } from '@/lib/forms/fields';
import type { ProjectUnit } from '@/lib/units/length';
import { getMaxLength } from './answerText';
import type { MeasuredRoute } from './estimateBasis';
import { SECTIONS } from './questions';
import { customActionRules, customQuestionRules, measuredRouteRules } from './recordRules';
import { OWNERS } from './wording';

export const customQuestionFormSchema = customQuestionRules.extend({
  kind: z.enum(['yesno', 'length', 'number', 'text']),
  scope: z.enum(['site', 'room']),
  section: z.enum(SECTIONS),
});

export const customActionFormSchema = customActionRules.extend({
  owner: z.enum(OWNERS),
  roomId: z.string().nullable(),
  stop: z.boolean(),
});

type RouteValues = Pick<MeasuredRoute, 'name' | 'length' | 'fromRoomId' | 'toRoomId'>;

export function createRouteFormSchema(
  unit: ProjectUnit,
  storedLength: number | undefined,
): z.ZodType<RouteValues, Omit<RouteValues, 'length'> & { length: string }> {
  return measuredRouteRules.extend({
    length: createLengthField({ unit, maxLength: getMaxLength(unit), storedLength }),
    fromRoomId: z.string().nullable(),
    toRoomId: z.string().nullable(),
  });
}
