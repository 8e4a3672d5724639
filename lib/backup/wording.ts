import { sumBy } from 'es-toolkit';
import { CATALOG_TABLE_NAMES } from '@/lib/catalog/catalog';
import type { ProjectData, RowSets } from '@/lib/db/tables';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';
import { MERGED_TABLE_NAMES } from './library';
import type { MergedTableName } from './library';
import type { RestorePlan } from './planRestore';

const LIBRARY_GROUPS = [
  { label: 'Catalogue entries', tables: CATALOG_TABLE_NAMES },
  { label: 'Saved leads', tables: ['savedLeads'] },
  { label: 'Contacts', tables: ['contactPresets'] },
] as const;

function countRows(rowSets: RowSets<MergedTableName>, tables: readonly MergedTableName[]): number {
  return sumBy(tables, (table) => rowSets[table].length);
}

export function countCables({ cableRuns }: ProjectData): number {
  return sumBy(cableRuns, (run) => run.quantity);
}

export function describeProjectContents(data: ProjectData): string {
  return joinDetails(
    formatCount(countCables(data), 'cable'),
    formatCount(data.surveyAnswers.length, 'survey answer'),
    formatCount(data.photos.length, 'photo'),
  );
}

/** One line for each kind of shared data that the backup holds. */
export function listLibraryLines({
  backup,
  library,
  branding,
}: RestorePlan): { label: string; outcome: string }[] {
  const lines = LIBRARY_GROUPS.flatMap(({ label, tables }) => {
    const newCount = countRows(library.newRows, tables);
    const reusedCount = countRows(backup.library, tables) - newCount;
    const outcome = joinDetails(
      newCount > 0 && `${formatNumber(newCount)} new`,
      reusedCount > 0 && `${formatNumber(reusedCount)} already here`,
    );
    return outcome ? [{ label, outcome }] : [];
  });
  if (backup.library.brandingHeaders.length === 0) return lines;
  return [...lines, { label: 'Branding', outcome: branding ? 'New' : 'Yours stays' }];
}

export function isEmptyPlan({ projects, library, branding }: RestorePlan): boolean {
  return projects.length + countRows(library.newRows, MERGED_TABLE_NAMES) === 0 && !branding;
}

export function describeRestored({ projects }: RestorePlan): string {
  const [firstProject] = projects;
  if (!firstProject) return 'Restored the backup';
  if (projects.length === 1) return `Restored “${firstProject.name}”`;
  return `Restored ${formatCount(projects.length, 'project')}`;
}
