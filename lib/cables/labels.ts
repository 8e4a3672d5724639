import { formatNumberedName, parseNumberedName } from '@/lib/text/numberedName';
import type { NumberedName } from '@/lib/text/numberedName';
import { toNameKey } from '@/lib/text/search';
import type { Cable } from './cable';

export type LabelledCable = Pick<Cable, 'label' | 'quantity' | 'numberEachPiece'>;

/** Both bounds are inclusive. */
interface NumberRange {
  first: number;
  last: number;
}

/** The numbers that a cable occupies within the labels that differ only in their last number. */
interface LabelRange extends NumberRange {
  seriesKey: string;
}

function countLabels({ quantity, numberEachPiece }: LabelledCable): number {
  return numberEachPiece ? quantity : 1;
}

function toSeriesKey({ prefix, suffix }: NumberedName): string {
  return `${toNameKey(prefix)}\n${toNameKey(suffix)}`;
}

function getLabelRange(cable: LabelledCable): LabelRange {
  const name = parseNumberedName(cable.label);
  if (!name) return { seriesKey: toNameKey(cable.label), first: 0, last: 0 };
  const last = name.number + countLabels(cable) - 1;
  return { seriesKey: toSeriesKey(name), first: name.number, last };
}

// An unchanged cable keeps its identity, so each write parses only the labels that it changed.
const rangesByCable = new WeakMap<LabelledCable, LabelRange>();

function getCachedLabelRange(cable: LabelledCable): LabelRange {
  const range = rangesByCable.get(cable) ?? getLabelRange(cable);
  rangesByCable.set(cable, range);
  return range;
}

/** Returns the cables whose label differs from `label` only in its last number or in case. */
export function filterBySeries<Item extends LabelledCable>(
  cables: readonly Item[],
  label: string,
): Item[] {
  const { seriesKey } = getLabelRange({ label, quantity: 1, numberEachPiece: false });
  return cables.filter((cable) => getCachedLabelRange(cable).seriesKey === seriesKey);
}

/** Returns each series' ranges in ascending order. */
function groupRanges<Item extends LabelledCable>(
  cables: readonly Item[],
): Map<string, (NumberRange & { cable: Item })[]> {
  const rangesBySeries = new Map<string, (NumberRange & { cable: Item })[]>();
  for (const cable of cables) {
    const { seriesKey, first, last } = getCachedLabelRange(cable);
    const ranges = rangesBySeries.get(seriesKey) ?? [];
    ranges.push({ first, last, cable });
    rangesBySeries.set(seriesKey, ranges);
  }
  for (const ranges of rangesBySeries.values()) ranges.sort((a, b) => a.first - b.first);
  return rangesBySeries;
}

/** Formats "MIC-01…08" when each piece is numbered, and otherwise the label as typed. */
export function formatLabel(cable: LabelledCable): string {
  const name = countLabels(cable) > 1 ? parseNumberedName(cable.label) : null;
  if (!name) return cable.label;
  const firstText = formatNumberedName({ ...name, suffix: '' }, name.number);
  const lastText = formatNumberedName({ ...name, prefix: '' }, name.number + cable.quantity - 1);
  return `${firstText}…${lastText}`;
}

/** Returns the ids of the cables whose label repeats or overlaps that of another. */
export function findRepeatedLabelIds(
  cables: readonly (LabelledCable & { id: string })[],
): Set<string> {
  const repeatedIds = new Set<string>();
  for (const ranges of groupRanges(cables).values()) {
    let highestRange: (typeof ranges)[number] | undefined;
    for (const range of ranges) {
      if (highestRange && range.first <= highestRange.last) {
        repeatedIds.add(highestRange.cable.id).add(range.cable.id);
      }
      if (!highestRange || range.last > highestRange.last) highestRange = range;
    }
  }
  return repeatedIds;
}

/** Returns a function that finds the first of `cables` to share a label with its argument. */
export function createOverlapFinder<Item extends LabelledCable>(
  cables: readonly Item[],
): (cable: LabelledCable) => Item | undefined {
  const rangesBySeries = groupRanges(cables);
  return (cable) => {
    const { seriesKey, first, last } = getLabelRange(cable);
    const ranges = rangesBySeries.get(seriesKey);
    return ranges?.find((range) => range.first <= last && range.last >= first)?.cable;
  };
}

/** Removes the lowest `count` consecutive numbers from `minimum` up, and returns the first. */
function takeNumbers(freeRanges: NumberRange[], minimum: number, count: number): number {
  for (const [index, range] of freeRanges.entries()) {
    const first = Math.max(range.first, minimum);
    if (first + count - 1 > range.last) continue;
    const remainders = [
      { first: range.first, last: first - 1 },
      { first: first + count, last: range.last },
    ];
    freeRanges.splice(index, 1, ...remainders.filter((rest) => rest.first <= rest.last));
    return first;
  }
  throw new Error('freeRanges must end with an unbounded range');
}

function listFreeRanges(takenRanges: readonly NumberRange[]): NumberRange[] {
  const freeRanges: NumberRange[] = [];
  let first = 0;
  for (const takenRange of takenRanges) {
    if (takenRange.first > first) freeRanges.push({ first, last: takenRange.first - 1 });
    first = Math.max(first, takenRange.last + 1);
  }
  return [...freeRanges, { first, last: Infinity }];
}

/**
 * Returns a function that gives a cable its own label if all its pieces are free there, or else
 * the next label where they are. Each result counts as taken in later calls. A taken label with no
 * number continues as "Lectern 2".
 */
export function createLabelAllocator(
  existingCables: readonly LabelledCable[],
): (cable: LabelledCable) => string {
  const takenRangesBySeries = groupRanges(existingCables);
  const takenKeys = new Set(takenRangesBySeries.keys());
  const freeRangesBySeries = new Map<string, NumberRange[]>();

  return function allocateLabel(cable): string {
    const { seriesKey } = getLabelRange(cable);
    const name = parseNumberedName(cable.label);
    if (!name) {
      if (takenKeys.has(seriesKey)) return allocateLabel({ ...cable, label: `${cable.label} 2` });
      takenKeys.add(seriesKey);
      return cable.label;
    }
    const freeRanges =
      freeRangesBySeries.get(seriesKey) ?? listFreeRanges(takenRangesBySeries.get(seriesKey) ?? []);
    freeRangesBySeries.set(seriesKey, freeRanges);
    return formatNumberedName(name, takeNumbers(freeRanges, name.number, countLabels(cable)));
  };
}
