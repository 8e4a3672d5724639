import type { ReactElement } from 'react';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { SegmentedControl } from './SegmentedControl';
import type { SegmentedControlProps } from './SegmentedControl';
import { VStack } from './Stack';
import { Text } from './Text';

export type SegmentedFieldProps<Value> = SegmentedControlProps<Value> & FieldMessageProps;

/** A `SegmentedControl` with a visible label. */
export function SegmentedField<Value>({
  error,
  hint,
  ...controlProps
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <VStack gap="xs">
      <Text variant="caption" color="quiet">
        {controlProps.label}
      </Text>
      <SegmentedControl {...controlProps} />
      <FieldMessage error={error} hint={hint} />
    </VStack>
  );
}
