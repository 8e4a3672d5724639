import { differenceBy, sumBy, uniqBy } from 'es-toolkit';
import type { Cable } from '@/lib/cables/cable';
import type { Room } from '@/lib/rooms/rooms';
import { formatCount } from '@/lib/text/phrases';
import { toNameKey } from '@/lib/text/search';
import { sumCables } from '@/lib/totals/lengthTotals';
import type { CableSum } from '@/lib/totals/lengthTotals';
import type { ScheduleColumn } from './layout';
import type { ImportPlan } from './planImport';
import { formatShortList } from './wording';
import { listPlaceNames, matchExistingLabels } from './writeImport';
import type { LabelMatches } from './writeImport';

export interface PlanSummary extends CableSum {
  labelMatches: LabelMatches;
  newPlaceNames: string[];
  unlabelledCount: number;
  uncountedLabels: string[];
  estimatedCount: number;
}

export function summarizePlan(
  { cables }: ImportPlan,
  { existingCables, rooms }: { existingCables: readonly Cable[]; rooms: readonly Room[] },
): PlanSummary {
  const roomNames = rooms.map(({ name }) => name);
  return {
    ...sumCables(cables.map(({ design }) => design)),
    labelMatches: matchExistingLabels(cables, existingCables),
    newPlaceNames: differenceBy(uniqBy(listPlaceNames(cables), toNameKey), roomNames, toNameKey),
    unlabelledCount: sumBy(cables, ({ hasOwnLabel }) => Number(!hasOwnLabel)),
    uncountedLabels: cables
      .filter((cable) => !cable.hasOwnQuantity)
      .map(({ design }) => design.label),
    estimatedCount: sumBy(cables, ({ design }) => Number(design.estimated)),
  };
}

/** States everything that the import adds to the schedule or drops from it. */
export function listPlanRemarks(
  { newPlaceNames, unlabelledCount, uncountedLabels, estimatedCount }: PlanSummary,
  defaultQuantityText: string,
  unusedColumns: readonly ScheduleColumn[],
): { title: string; text: string }[] {
  const countRows = (rowCount: number): string => formatCount(rowCount, 'row');
  return [
    uncountedLabels.length > 0 && {
      title: 'No quantity',
      text: `${formatShortList(uncountedLabels)}, counted as ${defaultQuantityText.trim()} each`,
    },
    unlabelledCount > 0 && {
      title: 'No label',
      text: `${countRows(unlabelledCount)}, labelled in this project’s scheme`,
    },
    estimatedCount > 0 && {
      title: 'Estimated',
      text: `${countRows(estimatedCount)}, to measure before cutting`,
    },
    newPlaceNames.length > 0 && { title: 'New places', text: formatShortList(newPlaceNames) },
    unusedColumns.length > 0 && {
      title: 'Not imported',
      text: formatShortList(unusedColumns.map(({ name }) => name)),
    },
  ].filter((remark) => remark !== false);
}
