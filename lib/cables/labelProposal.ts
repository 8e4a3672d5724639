import { memoize } from 'es-toolkit';
import type { Catalog } from '@/lib/catalog/catalog';
import { findCableTypeStandard } from '@/lib/standards/standards';
import type { StandardsRows } from '@/lib/standards/standards';
import { parseNumberedName } from '@/lib/text/numberedName';
import type { CableRun } from './cable';
import { createLabelAllocator, filterBySeries } from './labels';
import { buildFirstLabel, getLabelScheme, matchesLabelScheme } from './labelScheme';

/** For a cable type that has no prefix, in the catalog or in the project's standards. */
const FALLBACK_PREFIX = 'CBL';

interface LabelRequest {
  /** The label to continue from. Null continues the series of the cable type. */
  precedingLabel: string | null;
  cableTypeId: string | null;
  quantity: number;
  /** Null follows the project's scheme. */
  numberEachPiece: boolean | null;
}

/** Returns an empty label while there is nothing to continue from. */
export type ProposeLabel = (request: LabelRequest) => string;

export function getCatalogPrefix(cableTypeId: string, catalog: Catalog): string {
  return catalog.cableTypes.findById(cableTypeId)?.labelPrefix ?? FALLBACK_PREFIX;
}

export function createLabelProposer(
  cables: readonly CableRun[],
  standardsRows: StandardsRows,
  catalog: Catalog,
): ProposeLabel {
  const scheme = getLabelScheme(standardsRows);
  const hasOwnScheme = Boolean(standardsRows.standards[0]?.labelScheme);

  function canContinue({ label }: CableRun): boolean {
    return hasOwnScheme ? matchesLabelScheme(label, scheme) : parseNumberedName(label) !== null;
  }

  function findLastLabelWithPrefix(prefix: string): string {
    const firstLabel = buildFirstLabel(scheme, prefix);
    return filterBySeries(cables, firstLabel).findLast(canContinue)?.label ?? firstLabel;
  }

  const findPrecedingLabel = memoize((cableTypeId: string | null): string | undefined => {
    if (cableTypeId === null) return cables.findLast(canContinue)?.label;
    const standardPrefix = findCableTypeStandard(standardsRows, cableTypeId)?.labelPrefix;
    if (standardPrefix) return findLastLabelWithPrefix(standardPrefix);
    const lastOfType = cables.findLast(
      (cable) =>
        catalog.cableSpecs.getById(cable.cableSpecId).cableTypeId === cableTypeId &&
        canContinue(cable),
    );
    return lastOfType?.label ?? findLastLabelWithPrefix(getCatalogPrefix(cableTypeId, catalog));
  });

  // Memoized, because a form asks again on every keystroke in any field.
  return memoize(
    ({ precedingLabel, cableTypeId, quantity, numberEachPiece }: LabelRequest) => {
      const label = precedingLabel ?? findPrecedingLabel(cableTypeId);
      if (!label) return '';
      return createLabelAllocator(cables)({
        label,
        quantity,
        numberEachPiece: numberEachPiece ?? matchesLabelScheme(label, scheme),
      });
    },
    { getCacheKey: (request) => JSON.stringify(request) },
  );
}
