import { z } from 'zod';
import type { Transaction } from '@/lib/db/repository';
import type { Catalog, ConnectorFamily } from '../catalog';
import { connectorFamilyRules } from '../recordRules';
import { aliasesField, formatAliases, getOwnIdentity, requireFreeName } from './entryFields';

const fieldsSchema = z.object({
  name: connectorFamilyRules.shape.name,
  parentId: z.string().nullable(),
  artKey: connectorFamilyRules.shape.artKey,
  aliases: aliasesField,
});

/** Families nest one level deep, so a family that has sub-families cannot get a parent. */
export function listPossibleParents(
  entry: Partial<ConnectorFamily>,
  catalog: Catalog,
): ConnectorFamily[] {
  const families = catalog.connectorFamilies.all;
  if (families.some((family) => family.parentId === entry.id)) return [];
  return families.filter((family) => family.parentId === null && family.id !== entry.id);
}

export function createFamilyFormSchema(
  entry: Partial<ConnectorFamily>,
  catalog: Catalog,
): typeof fieldsSchema {
  return fieldsSchema.superRefine(({ name, parentId }, context) => {
    const siblings = catalog.connectorFamilies.all.filter(
      (family) => family.parentId === parentId && family.id !== entry.id,
    );
    requireFreeName(context, 'name', name, siblings);
  });
}

export function toFamilyFormValues(entry: Partial<ConnectorFamily>): z.input<typeof fieldsSchema> {
  return {
    name: entry.name ?? '',
    parentId: entry.parentId ?? null,
    artKey: entry.artKey ?? '',
    aliases: formatAliases(entry.aliases),
  };
}

export async function saveFamily(
  transaction: Transaction,
  entry: Partial<ConnectorFamily>,
  values: z.output<typeof fieldsSchema>,
): Promise<ConnectorFamily> {
  const identity = await getOwnIdentity(transaction, 'connectorFamilies', entry);
  const family = { ...values, ...identity, isHeading: values.parentId !== null };
  await transaction.saveRows('connectorFamilies', [family]);
  return family;
}
