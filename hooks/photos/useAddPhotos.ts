import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useRef } from 'react';
import { useDatabase } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useProjectStore } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/errors';
import { withPendingTarget } from '@/lib/photos/pendingImport';
import type { PhotoTarget } from '@/lib/photos/photo';
import { useImportPhotos } from './useImportPhotos';

interface AddPhotoActions {
  takePhoto(target: PhotoTarget): Promise<void>;
  choosePhotos(target: PhotoTarget): Promise<void>;
  /** Shows a menu of the camera and the library. */
  showPhotoSources(target: PhotoTarget): void;
}

/** Adds photos to the open project. Progress, failures and a denied camera are all shown here. */
export function useAddPhotos(): AddPhotoActions {
  const projectId = useProjectStore().getState().project.id;
  const { repository } = useDatabase();
  const { images, openSystemSettings } = useServices();
  const { showDialog, showMenu, showToast } = useOverlays();
  const runImport = useImportPhotos();
  const isPickerOpenRef = useRef(false);

  return useMemo(() => {
    async function addFromPicker(
      target: PhotoTarget,
      failureMessage: string,
      openPicker: () => Promise<string[]>,
    ): Promise<void> {
      // A second tap can arrive before the picker covers the screen.
      if (isPickerOpenRef.current) return;
      isPickerOpenRef.current = true;
      try {
        const uris = await withPendingTarget(repository, { projectId, target }, openPicker);
        void runImport({ projectId, target, uris });
      } catch (error) {
        showToast({ message: describeError(error, failureMessage), isError: true });
      }
      isPickerOpenRef.current = false;
    }

    function choosePhotos(target: PhotoTarget): Promise<void> {
      return addFromPicker(target, 'Those pictures could not be opened. Try again.', () =>
        images.pickImages({ multiple: true }),
      );
    }

    function explainDenial(target: PhotoTarget): void {
      showDialog({
        title: 'Camera access is off',
        message:
          'Crimpsheet needs permission to use the camera to take site photos. Allow it in Settings, or choose photos that you already have.',
        actions: [
          { label: 'Open Settings', onPress: openSystemSettings },
          { label: 'Choose from library', onPress: () => choosePhotos(target) },
        ],
        cancelLabel: 'Not now',
      });
    }

    function takePhoto(target: PhotoTarget): Promise<void> {
      return addFromPicker(target, 'The camera could not be opened. Try again.', async () => {
        const result = await images.takePhoto();
        if (result.status === 'denied') explainDenial(target);
        return result.status === 'taken' ? [result.uri] : [];
      });
    }

    function showPhotoSources(target: PhotoTarget): void {
      showMenu({
        title: 'Add photo',
        items: [
          { label: 'Take photo', icon: Camera, onPress: () => takePhoto(target) },
          { label: 'Choose from library', icon: Images, onPress: () => choosePhotos(target) },
        ],
      });
    }

    return { takePhoto, choosePhotos, showPhotoSources };
  }, [
    projectId,
    repository,
    images,
    openSystemSettings,
    showDialog,
    showMenu,
    showToast,
    runImport,
  ]);
}
