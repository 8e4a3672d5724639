import { partition } from 'es-toolkit';
import type { Cable } from '@/lib/cables/cable';
import { packBins } from '@/lib/packing/packBins';

interface ReelPlan<Item> {
  reelCount: number;
  /** The cables whose pieces are longer than a reel. `reelCount` excludes them. */
  oversizeCables: Item[];
}

/** Packs whole pieces onto reels, because a piece cannot be joined from two offcuts. */
export function planReels<Item extends Pick<Cable, 'quantity' | 'lengthEach'>>(
  cables: readonly Item[],
  reelLength: number,
): ReelPlan<Item> {
  const [oversizeCables, fittingCables] = partition(
    cables,
    (cable) => cable.lengthEach > reelLength,
  );
  const pieceLengths = fittingCables.flatMap(({ quantity, lengthEach }) =>
    Array<number>(quantity).fill(lengthEach),
  );
  const { bins } = packBins(pieceLengths, (length) => length, reelLength);
  return { reelCount: bins.length, oversizeCables };
}
