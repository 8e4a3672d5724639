import type { FlashListRef } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDrawing } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Question } from '@/lib/schedule/questions';
import { formatNumber } from '@/lib/units/number';
import { SPACING } from '@/theme/metrics';
import { StepScreen } from '../StepScreen';
import type { StepFrame } from '../StepScreen';
import { QuestionCard } from './QuestionCard';

export function QuestionsStep({ frame }: { frame: StepFrame }): ReactElement {
  const { schedule, answers, openQuestions, setAnswer } = frame.session;
  const { questions } = schedule;
  const listRef = useRef<FlashListRef<Question>>(null);
  const [requestedId, setRequestedId] = useState<string>();
  const answeredCount = questions.length - openQuestions.length;
  const [nextQuestion] = openQuestions;

  function showQuestion(question: Question): void {
    Keyboard.dismiss();
    setRequestedId(question.id);
    void listRef.current?.scrollToIndex({ index: questions.indexOf(question), animated: true });
  }

  const footer = nextQuestion ? (
    <HStack gap="lg">
      <VStack gap="xs" grow>
        <Text role="status" variant="caption" color="quiet">
          {`${formatNumber(answeredCount)} of ${formatNumber(questions.length)} answered`}
        </Text>
        <ProgressBar value={answeredCount} total={questions.length} />
      </VStack>
      <Button
        label="Next question"
        style={styles.nextButton}
        onPress={() => showQuestion(nextQuestion)}
      />
    </HStack>
  ) : (
    <Button label="Review cables" onPress={() => frame.onChangeStep('review')} />
  );

  return (
    <StepScreen
      frame={frame}
      listRef={listRef}
      items={questions}
      renderItem={(question) => (
        <QuestionCard
          question={question}
          answer={answers[question.id]}
          isRequested={question.id === requestedId}
          onAnswer={setAnswer}
        />
      )}
      emptyState={{
        drawing: <IconDrawing icon={CircleCheck} />,
        title: 'Nothing to ask',
        message: 'No cable, end or length in this schedule is in doubt.',
      }}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ nextButton: { paddingHorizontal: SPACING.xl } });
