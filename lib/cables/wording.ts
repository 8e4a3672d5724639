// The words for a cable, shared by the screens, the report and the CSV schedule.
import type { Catalog } from '@/lib/catalog/catalog';
import { FERRULE_SIZES } from '@/lib/catalog/gauge';
import { describeConnector } from '@/lib/catalog/wording';
import { findRoomName } from '@/lib/rooms/rooms';
import type { Room } from '@/lib/rooms/rooms';
import { formatCount } from '@/lib/text/phrases';
import { formatLength } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import type { Cable, CableEnd, Heatshrink } from './cable';
import { findColourWord } from './colours';

export const ESTIMATED_TEXT = 'Estimated: measure first';

/** Formats "22 AWG / 0.34 mm²", or "28 AWG" for a gauge with no metric ferrule size. */
export function describeFerruleSize(awg: number): string {
  const area = FERRULE_SIZES.find((size) => size.awg === awg)?.areaMm2;
  return area ? `${awg} AWG / ${area} mm²` : `${awg} AWG`;
}

function describeFerrules({ ferruleAwg, ferruleConductors }: CableEnd): string {
  const ferrules =
    ferruleConductors === null ? 'Ferrules' : formatCount(ferruleConductors, 'ferrule');
  return ferruleAwg === null ? ferrules : `${ferrules}, ${ferruleAwg} AWG`;
}

/** Formats "XLR 3 male", "2 × RCA male" or, for a ferrule end, "3 ferrules, 22 AWG". */
export function describeTermination(end: CableEnd, catalog: Catalog): string {
  if (end.kind === 'ferrule') return describeFerrules(end);
  const connector = catalog.connectors.findById(end.connectorId);
  if (!connector) return 'Not set';
  const name = describeConnector(connector, end.gender);
  return end.connectorCount > 1 ? `${end.connectorCount} × ${name}` : name;
}

/** Formats "with 3 ferrules, 22 AWG" for a connector that has them, and otherwise "". */
export function describeTerminalFerrules(end: CableEnd): string {
  const hasFerrules = end.kind === 'connector' && end.ferruleConductors !== null;
  return hasFerrules ? `with ${describeFerrules(end)}` : '';
}

export function describeEnd(end: CableEnd, catalog: Catalog): string {
  return `${describeTermination(end, catalog)} ${describeTerminalFerrules(end)}`.trimEnd();
}

/** Lower-cases a listed colour. The user's own text, such as "RAL 5015", is unchanged. */
function toInlineColour(colour: string): string {
  return findColourWord(colour)?.toLowerCase() ?? colour;
}

/** Formats "3/8 in red, cut 1 in" or "No heatshrink". */
export function describeHeatshrink(heatshrink: Heatshrink): string {
  const { hsEnabled, hsSize, hsColour, hsLength, hsUnit } = heatshrink;
  if (!hsEnabled) return 'No heatshrink';
  const tubing =
    [hsSize, hsColour && toInlineColour(hsColour)].filter(Boolean).join(' ') || 'Heatshrink';
  return hsLength === null ? tubing : `${tubing}, cut ${formatLength(hsLength, hsUnit)}`;
}

/** Formats "4 × 10 ft". */
export function describeCut(
  { quantity, lengthEach }: Pick<Cable, 'quantity' | 'lengthEach'>,
  unit: ProjectUnit,
): string {
  return `${quantity} × ${formatLength(lengthEach, unit)}`;
}

/** Formats "Black jacket" or "Black jacket, yellow collar". */
export function describeColours({
  jacketColour,
  collar,
}: Pick<Cable, 'jacketColour' | 'collar'>): string {
  const jacket = `${jacketColour} jacket`;
  return collar ? `${jacket}, ${toInlineColour(collar)} collar` : jacket;
}

/** Formats "Stage left to Rack", "Rack" within one room, "From Rack", "To Rack" or "". */
export function describePlaces(fromName?: string, toName?: string): string {
  if (fromName && toName) return fromName === toName ? fromName : `${fromName} to ${toName}`;
  if (fromName) return `From ${fromName}`;
  return toName ? `To ${toName}` : '';
}

export function describeFromTo(
  { fromRoomId, toRoomId }: Pick<Cable, 'fromRoomId' | 'toRoomId'>,
  rooms: readonly Room[],
): string {
  return describePlaces(findRoomName(rooms, fromRoomId), findRoomName(rooms, toRoomId));
}
