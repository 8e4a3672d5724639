// A saved schedule gives each catalogue entry a name that no other entry has. An import tries that
// exact name first, and the catalogue's trade names after it.
import type { CableSpec, CableType, Catalog, Gender } from '@/lib/catalog/catalog';
import { describeFamilyPath } from '@/lib/catalog/families';
import { matchCableName, matchConnectorName } from '@/lib/catalog/matchNames';
import type { ConnectorMatch } from '@/lib/catalog/matchNames';
import { memoizeByCatalog } from '@/lib/catalog/memoizeByCatalog';
import { listNames, toSpellingKey } from '@/lib/catalog/spellings';
import { describeCableSpec, describeConnector } from '@/lib/catalog/wording';
import { joinDetails } from '@/lib/text/phrases';
import { splitEndText } from './endText';

/** Longer text is no trade name, and the cost of its spelling key is quadratic. */
const MAX_TRADE_NAME_LENGTH = 200;

interface NamedEntry<Entry> {
  key: string;
  entry: Entry;
  isBuiltIn: boolean;
  /** The app's usual wording. */
  name: string;
  /** Distinguishes the entry from others of the same name. */
  qualifier?: string;
}

interface NameIndex<Entry> {
  namesByKey: Map<string, string>;
  entriesByName: Map<string, Entry>;
}

/** An own entry goes in brackets when its name repeats another, or reads as a count or ferrules. */
function indexUniqueNames<Entry>(entries: readonly NamedEntry<Entry>[]): NameIndex<Entry> {
  const countsByName = new Map<string, number>();
  for (const { name } of entries) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);

  const index: NameIndex<Entry> = { namesByKey: new Map(), entriesByName: new Map() };
  for (const { key, entry, isBuiltIn, name, qualifier } of entries) {
    const isPlain = isBuiltIn || (countsByName.get(name) === 1 && splitEndText(name).name === name);
    let uniqueName = isPlain ? name : `[${joinDetails(qualifier, name)}]`;
    for (let copyNumber = 2; index.entriesByName.has(uniqueName); copyNumber += 1) {
      uniqueName = `[${joinDetails(qualifier, name, String(copyNumber))}]`;
    }
    index.namesByKey.set(key, uniqueName);
    index.entriesByName.set(uniqueName, entry);
  }
  return index;
}

const toConnectorKey = (connectorId: string, gender: Gender): string => `${connectorId} ${gender}`;

const getCableIndex = memoizeByCatalog((catalog) =>
  indexUniqueNames(
    catalog.cableSpecs.all.map((spec) => ({
      key: spec.id,
      entry: spec,
      isBuiltIn: spec.builtIn,
      name: describeCableSpec(spec, catalog),
    })),
  ),
);

const getConnectorIndex = memoizeByCatalog((catalog) =>
  indexUniqueNames<ConnectorMatch>(
    catalog.connectors.all.flatMap((connector) =>
      connector.genders.map((gender) => ({
        key: toConnectorKey(connector.id, gender),
        entry: { connector, gender },
        isBuiltIn: connector.builtIn,
        name: describeConnector(connector, gender),
        qualifier: describeFamilyPath(connector.familyId, catalog),
      })),
    ),
  ),
);

function getUniqueName({ namesByKey }: NameIndex<unknown>, key: string): string {
  const name = namesByKey.get(key);
  if (name === undefined) throw new Error(`No catalog entry has key "${key}"`);
  return name;
}

export function getCableName(cableSpecId: string, catalog: Catalog): string {
  return getUniqueName(getCableIndex(catalog), cableSpecId);
}

export function getConnectorName(connectorId: string, gender: Gender, catalog: Catalog): string {
  return getUniqueName(getConnectorIndex(catalog), toConnectorKey(connectorId, gender));
}

/** Returns the spelling key of `text`, or an empty one when it cannot be a name, as with "?". */
export function toTradeNameKey(text: string): string {
  return text.length > MAX_TRADE_NAME_LENGTH ? '' : toSpellingKey(text);
}

export function matchCables(text: string, catalog: Catalog): CableSpec[] {
  const spec = getCableIndex(catalog).entriesByName.get(text);
  if (spec) return [spec];
  return toTradeNameKey(text) ? matchCableName(text, catalog) : [];
}

export function matchConnectors(text: string, catalog: Catalog): ConnectorMatch[] {
  const match = getConnectorIndex(catalog).entriesByName.get(text);
  if (match) return [match];
  return toTradeNameKey(text) ? matchConnectorName(text, catalog) : [];
}

/** Finds the type that `text` names without naming one of its cables, as with "mic". */
export function findCableType(text: string, catalog: Catalog): CableType | undefined {
  const key = toTradeNameKey(text);
  if (key === '') return undefined;
  return catalog.cableTypes.all.find((type) => listNames(type).map(toSpellingKey).includes(key));
}
