import { formatLengthInput } from './length';
import type { SmallUnit } from './length';

export interface LengthInput {
  text: string;
  unit: SmallUnit;
}

/** Converts text that shows `storedLength`. A number just typed is kept: its unit was still to come. */
export function changeInputUnit(
  { text, unit }: LengthInput,
  nextUnit: SmallUnit,
  storedLength: number | null | undefined,
): LengthInput {
  const showsStoredLength = text === formatLengthInput(storedLength, unit);
  return {
    text: showsStoredLength ? formatLengthInput(storedLength, nextUnit) : text,
    unit: nextUnit,
  };
}
