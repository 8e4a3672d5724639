import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';
import type { FieldBinding } from '@/components/forms/FormFields';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { PickerField } from '@/components/ui/PickerField';
import { useProjectRows } from '@/hooks/useProject';
import { formatLabel } from '@/lib/cables/labels';
import { CableLinkPicker } from './CableLinkPicker';

export function CableLinkField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  const { field } = useController(binding);
  const cable = useProjectRows('cableRuns').find((run) => run.id === field.value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Cable"
        valueText={cable && formatLabel(cable)}
        placeholder="None"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Overlay title="Cable" onClosed={() => setIsOpen(false)}>
          {(close) => (
            <CableLinkPicker
              cableId={field.value}
              onPick={(cableId) => close(() => field.onChange(cableId))}
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </>
  );
}
