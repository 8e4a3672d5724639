import { z } from 'zod';
import type { Catalog } from '@/lib/catalog/catalog';
import { createIntegerRule, createRequiredTextField } from '@/lib/forms/fields';
import type { CableEnd, Heatshrink } from './cable';
import {
  CONNECTOR_COUNT_LIMITS,
  FERRULE_AWG_LIMITS,
  FERRULE_CONDUCTOR_LIMITS,
  MAX_CABLE_LENGTH,
  MAX_HEATSHRINK_LENGTH,
  QUANTITY_LIMITS,
} from './limits';
import type { IntegerLimits } from './limits';

const createLimitsRule = ({ min, max }: IntegerLimits): z.ZodNumber => createIntegerRule(min, max);

function createLengthRule(maxLength: number, maxLengthText: string): z.ZodNumber {
  return z
    .number()
    .int()
    .positive('The length must be more than 0.')
    .max(maxLength, `The length can be at most ${maxLengthText}.`);
}

/** Adds an issue for each field named in `messages` that `record` leaves unset. */
function requireFields<Values extends object>(
  record: Values,
  context: z.RefinementCtx,
  messages: { [Field in keyof Values]?: string },
): void {
  for (const field of Object.keys(messages) as (keyof Values)[]) {
    if (!record[field])
      context.addIssue({ code: 'custom', path: [field], message: messages[field] });
  }
}

export function requireFerruleFields(
  end: Pick<CableEnd, 'ferruleAwg' | 'ferruleConductors'>,
  context: z.RefinementCtx,
): void {
  requireFields(end, context, {
    ferruleAwg: 'Set the ferrule’s AWG.',
    ferruleConductors: 'Set the number of conductors.',
  });
}

const MISSING_CONNECTOR_MESSAGE = 'Choose a connector or a ferrule.';

export const heatshrinkRules = z
  .object({
    hsEnabled: z.boolean(),
    hsLength: createLengthRule(MAX_HEATSHRINK_LENGTH.in, '12 in').nullable(),
    hsUnit: z.enum(['in', 'mm']),
    hsSize: z.string().nullable(),
    hsColour: z.string().nullable(),
  })
  .superRefine((heatshrink: Heatshrink, context) => {
    if (!heatshrink.hsEnabled) return;
    requireFields(heatshrink, context, {
      hsSize: 'Choose a heatshrink size.',
      hsLength: 'Give the heatshrink a cut length.',
      hsColour: 'Choose a heatshrink colour.',
    });
  });

export const cableEndRules = heatshrinkRules
  .safeExtend({
    kind: z.enum(['connector', 'ferrule']),
    connectorId: z.string().nullable(),
    gender: z.enum(['m', 'f', 'none']),
    connectorCount: createLimitsRule(CONNECTOR_COUNT_LIMITS),
    ferruleAwg: createLimitsRule(FERRULE_AWG_LIMITS).nullable(),
    ferruleConductors: createLimitsRule(FERRULE_CONDUCTOR_LIMITS).nullable(),
  })
  .superRefine((end: CableEnd, context) => {
    if (end.kind === 'connector') {
      requireFields(end, context, { connectorId: MISSING_CONNECTOR_MESSAGE });
    }
    if (end.kind === 'ferrule' || end.ferruleAwg !== null || end.ferruleConductors !== null) {
      requireFerruleFields(end, context);
    }
  });

/** Adds the rules that need the catalog: the connector exists, and has the chosen gender. */
export function createCatalogEndRules(catalog: Catalog): z.ZodType<CableEnd, CableEnd> {
  return cableEndRules.superRefine(({ connectorId, gender }, context) => {
    if (connectorId === null) return;
    const connector = catalog.connectors.findById(connectorId);
    if (!connector) {
      context.addIssue({
        code: 'custom',
        path: ['connectorId'],
        message: MISSING_CONNECTOR_MESSAGE,
      });
    } else if (!connector.genders.includes(gender)) {
      context.addIssue({ code: 'custom', path: ['gender'], message: 'Choose male or female.' });
    }
  });
}

export const cableRunRules = z.object({
  label: createRequiredTextField('Give the cable a label.'),
  cableSpecId: z.string('Choose a cable.'),
  jacketColour: createRequiredTextField('Choose a jacket colour.'),
  quantity: createLimitsRule(QUANTITY_LIMITS),
  lengthEach: createLengthRule(MAX_CABLE_LENGTH.m, '1,000 m'),
  acceptedWarnings: z.array(z.string()),
});

export const savedLeadRules = z.object({
  name: createRequiredTextField('Give the lead a name.'),
  jacketColour: cableRunRules.shape.jacketColour,
  endA: cableEndRules,
  endB: cableEndRules,
});
