import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CableIcon from 'lucide-react-native/icons/cable';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { createDeleteItem } from '@/components/ui/menuItems';
import type { CableSelection } from '@/hooks/cables/useCableSelection';
import { useCableWrites } from '@/hooks/cables/useCableWrites';
import { useEndPicker } from '@/hooks/cables/useEndPicker';
import { useOverlays } from '@/hooks/useOverlays';
import { useProjectStore } from '@/hooks/useProject';
import { findSharedEnd, findSharedValue } from '@/lib/cableList/sharedValues';
import { describeCables } from '@/lib/cableList/wording';
import type { CableDesign, EndKey } from '@/lib/cables/cable';
import { toEndValues } from '@/lib/cables/endForm';
import { listIds } from '@/lib/db/rows';
import { getDefaultHeatshrink } from '@/lib/standards/standards';
import { ActionBar } from './ActionBar';
import { ChangePicker } from './ChangePicker';
import type { ChangeableField } from './ChangePicker';
import { CopyToRooms } from './CopyToRooms';

interface BulkActionsProps {
  selection: CableSelection;
  isOwnOrder: boolean;
}

/** What can be done to the selected rows. A change keeps the selection, so that another can follow. */
export function BulkActions({ selection, isOwnOrder }: BulkActionsProps): ReactElement {
  const { selectedCables: cables, actions } = selection;
  const { showMenu } = useOverlays();
  const projectStore = useProjectStore();
  const writes = useCableWrites();
  const pickEnd = useEndPicker('cables');
  const [changedField, setChangedField] = useState<ChangeableField | null>(null);
  const [isCopying, setIsCopying] = useState(false);

  const applyPatch = (patch: Partial<CableDesign>): Promise<boolean> =>
    writes.updateCables(cables, patch);

  function changeEnd(endKey: EndKey, title: string): void {
    const sharedEnd = findSharedEnd(cables, endKey);
    const data = projectStore.getState();
    const defaultHeatshrink = getDefaultHeatshrink(data, data.project.lengthUnit);
    pickEnd({
      title,
      initialValues: sharedEnd && toEndValues(sharedEnd, defaultHeatshrink),
      cableSpecId: findSharedValue(cables, 'cableSpecId'),
      onDone: (end) => applyPatch({ [endKey]: end }),
    });
  }

  const openChangeMenu = (): void =>
    showMenu({
      title: `Change ${describeCables(cables)}`,
      items: [
        { label: 'Cable', icon: CableIcon, onPress: () => setChangedField('cableSpecId') },
        { label: 'Length', icon: Ruler, onPress: () => setChangedField('lengthEach') },
        { label: 'Jacket colour', icon: Palette, onPress: () => setChangedField('jacketColour') },
        { label: 'Collar', icon: CircleDot, onPress: () => setChangedField('collar') },
        { label: 'End A', icon: ArrowLeftToLine, onPress: () => changeEnd('endA', 'End A') },
        { label: 'End B', icon: ArrowRightToLine, onPress: () => changeEnd('endB', 'End B') },
      ],
    });

  async function deleteSelection(): Promise<void> {
    // Exiting first keeps a second tap from replacing this delete's Undo with an empty one.
    actions.exitMode();
    if (!(await writes.deleteCables(cables))) actions.startMode('select', listIds(cables));
  }

  return (
    <>
      <ActionBar
        isDisabled={cables.length === 0}
        items={[
          { label: 'Change', icon: Pencil, onPress: openChangeMenu },
          { label: 'Copy to rooms', icon: CopyPlus, onPress: () => setIsCopying(true) },
          isOwnOrder && {
            label: 'Move',
            icon: ArrowUpDown,
            onPress: () => actions.startMode('move', listIds(cables)),
          },
          createDeleteItem(deleteSelection),
        ]}
      />
      {changedField ? (
        <ChangePicker
          field={changedField}
          cables={cables}
          onChange={applyPatch}
          onClosed={() => setChangedField(null)}
        />
      ) : null}
      {isCopying ? (
        <CopyToRooms
          cables={cables}
          onCopied={actions.exitMode}
          onClosed={() => setIsCopying(false)}
        />
      ) : null}
    </>
  );
}
