// The likely answers to a question, offered for one tap. None is ever chosen for the user.
import { BLANK_END } from '@/lib/cables/cable';
import type { CableEnd } from '@/lib/cables/cable';
import type { CableSpec, Catalog } from '@/lib/catalog/catalog';
import type { ConnectorMatch } from '@/lib/catalog/matchNames';
import { searchCableSpecs, searchConnectors } from '@/lib/catalog/search';
import { findCableType, matchCables, matchConnectors, toTradeNameKey } from './entryNames';

const MAX_CABLE_COUNT = 4;
const MAX_END_COUNT = 6;
// People use these for either gender of an XLR, so they never settle it.
const INFORMAL_GENDER_WORD = /\b(?:plug|socket)\b/i;

export function suggestCables(text: string, catalog: Catalog): CableSpec[] {
  if (toTradeNameKey(text) === '') return [];
  const typeId = findCableType(text, catalog)?.id;
  const candidateLists = [
    matchCables(text, catalog),
    catalog.cableSpecs.all.filter(
      (spec) => spec.cableTypeId === typeId && spec.isGeneric && !spec.isPlenum,
    ),
    searchCableSpecs(text, catalog),
  ];
  return candidateLists.find((specs) => specs.length > 0)?.slice(0, MAX_CABLE_COUNT) ?? [];
}

function listEnds(matches: readonly ConnectorMatch[]): CableEnd[] {
  return matches.flatMap(({ connector, gender: namedGender }) =>
    (namedGender ? [namedGender] : connector.genders).map((gender) => ({
      ...BLANK_END,
      connectorId: connector.id,
      gender,
    })),
  );
}

/** Suggests nothing for a name as wide as "Phoenix", where any few of its parts would mislead. */
export function suggestEnds(text: string, catalog: Catalog): CableEnd[] {
  const name = text.replace(INFORMAL_GENDER_WORD, '');
  if (toTradeNameKey(name) === '') return [];
  const searchMatches = searchConnectors(name, catalog).map((connector) => ({
    connector,
    gender: null,
  }));
  const candidateLists = [
    matchConnectors(text, catalog),
    matchConnectors(name, catalog),
    searchMatches,
    searchMatches.filter(({ connector }) => !connector.isPanel),
  ].map(listEnds);
  return candidateLists.find((ends) => ends.length > 0 && ends.length <= MAX_END_COUNT) ?? [];
}
