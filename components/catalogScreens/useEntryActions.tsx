import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { EntryEditorOverlay } from '@/components/catalogEditors/EntryEditorOverlay';
import type { EditorRequest } from '@/components/catalogEditors/EntryEditorOverlay';
import { createDeleteItem, createDuplicateItem, createEditItem } from '@/components/ui/menuItems';
import { useCatalog } from '@/hooks/useCatalog';
import { useDatabase } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrite } from '@/hooks/useWrite';
import type { EntryItem } from '@/lib/catalog/listItems';
import { buildEntryCopy } from '@/lib/catalog/newEntries';
import { deleteEntry, listEntryUses } from '@/lib/catalog/usage';
import { BuiltInSheet } from './BuiltInSheet';

type PartItem = EntryItem<'cableSpecs' | 'connectors'>;

export interface EntryActions {
  openEditor(request: EditorRequest): void;
  openItem(item: EntryItem): void;
  openMenu(item: EntryItem): void;
  /** The open editor or sheet. Render it inside the screen. */
  overlay: ReactElement;
}

export function useEntryActions(): EntryActions {
  const catalog = useCatalog();
  const { repository } = useDatabase();
  const { showDialog, showMenu, showToast } = useOverlays();
  const write = useWrite();
  const [editorRequest, setEditorRequest] = useState<EditorRequest>();
  const [builtInItem, setBuiltInItem] = useState<PartItem>();

  function openCopy({ kind, entry }: PartItem): void {
    setEditorRequest({ kind, entry: buildEntryCopy(entry, catalog[kind].all) });
  }

  async function deleteItem({ kind, entry }: EntryItem): Promise<void> {
    const uses = await listEntryUses(repository, kind, entry.id);
    if (uses.length === 0) {
      const undoMessage = `Deleted ${entry.name}`;
      await write((transaction) => deleteEntry(transaction, kind, entry.id), { undoMessage });
      return;
    }
    showDialog({
      title: `${entry.name} is in use`,
      message: ['To delete it, first change or delete these.', ...uses].join('\n\n'),
      actions: [],
      cancelLabel: 'OK',
    });
  }

  return {
    openEditor: setEditorRequest,
    openItem(item) {
      if (item.kind === 'cableTypes') router.navigate(`/settings/catalog/type/${item.entry.id}`);
      else if (item.kind === 'connectorFamilies')
        router.navigate(`/settings/catalog/family/${item.entry.id}`);
      else if (item.entry.builtIn) setBuiltInItem(item);
      else setEditorRequest(item);
    },
    openMenu(item) {
      const isPart = item.kind === 'cableSpecs' || item.kind === 'connectors';
      showMenu({
        title: item.entry.name,
        items: [
          createEditItem(() => setEditorRequest(item)),
          isPart && createDuplicateItem(() => openCopy(item)),
          createDeleteItem(() => deleteItem(item)),
        ],
      });
    },
    overlay: (
      <>
        {editorRequest ? (
          <EntryEditorOverlay
            kind={editorRequest.kind}
            entry={editorRequest.entry}
            onSaved={({ name }) => showToast({ message: `Saved ${name}` })}
            onClosed={() => setEditorRequest(undefined)}
          />
        ) : null}
        {builtInItem ? (
          <BuiltInSheet
            item={builtInItem}
            onCopy={() => openCopy(builtInItem)}
            onClosed={() => setBuiltInItem(undefined)}
          />
        ) : null}
      </>
    ),
  };
}
