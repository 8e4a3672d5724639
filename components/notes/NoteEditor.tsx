import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { layoutStyles } from '@/components/ui/screen/layout';
import { Screen } from '@/components/ui/screen/Screen';
import { VStack } from '@/components/ui/Stack';
import { useAutosave } from '@/hooks/forms/useAutosave';
import { navigateBack } from '@/hooks/navigateBack';
import { useOverlays } from '@/hooks/useOverlays';
import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { NOTE_KIND_LABELS, saveNote } from '@/lib/notes/notes';
import type { Note, NoteKind } from '@/lib/notes/notes';
import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

export function NoteEditor({
  note,
  kind,
}: {
  note: Note | undefined;
  kind: NoteKind;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const projectId = useProject().id;
  const { createId } = useServices();
  const { showDialog } = useOverlays();
  const [id] = useState(() => note?.id ?? createId());
  const { text, error, changeText, retry } = useAutosave({
    initialText: note?.body ?? '',
    save: (transaction, body) => saveNote(transaction, { id, projectId, kind, body }),
  });

  usePreventRemove(Boolean(error), ({ repeat }) =>
    showDialog({
      title: 'Discard changes?',
      message: 'The latest changes to this note could not be saved.',
      actions: [{ label: 'Discard', isDestructive: true, onPress: repeat }],
      cancelLabel: 'Keep editing',
    }),
  );

  return (
    <Screen
      title={`${NOTE_KIND_LABELS[kind]} note`}
      subtitle={error ? 'Not saved' : 'Saves as you type'}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <VStack grow style={[layoutStyles.column, styles.page]}>
        {error ? (
          <Notice tone="danger" message={error} actions={[{ label: 'Retry', onPress: retry }]} />
        ) : null}
        {note && text.trim() === '' ? (
          <Notice
            message="An empty note is deleted."
            actions={[{ label: 'Undo', onPress: () => changeText(note.body) }]}
          />
        ) : null}
        <TextInput
          aria-label="Note"
          multiline
          autoFocus={!note}
          value={text}
          onChangeText={changeText}
          placeholder="A short first line becomes the title."
          placeholderTextColor={colors.quiet}
          style={styles.input}
        />
      </VStack>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    fontSize: 17,
    lineHeight: 25,
    color: colors.ink,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
