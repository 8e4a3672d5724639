import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibleName?: string;
  leading?: ReactNode;
  /** Makes the chip one option of a choice. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  /** Several options of the choice can be selected at once. */
  isMultiSelect?: boolean;
  /** Omit it for a chip that only shows a value. */
  onPress?(): void;
}

export function Chip({
  label,
  accessibleName,
  leading,
  isSelected,
  isMultiSelect,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {leading}
      <Text variant="label" color={isSelected ? 'page' : 'ink'}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;

  const choiceRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

/** A row of chips. It scrolls sideways unless `wrap` is set. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }): ReactElement {
  if (wrap) return <View style={[rowStyles.content, rowStyles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={rowStyles.scroller}
      contentContainerStyle={rowStyles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.ink },
}));

const rowStyles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
});
