import { z } from 'zod';
import { checkCutLengthText, toHeatshrink, toHeatshrinkValues } from '@/lib/cables/heatshrinkForm';
import type { HeatshrinkValues } from '@/lib/cables/heatshrinkForm';
import { DEFAULT_LABEL_SCHEME, getLabelScheme } from '@/lib/cables/labelScheme';
import { heatshrinkRules } from '@/lib/cables/recordRules';
import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import { createOptionalTextField } from '@/lib/forms/fields';
import type { ProjectUnit } from '@/lib/units/length';
import { cableTypeStandardRules, standardRules } from './recordRules';
import { getDefaultHeatshrink } from './standards';
import type { StandardsRows } from './standards';

export const standardsFormSchema = z.object({
  labelScheme: createOptionalTextField()
    .pipe(standardRules.shape.labelScheme)
    .transform((scheme) => (scheme === DEFAULT_LABEL_SCHEME ? null : scheme)),
  cableTypes: z.array(
    z.object({
      cableTypeId: z.string(),
      labelPrefix: createOptionalTextField().pipe(cableTypeStandardRules.shape.labelPrefix),
      jacketColour: z.string().nullable(),
    }),
  ),
  heatshrink: z
    .custom<HeatshrinkValues>()
    .superRefine(checkCutLengthText)
    .transform(toHeatshrink)
    .pipe(heatshrinkRules),
  colourRules: createOptionalTextField(),
  body: z.string().trim(),
});

export type StandardsValues = z.input<typeof standardsFormSchema>;

export function toStandardsValues(rows: StandardsRows, unit: ProjectUnit): StandardsValues {
  const [standard] = rows.standards;
  return {
    labelScheme: getLabelScheme(rows),
    cableTypes: rows.cableTypeStandards.map(({ cableTypeId, labelPrefix, jacketColour }) => ({
      cableTypeId,
      labelPrefix: labelPrefix ?? '',
      jacketColour,
    })),
    heatshrink: toHeatshrinkValues(getDefaultHeatshrink(rows, unit)),
    colourRules: standard?.colourRules ?? '',
    body: standard?.body ?? '',
  };
}

/** Replaces the project's standards. Its cables are not touched. */
export async function saveStandards(
  transaction: Transaction,
  projectId: string,
  { cableTypes, heatshrink, ...texts }: z.output<typeof standardsFormSchema>,
): Promise<void> {
  await transaction.saveRows('standards', [{ id: projectId, projectId, ...texts, ...heatshrink }]);
  const storedRows = await transaction.listRows('cableTypeStandards', { projectId });
  await transaction.deleteRows('cableTypeStandards', listIds(storedRows));
  await transaction.insertRows(
    'cableTypeStandards',
    cableTypes
      .filter(({ labelPrefix, jacketColour }) => labelPrefix !== null || jacketColour !== null)
      .map((values) => ({ ...values, id: transaction.createId(), projectId })),
  );
}
