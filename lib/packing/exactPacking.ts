import { sum } from 'es-toolkit';

// The search runs during a render, so a pathological input must not be able to stall it.
const MAX_STEP_COUNT = 200_000;

interface OpenBin {
  index: number;
  freeSpace: number;
  /** The total space that this bin and all later bins may leave empty. */
  allowedWaste: number;
}

/**
 * Searches for a packing of `sizes` (descending, at most 30) into `binCount` bins, completing one
 * bin at a time. Returns the bin index of each size, or null if none is found within the step limit.
 */
export function findPackingWithin(
  sizes: readonly number[],
  capacity: number,
  binCount: number,
): number[] | null {
  // Bit `i` of an `unpackedMask` is set while `sizes[i]` is in no bin.
  const binIndexes = sizes.map(() => 0);
  const failedWasteByMask = new Map<number, number>();
  let stepCount = 0;

  function startBin(unpackedMask: number, index: number, allowedWaste: number): boolean {
    if (unpackedMask === 0) return true;
    if ((failedWasteByMask.get(unpackedMask) ?? -1) >= allowedWaste) return false;
    // The largest item must go in some bin, and empty bins are interchangeable.
    const largestIndex = sizes.findIndex((_size, itemIndex) => unpackedMask & (1 << itemIndex));
    const isPacked = addItem(unpackedMask, largestIndex, {
      index,
      freeSpace: capacity,
      allowedWaste,
    });
    if (!isPacked) failedWasteByMask.set(unpackedMask, allowedWaste);
    return isPacked;
  }

  function addItem(unpackedMask: number, itemIndex: number, bin: OpenBin): boolean {
    stepCount += 1;
    if (stepCount > MAX_STEP_COUNT) return false;
    binIndexes[itemIndex] = bin.index;
    const freeSpace = bin.freeSpace - (sizes[itemIndex] ?? 0);
    return completeBin(unpackedMask & ~(1 << itemIndex), itemIndex + 1, { ...bin, freeSpace });
  }

  function completeBin(unpackedMask: number, startIndex: number, bin: OpenBin): boolean {
    let lastTriedSize: number | undefined;
    for (let itemIndex = startIndex; itemIndex < sizes.length; itemIndex += 1) {
      const size = sizes[itemIndex] ?? 0;
      const isUnpacked = (unpackedMask & (1 << itemIndex)) !== 0;
      if (!isUnpacked || size > bin.freeSpace || size === lastTriedSize) continue;
      if (addItem(unpackedMask, itemIndex, bin)) return true;
      lastTriedSize = size;
    }
    // Closing a bin that another item still fits is never better than adding that item.
    if (lastTriedSize !== undefined || bin.freeSpace > bin.allowedWaste) return false;
    return startBin(unpackedMask, bin.index + 1, bin.allowedWaste - bin.freeSpace);
  }

  const allItemsMask = (1 << sizes.length) - 1;
  return startBin(allItemsMask, 0, binCount * capacity - sum(sizes)) ? binIndexes : null;
}
