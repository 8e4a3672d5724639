import { isEqual } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAddPhotos } from '@/hooks/photos/useAddPhotos';
import { createStylesHook } from '@/hooks/useTheme';
import { COPIED_TEXT } from '@/lib/survey/wording';
import { formatCount } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';
import { ConcernNotice } from './ConcernNotice';
import { CustomQuestionMenu } from './CustomQuestionMenu';
import { SelectedAnswer } from './SelectedAnswer';
import type { AnswerControlProps } from './SelectedAnswer';
import { ToolButton } from './ToolButton';
import { TypedAnswer } from './TypedAnswer';

interface QuestionCardProps extends AnswerControlProps {
  roomId: string | null;
  promptsForPhoto: boolean;
  isHighlighted: boolean;
  shouldFocus: boolean;
}

function getPhotoLabel(photoCount: number, isPrompt: boolean): string {
  if (photoCount > 0) return formatCount(photoCount, 'photo');
  return isPrompt ? 'Photo needed' : 'Photo';
}

// Items are rebuilt after each write, so they are compared by value.
export const QuestionCard = memo(function QuestionCard({
  item,
  recorder,
  roomId,
  promptsForPhoto,
  isHighlighted,
  shouldFocus,
}: QuestionCardProps): ReactElement {
  const styles = useStyles();
  const { showPhotoSources } = useAddPhotos();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { question, answer, photos } = item;

  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <VStack gap="xxs">
        <Text variant="strong">{question.text}</Text>
        {question.hint ? (
          <Text variant="caption" color="quiet">
            {question.hint}
          </Text>
        ) : null}
      </VStack>
      {question.kind === 'yesno' || question.kind === 'choice' ? (
        <SelectedAnswer item={item} recorder={recorder} />
      ) : (
        <TypedAnswer item={item} recorder={recorder} shouldFocus={shouldFocus} />
      )}
      {answer?.copied ? (
        <HStack>
          <Badge icon={Copy} label={COPIED_TEXT} tone="accent" />
        </HStack>
      ) : null}
      <ConcernNotice item={item} />
      {isEditingNote ? (
        <AutosaveField
          label="Note"
          multiline
          autoFocus
          initialText={answer?.text ?? ''}
          save={(transaction, text) => recorder.saveNote(transaction, question, text)}
        />
      ) : null}
      {answer?.text && !isEditingNote ? <Text>{answer.text}</Text> : null}
      <PhotoStrip photos={photos} />
      <HStack gap="lg" wrap style={styles.tools}>
        <ToolButton
          icon={Camera}
          label={getPhotoLabel(photos.length, promptsForPhoto)}
          isPrompt={promptsForPhoto}
          onPress={() =>
            showPhotoSources({ roomId, questionId: question.id, caption: question.text })
          }
        />
        <ToolButton icon={PencilLine} label="Note" onPress={() => setIsEditingNote(true)} />
        {question.isCustom ? <CustomQuestionMenu question={question} /> : null}
      </HStack>
    </Card>
  );
}, isEqual);

const useStyles = createStylesHook((colors) => ({
  card: { paddingBottom: 0 },
  highlighted: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  tools: { marginTop: -SPACING.sm, rowGap: 0 },
}));
