// The worded result of the totals, which the Totals view and the printed parts list both show.
import { sum, sumBy } from 'es-toolkit';
import type { CableEnd } from '@/lib/cables/cable';
import type { RowSets } from '@/lib/db/tables';
import { joinDetails } from '@/lib/text/phrases';
import { formatLength, MICROMETRES_PER_UNIT } from '@/lib/units/length';
import type { LengthUnit, ProjectUnit } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';

export interface TotalsOptions {
  unit: ProjectUnit;
  sparePercent: number | null;
  /** Micrometres. */
  reelLength: number | null;
}

interface Amounts {
  amount: string;
  amountWithSpare?: string;
}

export interface PartsLine extends Amounts {
  /** Unique among its siblings. */
  id: string;
  name: string;
  detail?: string;
  warning?: string;
  /** The end to draw beside the line. */
  end?: CableEnd;
  /** The swatch to draw beside the line. */
  colour?: string;
  /** Empty, or two or more lines that add up to this one. */
  breakdown: PartsLine[];
}

export interface PartsSection {
  id: 'cable' | 'connectors' | 'ferrules' | 'heatshrink' | 'collars' | 'bought';
  title: string;
  total: string;
  lines: PartsLine[];
}

export function getTotalsOptions({
  project,
  totalsSettings: [settings],
}: { project: { lengthUnit: ProjectUnit } } & RowSets<'totalsSettings'>): TotalsOptions {
  return {
    unit: project.lengthUnit,
    sparePercent: settings?.sparePercent ?? null,
    reelLength: settings?.reelLength ?? null,
  };
}

/** Rounds up to a multiple of `step`. It multiplies integers first: 50 * 1.1 would round up to 56. */
export function addSpare(value: number, sparePercent: number, step = 1): number {
  return Math.ceil((value * (100 + sparePercent)) / (100 * step)) * step;
}

/** Each of `values` is ordered separately, so each gets its own spare before they are summed. */
function describeAmounts(
  values: readonly number[],
  sparePercent: number | null,
  step: number,
  formatValue: (value: number) => string,
): Amounts {
  const amount = formatValue(sum(values));
  if (!sparePercent) return { amount };
  const totalWithSpare = sumBy(values, (value) => addSpare(value, sparePercent, step));
  return { amount, amountWithSpare: formatValue(totalWithSpare) };
}

export function describeCounts(counts: readonly number[], sparePercent: number | null): Amounts {
  return describeAmounts(counts, sparePercent, 1, formatNumber);
}

export function describeLengths(
  lengths: readonly number[],
  sparePercent: number | null,
  unit: LengthUnit,
): Amounts {
  return describeAmounts(lengths, sparePercent, MICROMETRES_PER_UNIT[unit], (length) =>
    formatLength(length, unit),
  );
}

/** Attaches `breakdown` to a line. A breakdown of one line becomes the line's detail instead. */
export function createPartsLine(
  line: Omit<PartsLine, 'breakdown'>,
  breakdown: readonly PartsLine[] = [],
): PartsLine {
  const [firstPart] = breakdown;
  if (!firstPart || breakdown.length > 1) return { ...line, breakdown: [...breakdown] };
  const detail = joinDetails(firstPart.name, firstPart.detail, line.detail);
  return { ...firstPart, ...line, detail };
}
