import type { CableDesign } from '@/lib/cables/cable';
import type { Catalog } from '@/lib/catalog/catalog';
import { indexById } from '@/lib/db/rows';
import type { Room } from '@/lib/rooms/rooms';
import type { ProjectUnit } from '@/lib/units/length';
import { formatEndCell } from './cells/endCell';
import { formatFlagCell } from './cells/flagCells';
import { formatHeatshrinkCell } from './cells/heatshrinkCell';
import { formatLabelCell } from './cells/labelCell';
import { formatExactLength } from './cells/lengthCell';
import { escapeCellText } from './cellText';
import { getCableName } from './entryNames';
import { FIELD_LABELS } from './fields';
import type { ScheduleField } from './fields';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

interface FormatContext {
  catalog: Catalog;
  rooms: readonly Room[];
  unit: ProjectUnit;
}

type OutputColumn = [ScheduleField, (cable: CableDesign) => string | null | undefined];

function listOutputColumns({ catalog, rooms, unit }: FormatContext): OutputColumn[] {
  const roomsById = indexById(rooms);
  return [
    ['label', formatLabelCell],
    ['cable', ({ cableSpecId }) => getCableName(cableSpecId, catalog)],
    ['quantity', ({ quantity }) => String(quantity)],
    ['length', ({ lengthEach }) => formatExactLength(lengthEach, unit)],
    ['endA', ({ endA }) => formatEndCell(endA, catalog)],
    ['heatshrinkA', ({ endA }) => formatHeatshrinkCell(endA)],
    ['endB', ({ endB }) => formatEndCell(endB, catalog)],
    ['heatshrinkB', ({ endB }) => formatHeatshrinkCell(endB)],
    ['jacket', ({ jacketColour }) => jacketColour],
    ['collar', ({ collar }) => collar],
    ['from', ({ fromRoomId }) => fromRoomId && roomsById.get(fromRoomId)?.name],
    ['to', ({ toRoomId }) => toRoomId && roomsById.get(toRoomId)?.name],
    ['note', ({ note }) => note],
    ['bought', ({ bought }) => formatFlagCell(bought)],
    ['estimated', ({ estimated }) => formatFlagCell(estimated)],
    ['throughVoid', ({ throughVoid }) => formatFlagCell(throughVoid)],
    ['numberEachPiece', ({ numberEachPiece }) => formatFlagCell(numberEachPiece)],
    ['acceptedWarnings', ({ acceptedWarnings }) => acceptedWarnings.join('\n')],
  ];
}

/** Formats CSV text that imports as exactly `cables`, with no question. */
export async function formatSchedule(
  cables: readonly CableDesign[],
  context: FormatContext,
): Promise<string> {
  const { unparse } = (await import('papaparse')).default;
  const columns = listOutputColumns(context);
  const headings = columns.map(([field]) =>
    field === 'length' ? `${FIELD_LABELS.length} (${context.unit})` : FIELD_LABELS[field],
  );
  const rows = cables.map((cable) =>
    columns.map(([field, formatCell]) => {
      const text = formatCell(cable) ?? '';
      // A length stays a number, so that a spreadsheet can calculate with it.
      return field === 'length' ? text : escapeCellText(text);
    }),
  );
  return `${BYTE_ORDER_MARK}${unparse([headings, ...rows])}\r\n`;
}
