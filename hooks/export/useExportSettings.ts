import { useProject, useProjectRows } from '@/hooks/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { createExportSettings, updateExportSettings } from '@/lib/report/exportSettings';
import type { ExportSettings, ExportSettingsPatch } from '@/lib/report/exportSettings';

interface ExportSettingsState {
  settings: ExportSettings;
  updateSettings(patch: ExportSettingsPatch): void;
}

/** The open project's remembered export choices. */
export function useExportSettings(): ExportSettingsState {
  const project = useProject();
  const { defaultPaper } = useSettings();
  const write = useWrite();
  const [settings = createExportSettings(project.id, defaultPaper)] =
    useProjectRows('exportSettings');
  return {
    settings,
    updateSettings: (patch) =>
      write((transaction) => updateExportSettings(transaction, project.id, patch)),
  };
}
