import { minBy, orderBy, partition, sumBy } from 'es-toolkit';
import { packBins } from '@/lib/packing/packBins';
import type { Bin } from '@/lib/packing/packBins';
import { joinDetails } from '@/lib/text/phrases';
import { isPowered } from './gear';
import type { Gear } from './gear';

/** Currents are in milliamps. */
export interface CircuitPlan {
  usableCurrent: number;
  totalDraw: number;
  /** The total draw over the usable current, as if a device could be split between circuits. */
  countByLoad: number;
  /** The count with each device on one circuit. Each oversize device counts as one circuit. */
  countByDevice: number;
  /** The suggested split of the gear that has a known draw and is not oversize. */
  circuits: Bin<Gear>[];
  /** The gear that draws more than `usableCurrent`. */
  oversizeGear: Gear[];
  unknownDrawGear: Gear[];
}

const getDraw = (gear: Gear): number => gear.drawA ?? 0;

/**
 * Packing fills the first circuits to their limit. This spreads the same gear over as many circuits,
 * largest first onto the least loaded, and returns `packedCircuits` if that would overload one.
 */
function balanceCircuits(packedCircuits: Bin<Gear>[], usableCurrent: number): Bin<Gear>[] {
  const circuits = packedCircuits.map((): Bin<Gear> => ({ items: [], load: 0 }));
  const allGear = packedCircuits.flatMap((circuit) => circuit.items);
  for (const gear of orderBy(allGear, [getDraw], ['desc'])) {
    const circuit = minBy(circuits, ({ load }) => load);
    if (!circuit || circuit.load + getDraw(gear) > usableCurrent) return packedCircuits;
    circuit.items.push(gear);
    circuit.load += getDraw(gear);
  }
  return circuits;
}

export function planCircuits(gear: readonly Gear[], usableCurrent: number): CircuitPlan {
  const poweredGear = gear.filter(isPowered);
  const [unknownDrawGear, knownDrawGear] = partition(poweredGear, ({ drawA }) => drawA === null);
  const totalDraw = sumBy(knownDrawGear, getDraw);
  const minimumCount = poweredGear.length > 0 ? 1 : 0;
  const countByLoad = Math.max(minimumCount, Math.ceil(totalDraw / usableCurrent));
  const { bins, oversizeItems } = packBins(knownDrawGear, getDraw, usableCurrent);
  return {
    usableCurrent,
    totalDraw,
    countByLoad,
    countByDevice: Math.max(countByLoad, bins.length + oversizeItems.length),
    circuits: balanceCircuits(bins, usableCurrent),
    oversizeGear: oversizeItems,
    unknownDrawGear,
  };
}

interface CircuitLine {
  title: string;
  gearNames: string;
  load: number;
  isOverloaded: boolean;
}

/** Words the suggested split, for the screen and the report alike. */
export function listCircuitLines({
  circuits,
  oversizeGear,
  usableCurrent,
}: CircuitPlan): CircuitLine[] {
  const overloadedCircuits = oversizeGear.map((gear) => ({ items: [gear], load: getDraw(gear) }));
  return [...circuits, ...overloadedCircuits].map(({ items, load }, index) => ({
    title: load > usableCurrent ? 'Needs a larger circuit' : `Circuit ${index + 1}`,
    gearNames: joinDetails(...items.map((gear) => gear.name)),
    load,
    isOverloaded: load > usableCurrent,
  }));
}
