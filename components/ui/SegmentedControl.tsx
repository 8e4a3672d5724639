import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Also called for the selected option, so that a caller can clear the value. */
  onChange(value: Value): void;
  /** The segments switch between views instead of setting a value. */
  isTabs?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isTabs,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            // Equal widths would break a long label on a narrow phone once there are four segments.
            style={[styles.segment, options.length < 4 && styles.equalWidth]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text variant="control" color={isSelected ? 'accent' : 'quiet'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.sheet, backgroundColor: colors.well },
  segment: { flexGrow: 1, flexShrink: 1, padding: SPACING.xs },
  equalWidth: { flexBasis: 0 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet - SPACING.xs,
  },
  selectedPill: { backgroundColor: colors.page },
}));
