import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { createDeleteItem, createDuplicateItem, createEditItem } from '@/components/ui/menuItems';
import type { CableSelection } from '@/hooks/cables/useCableSelection';
import { useCableWrites } from '@/hooks/cables/useCableWrites';
import type { DetailPaneActions } from '@/hooks/cables/useDetailPane';
import { useMoveSelection } from '@/hooks/cables/useMoveSelection';
import { useOverlays } from '@/hooks/useOverlays';
import type { Cable } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';

export interface RowHandlers {
  onPress(cableId: string): void;
  onOpenMenu(cable: Cable): void;
}

/** Within one mode the handlers keep their identity, so that selecting a row re-renders only it. */
export function useRowHandlers(
  selection: CableSelection,
  { openCable }: DetailPaneActions,
  isOwnOrder: boolean,
): RowHandlers {
  const { showMenu } = useOverlays();
  const writes = useCableWrites();
  const moveSelection = useMoveSelection(selection);
  const { startMode, toggleCable } = selection.actions;

  const onOpenMenu = useCallback(
    (cable: Cable) =>
      showMenu({
        title: formatLabel(cable),
        items: [
          createEditItem(() => openCable(cable.id)),
          createDuplicateItem(() => writes.duplicateCable(cable)),
          { label: 'Select', icon: CircleCheck, onPress: () => startMode('select', [cable.id]) },
          isOwnOrder && {
            label: 'Move',
            icon: ArrowUpDown,
            onPress: () => startMode('move', [cable.id]),
          },
          createDeleteItem(() => writes.deleteCables([cable])),
        ],
      }),
    [showMenu, openCable, writes, startMode, isOwnOrder],
  );

  const pressHandlers = { browse: openCable, select: toggleCable, move: moveSelection };
  return { onPress: pressHandlers[selection.mode], onOpenMenu };
}
