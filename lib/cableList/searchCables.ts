import { compact, memoize, range } from 'es-toolkit';
import type { Cable } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { describeEnd } from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import { describeCableSpec } from '@/lib/catalog/wording';
import { findRoomName } from '@/lib/rooms/rooms';
import type { Room } from '@/lib/rooms/rooms';
import { formatNumberedName, parseNumberedName } from '@/lib/text/numberedName';
import { createFoldedMatcher, foldText } from '@/lib/text/search';

type SearchCables = (cables: readonly Cable[], query: string) => readonly Cable[];

/** Lets "MIC-05", as read off one piece, find the row MIC-01…08. */
function listPieceLabels({ label, quantity, numberEachPiece }: Cable): string[] {
  const name = numberEachPiece && quantity > 1 ? parseNumberedName(label) : null;
  return name ? range(quantity).map((index) => formatNumberedName(name, name.number + index)) : [];
}

/** Returns a search function that builds each cable's text once, when a query first needs it. */
export function createCableSearch(catalog: Catalog, rooms: readonly Room[]): SearchCables {
  const textByCable = new WeakMap<Cable, string>();
  const foldSharedText = memoize(foldText);

  function buildSearchText(cable: Cable): string {
    const ownText = [formatLabel(cable), ...listPieceLabels(cable), cable.note].join(' ');
    const sharedTexts = compact([
      describeCableSpec(catalog.cableSpecs.getById(cable.cableSpecId), catalog),
      describeEnd(cable.endA, catalog),
      describeEnd(cable.endB, catalog),
      cable.jacketColour,
      findRoomName(rooms, cable.fromRoomId),
      findRoomName(rooms, cable.toRoomId),
    ]);
    return [foldText(ownText), ...sharedTexts.map(foldSharedText)].join(' ');
  }

  function getSearchText(cable: Cable): string {
    const text = textByCable.get(cable) ?? buildSearchText(cable);
    textByCable.set(cable, text);
    return text;
  }

  return (cables, query) => {
    if (!query.trim()) return cables;
    const matchesQuery = createFoldedMatcher(query);
    return cables.filter((cable) => matchesQuery(getSearchText(cable)));
  };
}
