import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import type { RecordForm } from '@/hooks/forms/useRecordForm';
import { useProject, useProjectStore } from '@/hooks/useProject';
import type { Cable, CableDesign } from '@/lib/cables/cable';
import { createCableFormSchema, pickChangedFields, toPartialDesign } from '@/lib/cables/cableForm';
import type { PartialDesign } from '@/lib/cables/cableForm';
import {
  createBlankCableValues,
  sanitizeCableValues,
  toCableValues,
  toCopyValues,
} from '@/lib/cables/cableValues';
import type { CableFormContext, CableValues } from '@/lib/cables/cableValues';
import { addCables, updateCables } from '@/lib/cables/writeCables';
import type { Transaction } from '@/lib/db/repository';
import { useCableFormContext } from './useCableFormContext';

export type CableRecordForm = RecordForm<CableValues, CableDesign, Cable> & {
  context: CableFormContext;
};

/** What the fields need. Unlike the rest of the form, none of it changes as the user types. */
export type CableForm = Pick<CableRecordForm, 'control' | 'context' | 'getValues' | 'patchValues'>;

/** What the form opens with. */
export type CableSource =
  { mode: 'new'; cable?: undefined } | { mode: 'edit' | 'copy'; cable: Cable };

function getInitialValues(source: CableSource, context: CableFormContext): CableValues {
  if (source.mode === 'new') return createBlankCableValues(context);
  return source.mode === 'edit'
    ? toCableValues(source.cable, context)
    : toCopyValues(source.cable, context);
}

export function useCableForm(
  source: CableSource,
  onSaved: (cableId: string) => void,
): CableRecordForm {
  const { id: projectId } = useProject();
  const projectStore = useProjectStore();
  const context = useCableFormContext();
  const storedCable = source.mode === 'edit' ? source.cable : undefined;
  const storedLength = source.cable?.lengthEach;

  async function saveCable(transaction: Transaction, design: CableDesign): Promise<Cable> {
    // Undo can delete the cable while its form is open. Saving then adds it again.
    if (
      storedCable &&
      (await transaction.listRows('cableRuns', { id: storedCable.id })).length > 0
    ) {
      await updateCables(transaction, [storedCable.id], pickChangedFields(storedCable, design));
      return { ...storedCable, ...design };
    }
    const [cable] = await addCables(transaction, projectId, [design]);
    if (!cable) throw new Error('addCables returned no cable for one design');
    return cable;
  }

  const form = useRecordForm({
    draftKey: { formName: 'cable', recordId: storedCable?.id, projectId },
    schema: useMemo(() => createCableFormSchema(context, storedLength), [context, storedLength]),
    initialValues: getInitialValues(source, context),
    save: saveCable,
    onSaved: ({ id }) => onSaved(id),
    sanitizeDraft: (values) => sanitizeCableValues(values, context, projectStore.getState().rooms),
  });
  return { ...form, context };
}

/** Returns the form's values, and re-renders the caller on every edit. */
export function useCableValues({ control }: CableForm): CableValues {
  // Every field has a default value, so none is missing.
  return useWatch({ control }) as CableValues;
}

export function usePartialDesign(form: CableForm): PartialDesign {
  return toPartialDesign(useCableValues(form), form.context);
}
