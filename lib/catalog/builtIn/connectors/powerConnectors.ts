import { toMicrometres } from '@/lib/units/length';
import {
  addPanelVersion,
  BOTH_GENDERS,
  defineConnector,
  FEMALE,
  GENDERLESS,
  MALE,
} from '../defineConnectors';
import type { ConnectorFigures, FamilyDefinition } from '../defineConnectors';

const MAINS: ConnectorFigures = { contactCount: 3, isMains: true };
const REWIRABLE: ConnectorFigures = { ...MAINS, hasScrewTerminals: true };
const WORLD: ConnectorFigures = { ...REWIRABLE, genderWording: 'plugSocket' };

const POWERCON: FamilyDefinition = {
  id: 'powercon',
  name: 'powerCON',
  connectors: [
    // Sources disagree on the gender of the original powerCON, so colour and direction name it.
    ...[
      defineConnector('powercon-blue', 'powerCON blue (in)', GENDERLESS, {
        ...REWIRABLE,
        aliases: ['powerCON blue', 'powerCON in', 'powerCON 20 A'],
      }),
      defineConnector('powercon-grey', 'powerCON grey (out)', GENDERLESS, {
        ...REWIRABLE,
        aliases: ['powerCON grey', 'powerCON gray', 'powerCON out', 'powerCON 20 A'],
      }),
      defineConnector('powercon-32', 'powerCON 32 A', GENDERLESS, REWIRABLE),
    ].flatMap((connector) => addPanelVersion(connector, GENDERLESS)),
    ...addPanelVersion(
      defineConnector('powercon-true1', 'powerCON TRUE1', BOTH_GENDERS, {
        ...REWIRABLE,
        maxCableDiameter: toMicrometres(12, 'mm'),
        aliases: ['TRUE1'],
      }),
      BOTH_GENDERS,
    ),
  ],
};

// The number fixes the gender: odd is female and even is male.
const IEC: FamilyDefinition = {
  id: 'iec',
  name: 'IEC',
  connectors: [
    defineConnector('iec-c13', 'IEC C13', FEMALE, { ...REWIRABLE, aliases: ['C13', 'kettle'] }),
    defineConnector('iec-c14', 'IEC C14', MALE, { ...REWIRABLE, aliases: ['C14'] }),
    defineConnector('iec-c15', 'IEC C15', FEMALE, { ...REWIRABLE, aliases: ['C15', 'hot kettle'] }),
    defineConnector('iec-c19', 'IEC C19', FEMALE, { ...REWIRABLE, aliases: ['C19'] }),
    defineConnector('iec-c20', 'IEC C20', MALE, { ...REWIRABLE, aliases: ['C20'] }),
    defineConnector('iec-c5', 'IEC C5', FEMALE, { ...MAINS, aliases: ['C5', 'cloverleaf'] }),
    defineConnector('iec-c7', 'IEC C7', FEMALE, {
      ...MAINS,
      contactCount: 2,
      aliases: ['C7', 'figure of eight', 'figure 8'],
    }),
  ],
};

const NEMA: FamilyDefinition = {
  id: 'nema',
  name: 'NEMA',
  connectors: [
    defineConnector('nema-5-15', 'NEMA 5-15', BOTH_GENDERS, {
      ...REWIRABLE,
      aliases: ['5-15', 'Edison'],
    }),
    defineConnector('nema-5-20', 'NEMA 5-20', BOTH_GENDERS, { ...REWIRABLE, aliases: ['5-20'] }),
    defineConnector('nema-l5-20', 'NEMA L5-20', BOTH_GENDERS, {
      ...REWIRABLE,
      aliases: ['L5-20', 'twist-lock'],
    }),
    defineConnector('nema-l5-30', 'NEMA L5-30', BOTH_GENDERS, {
      ...REWIRABLE,
      aliases: ['L5-30', 'twist-lock'],
    }),
  ],
};

const WORLD_MAINS: FamilyDefinition = {
  id: 'power-world',
  name: 'World',
  connectors: [
    defineConnector('schuko', 'Schuko', BOTH_GENDERS, { ...WORLD, aliases: ['CEE 7/7'] }),
    defineConnector('europlug', 'Europlug', MALE, {
      ...MAINS,
      contactCount: 2,
      aliases: ['CEE 7/16'],
    }),
    defineConnector('bs-1363', 'BS 1363', BOTH_GENDERS, { ...WORLD, aliases: ['13 A', 'UK'] }),
    defineConnector('as-nzs-3112', 'AS/NZS 3112', BOTH_GENDERS, {
      ...WORLD,
      aliases: ['Australian'],
    }),
    ...[16, 32].map((amperes) =>
      defineConnector(`iec-60309-${amperes}`, `IEC 60309 ${amperes} A`, BOTH_GENDERS, {
        ...WORLD,
        aliases: [`CEEform ${amperes} A`, `Commando ${amperes} A`],
      }),
    ),
  ],
};

const DC: FamilyDefinition = {
  id: 'power-dc',
  name: 'DC',
  connectors: ['2.1', '2.5'].map((pinSize) =>
    defineConnector(`barrel-${pinSize}`, `DC barrel 5.5 × ${pinSize}`, BOTH_GENDERS, {
      contactCount: 2,
      genderWording: 'plugSocket',
      aliases: [`DC ${pinSize}`],
    }),
  ),
};

export const POWER_FAMILY: FamilyDefinition = {
  id: 'power',
  name: 'Power',
  aliases: ['mains'],
  subFamilies: [IEC, POWERCON, NEMA, WORLD_MAINS, DC],
};
