import type { ReactElement } from 'react';
import { CablePicker } from '@/components/catalog/CablePicker';
import { ColourPicker } from '@/components/colours/ColourPicker';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { findSharedValue } from '@/lib/cableList/sharedValues';
import type { Cable, CableDesign } from '@/lib/cables/cable';
import { COLLAR_COLOURS, JACKET_COLOURS } from '@/lib/cables/colours';
import { LengthPanel } from './LengthPanel';

export type ChangeableField = 'cableSpecId' | 'lengthEach' | 'jacketColour' | 'collar';

interface ChangePickerProps {
  field: ChangeableField;
  cables: readonly Cable[];
  /** Resolves to whether the change was saved. */
  onChange(patch: Partial<CableDesign>): Promise<boolean>;
  onClosed(): void;
}

/** Asks for the new value of one field of the selected cables. */
export function ChangePicker({
  field,
  cables,
  onChange,
  onClosed,
}: ChangePickerProps): ReactElement {
  switch (field) {
    case 'cableSpecId':
      return (
        <CablePicker onPick={(spec) => onChange({ cableSpecId: spec.id })} onClosed={onClosed} />
      );
    case 'lengthEach':
      return (
        <Overlay title="Length" onClosed={onClosed}>
          {(close) => <LengthPanel cables={cables} onChange={onChange} onClose={close} />}
        </Overlay>
      );
    case 'jacketColour':
      return (
        <ColourPicker
          title="Jacket colour"
          colours={JACKET_COLOURS}
          value={findSharedValue(cables, field) ?? null}
          onChange={(jacketColour) => jacketColour && onChange({ jacketColour })}
          onClosed={onClosed}
        />
      );
    case 'collar':
      return (
        <ColourPicker
          title="Collar"
          colours={COLLAR_COLOURS}
          isOptional
          allowsOwnText
          value={findSharedValue(cables, field) ?? null}
          onChange={(collar) => onChange({ collar })}
          onClosed={onClosed}
        />
      );
  }
}
