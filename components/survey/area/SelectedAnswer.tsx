import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { toOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAnswerSelection } from '@/hooks/survey/useAnswerSelection';
import type { AnswerRecorder } from '@/hooks/survey/useAreaSession';
import type { SurveyItem } from '@/lib/survey/area';
import { NO_VALUE_LABELS, YES_NO_LABELS } from '@/lib/survey/wording';

const YES_NO_OPTIONS = toOptions<string>({ ...YES_NO_LABELS, ...NO_VALUE_LABELS });

export interface AnswerControlProps {
  item: SurveyItem;
  recorder: AnswerRecorder;
}

/** A yes/no or a choice. Tapping the selected answer again clears it. */
export function SelectedAnswer({ item, recorder }: AnswerControlProps): ReactElement {
  const { question } = item;
  const { selectedKey, toggleKey } = useAnswerSelection(item, recorder);
  if (question.kind !== 'choice') {
    return (
      <SegmentedControl
        label={question.text}
        options={YES_NO_OPTIONS}
        value={selectedKey}
        onChange={toggleKey}
      />
    );
  }
  return (
    <ChipRow wrap>
      {Object.entries({ ...question.choices, ...NO_VALUE_LABELS }).map(([key, label]) => (
        <Chip
          key={key}
          label={label}
          isSelected={key === selectedKey}
          onPress={() => toggleKey(key)}
        />
      ))}
    </ChipRow>
  );
}
