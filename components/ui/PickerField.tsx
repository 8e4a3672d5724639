import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { useFieldBoxStyle } from './fieldStyles';
import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldMessageProps {
  label: string;
  valueText: string | null | undefined;
  placeholder?: string;
  leading?: ReactNode;
  onPress(): void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  leading,
  error,
  hint,
  onPress,
}: PickerFieldProps): ReactElement {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });
  return (
    <View>
      <Touchable onPress={() => onPress()} style={[boxStyle, styles.box]}>
        <VStack gap="none" grow>
          <Text variant="caption" color="quiet">
            {label}
          </Text>
          <HStack style={styles.value}>
            {leading}
            {valueText ? (
              <Text variant="strong">{valueText}</Text>
            ) : (
              <Text color="quiet">{placeholder}</Text>
            )}
          </HStack>
        </VStack>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  value: { gap: 6 },
});
