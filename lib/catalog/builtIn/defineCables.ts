import { toMicrometres } from '@/lib/units/length';
import type { CableSpec, CatalogRows } from '../catalog';
import { toBuiltInRows } from './builtInRows';

type CableDefinition = Omit<CableSpec, 'cableTypeId' | 'sortOrder' | 'builtIn'>;

export type CableFigures = Partial<Omit<CableDefinition, 'id' | 'name' | 'outerDiameter'>> & {
  diameterMm?: number;
};

export interface CableTypeDefinition {
  id: string;
  name: string;
  labelPrefix: string;
  aliases: string[];
  cables: CableDefinition[];
}

export const SHIELDED_CORE: CableFigures = { conductors: 1, shieldCount: 1 };
export const SHIELDED_PAIR: CableFigures = { conductors: 2, shieldCount: 1 };
export const SHIELDED_FOUR_CORE: CableFigures = { conductors: 4, shieldCount: 1 };

function defineCable(
  id: string,
  name: string,
  { diameterMm, ...figures }: CableFigures,
): CableDefinition {
  return {
    id,
    name,
    aliases: [],
    isGeneric: false,
    conductors: null,
    shieldCount: null,
    awg: null,
    areaMm2: null,
    outerDiameter: diameterMm === undefined ? null : toMicrometres(diameterMm, 'mm'),
    impedanceOhms: null,
    maxRunLength: null,
    isPlenum: false,
    isUsuallyBought: false,
    ...figures,
  };
}

/** A generic construction has no diameter, because that varies by maker and by jacket. */
export function defineGeneric(
  id: string,
  name: string,
  figures: CableFigures = {},
): CableDefinition {
  return defineCable(id, name, { ...figures, isGeneric: true });
}

/** Defines a maker's part. "Canare L-4E6S" gets the id "canare-l-4e6s" and the alias "L-4E6S". */
export function definePart(
  maker: string,
  partNumber: string,
  figures: CableFigures,
): CableDefinition {
  const name = `${maker} ${partNumber}`;
  const id = name.toLowerCase().replace(' mm²', '').replaceAll(' ', '-');
  return defineCable(id, name, { ...figures, aliases: [partNumber, ...(figures.aliases ?? [])] });
}

/** Returns a generic cable followed by its plenum version. */
export function addPlenumVersion(cable: CableDefinition): CableDefinition[] {
  const plenumCable = {
    ...cable,
    id: `${cable.id}-plenum`,
    name: `${cable.name} plenum`,
    aliases: cable.aliases.map((alias) => `${alias} plenum`),
    isPlenum: true,
  };
  return [cable, plenumCable];
}

export function buildCableRows(
  types: readonly CableTypeDefinition[],
): Pick<CatalogRows, 'cableTypes' | 'cableSpecs'> {
  return {
    cableTypes: toBuiltInRows(types.map(({ cables, ...type }) => type)),
    cableSpecs: toBuiltInRows(
      types.flatMap((type) => type.cables.map((cable) => ({ ...cable, cableTypeId: type.id }))),
    ),
  };
}
