import { useDatabase } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { loadProjectTables } from '@/lib/db/snapshots';
import type { Project } from '@/lib/db/tables';
import { describeError } from '@/lib/errors';
import { deleteProject } from '@/lib/projects/deleteProject';
import { duplicateProject, hasProgress } from '@/lib/projects/duplicateProject';

interface ProjectActions {
  requestDuplicate(): Promise<void>;
  requestDelete(): void;
}

export function useProjectActions(project: Project): ProjectActions {
  const { repository } = useDatabase();
  const services = useServices();
  const { showDialog, showToast } = useOverlays();

  const showError = (error: unknown): void =>
    showToast({
      message: describeError(error, 'That did not work. Nothing was changed.'),
      isError: true,
    });

  function runDuplicate(keepProgress: boolean): void {
    showToast({ message: `Copying ${project.name}…` });
    duplicateProject(repository, services, project.id, { keepProgress }).then(
      (copy) => showToast({ message: `Copied as “${copy.name}”` }),
      showError,
    );
  }

  function runDelete(): void {
    deleteProject(repository, services.files, project.id).then(
      () => showToast({ message: 'Project deleted' }),
      showError,
    );
  }

  function askAboutProgress(): void {
    showDialog({
      title: 'Duplicate project?',
      message:
        'Everything is copied. Test results and bench progress start cleared unless you keep them.',
      actions: [
        { label: 'Duplicate', onPress: () => runDuplicate(false) },
        { label: 'Keep results and progress', onPress: () => runDuplicate(true) },
      ],
    });
  }

  return {
    requestDuplicate: () =>
      loadProjectTables(repository, project.id, ['cableRuns', 'fatItems']).then(
        (tables) => (hasProgress(tables) ? askAboutProgress() : runDuplicate(false)),
        showError,
      ),

    requestDelete: () =>
      showDialog({
        title: `Delete ${project.name}?`,
        message:
          'Its cables, survey, photos and everything else in it go too. This cannot be undone.',
        actions: [{ label: 'Delete', isDestructive: true, onPress: runDelete }],
      }),
  };
}
