import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { createLengthField, createNumberField, createOptionalTextField } from '@/lib/forms/fields';
import { getDefaultJacketColour } from '@/lib/standards/standards';
import { parseNumberedName } from '@/lib/text/numberedName';
import { parseLength } from '@/lib/units/parseLength';
import { areEndsEqual } from './cable';
import type { CableDesign } from './cable';
import type { CableFormContext, CableValues } from './cableValues';
import { createEndFormSchema, toCableEnd } from './endForm';
import { getLabelScheme, matchesLabelScheme } from './labelScheme';
import { MAX_CABLE_LENGTH } from './limits';
import { cableRunRules } from './recordRules';

/** A cable as far as it has been entered. Its ends may be unfinished. */
export interface PartialDesign extends Omit<CableDesign, 'cableSpecId' | 'lengthEach'> {
  cableSpecId: string | null;
  lengthEach: number | null;
}

type DefaultedFields = Pick<CableDesign, 'label' | 'numberEachPiece' | 'jacketColour' | 'bought'>;

const quantityField = createNumberField(cableRunRules.shape.quantity, '4');

function parseQuantity(text: string): number {
  return quantityField.safeParse(text).data ?? 1;
}

export function getProposedLabel(values: CableValues, { proposeLabel }: CableFormContext): string {
  const { precedingLabel, cableTypeId, numberEachPiece } = values;
  return proposeLabel({
    precedingLabel,
    cableTypeId,
    numberEachPiece,
    quantity: parseQuantity(values.quantity),
  });
}

function resolveDefaults(values: CableValues, context: CableFormContext): DefaultedFields {
  const { catalog, standardsRows } = context;
  const label = values.label?.trim() || getProposedLabel(values, context);
  const numberEachPiece =
    values.numberEachPiece ?? matchesLabelScheme(label, getLabelScheme(standardsRows));
  return {
    label,
    numberEachPiece: numberEachPiece && parseNumberedName(label) !== null,
    jacketColour: values.jacketColour ?? getDefaultJacketColour(standardsRows, values.cableTypeId),
    bought:
      values.bought ?? Boolean(catalog.cableSpecs.findById(values.cableSpecId)?.isUsuallyBought),
  };
}

/** Converts without validating, for the drawing and the build checks. */
export function toPartialDesign(values: CableValues, context: CableFormContext): PartialDesign {
  const length = parseLength(values.lengthEach, context.unit);
  return {
    ...values,
    ...resolveDefaults(values, context),
    endA: toCableEnd(values.endA),
    endB: toCableEnd(values.endB),
    quantity: parseQuantity(values.quantity),
    lengthEach: length.ok ? length.value : null,
  };
}

/** `storedLength` is the length that the form opened with. It stays exact while it is untouched. */
export function createCableFormSchema(
  context: CableFormContext,
  storedLength?: number,
): z.ZodType<CableDesign, CableValues> {
  const { catalog, unit } = context;
  const endSchema = createEndFormSchema(catalog);
  const designSchema = cableRunRules.extend({
    endA: endSchema,
    endB: endSchema,
    quantity: quantityField,
    lengthEach: createLengthField({ unit, maxLength: MAX_CABLE_LENGTH[unit], storedLength }),
    collar: z.string().nullable(),
    fromRoomId: z.string().nullable(),
    toRoomId: z.string().nullable(),
    note: createOptionalTextField(),
    bought: z.boolean(),
    numberEachPiece: z.boolean(),
    estimated: z.boolean(),
    throughVoid: z.boolean(),
  });
  return z.preprocess(
    (values: CableValues) => ({ ...values, ...resolveDefaults(values, context) }),
    designSchema,
  );
}

/** Saving only these keeps a change that was made elsewhere while the form was open. */
export function pickChangedFields(
  original: CableDesign,
  edited: CableDesign,
): Partial<CableDesign> {
  return pickBy(edited, (value, field) =>
    field === 'endA' || field === 'endB'
      ? !areEndsEqual(original[field], edited[field])
      : !isEqual(original[field], value),
  );
}
