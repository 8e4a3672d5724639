import type { Catalog } from '@/lib/catalog/catalog';
import type { ProjectData, Row } from '@/lib/db/tables';
import type { Paper } from '@/lib/settings/settings';
import type { Blocks } from './blocks';
import type { SectionKey } from './sectionRegistry';

export interface ReportOptions {
  sectionKeys: readonly SectionKey[];
  paper: Paper;
  issuedAt: Date;
  to?: Row<'contactPresets'>;
  from?: Row<'contactPresets'>;
  branding?: Row<'brandingHeaders'>;
  notes?: string;
  /** Limits the survey to one owner's actions. */
  surveyOwner?: Row<'customActions'>['owner'];
  /** Prints the FAT as a checklist without results. */
  isFatBlank?: boolean;
}

export interface ReportContext {
  data: ProjectData;
  catalog: Catalog;
  options: ReportOptions;
}

export interface SectionRenderer {
  /** Rules beyond the shared ones. They are global, so prefix class names with the section's key. */
  css?: string;
  /** Returns what follows the section's title. */
  render(context: ReportContext): Blocks;
}
