import type { Cable } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { describeCut, describeEnd } from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { formatLength } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import { listGroups } from './grouping';
import { groupByCableSpec, groupByJacketColour, sumCables } from './lengthTotals';
import type { CableGroup } from './lengthTotals';
import { addSpare, createPartsLine, describeLengths } from './partsLine';
import type { PartsLine, PartsSection, TotalsOptions } from './partsLine';
import { planReels } from './reels';

const MAX_NAMED_OVERSIZE_COUNT = 10;

function describeOversizeCables(cables: readonly Cable[], unit: ProjectUnit): string | undefined {
  if (cables.length === 0) return undefined;
  const names = cables
    .slice(0, MAX_NAMED_OVERSIZE_COUNT)
    .map((cable) => `${formatLabel(cable)} (${formatLength(cable.lengthEach, unit)})`);
  const unnamedCount = cables.length - names.length;
  const remainder = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
  return `Longer than the reel: ${names.join(', ')}${remainder}`;
}

function buildColourLine(
  { id, name, cables, pieceCount, length }: CableGroup,
  { unit, sparePercent, reelLength }: TotalsOptions,
): PartsLine {
  const reels = reelLength === null ? null : planReels(cables, reelLength);
  return createPartsLine({
    id,
    name,
    colour: name,
    detail: joinDetails(
      formatCount(pieceCount, 'piece'),
      reels?.reelCount ? formatCount(reels.reelCount, 'reel') : null,
    ),
    warning: describeOversizeCables(reels?.oversizeCables ?? [], unit),
    ...describeLengths([length], sparePercent, unit),
  });
}

/** Totals the cable to cut by specific cable, then by jacket colour. */
export function buildCableSection(
  cables: readonly Cable[],
  catalog: Catalog,
  options: TotalsOptions,
): PartsSection {
  const { unit, sparePercent } = options;
  const isCut = (cable: Cable): boolean => !cable.bought;
  const lines = groupByCableSpec(cables, catalog).flatMap((spec) => {
    const colours = groupByJacketColour(spec.cables.filter(isCut));
    if (colours.length === 0) return [];
    const lengths = colours.map((colour) => colour.length);
    const detail = spec.cables.every(isCut)
      ? undefined
      : `${formatLength(spec.length, unit)} with the bought leads`;
    return createPartsLine(
      { id: spec.id, name: spec.name, detail, ...describeLengths(lengths, sparePercent, unit) },
      colours.map((colour) => buildColourLine(colour, options)),
    );
  });
  const total = formatLength(sumCables(cables.filter(isCut)).length, unit);
  return { id: 'cable', title: 'Cable to cut', total, lines };
}

/** Returns one line per distinct lead to order, shortest first. A lead has no direction. */
function buildLeadLines(
  cables: readonly Cable[],
  catalog: Catalog,
  { unit, sparePercent }: TotalsOptions,
): PartsLine[] {
  const listEndNames = ({ endA, endB }: Cable): string[] =>
    [endA, endB].map((end) => describeEnd(end, catalog));
  const leads = listGroups(
    [...cables].sort((first, second) => first.lengthEach - second.lengthEach),
    (cable) => [cable.lengthEach, cable.jacketColour, ...listEndNames(cable).sort()].join('\n'),
  );
  return leads.map(({ key, items }) => {
    const [lead] = items;
    const { pieceCount, length } = sumCables(items);
    const describeLeads = (quantity: number): string => describeCut({ ...lead, quantity }, unit);
    return createPartsLine({
      id: key,
      name: describeLeads(pieceCount),
      detail: joinDetails(lead.jacketColour, listEndNames(lead).join(' to ')),
      colour: lead.jacketColour,
      amount: formatLength(length, unit),
      amountWithSpare: sparePercent ? describeLeads(addSpare(pieceCount, sparePercent)) : undefined,
    });
  });
}

export function buildBoughtSection(
  cables: readonly Cable[],
  catalog: Catalog,
  options: TotalsOptions,
): PartsSection {
  const boughtCables = cables.filter((cable) => cable.bought);
  const lines = groupByCableSpec(boughtCables, catalog).map((spec) =>
    createPartsLine(
      { id: spec.id, name: spec.name, amount: formatLength(spec.length, options.unit) },
      buildLeadLines(spec.cables, catalog, options),
    ),
  );
  const total = formatCount(sumCables(boughtCables).pieceCount, 'lead');
  return { id: 'bought', title: 'Bought ready-made', total, lines };
}
