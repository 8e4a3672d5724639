import { useFileDelivery } from '@/hooks/export/useFileDelivery';
import { useCatalog } from '@/hooks/useCatalog';
import { useOverlays } from '@/hooks/useOverlays';
import { useProjectStore } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { joinCableRows } from '@/lib/cables/cableRows';
import { describeError } from '@/lib/errors';
import { buildExportFileName } from '@/lib/files/exportFileName';
import type { ExportFile } from '@/lib/files/fileExporter';

/** Returns a function that writes all of the project's cables as CSV, and asks where it should go. */
export function useSaveSchedule(): () => Promise<void> {
  const projectStore = useProjectStore();
  const catalog = useCatalog();
  const { exporter } = useServices();
  const { offerFile } = useFileDelivery();
  const { showToast } = useOverlays();

  async function createScheduleFile(): Promise<ExportFile> {
    const { formatSchedule } = await import('@/lib/schedule/formatSchedule');
    const data = projectStore.getState();
    const { project, rooms } = data;
    const context = { catalog, rooms, unit: project.lengthUnit };
    const bytes = new TextEncoder().encode(await formatSchedule(joinCableRows(data), context));
    const fileName = buildExportFileName(project.name, 'Cables', new Date(), 'csv');
    return exporter.createFile(fileName, 'csv', (appendChunk) => appendChunk(bytes));
  }

  return async function saveSchedule() {
    try {
      offerFile(await createScheduleFile());
    } catch (error) {
      showToast({
        message: describeError(error, 'The CSV file could not be made.'),
        isError: true,
        action: { label: 'Retry', onPress: saveSchedule },
      });
    }
  };
}
