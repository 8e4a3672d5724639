import { useCallback } from 'react';
import { useDatabase } from '@/hooks/useDatabase';
import { useOverlayStore } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { describeImportResult, importPhotos } from '@/lib/photos/importPhotos';
import type { ImportRequest } from '@/lib/photos/importPhotos';

type RunImport = (request: ImportRequest, successMessage?: string) => Promise<void>;

/** Returns a function that imports images, showing its progress and offering to retry failures. */
export function useImportPhotos(): RunImport {
  const { repository } = useDatabase();
  const services = useServices();
  const overlayStore = useOverlayStore();

  return useCallback<RunImport>(
    async function runImport(request, successMessage) {
      const totalCount = request.uris.length;
      if (totalCount === 0) return;
      const { showToast } = overlayStore.getState().actions;

      function showStatus(message: string): void {
        // Replacing a toast that offers Undo would make its delete permanent.
        if (!overlayStore.getState().toast?.action) showToast({ message });
      }

      const result = await importPhotos(repository, services, request, (index) =>
        showStatus(
          totalCount > 1 ? `Adding photo ${index + 1} of ${totalCount}…` : 'Adding photo…',
        ),
      );
      const message = describeImportResult(result);
      if (result.failures.length === 0) return showStatus(successMessage ?? message);

      const uris = result.failures.map(({ uri }) => uri);
      showToast({
        message,
        isError: true,
        action: { label: 'Retry', onPress: () => runImport({ ...request, uris }, successMessage) },
      });
    },
    [repository, services, overlayStore],
  );
}
