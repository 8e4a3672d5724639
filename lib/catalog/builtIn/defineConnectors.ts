import type { CatalogRows, Connector, Gender } from '../catalog';
import { toBuiltInRows } from './builtInRows';

type ConnectorDefinition = Omit<Connector, 'familyId' | 'sortOrder' | 'builtIn'>;

export type ConnectorFigures = Partial<Omit<ConnectorDefinition, 'id' | 'name' | 'genders'>>;

export interface FamilyDefinition {
  id: string;
  name: string;
  aliases?: string[];
  /** Defaults to the drawing of the first connector. */
  artKey?: string;
  /** Makes a sub-family a step of the drill-down instead of a heading. */
  isStep?: boolean;
  subFamilies?: FamilyDefinition[];
  connectors?: ConnectorDefinition[];
}

export const BOTH_GENDERS: Gender[] = ['m', 'f'];
export const MALE: Gender[] = ['m'];
export const FEMALE: Gender[] = ['f'];
export const GENDERLESS: Gender[] = ['none'];

/** Defines a connector whose `artKey` is its id. A sole gender is left out of its description. */
export function defineConnector(
  id: string,
  name: string,
  genders: Gender[],
  figures: ConnectorFigures = {},
): ConnectorDefinition {
  return {
    id,
    name,
    aliases: [],
    genders,
    genderWording: genders.length > 1 ? 'maleFemale' : 'hidden',
    artKey: id,
    contactCount: null,
    impedanceOhms: null,
    maxCableDiameter: null,
    thickestAwg: null,
    isPanel: false,
    hasScrewTerminals: false,
    isMains: false,
    ...figures,
  };
}

/** Returns a cable connector followed by its panel version, which has no cable clamp. */
export function addPanelVersion(
  connector: ConnectorDefinition,
  panelGenders: Gender[],
): ConnectorDefinition[] {
  const { id, name, aliases, contactCount, impedanceOhms, isMains } = connector;
  const panelConnector = defineConnector(`${id}-panel`, `${name} panel`, panelGenders, {
    aliases: aliases.map((alias) => `${alias} panel`),
    contactCount,
    impedanceOhms,
    isMains,
    isPanel: true,
  });
  return [connector, panelConnector];
}

function flattenFamilies(
  families: readonly FamilyDefinition[],
  parentId: string | null,
): (FamilyDefinition & { parentId: string | null })[] {
  return families.flatMap((family) => [
    { ...family, parentId },
    ...flattenFamilies(family.subFamilies ?? [], family.id),
  ]);
}

function getFirstArtKey(family: FamilyDefinition): string {
  const [connector] = flattenFamilies([family], null).flatMap(({ connectors = [] }) => connectors);
  if (!connector) throw new Error(`Connector family "${family.id}" has no connector`);
  return connector.artKey;
}

export function buildConnectorRows(
  rootFamilies: readonly FamilyDefinition[],
): Pick<CatalogRows, 'connectorFamilies' | 'connectors'> {
  const families = flattenFamilies(rootFamilies, null);
  return {
    connectorFamilies: toBuiltInRows(
      families.map((family) => ({
        id: family.id,
        name: family.name,
        aliases: family.aliases,
        parentId: family.parentId,
        isHeading: family.parentId !== null && !family.isStep,
        artKey: family.artKey ?? getFirstArtKey(family),
      })),
    ),
    connectors: toBuiltInRows(
      families.flatMap(({ id, connectors = [] }) =>
        connectors.map((connector) => ({ ...connector, familyId: id })),
      ),
    ),
  };
}
