import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLengthUnit } from '@/hooks/useProject';
import { isAnswered } from '@/lib/schedule/answers';
import type { Answer, Question, QuestionKind } from '@/lib/schedule/questions';
import { describeQuestion, describeQuestionRows } from '@/lib/schedule/wording';
import { formatCount } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';
import type { AnswerProps } from './answerProps';
import { CableAnswer } from './CableAnswer';
import { EndAnswer } from './EndAnswer';
import { HeatshrinkAnswer } from './HeatshrinkAnswer';
import { LengthAnswer, NumberAnswer, UnitAnswer } from './NumberAnswers';

const ANSWER_COMPONENTS: Record<QuestionKind, ComponentType<AnswerProps>> = {
  length: LengthAnswer,
  unit: UnitAnswer,
  number: NumberAnswer,
  cable: CableAnswer,
  end: EndAnswer,
  heatshrink: HeatshrinkAnswer,
};

interface QuestionCardProps {
  question: Question;
  answer: Answer | undefined;
  /** "Next question" has led here. */
  isRequested: boolean;
  onAnswer(questionId: string, answer: Answer): void;
}

export const QuestionCard = memo(function QuestionCard({
  question,
  answer = {},
  isRequested,
  onAnswer,
}: QuestionCardProps) {
  const isDone = isAnswered(question, answer, useLengthUnit());
  const { isLeftOut } = answer;
  const title = describeQuestion(question);
  const AnswerFields = ANSWER_COMPONENTS[question.kind];

  return (
    <View role="group" aria-label={title}>
      <Card style={styles.card}>
        <VStack gap="xxs">
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <HStack style={styles.details}>
            <Text variant="caption" color="quiet" grow>
              {describeQuestionRows(question)}
            </Text>
            {isLeftOut ? <Badge label="Left out" /> : null}
            {isDone && !isLeftOut ? <Badge tone="good" icon={Check} label="Answered" /> : null}
            {isRequested && !isDone ? <Badge tone="caution" label="To answer" /> : null}
          </HStack>
        </VStack>
        <View>
          {isLeftOut ? null : (
            <AnswerFields
              // The list recycles this card, and an open picker must not move to another question.
              key={question.id}
              question={question}
              answer={answer}
              onChange={(nextAnswer) => onAnswer(question.id, nextAnswer)}
            />
          )}
          <Touchable
            onPress={() => onAnswer(question.id, { ...answer, isLeftOut: !isLeftOut })}
            style={styles.leaveOut}
          >
            <Text variant="label" color={isLeftOut ? 'accent' : 'quiet'}>
              {`${isLeftOut ? 'Bring back' : 'Leave out'} ${formatCount(question.rows.length, 'row')}`}
            </Text>
          </Touchable>
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xxs },
  details: { minHeight: 24 },
  leaveOut: { alignSelf: 'flex-end', justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
