import { z } from 'zod';
import type { Transaction } from '@/lib/db/repository';
import { UserFacingError } from '@/lib/errors';
import { allowBlank, createLengthField, createRequiredTextField } from '@/lib/forms/fields';
import { formatLengthInput } from '@/lib/units/length';
import { formatNumberInput } from '@/lib/units/number';
import type { Catalog, Connector, Gender } from '../catalog';
import { connectorRules, MAX_DIAMETER } from '../recordRules';
import { listConnectorUses } from '../usage';
import {
  aliasesField,
  createFigureField,
  formatAliases,
  getOwnIdentity,
  NEW_PARENT_ID,
  requireFreeName,
} from './entryFields';
import { saveFamily } from './familyForm';

type GenderChoice = Gender | 'both';
type ConnectorFormOutput = Omit<
  Connector,
  'id' | 'sortOrder' | 'builtIn' | 'genders' | 'genderWording'
> & {
  genderChoice: GenderChoice;
  newFamilyName: string;
};
type ChoiceName = 'genderChoice' | 'isPanel' | 'hasScrewTerminals' | 'isMains';
type ConnectorFormValues = Record<Exclude<keyof ConnectorFormOutput, ChoiceName>, string> &
  Pick<ConnectorFormOutput, ChoiceName>;

export const GENDER_CHOICE_LABELS: Record<GenderChoice, string> = {
  both: 'Male and female',
  m: 'Male only',
  f: 'Female only',
  none: 'No gender',
};

const rules = connectorRules.shape;

export function createConnectorFormSchema(
  entry: Partial<Connector>,
  catalog: Catalog,
): z.ZodType<ConnectorFormOutput, ConnectorFormValues> {
  const siblings = catalog.connectors.all.filter(({ id }) => id !== entry.id);
  const rootFamilies = catalog.connectorFamilies.all.filter(({ parentId }) => parentId === null);
  return z
    .object({
      name: rules.name,
      familyId: createRequiredTextField('Choose a family.'),
      newFamilyName: z.string().trim(),
      artKey: rules.artKey,
      genderChoice: z.enum(['both', 'm', 'f', 'none']),
      contactCount: createFigureField(rules.contactCount, '3'),
      impedanceOhms: createFigureField(rules.impedanceOhms, '75'),
      thickestAwg: createFigureField(rules.thickestAwg, '16'),
      maxCableDiameter: allowBlank(
        createLengthField({
          unit: 'mm',
          maxLength: MAX_DIAMETER,
          storedLength: entry.maxCableDiameter,
        }),
      ),
      isPanel: z.boolean(),
      hasScrewTerminals: z.boolean(),
      isMains: z.boolean(),
      aliases: aliasesField,
    })
    .superRefine(({ name, familyId, newFamilyName }, context) => {
      if (familyId === NEW_PARENT_ID) {
        requireFreeName(context, 'newFamilyName', newFamilyName, rootFamilies);
      }
      requireFreeName(context, 'name', name, siblings);
    });
}

export function toConnectorFormValues(entry: Partial<Connector>): ConnectorFormValues {
  const soleGender = entry.genders?.length === 1 ? entry.genders[0] : undefined;
  return {
    name: entry.name ?? '',
    familyId: entry.familyId ?? '',
    newFamilyName: '',
    artKey: entry.artKey ?? '',
    genderChoice: soleGender ?? 'both',
    contactCount: formatNumberInput(entry.contactCount),
    impedanceOhms: formatNumberInput(entry.impedanceOhms),
    thickestAwg: formatNumberInput(entry.thickestAwg),
    maxCableDiameter: formatLengthInput(entry.maxCableDiameter, 'mm'),
    isPanel: entry.isPanel ?? false,
    hasScrewTerminals: entry.hasScrewTerminals ?? false,
    isMains: entry.isMains ?? false,
    aliases: formatAliases(entry.aliases),
  };
}

/** Removing a gender would silently change the cables that were specified with it. */
async function assertUsedGendersKept(
  transaction: Transaction,
  entry: Partial<Connector>,
  genders: readonly Gender[],
): Promise<void> {
  const removedGenders = entry.genders?.filter((gender) => !genders.includes(gender)) ?? [];
  if (entry.id === undefined || removedGenders.length === 0) return;
  const uses = await listConnectorUses(transaction, entry.id, removedGenders);
  if (uses.length > 0) {
    throw new UserFacingError(`A gender that is in use cannot be removed. ${uses.join('. ')}.`);
  }
}

export async function saveConnector(
  transaction: Transaction,
  entry: Partial<Connector>,
  { newFamilyName, genderChoice, ...values }: ConnectorFormOutput,
): Promise<Connector> {
  const genders: Gender[] = genderChoice === 'both' ? ['m', 'f'] : [genderChoice];
  await assertUsedGendersKept(transaction, entry, genders);
  const familyValues = { name: newFamilyName, parentId: null, artKey: values.artKey, aliases: [] };
  const newFamily =
    values.familyId === NEW_PARENT_ID ? await saveFamily(transaction, {}, familyValues) : undefined;
  const connector: Connector = {
    ...values,
    ...(await getOwnIdentity(transaction, 'connectors', entry)),
    familyId: newFamily?.id ?? values.familyId,
    genders,
    genderWording: 'maleFemale',
  };
  await transaction.saveRows('connectors', [connector]);
  return connector;
}
