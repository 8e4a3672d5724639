// Heatshrink as a form holds it. The End Picker and Standards both edit these values.
import type { z } from 'zod';
import { parseLengthField } from '@/lib/forms/fields';
import { changeInputUnit } from '@/lib/units/changeInputUnit';
import { formatLengthInput } from '@/lib/units/length';
import type { SmallUnit } from '@/lib/units/length';
import type { ParseResult } from '@/lib/units/number';
import { NO_HEATSHRINK } from './cable';
import type { Heatshrink } from './cable';
import { normalizeHeatshrinkSize } from './heatshrink';
import { MAX_HEATSHRINK_LENGTH } from './limits';

export interface HeatshrinkValues extends Omit<Heatshrink, 'hsLength' | 'hsSize'> {
  hsSize: string;
  hsLength: string;
  /** The exact length in micrometres, which applies for as long as `hsLength` still shows it. */
  hsStoredLength: number | null;
}

export function toHeatshrinkValues(heatshrink: Heatshrink): HeatshrinkValues {
  const { hsEnabled, hsLength, hsUnit, hsSize, hsColour } = heatshrink;
  return {
    hsEnabled,
    hsUnit,
    hsColour,
    hsSize: hsSize ?? '',
    hsLength: formatLengthInput(hsLength, hsUnit),
    hsStoredLength: hsLength,
  };
}

export function changeHeatshrinkUnit(
  { hsLength, hsStoredLength, hsUnit }: HeatshrinkValues,
  nextUnit: SmallUnit,
): Partial<HeatshrinkValues> {
  const { text, unit } = changeInputUnit(
    { text: hsLength, unit: hsUnit },
    nextUnit,
    hsStoredLength,
  );
  return { hsLength: text, hsUnit: unit };
}

function parseCutLength({ hsLength, hsUnit, hsStoredLength }: HeatshrinkValues): ParseResult {
  return parseLengthField(hsLength, {
    unit: hsUnit,
    maxLength: MAX_HEATSHRINK_LENGTH[hsUnit],
    storedLength: hsStoredLength,
  });
}

/** Reports a typed length that cannot be read. A blank one is left to `heatshrinkRules`. */
export function checkCutLengthText(values: HeatshrinkValues, context: z.RefinementCtx): void {
  if (!values.hsEnabled || values.hsLength.trim() === '') return;
  const result = parseCutLength(values);
  if (!result.ok) context.addIssue({ code: 'custom', path: ['hsLength'], message: result.message });
}

/** Converts without validating: a field that is blank or unreadable becomes null. */
export function toHeatshrink(values: HeatshrinkValues): Heatshrink {
  const { hsEnabled, hsUnit, hsSize, hsColour } = values;
  if (!hsEnabled) return NO_HEATSHRINK;
  const length = parseCutLength(values);
  return {
    hsEnabled,
    hsUnit,
    hsColour,
    hsSize: normalizeHeatshrinkSize(hsSize) || null,
    hsLength: length.ok ? length.value : null,
  };
}
