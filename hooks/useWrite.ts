import { useCallback, useRef } from 'react';
import type { Change, WriteOperation, WriteOptions } from '@/lib/db/repository';
import { revertChanges } from '@/lib/db/revertChanges';
import { describeError, describeSaveError } from '@/lib/errors';
import { deleteFilesOfDeletedRows } from '@/lib/projects/ownedFiles';
import { useDatabase } from './useDatabase';
import { useOverlays, useOverlayStore } from './useOverlays';
import type { Toast } from './useOverlays';
import { useServices } from './useServices';

/** Returns a function that shows a toast with Undo. Deleted rows keep their files until it expires. */
function useOfferUndo(): (message: string, changes: readonly Change[]) => void {
  const { repository } = useDatabase();
  const { files } = useServices();
  const { showToast } = useOverlays();

  return useCallback(
    (message, changes) => {
      const onExpire = (): Promise<void> => deleteFilesOfDeletedRows(files, changes);
      async function undoChanges(): Promise<void> {
        try {
          await repository.write((transaction) => revertChanges(transaction, changes));
        } catch (error) {
          showToast({
            message: describeError(error, 'That could not be undone.'),
            isError: true,
            action: { label: 'Retry', onPress: undoChanges },
            onExpire,
          });
        }
      }
      showToast({ message, action: { label: 'Undo', onPress: undoChanges }, onExpire });
    },
    [repository, files, showToast],
  );
}

export type Write = (
  operation: WriteOperation,
  options?: WriteOptions & { undoMessage?: string },
) => Promise<boolean>;

/** Returns a function that runs a transaction, shows any failure and reports whether it committed. */
export function useWrite(): Write {
  const { repository } = useDatabase();
  const { showToast } = useOverlays();
  const overlayStore = useOverlayStore();
  const offerUndo = useOfferUndo();
  const failureToastRef = useRef<Toast>(undefined);

  return useCallback(
    async (operation, { undoMessage, ...options } = {}) => {
      try {
        const changes = await repository.write(operation, options);
        // The message of an earlier attempt would read as a failure of this one.
        if (overlayStore.getState().toast === failureToastRef.current) showToast(null);
        if (undoMessage) offerUndo(undoMessage, changes);
        return true;
      } catch (error) {
        failureToastRef.current = { message: describeSaveError(error), isError: true };
        showToast(failureToastRef.current);
        return false;
      }
    },
    [repository, overlayStore, showToast, offerUndo],
  );
}
