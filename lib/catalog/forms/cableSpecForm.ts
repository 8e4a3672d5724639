import { z } from 'zod';
import { MAX_CABLE_LENGTH } from '@/lib/cables/limits';
import type { Transaction } from '@/lib/db/repository';
import { allowBlank, createLengthField, createRequiredTextField } from '@/lib/forms/fields';
import { formatLengthInput } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import { formatNumberInput } from '@/lib/units/number';
import type { CableSpec, Catalog } from '../catalog';
import { cableSpecRules, MAX_DIAMETER } from '../recordRules';
import { saveCableType } from './cableTypeForm';
import {
  aliasesField,
  createFigureField,
  formatAliases,
  getOwnIdentity,
  NEW_PARENT_ID,
  requireFreeName,
} from './entryFields';

type CableSpecFormOutput = Omit<CableSpec, 'id' | 'sortOrder' | 'builtIn' | 'isGeneric'> & {
  newTypeName: string;
};
type FlagName = 'isPlenum' | 'isUsuallyBought';
type CableSpecFormValues = Record<Exclude<keyof CableSpecFormOutput, FlagName>, string> &
  Pick<CableSpec, FlagName> & { lengthUnit: ProjectUnit };

const rules = cableSpecRules.shape;

export function createCableSpecFormSchema(
  entry: Partial<CableSpec>,
  catalog: Catalog,
  unit: ProjectUnit,
): z.ZodType<CableSpecFormOutput, CableSpecFormValues> {
  return z
    .object({
      name: rules.name,
      cableTypeId: createRequiredTextField('Choose a cable type.'),
      newTypeName: z.string().trim(),
      conductors: createFigureField(rules.conductors, '2'),
      shieldCount: createFigureField(rules.shieldCount, '1'),
      awg: createFigureField(rules.awg, '22'),
      areaMm2: createFigureField(rules.areaMm2, '2.5'),
      impedanceOhms: createFigureField(rules.impedanceOhms, '75'),
      outerDiameter: allowBlank(
        createLengthField({
          unit: 'mm',
          maxLength: MAX_DIAMETER,
          storedLength: entry.outerDiameter,
        }),
      ),
      maxRunLength: allowBlank(
        createLengthField({
          unit,
          maxLength: MAX_CABLE_LENGTH[unit],
          storedLength: entry.maxRunLength,
        }),
      ),
      lengthUnit: z.enum(['ft', 'm']),
      isPlenum: z.boolean().nullable(),
      isUsuallyBought: z.boolean(),
      aliases: aliasesField,
    })
    .superRefine(({ name, cableTypeId, newTypeName }, context) => {
      if (cableTypeId === NEW_PARENT_ID) {
        requireFreeName(context, 'newTypeName', newTypeName, catalog.cableTypes.all);
      }
      const siblings = catalog.cableSpecs.all.filter(
        (spec) => spec.cableTypeId === cableTypeId && spec.id !== entry.id,
      );
      requireFreeName(context, 'name', name, siblings);
    })
    .transform(({ lengthUnit, ...spec }) => spec);
}

export function toCableSpecFormValues(
  entry: Partial<CableSpec>,
  unit: ProjectUnit,
): CableSpecFormValues {
  return {
    name: entry.name ?? '',
    cableTypeId: entry.cableTypeId ?? '',
    newTypeName: '',
    conductors: formatNumberInput(entry.conductors),
    shieldCount: formatNumberInput(entry.shieldCount),
    awg: formatNumberInput(entry.awg),
    areaMm2: formatNumberInput(entry.areaMm2),
    impedanceOhms: formatNumberInput(entry.impedanceOhms),
    outerDiameter: formatLengthInput(entry.outerDiameter, 'mm'),
    maxRunLength: formatLengthInput(entry.maxRunLength, unit),
    lengthUnit: unit,
    isPlenum: entry.isPlenum ?? null,
    isUsuallyBought: entry.isUsuallyBought ?? false,
    aliases: formatAliases(entry.aliases),
  };
}

export async function saveCableSpec(
  transaction: Transaction,
  entry: Partial<CableSpec>,
  { newTypeName, ...values }: CableSpecFormOutput,
): Promise<CableSpec> {
  const newType =
    values.cableTypeId === NEW_PARENT_ID
      ? await saveCableType(transaction, {}, { name: newTypeName, labelPrefix: null, aliases: [] })
      : undefined;
  const spec = {
    ...values,
    ...(await getOwnIdentity(transaction, 'cableSpecs', entry)),
    cableTypeId: newType?.id ?? values.cableTypeId,
    isGeneric: false,
  };
  await transaction.saveRows('cableSpecs', [spec]);
  return spec;
}
