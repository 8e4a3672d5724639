import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/useWrite';
import { NOTE_KIND_LABELS, splitNoteBody } from '@/lib/notes/notes';
import type { Note } from '@/lib/notes/notes';

const PREVIEW_LINE_COUNT = 8;
const KIND_ICONS = { design: DraftingCompass, install: Wrench };

const getNoteTitle = ({ body, kind }: Note): string =>
  splitNoteBody(body).title ?? `${NOTE_KIND_LABELS[kind]} note`;

const NOTE_ROWS: ChildRowConfig<'notes'> = {
  table: 'notes',
  editorPath: 'note',
  getName: getNoteTitle,
};

export const NoteCard = memo(function NoteCard({ note }: { note: Note }): ReactElement {
  const write = useWrite();
  const { openEditor, openMenu } = useChildRowActions(NOTE_ROWS);
  const { text } = splitNoteBody(note.body);
  const otherKind = note.kind === 'design' ? 'install' : 'design';
  const moveItem = {
    label: `Move to ${NOTE_KIND_LABELS[otherKind]}`,
    icon: KIND_ICONS[otherKind],
    onPress: () =>
      write((transaction) => transaction.updateRows('notes', [note.id], { kind: otherKind }), {
        undoMessage: `Moved to ${NOTE_KIND_LABELS[otherKind]}`,
      }),
  };

  return (
    <RowCard
      header={
        <>
          <Icon icon={KIND_ICONS[note.kind]} color="accent" size={18} />
          <Text variant="strong" grow>
            {getNoteTitle(note)}
          </Text>
        </>
      }
      onPress={() => openEditor(note)}
      onOpenMenu={() => openMenu(note, [moveItem])}
    >
      {text ? (
        <Text color="quiet" numberOfLines={PREVIEW_LINE_COUNT}>
          {text}
        </Text>
      ) : null}
    </RowCard>
  );
});
