import { partition, sum, sumBy } from 'es-toolkit';
import { findPackingWithin } from './exactPacking';
import { assignFirstFit } from './firstFit';

export interface Bin<Item> {
  /** Largest first. */
  items: Item[];
  /** The sum of the items' sizes. */
  load: number;
}

export interface Packing<Item> {
  bins: Bin<Item>[];
  /** The items larger than the capacity. They are in no bin. */
  oversizeItems: Item[];
}

const MAX_EXACT_ITEM_COUNT = 20;

/** Returns the bin index of each size. `sizes` is sorted in descending order. */
function assignBins(sizes: readonly number[], capacity: number): number[] {
  let binIndexes = assignFirstFit(sizes, capacity);
  if (sizes.length > MAX_EXACT_ITEM_COUNT) return binIndexes;

  const lowerBound = Math.max(1, Math.ceil(sum(sizes) / capacity));
  for (let binCount = new Set(binIndexes).size - 1; binCount >= lowerBound; binCount -= 1) {
    const improvedIndexes = findPackingWithin(sizes, capacity, binCount);
    if (!improvedIndexes) break;
    binIndexes = improvedIndexes;
  }
  return binIndexes;
}

/**
 * Packs whole items into as few bins as it can: by exact search up to 20 items, and by first-fit
 * decreasing beyond. Sizes and `capacity` are non-negative integers in one unit.
 */
export function packBins<Item>(
  items: readonly Item[],
  getSize: (item: Item) => number,
  capacity: number,
): Packing<Item> {
  const [oversizeItems, fittingItems] = partition(items, (item) => getSize(item) > capacity);
  fittingItems.sort((first, second) => getSize(second) - getSize(first));
  const binIndexes = assignBins(fittingItems.map(getSize), capacity);

  const itemsByBin: Item[][] = [];
  fittingItems.forEach((item, index) => {
    (itemsByBin[binIndexes[index] ?? 0] ??= []).push(item);
  });
  const bins = itemsByBin.map((binItems) => ({ items: binItems, load: sumBy(binItems, getSize) }));
  return { bins, oversizeItems };
}
