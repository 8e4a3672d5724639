import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { CablePicker } from '@/components/catalog/CablePicker';
import { Columns } from '@/components/ui/Columns';
import { PickerField } from '@/components/ui/PickerField';
import type { CableForm } from '@/hooks/cables/useCableForm';
import type { CableSpec } from '@/lib/catalog/catalog';

export function CableSpecFields({ form }: { form: CableForm }): ReactElement {
  const {
    control,
    context: { catalog },
  } = form;
  const cableTypeId = useWatch({ control, name: 'cableTypeId' });
  const { field, fieldState } = useController({ control, name: 'cableSpecId' });
  const [firstStep, setFirstStep] = useState<'type' | 'cable' | null>(null);

  function chooseSpec(spec: CableSpec): void {
    form.patchValues({
      cableSpecId: spec.id,
      cableTypeId: spec.cableTypeId,
      // Another type has its own series of labels.
      precedingLabel: spec.cableTypeId === cableTypeId ? form.getValues('precedingLabel') : null,
    });
  }

  return (
    <>
      <Columns minColumnWidth={150}>
        <PickerField
          label="Cable type"
          valueText={catalog.cableTypes.findById(cableTypeId)?.name}
          onPress={() => setFirstStep('type')}
        />
        <PickerField
          label="Cable"
          valueText={catalog.cableSpecs.findById(field.value)?.name}
          error={fieldState.error?.message}
          onPress={() => setFirstStep('cable')}
        />
      </Columns>
      {firstStep ? (
        <CablePicker
          cableSpecId={field.value}
          initialTypeId={firstStep === 'cable' ? cableTypeId : null}
          onPick={chooseSpec}
          onClosed={() => setFirstStep(null)}
        />
      ) : null}
    </>
  );
}
