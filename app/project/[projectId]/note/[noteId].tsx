import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { useProjectStore } from '@/hooks/useProject';

export default function NoteRoute(): ReactElement {
  const { noteId, kind } = useLocalSearchParams<{ noteId: string; kind?: string }>();
  const newNoteKind = kind === 'install' ? 'install' : 'design';
  // Not subscribed, because each keystroke in the editor writes to this table.
  const { notes } = useProjectStore().getState();
  return (
    <RecordRoute recordId={noteId} records={notes}>
      {(note) => <NoteEditor note={note} kind={note?.kind ?? newNoteKind} />}
    </RecordRoute>
  );
}
