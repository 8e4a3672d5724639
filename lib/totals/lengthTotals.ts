import { sumBy } from 'es-toolkit';
import type { Cable } from '@/lib/cables/cable';
import type { Catalog } from '@/lib/catalog/catalog';
import { describeCableSpec } from '@/lib/catalog/wording';
import { listGroups, sortByName } from './grouping';

type MeasuredCable = Pick<Cable, 'quantity' | 'lengthEach'>;

export interface CableSum {
  pieceCount: number;
  /** Micrometres. */
  length: number;
}

export interface CableGroup extends CableSum {
  id: string;
  name: string;
  cables: Cable[];
}

export function getRunLength({ quantity, lengthEach }: MeasuredCable): number {
  return quantity * lengthEach;
}

export function sumCables(cables: readonly MeasuredCable[]): CableSum {
  return {
    pieceCount: sumBy(cables, (cable) => cable.quantity),
    length: sumBy(cables, getRunLength),
  };
}

function groupCables(
  cables: readonly Cable[],
  field: 'cableSpecId' | 'jacketColour',
  getName: (id: string) => string,
): CableGroup[] {
  return sortByName(
    listGroups(cables, (cable) => cable[field]).map(({ key, items }) => ({
      id: key,
      name: getName(key),
      cables: items,
      ...sumCables(items),
    })),
  );
}

/** Groups are in name order. Within a group, `cables` keep their order. */
export function groupByCableSpec(cables: readonly Cable[], catalog: Catalog): CableGroup[] {
  return groupCables(cables, 'cableSpecId', (id) =>
    describeCableSpec(catalog.cableSpecs.getById(id), catalog),
  );
}

export function groupByJacketColour(cables: readonly Cable[]): CableGroup[] {
  return groupCables(cables, 'jacketColour', (colour) => colour);
}
