import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { usePreventRemove } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { navigateBack } from '@/hooks/navigateBack';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrite } from '@/hooks/useWrite';
import type { Transaction } from '@/lib/db/repository';
import { useDraft } from './useDraft';
import type { DraftKey } from './useDraft';

interface RecordFormOptions<Values, Output, Result> {
  draftKey: DraftKey;
  schema: z.ZodType<Output, Values>;
  /** JSON values only, because they are stored as the draft. */
  initialValues: Values;
  save(transaction: Transaction, output: Output): Promise<Result>;
  /** Runs after a successful save. The default navigates back. */
  onSaved?(result: Result): void;
  /** Offers Undo after the save, for a form that changes many records at once. */
  describeUndo?(output: Output): string;
  /** Clears whatever a restored draft names that no longer exists. */
  sanitizeDraft?(values: Values): Values;
}

/** The part of a form that `FormScreen` needs, whatever its values are. */
export interface FormController {
  failedSubmitCount: number;
  draftOffer: { restore(): void; discard(): void } | null;
  /** Validates, saves and leaves the form. */
  submit(): Promise<void>;
  /** Calls `leave`, after asking whether to discard any unsaved changes. */
  requestLeave(leave: () => void): void;
}

export type RecordForm<Values extends FieldValues, Output, Result = unknown> = FormController &
  Pick<UseFormReturn<Values, unknown, Output>, 'control' | 'getValues'> & {
    /** Sets several fields as if the user had edited them. */
    patchValues(patch: Partial<Values>): void;
    /** Validates and saves, then stays open with the values that `getNextValues` returns. */
    submitAndContinue(getNextValues: (result: Result) => Values): Promise<void>;
  };

/** The state of a form screen: validation, a kept draft, one save at a time and a leave guard. */
export function useRecordForm<Values extends FieldValues, Output, Result>({
  draftKey,
  schema,
  initialValues,
  save,
  onSaved = navigateBack,
  describeUndo,
  sanitizeDraft = (values) => values,
}: RecordFormOptions<Values, Output, Result>): RecordForm<Values, Output, Result> {
  const write = useWrite();
  const { showDialog } = useOverlays();
  const [baselineValues, setBaselineValues] = useState(initialValues);
  const form = useForm<Values, unknown, Output>({
    defaultValues: baselineValues as DefaultValues<Values>,
    resolver: standardSchemaResolver(schema),
    shouldFocusError: false,
  });
  const { getValues, reset, trigger } = form;
  const { isDirty } = form.formState;
  const draft = useDraft(form, baselineValues, draftKey);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const [isLeaving, setIsLeaving] = useState(false);
  // A ref, because a second tap can arrive before a state update has rendered.
  const isSubmittingRef = useRef(false);

  const disableLeaveGuard = usePreventRemove(isDirty && !isLeaving, ({ repeat }) =>
    requestLeave(repeat),
  );

  function requestLeave(leave: () => void): void {
    if (!isDirty) return leave();
    const discardAndLeave = (): void => {
      draft.discardEdits();
      setIsLeaving(true);
      leave();
    };
    showDialog({
      title: 'Discard changes?',
      message: 'What you changed here has not been saved.',
      actions: [{ label: 'Discard', isDestructive: true, onPress: discardAndLeave }],
      cancelLabel: 'Keep editing',
    });
  }

  async function submitForm(onCommitted: (result: Result) => void): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    let saved: { result: Result } | undefined;
    await form.handleSubmit(
      async (output) => {
        const isCommitted = await write(
          async (transaction) => {
            saved = { result: await save(transaction, output) };
            await transaction.deleteRows('drafts', [draft.id]);
          },
          { undoMessage: describeUndo?.(output) },
        );
        if (!isCommitted) saved = undefined;
      },
      () => setFailedSubmitCount((count) => count + 1),
    )();
    if (saved) onCommitted(saved.result);
    else isSubmittingRef.current = false;
  }

  const hasFailedSubmit = failedSubmitCount > 0;
  const patchValues = useCallback(
    (patch: Partial<Values>) => {
      reset(
        { ...getValues(), ...patch },
        { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true },
      );
      if (hasFailedSubmit) void trigger();
    },
    [getValues, reset, trigger, hasFailedSubmit],
  );

  const { offeredValues } = draft;
  return {
    control: form.control,
    getValues,
    failedSubmitCount,
    patchValues,
    requestLeave,

    draftOffer: offeredValues
      ? {
          restore() {
            patchValues(sanitizeDraft(offeredValues));
            draft.dismissOffer();
          },
          // Once the user has typed, the stored draft holds the new values and must stay.
          discard: isDirty ? draft.dismissOffer : draft.discard,
        }
      : null,

    submit: () =>
      submitForm((result) => {
        setIsLeaving(true);
        disableLeaveGuard();
        onSaved(result);
      }),

    submitAndContinue: (getNextValues) =>
      submitForm((result) => {
        const nextValues = getNextValues(result);
        reset(nextValues);
        setFailedSubmitCount(0);
        setBaselineValues(nextValues);
        draft.discard();
        isSubmittingRef.current = false;
      }),
  };
}
