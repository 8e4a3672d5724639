import { router } from 'expo-router';
import { useState } from 'react';
import type { LongTask } from '@/hooks/export/useLongTask';
import { useDatabase } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { planRestore } from '@/lib/backup/planRestore';
import type { RestorePlan } from '@/lib/backup/planRestore';
import { RefusedBackupError } from '@/lib/backup/refusal';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { describeRestored } from '@/lib/backup/wording';
import { describeError } from '@/lib/errors';
import type { PickedDocument } from '@/lib/files/documentPicker';
import type { TaskControl } from '@/lib/tasks/task';

const READ_FAILURE_MESSAGE = 'That file could not be read.';

interface Restore {
  /** Set while the user reviews what a chosen file holds. */
  plan: RestorePlan | null;
  chooseFile(): Promise<void>;
  closeReview(): void;
  restorePlan(plan: RestorePlan): Promise<void>;
}

/** Makes a refusal the task's result, so that it gets a dialog and not a toast with Retry. */
function returnRefusal(error: unknown): RefusedBackupError {
  if (error instanceof RefusedBackupError) return error;
  throw error;
}

export function useRestore(task: LongTask): Restore {
  const { repository, globalStore } = useDatabase();
  const services = useServices();
  const { showDialog, showToast } = useOverlays();
  const [reviewedPlan, setReviewedPlan] = useState<RestorePlan | null>(null);

  function showRefusal({ title, message }: RefusedBackupError): void {
    showDialog({
      title,
      message: `${message} Nothing on this phone was changed.`,
      actions: [{ label: 'Choose another file', onPress: chooseFile }],
      cancelLabel: 'Close',
    });
  }

  function showRestored(plan: RestorePlan): void {
    router.dismissTo('/');
    showToast({ message: describeRestored(plan) });
  }

  async function readPlan(zip: PickedDocument, control: TaskControl): Promise<RestorePlan> {
    const { readBackup } = await import('@/lib/backup/readBackup');
    return planRestore(await readBackup(zip, control), globalStore.getState(), services.createId);
  }

  async function chooseFile(): Promise<void> {
    const zip = await services.documents.pickDocument().catch((error: unknown) => {
      showToast({ message: describeError(error, READ_FAILURE_MESSAGE), isError: true });
    });
    if (!zip) return;
    await task.run({
      title: 'Checking the backup',
      failureMessage: READ_FAILURE_MESSAGE,
      execute: (control) => readPlan(zip, control).catch(returnRefusal),
      onDone: (result) =>
        result instanceof RefusedBackupError ? showRefusal(result) : setReviewedPlan(result),
    });
  }

  async function writePlan(plan: RestorePlan, control: TaskControl): Promise<void> {
    await restoreBackup(repository, services, plan, control);
    // Cancel came during the commit, too late to stop it, and a cancelled task skips `onDone`.
    if (control.signal.aborted) showRestored(plan);
  }

  return {
    plan: reviewedPlan,
    chooseFile,
    closeReview: () => setReviewedPlan(null),
    restorePlan: (plan) =>
      task.run({
        title: 'Restoring',
        failureMessage: 'The backup could not be restored. Nothing was changed.',
        execute: (control) => writePlan(plan, control).catch(returnRefusal),
        onDone: (refusal) => (refusal ? showRefusal(refusal) : showRestored(plan)),
      }),
  };
}
