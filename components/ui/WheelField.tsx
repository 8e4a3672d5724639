import WheelPicker from '@quidone/react-native-wheel-picker';
import type { PickerItem, RenderItemContainer } from '@quidone/react-native-wheel-picker';
import { clamp, range } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { useFieldBoxStyle } from './fieldStyles';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';
import { useWheelInput } from './useWheelInput';
import { WheelItem } from './WheelItem';

const ITEM_HEIGHT = 36;

const renderItem: RenderItemContainer<PickerItem<number | null>> = ({ key, item, index }) => (
  <WheelItem key={key} label={item.label} index={index} />
);

interface WheelFieldProps extends FieldMessageProps {
  label: string;
  min: number;
  max: number;
  /** Null until the user sets it. */
  value: number | null;
  onChange(value: number | null): void;
}

/** A whole number on a wheel. The wheel has no accessibility of its own, so buttons step it too. */
export function WheelField({
  label,
  min,
  max,
  value,
  onChange,
  error,
  hint,
}: WheelFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });
  const { fontScale } = useWindowDimensions();
  // The wheel's initial scroll offset is unreliable, so it mounts at its first item and then moves.
  const [isLaidOut, setIsLaidOut] = useState(false);
  const { startUserScroll, finishScroll } = useWheelInput(value, onChange);
  const items = useMemo(
    () =>
      [null, ...range(min, max + 1)].map((item) => ({
        value: item,
        label: String(item ?? 'Not set'),
      })),
    [min, max],
  );

  function stepValue(step: number): void {
    onChange(value === null ? min : clamp(value + step, min, max));
  }

  return (
    <View>
      <View style={[boxStyle, styles.box]}>
        <View
          accessible
          role="group"
          aria-label={`${label}: ${value ?? 'not set'}`}
          aria-live="polite"
        >
          <Text variant="caption" color="quiet" align="center">
            {label}
          </Text>
        </View>
        <View
          aria-hidden
          onLayout={() => setIsLaidOut(true)}
          onTouchStart={startUserScroll}
          onPointerEnter={startUserScroll}
          style={styles.wheel}
        >
          <WheelPicker
            data={items}
            value={isLaidOut ? value : null}
            onValueChanged={({ item }) => finishScroll(item.value)}
            itemHeight={Math.round(ITEM_HEIGHT * fontScale)}
            visibleItemCount={3}
            renderItemContainer={renderItem}
            overlayItemStyle={styles.selection}
          />
        </View>
        <HStack gap="none">
          <IconButton
            icon={Minus}
            label={`Decrease ${label}`}
            size={20}
            onPress={() => stepValue(-1)}
            style={styles.button}
          />
          <IconButton
            icon={Plus}
            label={`Increase ${label}`}
            size={20}
            onPress={() => stepValue(1)}
            style={styles.button}
          />
        </HStack>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { flexDirection: 'column', alignItems: 'stretch', paddingTop: SPACING.sm },
  wheel: { marginHorizontal: SPACING.sm, overflow: 'hidden' },
  selection: { backgroundColor: colors.accent, opacity: 0.12 },
  button: { flex: 1 },
}));
