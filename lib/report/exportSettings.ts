import { difference, isEqual } from 'es-toolkit';
import type { Transaction } from '@/lib/db/repository';
import type { GlobalData, ProjectData, Row } from '@/lib/db/tables';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import type { Paper } from '@/lib/settings/settings';
import type { ReportOptions } from './section';
import { listFilledSectionKeys, REPORT_SECTIONS, SECTION_KEYS } from './sectionRegistry';
import type { SectionKey } from './sectionRegistry';

export type ExportSettings = Row<'exportSettings'>;

/** A function receives the stored choices, which may be newer than those on screen. */
export type ExportSettingsPatch =
  Partial<ExportSettings> | ((stored: ExportSettings) => Partial<ExportSettings>);

export const PRESET_ID_COLUMNS = { to: 'toPresetId', from: 'fromPresetId' } as const;

interface SectionPreset {
  name: string;
  sectionKeys: readonly SectionKey[];
}

export const SECTION_PRESETS: readonly SectionPreset[] = [
  { name: 'Cable shop', sectionKeys: ['cables', 'parts', 'standards'] },
  { name: 'Site survey', sectionKeys: ['survey'] },
  { name: 'Full hand-off', sectionKeys: SECTION_KEYS },
];

export function createExportSettings(projectId: string, paper: Paper): ExportSettings {
  return {
    id: projectId,
    projectId,
    excludedSections: [],
    paper,
    toPresetId: null,
    fromPresetId: null,
    branded: true,
    notes: '',
    surveyOwner: null,
  };
}

export async function updateExportSettings(
  transaction: Transaction,
  projectId: string,
  patch: ExportSettingsPatch,
): Promise<void> {
  const [{ defaultPaper } = DEFAULT_SETTINGS] = await transaction.listRows('settings');
  const [stored = createExportSettings(projectId, defaultPaper)] = await transaction.listRows(
    'exportSettings',
    { projectId },
  );
  const changes = typeof patch === 'function' ? patch(stored) : patch;
  await transaction.saveRows('exportSettings', [{ ...stored, ...changes }]);
}

export function listChosenSectionKeys(data: ProjectData): SectionKey[] {
  const excludedKeys = data.exportSettings[0]?.excludedSections ?? [];
  return listFilledSectionKeys(data).filter((key) => !excludedKeys.includes(key));
}

/** A preset also clears the owner filter, which would otherwise leave most of the survey out. */
export function toPresetPatch({ sectionKeys }: SectionPreset): Partial<ExportSettings> {
  return { excludedSections: difference(SECTION_KEYS, sectionKeys), surveyOwner: null };
}

export function isPresetChosen({ sectionKeys }: SectionPreset, settings: ExportSettings): boolean {
  return (
    !settings.surveyOwner &&
    isEqual(difference(SECTION_KEYS, settings.excludedSections), sectionKeys)
  );
}

/** Turns the project's remembered choices into the options of a report. */
export function resolveReportOptions(
  data: ProjectData,
  { settings, contactPresets, brandingHeaders }: GlobalData,
  issuedAt: Date,
): ReportOptions {
  const { defaultPaper } = settings[0] ?? DEFAULT_SETTINGS;
  const choices = data.exportSettings[0] ?? createExportSettings(data.project.id, defaultPaper);
  return {
    sectionKeys: listChosenSectionKeys(data),
    paper: choices.paper,
    issuedAt,
    to: contactPresets.find(({ id }) => id === choices.toPresetId),
    from: contactPresets.find(({ id }) => id === choices.fromPresetId),
    branding: choices.branded ? brandingHeaders[0] : undefined,
    notes: choices.notes,
    surveyOwner: choices.surveyOwner ?? undefined,
  };
}

/** Names a report on its first page and in its file name. */
export function getReportTitle(sectionKeys: readonly SectionKey[]): string {
  const mainKeys = sectionKeys.filter((key) => key !== 'parts' && key !== 'standards');
  const [titleKey = sectionKeys[0]] = mainKeys;
  return titleKey && mainKeys.length <= 1 ? REPORT_SECTIONS[titleKey].title : 'Project report';
}
