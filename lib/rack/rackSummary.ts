import { maxBy, sumBy } from 'es-toolkit';
import { formatNumber } from '@/lib/units/number';
import { planCircuits } from './circuits';
import type { CircuitPlan } from './circuits';
import { formatDepth, PLUGS } from './gear';
import type { Gear } from './gear';
import { getUsableCurrent } from './rackSettings';
import type { RackSettings } from './rackSettings';

export interface RackSummary {
  totalRu: number;
  screwCount: number;
  deepestGear: Gear | undefined;
  plugCounts: { label: string; count: number }[];
  power: CircuitPlan;
}

function countPlugs(gear: readonly Gear[]): RackSummary['plugCounts'] {
  return Object.entries(PLUGS)
    .filter(([plug]) => plug !== 'none')
    .map(([plug, { label }]) => ({
      label,
      count: sumBy(gear, (item) => (item.plug === plug ? item.plugCount : 0)),
    }))
    .filter(({ count }) => count > 0);
}

export function summarizeRack(gear: readonly Gear[], settings: RackSettings): RackSummary {
  return {
    totalRu: sumBy(gear, (item) => item.ru),
    screwCount: sumBy(gear, (item) => (item.rackScrews ? item.ru * settings.screwsPerRu : 0)),
    deepestGear: maxBy(gear, (item) => item.depth),
    plugCounts: countPlugs(gear),
    power: planCircuits(gear, getUsableCurrent(settings)),
  };
}

export function listRackFigures(summary: RackSummary): { label: string; value: string }[] {
  return [
    { label: 'RU', value: formatNumber(summary.totalRu) },
    { label: 'Circuits', value: formatNumber(summary.power.countByLoad) },
    { label: 'Screws', value: formatNumber(summary.screwCount) },
    { label: 'Deepest', value: summary.deepestGear ? formatDepth(summary.deepestGear) : 'None' },
  ];
}

/** Formats ["C13: 2", "NEMA5-15: 1"]. */
export function describePlugCounts({ plugCounts }: RackSummary): string[] {
  return plugCounts.map(({ label, count }) => `${label}: ${formatNumber(count)}`);
}
