// Exact matching of a written name, for text that nobody picks from a list. Nothing is guessed:
// several results mean that the name is ambiguous.
import { compact } from 'es-toolkit';
import type { CableSpec, Catalog, Connector, Gender } from './catalog';
import { memoizeByCatalog } from './memoizeByCatalog';
import { listCableSpellings, listConnectorSpellings, toSpellingKey } from './spellings';

export interface ConnectorMatch {
  connector: Connector;
  /** Null when the connector has two genders and the text names neither. */
  gender: Gender | null;
}

const GENDER_WORD = /\b(?:fe)?male\b|^[mf](?=[ -]?xlr)/i;
const PANEL_WORD = /\b(?:panel|chassis)(?:[ -]mount)?\b/i;

const getConnectorIndex = memoizeByCatalog((catalog) =>
  catalog.connectors.all.map((connector) => ({
    connector,
    gendersByKey: new Map(
      listConnectorSpellings(connector).map(({ text, gender }) => [toSpellingKey(text), gender]),
    ),
  })),
);

const getCableIndex = memoizeByCatalog((catalog) =>
  catalog.cableSpecs.all.map((spec) => ({
    spec,
    keys: new Set(listCableSpellings(spec, catalog).map(toSpellingKey)),
  })),
);

function matchConnectorSpelling(text: string, catalog: Catalog): ConnectorMatch[] {
  const key = toSpellingKey(text);
  return getConnectorIndex(catalog).flatMap(({ connector, gendersByKey }) => {
    const gender = gendersByKey.get(key);
    return gender === undefined ? [] : [{ connector, gender }];
  });
}

/** Rewrites "female XLR chassis" in the catalogue's order, as "XLR female panel". */
function reorderConnectorWords(text: string): string {
  const [genderWord] = GENDER_WORD.exec(text) ?? [];
  const name = text.replace(GENDER_WORD, '').replace(PANEL_WORD, '');
  return compact([name, genderWord, PANEL_WORD.test(text) && 'panel']).join(' ');
}

/** Matches "XLR-F", "xlr3 f", "female XLR" or the app's own wording. */
export function matchConnectorName(text: string, catalog: Catalog): ConnectorMatch[] {
  const matches = matchConnectorSpelling(text, catalog);
  const reorderedText = reorderConnectorWords(text);
  if (matches.length > 0 || reorderedText === text) return matches;
  return matchConnectorSpelling(reorderedText, catalog);
}

/** Matches "CAT 6", "9451" or "Speaker 12/2". A generic cable wins over the parts of its kind. */
export function matchCableName(text: string, catalog: Catalog): CableSpec[] {
  const key = toSpellingKey(text);
  const specs = getCableIndex(catalog)
    .filter(({ keys }) => keys.has(key))
    .map(({ spec }) => spec);
  const hasGeneric = specs.some((spec) => spec.isGeneric);
  return specs.filter((spec) => !hasGeneric || spec.isGeneric || !spec.builtIn);
}
