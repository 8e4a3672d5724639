import { useMemo } from 'react';
import { createDeleteItem, createDuplicateItem, createEditItem } from '@/components/ui/menuItems';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useOverlays } from '@/hooks/useOverlays';
import type { Menu } from '@/hooks/useOverlays';
import { useWrite } from '@/hooks/useWrite';
import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';
import { duplicateChildRow } from '@/lib/projects/childRows';
import type { OrderedTable } from '@/lib/projects/childRows';

export interface ChildRowConfig<Name extends OrderedTable> {
  table: Name;
  /** A row is edited at `<editorPath>/<id>`. */
  editorPath: string;
  /** Names the row in its menu and in Undo toasts. */
  getName(row: Row<Name>): string;
  /** Replaces the plain `duplicateChildRow`, for a copy that needs a new name or cleared results. */
  duplicate?(transaction: Transaction, row: Row<Name>): Promise<unknown>;
}

interface ChildRowActions<Item> {
  openEditor(row: Item): void;
  /** Shows Edit, Duplicate, `extraItems` and Delete. Duplicate and Delete offer Undo. */
  openMenu(row: Item, extraItems?: Menu['items']): void;
}

/** The actions of a list row. They keep their identity as long as `config` does. */
export function useChildRowActions<Name extends OrderedTable>(
  config: ChildRowConfig<Name>,
): ChildRowActions<Row<Name>> {
  const write = useWrite();
  const openScreen = useOpenProjectScreen();
  const { showMenu } = useOverlays();

  return useMemo(() => {
    const { table, editorPath, getName } = config;
    const duplicate =
      config.duplicate ?? ((transaction, row) => duplicateChildRow(transaction, table, row));
    const openEditor = (row: Row<Name>): void => openScreen(`${editorPath}/${row.id}`);

    function openMenu(row: Row<Name>, extraItems: Menu['items'] = []): void {
      const name = getName(row);
      const duplicateRow = (): Promise<boolean> =>
        write((transaction) => duplicate(transaction, row), { undoMessage: `Duplicated ${name}` });
      const deleteRow = (): Promise<boolean> =>
        write((transaction) => transaction.deleteRows(table, [row.id]), {
          undoMessage: `Deleted ${name}`,
        });
      showMenu({
        title: name,
        items: [
          createEditItem(() => openEditor(row)),
          createDuplicateItem(duplicateRow),
          ...extraItems,
          createDeleteItem(deleteRow),
        ],
      });
    }

    return { openEditor, openMenu };
  }, [config, write, openScreen, showMenu]);
}
