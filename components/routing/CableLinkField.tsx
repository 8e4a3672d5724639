import { useState } from 'react';
import type { ReactElement } from 'react';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { PickerField } from '@/components/ui/PickerField';
import { useProjectRows } from '@/hooks/useProject';
import { formatLabel } from '@/lib/cables/labels';
import { CableLinkPicker } from './CableLinkPicker';

interface CableLinkFieldProps {
  cableId: string | null;
  onChange(cableId: string | null): void;
}

export function CableLinkField({ cableId, onChange }: CableLinkFieldProps): ReactElement {
  const cable = useProjectRows('cableRuns').find((run) => run.id === cableId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Cable"
        valueText={cable && formatLabel(cable)}
        placeholder="None"
        hint="Optional. It fills in what it can below."
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Overlay title="Cable" onClosed={() => setIsOpen(false)}>
          {(close) => (
            <CableLinkPicker
              cableId={cableId}
              onPick={(pickedId) => close(() => onChange(pickedId))}
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </>
  );
}
