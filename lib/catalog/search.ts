import type { CableSpec, Catalog, Connector } from './catalog';
import { listFamilyPath } from './families';
import { memoizeByCatalog } from './memoizeByCatalog';
import {
  joinTokens,
  listCableSpellings,
  listConnectorSpellings,
  listNames,
  normalizeName,
  tokenizeName,
  toSpellingKey,
} from './spellings';
import { describeCableFigures } from './wording';

interface SearchTerms {
  exactKeys: Set<string>;
  /** Every spelling from each of its tokens onwards, with a space before each. */
  ownText: string;
  /** The same for `ownText` together with the entry's family or type. */
  fullText: string;
}

const FERRULE_NAMES = ['ferrules', 'bootlace', 'cord end'];

function buildSearchText(spellings: readonly string[]): string {
  return spellings
    .map(tokenizeName)
    .flatMap((tokens) => tokens.map((_, index) => ` ${joinTokens(tokens.slice(index))}`))
    .join('');
}

function buildSearchTerms(spellings: readonly string[], context: readonly string[]): SearchTerms {
  const ownText = buildSearchText(spellings);
  return {
    exactKeys: new Set(spellings.map(toSpellingKey)),
    ownText,
    fullText: ownText + buildSearchText(context),
  };
}

/** Creates a search that ranks exact names first, then phrases, then entries with every word. */
function createSearch<Entry>(
  listEntries: (catalog: Catalog) => readonly Entry[],
  getTerms: (entry: Entry, catalog: Catalog) => SearchTerms,
): (query: string, catalog: Catalog) => Entry[] {
  const getIndex = memoizeByCatalog((catalog) =>
    listEntries(catalog).map((entry) => ({ entry, ...getTerms(entry, catalog) })),
  );
  return (query, catalog) => {
    const phrase = toSpellingKey(query);
    if (phrase === '') return query.trim() === '' ? [...listEntries(catalog)] : [];
    const index = getIndex(catalog);
    const words = normalizeName(query).split(/\s+/).map(toSpellingKey);
    const matches = [
      ...index.filter(({ exactKeys }) => exactKeys.has(phrase)),
      ...index.filter(({ ownText }) => ownText.includes(` ${phrase}`)),
      ...index.filter(({ fullText }) => words.every((word) => fullText.includes(` ${word}`))),
    ];
    return [...new Set(matches.map(({ entry }) => entry))];
  };
}

/** Finds connectors by name, trade name or family, best first. An empty query gives them all. */
export const searchConnectors = createSearch<Connector>(
  (catalog) => catalog.connectors.all,
  (connector, catalog) =>
    buildSearchTerms(
      listConnectorSpellings(connector).map(({ text }) => text),
      listFamilyPath(connector.familyId, catalog).flatMap(listNames),
    ),
);

/** Finds cables by name, part number, type or figure, best first. An empty query gives them all. */
export const searchCableSpecs = createSearch<CableSpec>(
  (catalog) => catalog.cableSpecs.all,
  (spec, catalog) =>
    buildSearchTerms(listCableSpellings(spec, catalog), [
      ...listNames(catalog.cableTypes.getById(spec.cableTypeId)),
      ...describeCableFigures(spec).split(' · '),
    ]),
);

/** A ferrule is a kind of end and not a connector, so a connector search offers it separately. */
export function isFerruleQuery(query: string): boolean {
  const phrase = toSpellingKey(query);
  return phrase.length >= 3 && FERRULE_NAMES.some((name) => toSpellingKey(name).startsWith(phrase));
}
