import { NO_HEATSHRINK } from '@/lib/cables/cable';
import type { Heatshrink } from '@/lib/cables/cable';
import { findColourWord } from '@/lib/cables/colours';
import { normalizeHeatshrinkSize } from '@/lib/cables/heatshrink';
import { heatshrinkRules } from '@/lib/cables/recordRules';
import { describeHeatshrink } from '@/lib/cables/wording';
import { parseLength } from '@/lib/units/parseLength';
import { createNameQuestion } from '../questions';
import { formatExactLength, hasOwnUnit } from './lengthCell';
import { acceptCell, toReading, UNANSWERED } from './reading';
import type { CellReading } from './reading';

const NO_HEATSHRINK_TEXT = /^no(\sheatshrink)?$/i;
const SIZE_COLOUR_AND_CUT = /^(.+)\s([a-z/]+),?\scut\s(.+)$/i;

/** Parses the wording of `describeHeatshrink`. The cut length must name its unit. */
function parseHeatshrink(text: string): Heatshrink | undefined {
  if (NO_HEATSHRINK_TEXT.test(text)) return NO_HEATSHRINK;
  const [, sizeText = '', colourText = '', cutText = ''] = SIZE_COLOUR_AND_CUT.exec(text) ?? [];
  const cutLength = parseLength(cutText, 'mm');
  if (!cutLength.ok || !hasOwnUnit(cutText)) return undefined;
  return heatshrinkRules.safeParse({
    hsEnabled: true,
    hsSize: normalizeHeatshrinkSize(sizeText),
    hsColour: findColourWord(colourText) ?? null,
    hsLength: cutLength.value,
    hsUnit: /m/i.test(cutText) ? 'mm' : 'in',
  }).data;
}

/** An empty cell gives null. */
export function readHeatshrinkCell(text: string): CellReading<Heatshrink | null> {
  const heatshrink = text === '' ? null : parseHeatshrink(text);
  if (heatshrink !== undefined) return toReading(acceptCell(heatshrink));
  const question = createNameQuestion('heatshrink', text);
  return {
    questions: [question],
    resolve(answers) {
      const answer = answers[question.id]?.heatshrink;
      return answer ? acceptCell(answer) : UNANSWERED;
    },
  };
}

/** As `describeHeatshrink`, with decimals where that would round the cut length. */
export function formatHeatshrinkCell(heatshrink: Heatshrink): string {
  const { hsEnabled, hsLength, hsUnit } = heatshrink;
  if (!hsEnabled || hsLength === null) return '';
  const text = describeHeatshrink(heatshrink);
  if (parseHeatshrink(text)?.hsLength === hsLength) return text;
  const tubing = describeHeatshrink({ ...heatshrink, hsLength: null });
  return `${tubing}, cut ${formatExactLength(hsLength, hsUnit)} ${hsUnit}`;
}
