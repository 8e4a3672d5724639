// A scheme is a project's first label, with the word PREFIX where a cable type's prefix goes.
import { escapeRegExp } from 'es-toolkit';
import type { RowSets } from '@/lib/db/tables';
import { formatNumberedName, parseNumberedName } from '@/lib/text/numberedName';

const PREFIX_TOKEN = /PREFIX/i;

export const DEFAULT_LABEL_SCHEME = 'PREFIX-01';

export function getLabelScheme({ standards }: RowSets<'standards'>): string {
  return standards[0]?.labelScheme ?? DEFAULT_LABEL_SCHEME;
}

export function buildFirstLabel(scheme: string, prefix: string): string {
  return scheme.split(PREFIX_TOKEN).join(prefix);
}

/** Formats "MIC-01, MIC-02…". */
export function describeLabelSeries(scheme: string, prefix: string): string {
  const firstLabel = buildFirstLabel(scheme, prefix);
  const name = parseNumberedName(firstLabel);
  return name ? `${firstLabel}, ${formatNumberedName(name, name.number + 1)}…` : firstLabel;
}

function toPattern(schemePart: string): string {
  return schemePart.split(PREFIX_TOKEN).map(escapeRegExp).join('\\S+');
}

/** The default of `numberEachPiece`: true for "MIC-01" in the default scheme, false for "Room 101". */
export function matchesLabelScheme(label: string, scheme: string): boolean {
  const name = parseNumberedName(scheme);
  if (!name) return false;
  const pattern = `^${toPattern(name.prefix)}\\d{${name.digitCount},}${toPattern(name.suffix)}$`;
  return new RegExp(pattern, 'i').test(label.trim());
}
