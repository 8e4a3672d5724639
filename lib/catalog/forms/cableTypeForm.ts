import { z } from 'zod';
import type { Transaction } from '@/lib/db/repository';
import { createOptionalTextField } from '@/lib/forms/fields';
import type { CableType, Catalog } from '../catalog';
import { cableTypeRules } from '../recordRules';
import { aliasesField, formatAliases, getOwnIdentity, requireFreeName } from './entryFields';

const fieldsSchema = z.object({
  name: cableTypeRules.shape.name,
  labelPrefix: createOptionalTextField(),
  aliases: aliasesField,
});

export function createCableTypeFormSchema(
  entry: Partial<CableType>,
  catalog: Catalog,
): typeof fieldsSchema {
  const siblings = catalog.cableTypes.all.filter(({ id }) => id !== entry.id);
  return fieldsSchema.superRefine(({ name }, context) =>
    requireFreeName(context, 'name', name, siblings),
  );
}

export function toCableTypeFormValues(entry: Partial<CableType>): z.input<typeof fieldsSchema> {
  return {
    name: entry.name ?? '',
    labelPrefix: entry.labelPrefix ?? '',
    aliases: formatAliases(entry.aliases),
  };
}

export async function saveCableType(
  transaction: Transaction,
  entry: Partial<CableType>,
  values: z.output<typeof fieldsSchema>,
): Promise<CableType> {
  const cableType = { ...values, ...(await getOwnIdentity(transaction, 'cableTypes', entry)) };
  await transaction.saveRows('cableTypes', [cableType]);
  return cableType;
}
