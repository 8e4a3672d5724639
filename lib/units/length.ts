import { formatNumber } from './number';

/** Every stored length is a whole number of micrometres, so sums and unit changes are exact. */
export const MICROMETRES_PER_UNIT = {
  ft: 304_800,
  in: 25_400,
  m: 1_000_000,
  cm: 10_000,
  mm: 1_000,
} as const;

export type LengthUnit = keyof typeof MICROMETRES_PER_UNIT;
export type ProjectUnit = 'ft' | 'm';
export type SmallUnit = 'in' | 'mm';

export const PROJECT_UNIT_LABELS: Record<ProjectUnit, string> = {
  ft: 'Feet (ft)',
  m: 'Metres (m)',
};

const FRACTION_GLYPHS: Record<string, string> = { '1/4': '¼', '1/2': '½', '3/4': '¾' };

export function toMicrometres(value: number, unit: LengthUnit): number {
  return Math.round(value * MICROMETRES_PER_UNIT[unit]);
}

export function fromMicrometres(length: number, unit: LengthUnit): number {
  return length / MICROMETRES_PER_UNIT[unit];
}

export function getSmallUnit(projectUnit: ProjectUnit): SmallUnit {
  return projectUnit === 'ft' ? 'in' : 'mm';
}

function formatSixteenths(sixteenths: number): string {
  const divisor = [8, 4, 2].find((candidate) => sixteenths % candidate === 0) ?? 1;
  return `${sixteenths / divisor}/${16 / divisor}`;
}

function formatInches(length: number): string {
  const inches = fromMicrometres(length, 'in');
  const sixteenths = Math.round(inches * 16);
  if (sixteenths === 0) return `${formatNumber(inches)} in`;
  const whole = Math.floor(sixteenths / 16);
  if (sixteenths % 16 === 0) return `${formatNumber(whole)} in`;
  const fraction = formatSixteenths(sixteenths % 16);
  if (whole === 0) return `${fraction} in`;
  return `${formatNumber(whole)}${FRACTION_GLYPHS[fraction] ?? ` ${fraction}`} in`;
}

/** 12 ft 4 in is shown that way because 12.33 ft is neither exact nor marked on a tape measure. */
function formatFeet(length: number): string {
  const { ft: foot, in: inch } = MICROMETRES_PER_UNIT;
  const isExactInDecimal = (length * 100) % foot === 0;
  const isExactInInches = (length * 8) % inch === 0;
  if (isExactInDecimal || (!isExactInInches && length >= foot)) {
    return `${formatNumber(length / foot, 2)} ft`;
  }
  if (length < foot) return formatInches(length);
  return `${formatNumber(Math.floor(length / foot))} ft ${formatInches(length % foot)}`;
}

/** Formats a length in micrometres with its unit: "2,298 ft", "3.048 m", "1½ in". */
export function formatLength(length: number, unit: LengthUnit): string {
  if (unit === 'ft') return formatFeet(length);
  if (unit === 'in') return formatInches(length);
  return `${formatNumber(fromMicrometres(length, unit), unit === 'm' ? 3 : 1)} ${unit}`;
}

/** Formats a length for a text field whose unit is `unit`. `parseLength` reads the result. */
export function formatLengthInput(length: number | null | undefined, unit: LengthUnit): string {
  if (length === null || length === undefined) return '';
  const text = formatLength(length, unit).replace(/,/g, '');
  return text.endsWith(` ${unit}`) ? text.slice(0, -unit.length - 1) : text;
}
