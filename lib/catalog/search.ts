import { memoize, uniq } from 'es-toolkit';
import type { CableSpec, Catalog, Connector } from './catalog';
import { listFamilyPath } from './families';
import { memoizeByCatalog } from './memoizeByCatalog';
import {
  listCableSpellings,
  listConnectorSpellings,
  listNames,
  listSuffixKeys,
  normalizeName,
  toSpellingKey,
} from './spellings';
import { describeCableFigures } from './wording';

interface SearchSource<Entry> {
  listEntries(catalog: Catalog): readonly Entry[];
  listSpellings(entry: Entry, catalog: Catalog): string[];
  /** Words that describe the entry without naming it, such as its family. */
  listContext(entry: Entry, catalog: Catalog): string[];
}

const FERRULE_NAMES = ['ferrules', 'bootlace', 'cord end'];

function hasPrefix(keys: readonly string[], prefix: string): boolean {
  return keys.some((key) => key.startsWith(prefix));
}

/** Creates a search that ranks exact names first, then phrases, then entries with every word. */
function createSearch<Entry>(
  source: SearchSource<Entry>,
): (query: string, catalog: Catalog) => Entry[] {
  const getIndex = memoizeByCatalog((catalog) => {
    const listKeys = memoize(listSuffixKeys);
    return source.listEntries(catalog).map((entry) => {
      const keysBySpelling = source.listSpellings(entry, catalog).map(listKeys);
      const ownKeys = keysBySpelling.flat();
      const allKeys = ownKeys.concat(...source.listContext(entry, catalog).map(listKeys));
      return { entry, exactKeys: keysBySpelling.map((keys) => keys[0]), ownKeys, allKeys };
    });
  });
  return (query, catalog) => {
    if (query.trim() === '') return [...source.listEntries(catalog)];
    const phrase = toSpellingKey(query);
    if (phrase === '') return [];
    const words = normalizeName(query).split(/\s+/).map(toSpellingKey);
    const index = getIndex(catalog);
    const matches = [
      ...index.filter(({ exactKeys }) => exactKeys.includes(phrase)),
      ...index.filter(({ ownKeys }) => hasPrefix(ownKeys, phrase)),
      ...index.filter(({ allKeys }) => words.every((word) => hasPrefix(allKeys, word))),
    ];
    return uniq(matches).map(({ entry }) => entry);
  };
}

/** Finds connectors by name, trade name or family, best first. An empty query gives them all. */
export const searchConnectors = createSearch<Connector>({
  listEntries: (catalog) => catalog.connectors.all,
  listSpellings: (connector) => listConnectorSpellings(connector).map(({ text }) => text),
  listContext: (connector, catalog) =>
    listFamilyPath(connector.familyId, catalog).flatMap(listNames),
});

/** Finds cables by name, part number, type or figure, best first. An empty query gives them all. */
export const searchCableSpecs = createSearch<CableSpec>({
  listEntries: (catalog) => catalog.cableSpecs.all,
  listSpellings: listCableSpellings,
  listContext: (spec, catalog) => [
    ...listNames(catalog.cableTypes.getById(spec.cableTypeId)),
    describeCableFigures(spec),
  ],
});

/** A ferrule is a kind of end and not a connector, so a connector search offers it separately. */
export function isFerruleQuery(query: string): boolean {
  const phrase = toSpellingKey(query);
  return phrase.length >= 3 && FERRULE_NAMES.some((name) => toSpellingKey(name).startsWith(phrase));
}
