import { noop } from 'es-toolkit';
import { useFileDelivery } from '@/hooks/export/useFileDelivery';
import type { LongTask } from '@/hooks/export/useLongTask';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { listIds } from '@/lib/db/rows';
import type { Project } from '@/lib/db/tables';
import { buildExportFileName } from '@/lib/files/exportFileName';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

interface BackupActions {
  backUpEverything(): void;
  backUpProject(project: Project): void;
}

export function useBackup(task: LongTask): BackupActions {
  const { repository, globalStore } = useDatabase();
  const { files, exporter } = useServices();
  const { offerFile } = useFileDelivery(recordBackupTime);

  /** A failure is not shown, because it would read as if the backup itself had failed. */
  function recordBackupTime(): void {
    const patch = { lastBackupAt: new Date().toISOString() };
    repository
      .write((transaction) => transaction.updateRows('settings', [DEFAULT_SETTINGS.id], patch))
      .catch(noop);
  }

  function runBackup(projects: readonly Project[], subject = ''): Promise<void> {
    const source = { repository, files, projectIds: listIds(projects) };
    return task.run({
      title: 'Making the backup',
      failureMessage: 'The backup could not be made.',
      async execute(control) {
        const { writeBackup } = await import('@/lib/backup/writeBackup');
        const fileName = buildExportFileName(subject, 'Crimpsheet backup', new Date(), 'zip');
        return exporter.createFile(fileName, 'zip', (appendChunk) =>
          writeBackup(source, appendChunk, control),
        );
      },
      onDone: offerFile,
    });
  }

  return {
    backUpEverything: () => runBackup(globalStore.getState().projects),
    backUpProject: (project) => runBackup([project], project.name),
  };
}
