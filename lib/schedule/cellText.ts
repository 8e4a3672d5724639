// A leading apostrophe keeps a cell as text, both in a spreadsheet and on import.

const PLACEHOLDER = '(?:[-–—]+|#?n/a|none|null)$';

const UNSAFE_PATTERNS = [
  // A spreadsheet would run these as formulas,
  '\\s*[=+\\-@＝＋－＠]',
  // turn these into numbers or dates ("007", "1-2", "1E5", "DEC-01"),
  '(?:0\\d+|\\d{12,}|\\d+(?:[-/.,:e]\\d+)+)$',
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[-/ ]?\\d+$',
  // and an import would read these as empty.
  PLACEHOLDER,
];

const PLACEHOLDER_TEXT = new RegExp(`^${PLACEHOLDER}`, 'i');
// Text that already looks escaped is escaped again, so that reading it removes the right apostrophe.
const UNSAFE_TEXT = new RegExp(`^'*(?:${UNSAFE_PATTERNS.join('|')})`, 'i');

export function escapeCellText(text: string): string {
  return UNSAFE_TEXT.test(text) ? `'${text}` : text;
}

/** Reverses `escapeCellText`. A placeholder such as "-" or "n/a" is empty. */
export function readCellText(cell: string | undefined): string {
  if (!cell || PLACEHOLDER_TEXT.test(cell)) return '';
  return cell.startsWith("'") && UNSAFE_TEXT.test(cell) ? cell.slice(1) : cell;
}
