import type { ReactElement } from 'react';
import { LengthField } from '@/components/ui/LengthField';
import { toOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLengthUnit } from '@/hooks/useProject';
import { parseAmbiguousNumber } from '@/lib/schedule/cells/ambiguousNumber';
import { parseGivenLength } from '@/lib/schedule/cells/lengthCell';
import type { AnswerProps } from './answerProps';

const UNIT_OPTIONS = toOptions({ ft: 'ft', m: 'm', in: 'in', cm: 'cm', mm: 'mm' });

export function LengthAnswer({ answer, onChange }: AnswerProps): ReactElement {
  const unit = useLengthUnit();
  const { lengthText = '' } = answer;
  const length = parseGivenLength(lengthText, unit);
  return (
    <LengthField
      label="Length each"
      unit={unit}
      value={lengthText}
      onChangeText={(text) => onChange({ lengthText: text })}
      hint="These cables are marked as estimated."
      error={length.ok || lengthText === '' ? undefined : length.message}
    />
  );
}

export function UnitAnswer({ answer, onChange }: AnswerProps): ReactElement {
  return (
    <SegmentedControl
      label="Unit"
      options={UNIT_OPTIONS}
      value={answer.unit ?? null}
      onChange={(unit) => onChange({ unit })}
    />
  );
}

export function NumberAnswer({ question, answer, onChange }: AnswerProps): ReactElement | null {
  const number = parseAmbiguousNumber(question.text);
  if (!number) return null;
  return (
    <SegmentedControl
      label="Number"
      options={[
        { value: true, label: number.decimalText },
        { value: false, label: number.thousandsText },
      ]}
      value={answer.isDecimal ?? null}
      onChange={(isDecimal) => onChange({ isDecimal })}
    />
  );
}
