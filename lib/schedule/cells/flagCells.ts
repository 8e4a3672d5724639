import type { GetCellText } from '../fields';
import { acceptCell, rejectCell } from './reading';
import type { CellResult } from './reading';

const FLAG_FIELDS = ['bought', 'estimated', 'throughVoid', 'numberEachPiece'] as const;
const TRUE_TEXT = /^(yes|y|true|1([.,]0+)?|x|✓|✔|ja|wahr|oui|vrai)$/i;
const FALSE_TEXT = /^(no|n|false|0([.,]0+)?|nein|falsch|non|faux)$/i;

/** Null for an empty cell. */
export type Flags = Record<(typeof FLAG_FIELDS)[number], boolean | null>;

export function readFlagCells(getText: GetCellText): CellResult<Flags> {
  const flags: Flags = { bought: null, estimated: null, throughVoid: null, numberEachPiece: null };
  for (const field of FLAG_FIELDS) {
    const text = getText(field);
    if (text === '') continue;
    flags[field] = TRUE_TEXT.test(text);
    if (!flags[field] && !FALSE_TEXT.test(text)) return rejectCell(field, text, 'Use yes or no.');
  }
  return acceptCell(flags);
}

export function formatFlagCell(flag: boolean): string {
  return flag ? 'yes' : 'no';
}
