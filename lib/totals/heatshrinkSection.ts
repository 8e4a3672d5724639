import { sumBy } from 'es-toolkit';
import { findHeatshrinkSize } from '@/lib/cables/heatshrink';
import { describeHeatshrink } from '@/lib/cables/wording';
import { compareNaturally } from '@/lib/text/naturalOrder';
import { formatCount } from '@/lib/text/phrases';
import { formatLength } from '@/lib/units/length';
import type { SmallUnit } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';
import type { BuiltEnd } from './builtEnds';
import { listGroups } from './grouping';
import type { Group } from './grouping';
import { sumCables } from './lengthTotals';
import { createPartsLine, describeLengths } from './partsLine';
import type { PartsLine, PartsSection, TotalsOptions } from './partsLine';

interface TubingCut {
  /** The size and colour: "3/16 in black". */
  tubingName: string;
  /** Micrometres. A custom size sorts last. */
  bore: number;
  colour: string | undefined;
  quantity: number;
  lengthEach: number;
  unit: SmallUnit;
}

function listTubingCuts(builtEnds: readonly BuiltEnd[]): TubingCut[] {
  return builtEnds.flatMap(({ end, quantity }) => {
    if (!end.hsEnabled || end.hsLength === null) return [];
    const tubingName = describeHeatshrink({ ...end, hsLength: null });
    const colour = end.hsColour ?? undefined;
    const bore = findHeatshrinkSize(end.hsSize)?.bore ?? Number.MAX_SAFE_INTEGER;
    return { tubingName, bore, colour, quantity, lengthEach: end.hsLength, unit: end.hsUnit };
  });
}

/** A mix of units is shown in inches, the unit of the printed ruler. */
function getDisplayUnit(cuts: readonly TubingCut[]): SmallUnit {
  return cuts.some((cut) => cut.unit === 'in') ? 'in' : 'mm';
}

function buildCutLine({ key, items }: Group<TubingCut>): PartsLine {
  const unit = getDisplayUnit(items);
  const { pieceCount, length } = sumCables(items);
  return createPartsLine({
    id: key,
    name: `${formatNumber(pieceCount)} × ${formatLength(items[0].lengthEach, unit)}`,
    amount: formatLength(length, unit),
  });
}

/** Totals by size and colour, narrowest first, then by cut length. */
export function buildHeatshrinkSection(
  builtEnds: readonly BuiltEnd[],
  { sparePercent }: TotalsOptions,
): PartsSection {
  const cuts = listTubingCuts(builtEnds);
  cuts.sort((first, second) => first.lengthEach - second.lengthEach);
  const tubings = listGroups(cuts, (cut) => cut.tubingName.toLowerCase()).sort(
    (first, second) =>
      first.items[0].bore - second.items[0].bore || compareNaturally(first.key, second.key),
  );
  const lines = tubings.map(({ key, items }) =>
    createPartsLine(
      {
        id: key,
        name: items[0].tubingName,
        colour: items[0].colour,
        ...describeLengths([sumCables(items).length], sparePercent, getDisplayUnit(items)),
      },
      listGroups(items, (cut) => String(cut.lengthEach)).map(buildCutLine),
    ),
  );
  const pieceCount = sumBy(cuts, (cut) => cut.quantity);
  const total = formatCount(pieceCount, 'piece');
  return { id: 'heatshrink', title: 'Heatshrink', total, lines };
}
