import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BLANK_END } from '@/lib/cables/cable';
import { decodeDocument } from '@/lib/schedule/decodeDocument';
import { guessLayout } from '@/lib/schedule/guessLayout';
import { parseTable } from '@/lib/schedule/parseTable';
import { INITIAL_DEFAULTS, planImport } from '@/lib/schedule/planImport';
import { readSchedule } from '@/lib/schedule/readSchedule';
import { createContext } from '../cableEditor/fixtures';

export const HEADER = 'Label,Cable,Qty,Length (ft),End A,End B';
export const MIC_ANSWER = { cableSpecId: 'microphone-24' };

export const createEnd = (connectorId, gender) => ({ ...BLANK_END, connectorId, gender });

export function createEndAnswer(connectorId, gender) {
  const end = createEnd(connectorId, gender);
  return { endA: end, endB: end };
}

export function createDocument(bytes: Uint8Array) {
  return { fileName: 'schedule.csv', byteLength: bytes.length, readBytes: async () => bytes };
}

export function readFixture(fileName: string) {
  const bytes = readFileSync(join(__dirname, '../fixtures/schedules', fileName));
  return decodeDocument(createDocument(bytes));
}

/** `answers` are keyed by a question's text, or by its kind where the value is missing. */
export async function planText(
  text: string,
  { answers = {}, defaults = INITIAL_DEFAULTS, context = createContext(), cables = [] } = {},
) {
  const table = await parseTable(text);
  const layout = guessLayout(table, context.catalog);
  const schedule = readSchedule(table, layout, context);
  const answersById = Object.fromEntries(
    schedule.questions.map(({ id, kind, text }) => [id, answers[text || kind]]),
  );
  const plan = planImport(schedule, answersById, defaults, { ...context, existingCables: cables });
  return {
    ...plan,
    layout,
    questions: schedule.questions.map(({ kind, text }) => [kind, text]),
    designs: plan.cables.map(({ design }) => design),
  };
}

/** Plans one tab-separated network cable, with `cells` replacing or adding columns. */
export function planRow(cells: Record<string, string>, options = {}) {
  const row = {
    Label: 'A1',
    Cable: 'Cat6',
    Length: '10 ft',
    'End A': 'RJ45',
    'End B': 'RJ45',
    ...cells,
  };
  return planText(`${Object.keys(row).join('\t')}\n${Object.values(row).join('\t')}`, options);
}
