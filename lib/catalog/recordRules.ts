import { z } from 'zod';
import { MAX_CABLE_LENGTH } from '@/lib/cables/limits';
import { createIntegerRule, createRequiredTextField } from '@/lib/forms/fields';
import { toMicrometres } from '@/lib/units/length';

export const MAX_DIAMETER = toMicrometres(100, 'mm');

const AREA_MESSAGE = 'Use an area above 0 and up to 120 mm².';

const aliasesRule = z.array(z.string());
const artKeyRule = createRequiredTextField('Choose a drawing.');
const awgRule = createIntegerRule(1, 40);
const impedanceRule = createIntegerRule(1, 600);
const diameterRule = createIntegerRule(1, MAX_DIAMETER);

export const cableTypeRules = z.object({
  name: createRequiredTextField('Give the cable type a name.'),
  aliases: aliasesRule,
});

export const cableSpecRules = z.object({
  name: createRequiredTextField('Give the cable a name.'),
  aliases: aliasesRule,
  conductors: createIntegerRule(1, 200).nullable(),
  shieldCount: createIntegerRule(0, 100).nullable(),
  awg: awgRule.nullable(),
  areaMm2: z.number().positive(AREA_MESSAGE).max(120, AREA_MESSAGE).nullable(),
  outerDiameter: diameterRule.nullable(),
  impedanceOhms: impedanceRule.nullable(),
  maxRunLength: createIntegerRule(1, MAX_CABLE_LENGTH.m).nullable(),
});

export const connectorFamilyRules = z.object({
  name: createRequiredTextField('Give the family a name.'),
  aliases: aliasesRule,
  artKey: artKeyRule,
});

export const connectorRules = z.object({
  name: createRequiredTextField('Give the connector a name.'),
  aliases: aliasesRule,
  artKey: artKeyRule,
  genders: z
    .array(z.enum(['m', 'f', 'none']))
    .min(1)
    .max(2),
  contactCount: createIntegerRule(1, 200).nullable(),
  impedanceOhms: impedanceRule.nullable(),
  maxCableDiameter: diameterRule.nullable(),
  thickestAwg: awgRule.nullable(),
});
