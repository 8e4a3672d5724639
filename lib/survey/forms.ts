import { z } from 'zod';
import { createLengthField } from '@/lib/forms/fields';
import type { RowValues } from '@/lib/projects/childRows';
import type { ProjectUnit } from '@/lib/units/length';
import { getMaxLength } from './answerText';
import { SECTIONS } from './questions';
import { customActionRules, customQuestionRules, measuredRouteRules } from './recordRules';
import { OWNERS } from './wording';

export const customQuestionFormSchema = customQuestionRules.extend({
  kind: z.enum(['yesno', 'length', 'number', 'text']),
  scope: z.enum(['site', 'room']),
  section: z.enum(SECTIONS),
});

type ActionValues = RowValues<'customActions'>;

/** A closed action reopens when it moves to another room or becomes a stop-work action. */
function getRetainedNote(
  storedAction: ActionValues | undefined,
  { roomId, stop }: Pick<ActionValues, 'roomId' | 'stop'>,
): string | null {
  if (storedAction?.roomId !== roomId) return null;
  return stop && !storedAction.stop ? null : storedAction.closingNote;
}

export function createCustomActionFormSchema(
  storedAction: ActionValues | undefined,
): z.ZodType<ActionValues, Omit<ActionValues, 'closingNote'>> {
  return customActionRules
    .extend({ owner: z.enum(OWNERS), roomId: z.string().nullable(), stop: z.boolean() })
    .transform((values) => ({ ...values, closingNote: getRetainedNote(storedAction, values) }));
}

type RouteValues = RowValues<'measuredRoutes'>;

export function createRouteFormSchema(
  unit: ProjectUnit,
  storedLength: number | undefined,
): z.ZodType<
  RouteValues,
  Omit<RouteValues, 'length'> & { length: string; lengthUnit: ProjectUnit }
> {
  return measuredRouteRules
    .extend({
      length: createLengthField({ unit, maxLength: getMaxLength(unit), storedLength }),
      fromRoomId: z.string().nullable(),
      toRoomId: z.string().nullable(),
      lengthUnit: z.enum(['ft', 'm']),
    })
    .transform(({ lengthUnit, ...route }) => route);
}
