import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { useCatalog } from '@/hooks/useCatalog';
import { useDatabase } from '@/hooks/useDatabase';
import { useProjectStore } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { buildExportFileName } from '@/lib/files/exportFileName';
import type { ExportFile } from '@/lib/files/fileExporter';
import { getReportTitle, resolveReportOptions } from '@/lib/report/exportSettings';
import type { ReportContext, ReportOptions } from '@/lib/report/section';
import type { Services } from '@/lib/services';
import type { TaskControl } from '@/lib/tasks/task';
import { useFileDelivery } from './useFileDelivery';
import type { Destination } from './useFileDelivery';
import { useLongTask } from './useLongTask';
import type { LongTask } from './useLongTask';

interface ReportExport {
  task: LongTask;
  /** `overrides` replace the choices made in Export. Without a `destination`, the user is asked. */
  exportReport(overrides?: Partial<ReportOptions>, destination?: Destination): void;
}

/** After this, the issue time printed on a previewed PDF is too old to reuse it. */
const REUSE_TIMEOUT_MS = 15 * 60 * 1000;

function isReusable(previous: ReportContext, { data, catalog, options }: ReportContext): boolean {
  const { issuedAt } = previous.options;
  return (
    previous.data === data &&
    previous.catalog === catalog &&
    isEqual(previous.options, { ...options, issuedAt }) &&
    options.issuedAt.getTime() - issuedAt.getTime() < REUSE_TIMEOUT_MS
  );
}

async function createReportFile(
  context: ReportContext,
  services: Services,
  control: TaskControl,
): Promise<ExportFile> {
  const { printReport } = await import('@/lib/pdf/printReport');
  const bytes = await printReport(context, services, control);
  const { sectionKeys, issuedAt } = context.options;
  const fileName = buildExportFileName(
    context.data.project.name,
    getReportTitle(sectionKeys),
    issuedAt,
    'pdf',
  );
  return services.exporter.createFile(fileName, 'pdf', (appendChunk) => appendChunk(bytes));
}

/** Prints the open project. Sharing after a preview reuses the file that was previewed. */
export function useReportExport(): ReportExport {
  const services = useServices();
  const catalog = useCatalog();
  const projectStore = useProjectStore();
  const { repository, globalStore } = useDatabase();
  const task = useLongTask();
  const { deliverFile, offerFile } = useFileDelivery();
  const latestRef = useRef<{ context: ReportContext; file: ExportFile }>(null);

  async function getReportFile(
    overrides: Partial<ReportOptions>,
    control: TaskControl,
  ): Promise<ExportFile> {
    // A read waits for the queued writes, so the last keystroke is in the report.
    const data = await repository.read(async () => projectStore.getState());
    const options = {
      ...resolveReportOptions(data, globalStore.getState(), new Date()),
      ...overrides,
    };
    const context = { data, catalog, options };
    if (latestRef.current && isReusable(latestRef.current.context, context))
      return latestRef.current.file;
    const file = await createReportFile(context, services, control);
    latestRef.current = { context, file };
    return file;
  }

  return {
    task,
    exportReport: (overrides = {}, destination) =>
      task.run({
        title: 'Making the PDF',
        failureMessage: 'The PDF could not be made.',
        execute: (control) => getReportFile(overrides, control),
        onDone: (file) => (destination ? deliverFile(file, destination) : offerFile(file)),
      }),
  };
}
