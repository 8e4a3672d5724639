import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactElement } from 'react';
import { ProgressSheet } from '@/components/export/ProgressSheet';
import { LinkCard } from '@/components/ui/LinkCard';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBackup } from '@/hooks/backup/useBackup';
import { useRestore } from '@/hooks/backup/useRestore';
import { useLongTask } from '@/hooks/export/useLongTask';
import { useProjectList } from '@/hooks/projects/useProjectList';
import { formatRelativeDate } from '@/lib/text/dates';
import { joinDetails } from '@/lib/text/phrases';
import { BackupStatusCard } from './BackupStatusCard';
import { RestoreReview } from './RestoreReview';

export function BackupScreen(): ReactElement {
  const { projects } = useProjectList();
  const task = useLongTask();
  const { backUpEverything, backUpProject } = useBackup(task);
  const { plan, chooseFile, closeReview, restorePlan } = useRestore(task);

  return (
    <>
      <ListScreen
        title="Backup and restore"
        listHeader={
          <>
            <BackupStatusCard onBackUp={backUpEverything} />
            <LinkCard
              icon={ArchiveRestore}
              title="Restore from a file"
              description="Nothing here is overwritten"
              onPress={chooseFile}
            />
            {projects.length > 0 ? <SectionHeading title="Back up one project" /> : null}
          </>
        }
        items={projects}
        renderItem={(project) => (
          <LinkCard
            icon={FolderArchive}
            title={project.name}
            description={joinDetails(project.client, formatRelativeDate(project.updatedAt))}
            onPress={() => backUpProject(project)}
          />
        )}
      />
      {plan ? (
        <RestoreReview plan={plan} onRestore={() => restorePlan(plan)} onClosed={closeReview} />
      ) : null}
      <ProgressSheet task={task} />
    </>
  );
}
