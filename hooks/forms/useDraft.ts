import { cloneDeep, isEqual, noop } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDatabase } from '@/hooks/useDatabase';
import type { Repository } from '@/lib/db/repository';

export interface DraftKey {
  formName: string;
  /** Omitted for a new record. */
  recordId?: string;
  /** Omitted for a form outside a project. */
  projectId?: string;
}

export interface Draft<Values> {
  id: string;
  /** The values that an earlier visit left unsaved, until they are restored or discarded. */
  offeredValues: Values | undefined;
  dismissOffer(): void;
  /** Drops what this visit stored, and puts back a draft that is still on offer. */
  discardEdits(): void;
  discard(): void;
}

/** A failure is not shown: the form still holds the values, and saving it reports the cause. */
function writeDraft(
  repository: Repository,
  id: string,
  projectId: string | null,
  values: FieldValues | null,
): void {
  repository
    .write(
      (transaction) =>
        values
          ? transaction.saveRows('drafts', [{ id, projectId, values }])
          : transaction.deleteRows('drafts', [id]),
      { collapseKey: id },
    )
    .catch(noop);
}

/** Stores the form's raw values on each change, so that they outlive a restart. */
export function useDraft<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  baselineValues: Values,
  { formName, recordId = 'new', projectId }: DraftKey,
): Draft<Values> {
  const { repository } = useDatabase();
  const id = [projectId ?? 'global', formName, recordId].join('/');
  const storedDrafts = useAsyncValue(
    useCallback(() => repository.listRows('drafts', { id }), [repository, id]),
  );
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  const offeredDraft =
    storedDrafts.status === 'ready' && !isOfferDismissed ? storedDrafts.value[0] : undefined;

  function discardEdits(): void {
    writeDraft(repository, id, projectId ?? null, offeredDraft?.values ?? null);
  }

  const storeValues = useEffectEvent((values: Values) => {
    if (isEqual(values, baselineValues)) discardEdits();
    else writeDraft(repository, id, projectId ?? null, values);
  });

  useEffect(() => {
    let lastValues = baselineValues;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isEqual(values, lastValues)) return;
        lastValues = cloneDeep(values);
        storeValues(lastValues);
      },
    });
  }, [subscribe, baselineValues]);

  const dismissOffer = (): void => setIsOfferDismissed(true);
  return {
    id,
    offeredValues: offeredDraft && { ...baselineValues, ...offeredDraft.values },
    dismissOffer,
    discardEdits,
    discard() {
      dismissOffer();
      writeDraft(repository, id, projectId ?? null, null);
    },
  };
}
