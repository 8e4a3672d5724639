import { useImperativeHandle, useMemo, useRef } from 'react';
import type { ComponentRef, ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { useCableForm } from '@/hooks/cables/useCableForm';
import type { CableSource } from '@/hooks/cables/useCableForm';
import type { FormController } from '@/hooks/forms/useRecordForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useProject } from '@/hooks/useProject';
import type { Cable } from '@/lib/cables/cable';
import { toNextValues } from '@/lib/cables/cableValues';
import { formatLabel } from '@/lib/cables/labels';
import { CableFields } from './CableFields';
import { CableMenuButton } from './CableMenuButton';

interface CableFormScreenProps {
  source: CableSource;
  onClose(): void;
  onSaved(cableId: string): void;
  onDuplicate(original: Cable): void;
  ref?: Ref<Pick<FormController, 'requestLeave'>>;
}

export function CableFormScreen({
  source,
  onClose,
  onSaved,
  onDuplicate,
  ref,
}: CableFormScreenProps): ReactElement {
  const project = useProject();
  const { showToast } = useOverlays();
  const form = useCableForm(source, onSaved);
  const { control, context, getValues, patchValues } = form;
  const fieldsForm = useMemo(
    () => ({ control, context, getValues, patchValues }),
    [control, context, getValues, patchValues],
  );
  const lengthInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const storedCable = source.mode === 'edit' ? source.cable : undefined;

  useImperativeHandle(ref, () => ({ requestLeave: form.requestLeave }));

  function saveAndContinue(): Promise<void> {
    return form.submitAndContinue((savedCable) => {
      showToast({ message: `Saved ${formatLabel(savedCable)}` });
      lengthInputRef.current?.focus();
      return toNextValues(getValues(), savedCable.label);
    });
  }

  return (
    <FormScreen
      form={form}
      title={storedCable ? 'Edit cable' : 'New cable'}
      subtitle={source.mode === 'copy' ? `Copy of ${formatLabel(source.cable)}` : project.name}
      onClose={onClose}
      actions={<CableMenuButton form={form} storedCable={storedCable} onDeleted={onClose} />}
      secondaryAction={
        storedCable ? (
          <Button
            label="Duplicate"
            variant="secondary"
            onPress={() => form.requestLeave(() => onDuplicate(storedCable))}
          />
        ) : (
          <Button label="Save and next" variant="secondary" onPress={saveAndContinue} />
        )
      }
    >
      <CableFields form={fieldsForm} cableId={storedCable?.id} lengthInputRef={lengthInputRef} />
    </FormScreen>
  );
}
