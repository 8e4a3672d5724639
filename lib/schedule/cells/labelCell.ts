import { formatLabel } from '@/lib/cables/labels';
import type { LabelledCable } from '@/lib/cables/labels';
import { QUANTITY_LIMITS } from '@/lib/cables/limits';
import { parseNumberedName } from '@/lib/text/numberedName';
import { formatCount } from '@/lib/text/phrases';
import { toNameKey } from '@/lib/text/search';
import { acceptCell, rejectCell } from './reading';
import type { CellResult } from './reading';

// A hyphen or "to" is no range mark: "R1-2" and "Rack 1 to Rack 2" are ordinary labels.
const RANGE_MARK = /…|\.\./;
const RANGE_START = /^(.*\d)\s?(?:…|\.{2,3})(.*)$/;

/** As `LabelledCable`, with null where the row does not say. */
interface LabelCells {
  label: string;
  quantity: number | null;
  numberEachPiece: boolean | null;
}

/** Parses "MIC-01…08", "MIC-01...08" or "MIC-01…MIC-08". */
function parseLabelRange(text: string): LabelledCable | null {
  const last = RANGE_MARK.test(text) ? parseNumberedName(text) : null;
  if (!last) return null;
  const [, firstText = '', repeatedPrefix = ''] = RANGE_START.exec(last.prefix) ?? [];
  const first = parseNumberedName(firstText);
  if (!first || last.number <= first.number) return null;
  if (!['', toNameKey(first.prefix)].includes(toNameKey(repeatedPrefix))) return null;
  const quantity = last.number - first.number + 1;
  return { label: firstText + last.suffix, quantity, numberEachPiece: true };
}

/** Turns a range into its first label and its quantity. Any other label stays as it is. */
export function expandLabelRange(cells: LabelCells): CellResult<LabelCells> {
  const { label, quantity, numberEachPiece } = cells;
  const range = numberEachPiece === false ? null : parseLabelRange(label);
  if (!range) return acceptCell(cells);
  const extent = `That is ${formatCount(range.quantity, 'cable')}`;
  if (quantity !== null && quantity !== range.quantity) {
    return numberEachPiece
      ? acceptCell(cells)
      : rejectCell('label', label, `${extent}, but the quantity is ${quantity}.`);
  }
  return range.quantity > QUANTITY_LIMITS.max
    ? rejectCell('label', label, `${extent}, and a row holds at most ${QUANTITY_LIMITS.max}.`)
    : acceptCell(range);
}

/** Writes the first label, so that the quantity can be edited alone, unless it reads as a range. */
export function formatLabelCell(cable: LabelledCable): string {
  return parseLabelRange(cable.label)?.quantity === cable.quantity
    ? formatLabel(cable)
    : cable.label;
}
