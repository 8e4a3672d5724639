import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { once } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { FieldErrors } from 'react-hook-form';
import { useCatalog } from '@/hooks/useCatalog';
import { useLengthUnit, useProjectTables } from '@/hooks/useProject';
import type { CableEnd } from '@/lib/cables/cable';
import {
  createBlankEndValues,
  createEndFormSchema,
  isEndChosen,
  restoreClearedConnector,
  toEndValues,
} from '@/lib/cables/endForm';
import type { EndValues } from '@/lib/cables/endForm';
import { getDefaultHeatshrink, STANDARDS_TABLE_NAMES } from '@/lib/standards/standards';
import type { EndPickerRequest } from './useEndPicker';

export interface EndForm {
  values: EndValues;
  errors: FieldErrors<EndValues>;
  failedSubmitCount: number;
  patchValues(patch: Partial<EndValues>): void;
  /** Finishes with the current values. */
  submit(): Promise<void>;
  /** Finishes with an end that is already complete. */
  submitEnd(end: CableEnd): void;
}

export function useEndForm(
  { initialValues, onChange, onDone }: EndPickerRequest,
  onClose: () => void,
): EndForm {
  const catalog = useCatalog();
  const defaultHeatshrink = getDefaultHeatshrink(
    useProjectTables(STANDARDS_TABLE_NAMES),
    useLengthUnit(),
  );
  const defaultValues = initialValues ?? createBlankEndValues(defaultHeatshrink);
  const schema = useMemo(() => createEndFormSchema(catalog), [catalog]);
  const { control, formState, getValues, handleSubmit, reset, trigger } = useForm<
    EndValues,
    unknown,
    CableEnd
  >({
    defaultValues,
    resolver: standardSchemaResolver(schema),
  });
  // Every field has a default value, so none is missing.
  const values = useWatch({ control }) as EndValues;
  // An end that was left unfinished reopens with its errors showing.
  const [failedSubmitCount, setFailedSubmitCount] = useState(() =>
    isEndChosen(values) && !schema.safeParse(values).success ? 1 : 0,
  );

  useEffect(() => {
    if (failedSubmitCount > 0) void trigger();
  }, [failedSubmitCount, trigger, values]);

  function patchValues(patch: Partial<EndValues>): void {
    const nextValues = { ...getValues(), ...patch };
    reset(nextValues, { keepErrors: true });
    onChange?.(restoreClearedConnector(nextValues, defaultValues));
  }

  // A second tap on Done must not apply the end again.
  const [finishPicking] = useState(() =>
    once((end: CableEnd) => {
      onClose();
      onDone?.(end);
    }),
  );

  return {
    values,
    errors: formState.errors,
    failedSubmitCount,
    patchValues,
    async submit() {
      if (onDone)
        await handleSubmit(finishPicking, () => setFailedSubmitCount((count) => count + 1))();
      else onClose();
    },
    submitEnd(end) {
      onChange?.(toEndValues(end, defaultHeatshrink));
      finishPicking(end);
    },
  };
}
