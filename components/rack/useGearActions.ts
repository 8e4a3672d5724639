import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useMemo } from 'react';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import type { MenuItem } from '@/hooks/useOverlays';
import { useProjectStore } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { moveChildRow } from '@/lib/projects/childRows';
import { duplicateNamedRow } from '@/lib/projects/duplicateNamedRow';
import type { Gear } from '@/lib/rack/gear';

const GEAR_ROWS: ChildRowConfig<'gear'> = {
  table: 'gear',
  editorPath: 'gear',
  getName: (gear) => gear.name,
  duplicate: (transaction, gear) => duplicateNamedRow(transaction, 'gear', gear),
};

export interface GearActions {
  openEditor(gear: Gear): void;
  openMenu(gear: Gear): void;
  moveGear(gear: Gear, targetId: string): Promise<boolean>;
}

export function useGearActions(): GearActions {
  const rowActions = useChildRowActions(GEAR_ROWS);
  const store = useProjectStore();
  const write = useWrite();

  return useMemo(() => {
    const moveGear = (gear: Gear, targetId: string): Promise<boolean> =>
      write((transaction) => moveChildRow(transaction, 'gear', gear, targetId), {
        undoMessage: `Moved ${gear.name}`,
      });

    function listMoveItems(gear: Gear): MenuItem[] {
      const isMounted = (item: Gear): boolean => item.ru > 0;
      const siblings = store.getState().gear.filter((item) => isMounted(item) === isMounted(gear));
      const index = siblings.findIndex((item) => item.id === gear.id);
      const [above, below] = [siblings.slice(0, index), siblings.slice(index + 1)];
      return [
        { label: 'Move to top', icon: ArrowUpToLine, target: above.length > 1 && above.at(0) },
        { label: 'Move up', icon: ArrowUp, target: above.at(-1) },
        { label: 'Move down', icon: ArrowDown, target: below.at(0) },
        {
          label: 'Move to bottom',
          icon: ArrowDownToLine,
          target: below.length > 1 && below.at(-1),
        },
      ].flatMap(({ target, ...item }) =>
        target ? { ...item, onPress: () => moveGear(gear, target.id) } : [],
      );
    }

    return {
      moveGear,
      openEditor: rowActions.openEditor,
      openMenu: (gear) => rowActions.openMenu(gear, listMoveItems(gear)),
    };
  }, [rowActions, store, write]);
}
