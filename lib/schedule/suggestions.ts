// The likely answers to a question, offered for one tap. None is ever chosen for the user.
import { BLANK_END } from '@/lib/cables/cable';
import type { CableEnd } from '@/lib/cables/cable';
import type { CableSpec, Catalog } from '@/lib/catalog/catalog';
import { searchCableSpecs, searchConnectors } from '@/lib/catalog/search';
import { findCableType, matchCables, matchConnectors, toTradeNameKey } from './entryNames';

const MAX_SUGGESTION_COUNT = 4;

export function suggestCables(text: string, catalog: Catalog): CableSpec[] {
  if (toTradeNameKey(text) === '') return [];
  const typeId = findCableType(text, catalog)?.id;
  const candidateLists = [
    matchCables(text, catalog),
    catalog.cableSpecs.all.filter((spec) => spec.cableTypeId === typeId && spec.isGeneric),
    searchCableSpecs(text, catalog),
  ];
  return candidateLists.find((specs) => specs.length > 0)?.slice(0, MAX_SUGGESTION_COUNT) ?? [];
}

/** Suggests nothing for a name as wide as "Phoenix", where any few of its parts would mislead. */
export function suggestEnds(text: string, catalog: Catalog): CableEnd[] {
  if (toTradeNameKey(text) === '') return [];
  const matches = matchConnectors(text, catalog);
  const candidates =
    matches.length > 0
      ? matches
      : searchConnectors(text, catalog).map((connector) => ({ connector, gender: null }));
  if (candidates.length > MAX_SUGGESTION_COUNT) return [];
  return candidates.flatMap(({ connector, gender: namedGender }) =>
    (namedGender ? [namedGender] : connector.genders).map((gender) => ({
      ...BLANK_END,
      connectorId: connector.id,
      gender,
    })),
  );
}
