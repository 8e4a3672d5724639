import { compact } from 'es-toolkit';
import type { Catalog, Connector, ConnectorFamily } from './catalog';

interface ConnectorGroup {
  /** Null for the connectors that belong to the open family itself. */
  heading: ConnectorFamily | null;
  connectors: Connector[];
}

interface FamilyContents {
  /** The families that open as a further step: the roots, or Euroblock's pitches. */
  steps: ConnectorFamily[];
  groups: ConnectorGroup[];
}

/** Lists a family's parent, if any, then the family itself. Families nest one level deep. */
export function listFamilyPath(familyId: string | null, catalog: Catalog): ConnectorFamily[] {
  const family = catalog.connectorFamilies.findById(familyId);
  return family ? compact([catalog.connectorFamilies.findById(family.parentId), family]) : [];
}

export function findRootFamilyId({ familyId }: Connector, catalog: Catalog): string {
  return catalog.connectorFamilies.getById(familyId).parentId ?? familyId;
}

/** Lists the steps of the drill-down that lead to a family, for a breadcrumb. */
export function listFamilySteps(familyId: string | null, catalog: Catalog): ConnectorFamily[] {
  return listFamilyPath(familyId, catalog).filter((family) => !family.isHeading);
}

/** Lists what one step of the drill-down shows. A null `familyId` is the first step. */
export function listFamilyContents(familyId: string | null, catalog: Catalog): FamilyContents {
  const children = catalog.connectorFamilies.all.filter((family) => family.parentId === familyId);
  const groups = [null, ...children.filter((family) => family.isHeading)].map((heading) => ({
    heading,
    connectors: catalog.connectors.all.filter(
      (connector) => connector.familyId === (heading?.id ?? familyId),
    ),
  }));
  return {
    steps: children.filter((family) => !family.isHeading),
    groups: groups.filter((group) => group.connectors.length > 0),
  };
}

/** Lists the connectors of a family and of its sub-families. */
export function listFamilyConnectors(familyId: string, catalog: Catalog): Connector[] {
  return catalog.connectors.all.filter(
    (connector) =>
      connector.familyId === familyId || findRootFamilyId(connector, catalog) === familyId,
  );
}

/** Describes "XLR › Mini". */
export function describeFamilyPath(familyId: string, catalog: Catalog): string {
  return listFamilyPath(familyId, catalog)
    .map((family) => family.name)
    .join(' › ');
}

/** A coax cable connector is bought to fit one particular cable, so it is totalled per cable. */
export function isSizedToCable(connector: Connector, catalog: Catalog): boolean {
  return !connector.isPanel && findRootFamilyId(connector, catalog) === 'coax';
}
