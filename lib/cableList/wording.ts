import type { CableDesign } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { sumCables } from '@/lib/totals/lengthTotals';
import type { CableSum } from '@/lib/totals/lengthTotals';
import { formatLength } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';

/** Formats "19 cables · 468 ft". */
export function describeCableSum({ pieceCount, length }: CableSum, unit: ProjectUnit): string {
  return joinDetails(formatCount(pieceCount, 'cable'), formatLength(length, unit));
}

/** Names one row by its label, and several by their piece count: "MIC-01…08", "24 cables". */
export function describeCables(cables: readonly CableDesign[]): string {
  const [firstCable] = cables;
  return firstCable && cables.length === 1
    ? formatLabel(firstCable)
    : formatCount(sumCables(cables).pieceCount, 'cable');
}
