import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import type { FatItem, Result } from '@/lib/fat/fat';
import { describeResult, RESULT_LABELS } from '@/lib/fat/results';
import { duplicateItem, saveNote, toggleResult } from '@/lib/fat/writeFat';
import { RADIUS, SPACING } from '@/theme/metrics';
import { CardSegment } from './GroupRows';
import { ResultButtons } from './ResultButtons';

const ITEM_ROWS: ChildRowConfig<'fatItems'> = {
  table: 'fatItems',
  editorPath: 'fat/item',
  getName: (item) => item.text,
  duplicate: duplicateItem,
};

/** A note takes the focus only while `opening`, so a recycled row does not reopen the keyboard. */
export type NoteState = 'closed' | 'opening' | 'open';

interface NoteProps {
  item: FatItem;
  noteState: NoteState;
  onChangeNoteState(itemId: string, state: NoteState): void;
}

function ItemNote({ item, noteState, onChangeNoteState }: NoteProps): ReactElement | null {
  const styles = useStyles();
  if (noteState !== 'closed') {
    return (
      <View style={styles.note}>
        <AutosaveField
          key={item.id}
          label="Note"
          placeholder="Reading, version or fault"
          multiline
          autoFocus={noteState === 'opening'}
          onFocus={() => onChangeNoteState(item.id, 'open')}
          initialText={item.note ?? ''}
          save={(transaction, text) => saveNote(transaction, item.id, text)}
        />
      </View>
    );
  }
  if (!item.note) return null;
  return (
    <Touchable
      aria-label={`Note: ${item.note}`}
      onPress={() => onChangeNoteState(item.id, 'opening')}
      style={[styles.note, styles.savedNote, item.result === 'fail' && styles.failureNote]}
    >
      <Text>{item.note}</Text>
    </Touchable>
  );
}

function NoteButton({ item, noteState, onChangeNoteState }: NoteProps): ReactElement {
  if (noteState !== 'closed') {
    return (
      <IconButton
        icon={ChevronUp}
        label="Close note"
        size={20}
        color="accent"
        onPress={() => onChangeNoteState(item.id, 'closed')}
      />
    );
  }
  return (
    <IconButton
      icon={NotebookPen}
      label={item.note ? 'Edit note' : 'Add note'}
      size={20}
      color={item.note ? 'accent' : 'quiet'}
      onPress={() => onChangeNoteState(item.id, 'opening')}
    />
  );
}

interface ItemRowProps extends NoteProps {
  expectedText: string | null;
  isInBlock: boolean;
}

export const ItemRow = memo(function ItemRow({
  expectedText,
  isInBlock,
  ...noteProps
}: ItemRowProps): ReactElement {
  const { item } = noteProps;
  const styles = useStyles();
  const write = useWrite();
  const { openMenu } = useChildRowActions(ITEM_ROWS);
  const pressResult = (result: Result): Promise<boolean> =>
    write((transaction) => toggleResult(transaction, item.id, result));

  function openItemMenu(): void {
    const resetItem = {
      label: RESULT_LABELS.untested.action,
      icon: RotateCcw,
      onPress: () => pressResult(item.result),
    };
    openMenu(item, item.result === 'untested' ? [] : [resetItem]);
  }

  return (
    <CardSegment isInBlock={isInBlock}>
      <View role="group" aria-label={item.text} style={styles.card}>
        <HStack gap="none" align="flex-start">
          <VStack gap="xxs" grow style={styles.texts}>
            <Text variant="medium">{item.text}</Text>
            {expectedText ? <Text variant="label">{expectedText}</Text> : null}
            <Text variant="caption" color="quiet">
              {describeResult(item)}
            </Text>
          </VStack>
          <IconButton icon={Ellipsis} label="More" size={20} color="quiet" onPress={openItemMenu} />
        </HStack>
        <HStack gap="none" justify="space-between">
          <ResultButtons item={item} onPress={pressResult} />
          <NoteButton {...noteProps} />
        </HStack>
        <ItemNote {...noteProps} />
      </View>
    </CardSegment>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    marginBottom: 6,
    paddingLeft: SPACING.md,
    paddingBottom: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  texts: { paddingTop: SPACING.md, paddingBottom: SPACING.xxs },
  note: { marginVertical: 6, marginRight: SPACING.md },
  savedNote: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  failureNote: { backgroundColor: colors.dangerTint },
}));
