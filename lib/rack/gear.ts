import type { Row } from '@/lib/db/tables';
import { joinDetails } from '@/lib/text/phrases';
import { formatLength } from '@/lib/units/length';
import { formatCurrent } from './current';

export type Gear = Row<'gear'>;
export type Plug = Gear['plug'];

export const PLUGS: Record<Plug, { label: string; description: string }> = {
  none: { label: 'None', description: 'Passive, PoE or hard-wired' },
  C13: { label: 'C13', description: 'The common IEC lead' },
  C19: { label: 'C19', description: 'The larger IEC lead, for amps and UPSs' },
  'IEC-other': { label: 'Other IEC', description: 'C5 cloverleaf, C7 figure of eight, C15' },
  PowerCON: { label: 'PowerCON', description: 'Locking inlet' },
  'NEMA5-15': { label: 'NEMA5-15', description: 'North American, 15 A' },
  'NEMA5-20': { label: 'NEMA5-20', description: 'North American, 20 A' },
  Schuko: { label: 'Schuko', description: 'European, earthed (CEE 7/7)' },
  Europlug: { label: 'Europlug', description: 'European, flat two-pin (CEE 7/16)' },
  BS1363: { label: 'BS 1363', description: 'UK and Irish, 13 A' },
  AS3112: { label: 'AS/NZS 3112', description: 'Australian and New Zealand' },
};

/** Hard-wired gear has a draw but no plug. */
export function isPowered({ plug, drawA }: Gear): boolean {
  return plug !== 'none' || (drawA ?? 0) > 0;
}

export function formatDepth({ depth, depthUnit }: Gear): string {
  return formatLength(depth, depthUnit);
}

function describePlug({ plug, plugCount }: Gear): string {
  if (plug === 'none') return 'no plug';
  return plugCount === 1 ? PLUGS[plug].label : `${plugCount} × ${PLUGS[plug].label}`;
}

/** Formats "16 in · C19 · 7 A". */
export function describeGear(gear: Gear): string {
  const draw = gear.drawA === null ? 'draw unknown' : formatCurrent(gear.drawA);
  return joinDetails(
    gear.depth > 0 && formatDepth(gear),
    describePlug(gear),
    isPowered(gear) && draw,
  );
}
