import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { FigureRow } from '@/components/ui/FigureRow';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject, useProjectTables } from '@/hooks/useProject';
import type { Note } from '@/lib/notes/notes';
import { listReturnFigures } from '@/lib/notes/returns';
import type { ReturnItem } from '@/lib/notes/returns';
import { NoteCard } from './NoteCard';
import { TAB_EMPTY_STATES, TAB_OPTIONS } from './notesTabs';
import type { NotesTab } from './notesTabs';
import { ReturnCard } from './ReturnCard';

function renderRow(row: Note | ReturnItem): ReactElement {
  return 'body' in row ? <NoteCard note={row} /> : <ReturnCard returnItem={row} />;
}

export function NotesScreen(): ReactElement {
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const { notes, returnItems } = useProjectTables(['notes', 'returnItems']);
  const listRef = useRef<FlashListRef<Note | ReturnItem>>(null);
  const [tab, setTab] = useState<NotesTab>('design');
  const isReturnsTab = tab === 'returns';
  const addAction = isReturnsTab
    ? { label: 'Add return', onPress: () => openScreen('return/new') }
    : { label: 'Add note', onPress: () => openScreen('note/new', { kind: tab }) };

  function changeTab(nextTab: NotesTab): void {
    listRef.current?.scrollToTop({ animated: false });
    setTab(nextTab);
  }

  return (
    <ListScreen
      title="Notes"
      subtitle={project.name}
      addAction={addAction}
      toolbar={
        <SegmentedControl
          label="Notes"
          isTabs
          options={TAB_OPTIONS}
          value={tab}
          onChange={changeTab}
        />
      }
      listRef={listRef}
      listHeader={
        isReturnsTab && returnItems.length > 0 ? (
          <FigureRow figures={listReturnFigures(returnItems)} />
        ) : null
      }
      items={isReturnsTab ? returnItems : notes.filter((note) => note.kind === tab)}
      renderItem={renderRow}
      emptyState={{ ...TAB_EMPTY_STATES[tab], action: { ...addAction, icon: Plus } }}
    />
  );
}
