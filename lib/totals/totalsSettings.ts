import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';
import { parseLengthField } from '@/lib/forms/fields';
import { toMicrometres } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import { parseNumber, rejectValue } from '@/lib/units/number';
import type { ParseResult } from '@/lib/units/number';

export type TotalsSettings = Omit<Row<'totalsSettings'>, 'id' | 'projectId'>;

export const MAX_SPARE_PERCENT = 100;

/** For a length just typed. Storage accepts the larger, so a change of unit invalidates nothing. */
export const MAX_REEL_LENGTH: Record<ProjectUnit, number> = {
  ft: toMicrometres(10_000, 'ft'),
  m: toMicrometres(10_000, 'm'),
};

const SPARE_PERCENT_MESSAGE = `Use a whole number from 0 to ${MAX_SPARE_PERCENT}.`;

export function parseSparePercent(text: string): ParseResult {
  const result = parseNumber(text.replace(/%\s*$/, ''), SPARE_PERCENT_MESSAGE);
  if (!result.ok) return result;
  const isValid =
    Number.isInteger(result.value) && result.value >= 0 && result.value <= MAX_SPARE_PERCENT;
  return isValid ? result : rejectValue(SPARE_PERCENT_MESSAGE);
}

export function parseReelLength(
  text: string,
  unit: ProjectUnit,
  storedLength: number | null,
): ParseResult {
  return parseLengthField(text, { unit, storedLength, maxLength: MAX_REEL_LENGTH[unit] });
}

export async function saveTotalsSettings(
  transaction: Transaction,
  projectId: string,
  patch: Partial<TotalsSettings>,
): Promise<void> {
  const [storedRow] = await transaction.listRows('totalsSettings', { projectId });
  const defaultRow = { id: projectId, projectId, sparePercent: null, reelLength: null };
  await transaction.saveRows('totalsSettings', [{ ...defaultRow, ...storedRow, ...patch }]);
}
