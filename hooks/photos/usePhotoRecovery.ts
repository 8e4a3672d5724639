import { useEffect } from 'react';
import { useDatabase } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { takePendingImport } from '@/lib/photos/pendingImport';
import { formatCount } from '@/lib/text/phrases';
import { useImportPhotos } from './useImportPhotos';

/** Files the photos that arrived after Android killed the app behind the camera. Call it once, at the root. */
export function usePhotoRecovery(): void {
  const { repository } = useDatabase();
  const { images } = useServices();
  const { showToast } = useOverlays();
  const runImport = useImportPhotos();

  useEffect(() => {
    async function recoverPhotos(): Promise<void> {
      const request = await takePendingImport(repository, images);
      if (!request) return;
      const [project] = await repository.listRows('projects', { id: request.projectId });
      if (!project) return;
      await runImport(
        request,
        `${formatCount(request.uris.length, 'photo')} added to ${project.name}`,
      );
    }

    recoverPhotos().catch(() =>
      showToast({
        message: 'Your last photo could not be recovered. Take it again.',
        isError: true,
      }),
    );
  }, [repository, images, runImport, showToast]);
}
