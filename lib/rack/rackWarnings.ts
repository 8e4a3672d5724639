import { compact } from 'es-toolkit';
import type { RackLimits } from '@/lib/survey/rackLimits';
import { formatCount } from '@/lib/text/phrases';
import { formatLength, toMicrometres } from '@/lib/units/length';
import type { CircuitPlan } from './circuits';
import { formatCurrent } from './current';
import { formatDepth } from './gear';
import type { Gear } from './gear';
import type { RackSummary } from './rackSummary';

const PLUG_CLEARANCE = toMicrometres(100, 'mm');

export interface RackWarning {
  message: string;
  /** The one item that the warning names, if any. */
  gearId?: string;
}

/** The rack's room, with what the survey found there. */
export type RackRoom = RackLimits & { name: string };

export function listPowerWarnings(power: CircuitPlan): RackWarning[] {
  const unknownCount = power.unknownDrawGear.length;
  const circuitCount = formatCount(power.countByDevice, 'circuit');
  const usable = formatCurrent(power.usableCurrent);
  return compact([
    unknownCount > 0 && {
      message: `Draw unknown for ${formatCount(unknownCount, 'item')}: at least ${circuitCount}.`,
    },
    ...power.oversizeGear.map(({ id, name, drawA }) => ({
      gearId: id,
      message: `${name} draws ${formatCurrent(drawA ?? 0)} and fits no ${usable} circuit.`,
    })),
  ]);
}

function listDepthWarnings(gear: readonly Gear[], { name, usableDepth }: RackRoom): RackWarning[] {
  if (usableDepth === null) return [];
  const clearance = formatLength(PLUG_CLEARANCE, 'mm');
  return gear
    .filter((item) => item.depth + PLUG_CLEARANCE > usableDepth)
    .map((item) => ({
      gearId: item.id,
      message:
        `${item.name} is too deep: ${formatDepth(item)} plus ${clearance} for plugs, ` +
        `and ${name} has ${formatLength(usableDepth, item.depthUnit)}.`,
    }));
}

export function listRoomWarnings(
  gear: readonly Gear[],
  { totalRu, power }: RackSummary,
  room: RackRoom,
): RackWarning[] {
  const { name, freeRu, avCircuitCount } = room;
  const circuitCount = formatCount(power.countByDevice, 'circuit');
  return compact([
    ...listDepthWarnings(gear, room),
    totalRu > (freeRu ?? Infinity) && {
      message: `The plan needs ${totalRu} RU, and ${name} has ${freeRu} free.`,
    },
    power.countByDevice > (avCircuitCount ?? Infinity) && {
      message: `The plan needs ${circuitCount}, and ${name} has ${avCircuitCount} for AV alone.`,
    },
  ]);
}
