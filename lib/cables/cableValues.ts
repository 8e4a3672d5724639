// What Cable Detail holds while a cable is being entered.
import type { Catalog } from '@/lib/catalog/catalog';
import { convertDraftUnit } from '@/lib/forms/fields';
import { sanitizeRoomId } from '@/lib/rooms/rooms';
import type { Room } from '@/lib/rooms/rooms';
import { getDefaultHeatshrink } from '@/lib/standards/standards';
import type { StandardsRows } from '@/lib/standards/standards';
import { formatLengthInput } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import { BLANK_END, DESIGN_DEFAULTS } from './cable';
import type { CableDesign } from './cable';
import { createBlankEndValues, toEndValues } from './endForm';
import type { EndValues } from './endForm';
import type { ProposeLabel } from './labelProposal';
import { getLabelScheme, matchesLabelScheme } from './labelScheme';

export interface CableFormContext {
  catalog: Catalog;
  unit: ProjectUnit;
  standardsRows: StandardsRows;
  proposeLabel: ProposeLabel;
}

export interface CableValues extends Pick<
  CableDesign,
  'collar' | 'fromRoomId' | 'toRoomId' | 'estimated' | 'throughVoid' | 'acceptedWarnings'
> {
  cableTypeId: string | null;
  cableSpecId: string | null;
  endA: EndValues;
  endB: EndValues;
  quantity: string;
  lengthEach: string;
  /** The unit that `lengthEach` was typed in. The project's unit can change while a draft waits. */
  lengthUnit: ProjectUnit;
  note: string;
  /** The label that the proposed one continues from, after Save and next or Duplicate. */
  precedingLabel: string | null;

  // Each of these is null until the user sets it, and follows the other fields meanwhile.
  label: string | null;
  numberEachPiece: boolean | null;
  jacketColour: string | null;
  bought: boolean | null;
}

export function createBlankCableValues({ standardsRows, unit }: CableFormContext): CableValues {
  const defaultHeatshrink = getDefaultHeatshrink(standardsRows, unit);
  return {
    ...DESIGN_DEFAULTS,
    cableTypeId: null,
    cableSpecId: null,
    endA: createBlankEndValues(defaultHeatshrink),
    endB: createBlankEndValues(defaultHeatshrink),
    quantity: '1',
    lengthEach: '',
    lengthUnit: unit,
    note: '',
    precedingLabel: null,
    label: null,
    numberEachPiece: null,
    jacketColour: null,
    bought: null,
  };
}

export function toCableValues(
  design: CableDesign,
  { catalog, standardsRows, unit }: CableFormContext,
): CableValues {
  const { label, quantity, numberEachPiece, bought } = design;
  const spec = catalog.cableSpecs.getById(design.cableSpecId);
  const defaultHeatshrink = getDefaultHeatshrink(standardsRows, unit);
  const hasDefaultNumbering =
    quantity === 1 || numberEachPiece === matchesLabelScheme(label, getLabelScheme(standardsRows));
  return {
    cableTypeId: spec.cableTypeId,
    cableSpecId: spec.id,
    endA: toEndValues(design.endA, defaultHeatshrink),
    endB: toEndValues(design.endB, defaultHeatshrink),
    quantity: String(quantity),
    lengthEach: formatLengthInput(design.lengthEach, unit),
    lengthUnit: unit,
    note: design.note ?? '',
    precedingLabel: null,
    label,
    numberEachPiece: hasDefaultNumbering ? null : numberEachPiece,
    jacketColour: design.jacketColour,
    bought: bought === spec.isUsuallyBought ? null : bought,
    collar: design.collar,
    fromRoomId: design.fromRoomId,
    toRoomId: design.toRoomId,
    estimated: design.estimated,
    throughVoid: design.throughVoid,
    acceptedWarnings: design.acceptedWarnings,
  };
}

/** For Duplicate: the same cable under the next free label. */
export function toCopyValues(design: CableDesign, context: CableFormContext): CableValues {
  return { ...toCableValues(design, context), label: null, precedingLabel: design.label };
}

/** For Save and next: clears what belongs to one run only. */
export function toNextValues(savedValues: CableValues, savedLabel: string): CableValues {
  return {
    ...savedValues,
    label: null,
    precedingLabel: savedLabel,
    lengthEach: '',
    estimated: false,
    note: '',
    acceptedWarnings: [],
  };
}

/** Clears whatever a draft names that has since been deleted, and keeps its length in its own unit. */
export function sanitizeCableValues(
  values: CableValues,
  { catalog, unit }: CableFormContext,
  rooms: readonly Room[],
): CableValues {
  const sanitizeEnd = (end: EndValues): EndValues =>
    catalog.connectors.findById(end.connectorId)
      ? end
      : { ...end, connectorId: null, gender: BLANK_END.gender, hasFerrules: false };
  const spec = catalog.cableSpecs.findById(values.cableSpecId);
  return {
    ...convertDraftUnit(values, 'lengthEach', unit),
    cableTypeId: spec?.cableTypeId ?? catalog.cableTypes.findById(values.cableTypeId)?.id ?? null,
    cableSpecId: spec?.id ?? null,
    endA: sanitizeEnd(values.endA),
    endB: sanitizeEnd(values.endB),

    fromRoomId: sanitizeRoomId(rooms, values.fromRoomId),
    toRoomId: sanitizeRoomId(rooms, values.toRoomId),
  };
}
