import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FIELD_LABELS } from '@/lib/schedule/fields';
import type { AnswerProps } from './answerProps';
import { EndChoice } from './EndChoice';

const END_KEYS = ['endA', 'endB'] as const;

export function EndAnswer({ question, answer, onChange }: AnswerProps): ReactElement {
  const { text, endKeys } = question;
  const [firstEndKey = 'endA'] = endKeys;
  const isAtBothEnds = endKeys.length > 1;
  return (
    <VStack gap="xs">
      {answer.isPerEnd && isAtBothEnds ? (
        END_KEYS.map((endKey) => (
          <VStack key={endKey}>
            <SectionHeading title={FIELD_LABELS[endKey]} />
            <EndChoice
              title={FIELD_LABELS[endKey]}
              text={text}
              value={answer[endKey]}
              onChange={(end) => onChange({ ...answer, [endKey]: end })}
            />
          </VStack>
        ))
      ) : (
        <EndChoice
          title={isAtBothEnds ? 'Both ends' : FIELD_LABELS[firstEndKey]}
          text={text}
          value={answer[firstEndKey]}
          onChange={(end) => onChange({ endA: end, endB: end })}
        />
      )}
      {isAtBothEnds ? (
        <SwitchRow
          label="Different at End A and End B"
          value={Boolean(answer.isPerEnd)}
          onChange={(isPerEnd) => onChange({ isPerEnd, endA: answer.endA, endB: answer.endA })}
        />
      ) : null}
    </VStack>
  );
}
