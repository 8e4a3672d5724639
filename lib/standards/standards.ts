import { DESIGN_DEFAULTS, NO_HEATSHRINK } from '@/lib/cables/cable';
import type { Heatshrink } from '@/lib/cables/cable';
import type { RowReader } from '@/lib/db/repository';
import type { Project, Row, RowSets } from '@/lib/db/tables';
import { getSmallUnit } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';

export const STANDARDS_TABLE_NAMES = ['standards', 'cableTypeStandards'] as const;

export type StandardsRows = RowSets<(typeof STANDARDS_TABLE_NAMES)[number]>;

export function findCableTypeStandard(
  { cableTypeStandards }: StandardsRows,
  cableTypeId: string | null,
): Row<'cableTypeStandards'> | undefined {
  return cableTypeStandards.find((standard) => standard.cableTypeId === cableTypeId);
}

export function getDefaultJacketColour(rows: StandardsRows, cableTypeId: string | null): string {
  return findCableTypeStandard(rows, cableTypeId)?.jacketColour ?? DESIGN_DEFAULTS.jacketColour;
}

export function getDefaultHeatshrink(
  { standards: [standard] }: StandardsRows,
  unit: ProjectUnit,
): Heatshrink {
  if (!standard?.hsEnabled) return { ...NO_HEATSHRINK, hsUnit: getSmallUnit(unit) };
  const { hsEnabled, hsLength, hsUnit, hsSize, hsColour } = standard;
  return { hsEnabled, hsLength, hsUnit, hsSize, hsColour };
}

/** Counts what the project has set: one for each cable type, and one for each other standard. */
export function countStandards({
  standards: [standard],
  cableTypeStandards,
}: StandardsRows): number {
  const settings = [
    standard?.labelScheme,
    standard?.hsEnabled,
    standard?.colourRules,
    standard?.body,
  ];
  return settings.filter(Boolean).length + cableTypeStandards.length;
}

/** Returns each project that has standards, with them. */
export async function listProjectStandards(
  reader: RowReader,
): Promise<(StandardsRows & { project: Project })[]> {
  const projects = await reader.listRows('projects');
  const standards = await reader.listRows('standards');
  const cableTypeStandards = await reader.listRows('cableTypeStandards');
  return projects
    .map((project) => ({
      project,
      standards: standards.filter(({ projectId }) => projectId === project.id),
      cableTypeStandards: cableTypeStandards.filter(({ projectId }) => projectId === project.id),
    }))
    .filter((rows) => countStandards(rows) > 0);
}
