// What the Catalogue's rows and sheets say about an entry.
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { formatLength } from '@/lib/units/length';
import type { CableSpec, Catalog, Connector } from './catalog';
import { describeFamilyPath, listFamilyConnectors } from './families';
import type { EntryItem } from './listItems';
import { describeRunLimit } from './runLimit';
import {
  describeCableFigures,
  describeConnectorFigures,
  describeConstruction,
  describeGauge,
} from './wording';

export interface Detail {
  label: string;
  /** Null for an unknown figure. */
  value: string | null;
}

const MAX_LISTED_ALIAS_COUNT = 4;

const describeFlag = (flag: boolean): string => (flag ? 'Yes' : 'No');

/** A false value leaves its detail out, for a figure that most entries do not have. */
function toDetails(valuesByLabel: Record<string, string | null | false>): Detail[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value === false ? [] : [{ label, value }],
  );
}

function describeAliases({ name, aliases }: CableSpec | Connector): string | false {
  const otherNames = aliases.filter((alias) => !name.includes(alias));
  return otherNames.slice(0, MAX_LISTED_ALIAS_COUNT).join(' · ') || false;
}

export function listCableDetails(spec: CableSpec, catalog: Catalog): Detail[] {
  const { outerDiameter, impedanceOhms, maxRunLength, isPlenum } = spec;
  return toDetails({
    'Cable type': catalog.cableTypes.getById(spec.cableTypeId).name,
    Conductors: describeConstruction(spec) ?? false,
    Gauge: spec.conductors !== null && describeGauge(spec),
    'Outer diameter': outerDiameter === null ? null : formatLength(outerDiameter, 'mm'),
    Impedance: impedanceOhms !== null && `${impedanceOhms} Ω`,
    'Longest run': maxRunLength !== null && describeRunLimit(maxRunLength),
    'Plenum-rated': isPlenum === null ? null : describeFlag(isPlenum),
    'Usually bought': spec.isUsuallyBought && 'Yes',
    'Also called': describeAliases(spec),
  });
}

export function listConnectorDetails(connector: Connector, catalog: Catalog): Detail[] {
  const { contactCount, impedanceOhms, maxCableDiameter, thickestAwg } = connector;
  return toDetails({
    Family: describeFamilyPath(connector.familyId, catalog),
    Contacts: contactCount !== null && String(contactCount),
    Impedance: impedanceOhms !== null && `${impedanceOhms} Ω`,
    'Thickest cable': maxCableDiameter !== null && formatLength(maxCableDiameter, 'mm'),
    'Thickest wire': thickestAwg !== null && `${thickestAwg} AWG`,
    'Takes ferrules': describeFlag(connector.hasScrewTerminals),
    'Carries mains': connector.isMains && 'Yes',
    'Also called': describeAliases(connector),
  });
}

/** The line under an entry's name in a list. */
export function summarizeEntry(
  { kind, entry, isSearchResult }: EntryItem,
  catalog: Catalog,
): string {
  switch (kind) {
    case 'cableTypes':
      return formatCount(
        catalog.cableSpecs.all.filter((spec) => spec.cableTypeId === entry.id).length,
        'cable',
      );
    case 'cableSpecs': {
      const typeName = catalog.cableTypes.getById(entry.cableTypeId).name;
      return joinDetails(isSearchResult && typeName, describeCableFigures(entry)) || typeName;
    }
    case 'connectorFamilies':
      return formatCount(listFamilyConnectors(entry.id, catalog).length, 'connector');
    case 'connectors':
      return describeConnectorFigures(entry) || describeFamilyPath(entry.familyId, catalog);
  }
}
