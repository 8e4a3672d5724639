import { z } from 'zod';
import type { CableEnd } from '@/lib/cables/cable';
import { toPartialDesign } from '@/lib/cables/cableForm';
import type { CableFormContext, CableValues } from '@/lib/cables/cableValues';
import { toEndValues, createEndFormSchema } from '@/lib/cables/endForm';
import type { EndValues } from '@/lib/cables/endForm';
import { savedLeadRules } from '@/lib/cables/recordRules';
import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';
import { getDefaultHeatshrink } from '@/lib/standards/standards';
import { toNameKey } from '@/lib/text/search';
import { COMMON_LEADS } from './commonLeads';
import type { Lead } from './commonLeads';

export type LeadDesign = Omit<Row<'savedLeads'>, 'id' | 'name' | 'sortOrder'>;

/** The user's own leads come first. */
export function listLeads(savedLeads: readonly Row<'savedLeads'>[]): Lead[] {
  return [...savedLeads.map((lead) => ({ ...lead, builtIn: false })), ...COMMON_LEADS];
}

/** A saved lead is applied exactly. A built-in one that is made up takes the project's heatshrink. */
export function toLeadValues(
  lead: Lead,
  { catalog, standardsRows, unit }: CableFormContext,
): Partial<CableValues> {
  const { jacketColour, collar, bought, builtIn } = lead;
  const spec = catalog.cableSpecs.getById(lead.cableSpecId);
  const defaultHeatshrink = getDefaultHeatshrink(standardsRows, unit);
  const toValues = (end: CableEnd): EndValues =>
    toEndValues(builtIn && !bought ? { ...end, ...defaultHeatshrink } : end, defaultHeatshrink);
  return {
    cableTypeId: spec.cableTypeId,
    cableSpecId: spec.id,
    endA: toValues(lead.endA),
    endB: toValues(lead.endB),
    jacketColour,
    collar,
    bought: bought === spec.isUsuallyBought ? null : bought,
    precedingLabel: null,
  };
}

/** Returns null until the cable and both ends are complete. A lead needs no label or length. */
export function toLeadDesign(values: CableValues, context: CableFormContext): LeadDesign | null {
  const { cableSpecId, jacketColour, collar, bought } = toPartialDesign(values, context);
  const endSchema = createEndFormSchema(context.catalog);
  const endA = endSchema.safeParse(values.endA).data;
  const endB = endSchema.safeParse(values.endB).data;
  return cableSpecId && endA && endB
    ? { cableSpecId, endA, endB, jacketColour, collar, bought }
    : null;
}

export async function addSavedLead(
  transaction: Transaction,
  name: string,
  design: LeadDesign,
): Promise<void> {
  const sortOrder = await transaction.getNextSortOrder('savedLeads');
  await transaction.insertRows('savedLeads', [
    { ...design, id: transaction.createId(), name, sortOrder },
  ]);
}

export function createLeadNameSchema(
  otherLeads: readonly Lead[],
): z.ZodType<{ name: string }, { name: string }> {
  const takenKeys = new Set(otherLeads.map(({ name }) => toNameKey(name)));
  return z.object({
    name: savedLeadRules.shape.name.refine(
      (name) => !takenKeys.has(toNameKey(name)),
      'Another lead has this name.',
    ),
  });
}
