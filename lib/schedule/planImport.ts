import { compact, memoize } from 'es-toolkit';
import type { CableDesign, CableEnd } from '@/lib/cables/cable';
import type { CableFormContext } from '@/lib/cables/cableValues';
import { findColourWord } from '@/lib/cables/colours';
import { createLabelAllocator } from '@/lib/cables/labels';
import type { LabelledCable } from '@/lib/cables/labels';
import { getDefaultJacketColour } from '@/lib/standards/standards';
import { expandLabelRange } from './cells/labelCell';
import { parseQuantity } from './cells/quantityCell';
import { acceptCell } from './cells/reading';
import type { CellReading, CellResult } from './cells/reading';
import type { Answers } from './questions';
import type { Schedule, ScheduleRow, SkippedRow } from './readSchedule';
import type { RowReadings } from './rowCells';
import { describeLeftOut } from './wording';

/** The values of the rows that give none. */
export interface RowDefaults {
  quantityText: string;
  /** Null follows the project's standards. */
  jacketColour: string | null;
}

export const INITIAL_DEFAULTS: RowDefaults = { quantityText: '1', jacketColour: null };

export interface PlannedCable {
  line: number;
  /** Its room ids are null until the rooms are written. */
  design: CableDesign;
  fromName: string;
  toName: string;
  hasOwnLabel: boolean;
  hasOwnQuantity: boolean;
}

export interface ImportPlan {
  cables: PlannedCable[];
  /** In line order. */
  skippedRows: SkippedRow[];
}

interface PlanContext extends CableFormContext {
  existingCables: readonly LabelledCable[];
}

function createRowPlanner(
  answers: Answers,
  defaults: RowDefaults,
  { standardsRows }: PlanContext,
): (row: ScheduleRow) => CellResult<PlannedCable> {
  const resolveCell = memoize(<Value>(reading: CellReading<Value>) => reading.resolve(answers));
  const defaultQuantity = parseQuantity(defaults.quantityText);
  const readColour = memoize((text: string) => findColourWord(text) ?? (text || null));

  function resolveEnd(
    endReading: RowReadings['endA'],
    heatshrinkReading: RowReadings['heatshrinkA'],
  ): CellResult<CableEnd> {
    const end = resolveCell(endReading);
    if (!end.ok) return end;
    const heatshrink = resolveCell(heatshrinkReading);
    return heatshrink.ok ? acceptCell({ ...end.value, ...heatshrink.value }) : heatshrink;
  }

  return ({ line, getText, flags, readings, questions }) => {
    const leftOutQuestion = questions.find(({ id }) => answers[id]?.isLeftOut);
    if (leftOutQuestion) return { ok: false, message: describeLeftOut(leftOutQuestion) };
    const writtenQuantity = resolveCell(readings.quantity);
    if (!writtenQuantity.ok) return writtenQuantity;
    const labelling = expandLabelRange({
      label: getText('label'),
      quantity: writtenQuantity.value,
      numberEachPiece: flags.numberEachPiece,
    });
    if (!labelling.ok) return labelling;
    const { label, quantity: ownQuantity, numberEachPiece } = labelling.value;
    const quantity = ownQuantity === null ? defaultQuantity : acceptCell(ownQuantity);
    if (!quantity.ok) return { ok: false, message: 'No quantity is given. Set one under Columns.' };
    const length = resolveCell(readings.length);
    if (!length.ok) return length;
    const spec = resolveCell(readings.cable);
    if (!spec.ok) return spec;
    const endA = resolveEnd(readings.endA, readings.heatshrinkA);
    if (!endA.ok) return endA;
    const endB = resolveEnd(readings.endB, readings.heatshrinkB);
    if (!endB.ok) return endB;

    const hasOwnLabel = label !== '';
    const design: CableDesign = {
      label,
      quantity: quantity.value,
      numberEachPiece: numberEachPiece ?? !hasOwnLabel,
      lengthEach: length.value,
      cableSpecId: spec.value.id,
      endA: endA.value,
      endB: endB.value,
      jacketColour:
        readColour(getText('jacket')) ??
        defaults.jacketColour ??
        getDefaultJacketColour(standardsRows, spec.value.cableTypeId),
      collar: readColour(getText('collar')),
      fromRoomId: null,
      toRoomId: null,
      note: getText('note') || null,
      bought: flags.bought ?? spec.value.isUsuallyBought,
      estimated: getText('length') === '' || Boolean(flags.estimated),
      throughVoid: Boolean(flags.throughVoid),
      acceptedWarnings: compact(getText('acceptedWarnings').split('\n')),
    };
    return acceptCell({
      line,
      design,
      fromName: getText('from'),
      toName: getText('to'),
      hasOwnLabel,
      hasOwnQuantity: ownQuantity !== null,
    });
  };
}

/** Gives each cable that has no label the next free one in the project's scheme. */
function addMissingLabels(
  cables: PlannedCable[],
  { catalog, existingCables, proposeLabel }: PlanContext,
): PlannedCable[] {
  const labelledDesigns = cables.filter((cable) => cable.hasOwnLabel).map(({ design }) => design);
  if (labelledDesigns.length === cables.length) return cables;
  const allocateLabel = createLabelAllocator([...existingCables, ...labelledDesigns]);
  return cables.map((cable) => {
    if (cable.hasOwnLabel) return cable;
    const { cableSpecId, quantity, numberEachPiece } = cable.design;
    const { cableTypeId } = catalog.cableSpecs.getById(cableSpecId);
    const firstLabel = proposeLabel({
      precedingLabel: null,
      cableTypeId,
      quantity,
      numberEachPiece,
    });
    const label = allocateLabel({ label: firstLabel, quantity, numberEachPiece });
    return { ...cable, design: { ...cable.design, label } };
  });
}

/** Every row of `schedule` becomes either a cable or a skipped row. */
export function planImport(
  schedule: Schedule,
  answers: Answers,
  defaults: RowDefaults,
  context: PlanContext,
): ImportPlan {
  const planRow = createRowPlanner(answers, defaults, context);
  const cables: PlannedCable[] = [];
  const skippedRows = [...schedule.skippedRows];
  for (const row of schedule.rows) {
    const result = planRow(row);
    if (result.ok) cables.push(result.value);
    else skippedRows.push({ line: row.line, name: row.name, reason: result.message });
  }
  skippedRows.sort((first, second) => first.line - second.line);
  return { cables: addMissingLabels(cables, context), skippedRows };
}
