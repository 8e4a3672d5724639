import { formatNumber, formatNumberInput } from '@/lib/units/number';

// Currents are whole milliamps: in floating point, sixteen 0.8 A sum past 12.8 A.
const MILLIAMPS_PER_AMP = 1000;

export function toMilliamps(amps: number): number {
  return Math.round(amps * MILLIAMPS_PER_AMP);
}

/** Formats "12.8 A". */
export function formatCurrent(milliamps: number): string {
  return `${formatNumber(milliamps / MILLIAMPS_PER_AMP)} A`;
}

/** Formats a current for a text field whose unit is amps. */
export function formatCurrentInput(milliamps: number | null): string {
  return milliamps === null ? '' : formatNumberInput(milliamps / MILLIAMPS_PER_AMP);
}
