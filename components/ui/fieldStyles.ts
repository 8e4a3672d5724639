import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/metrics';
import { useSurfaceColor } from './surface';

/** Returns the style of the box that text and picker fields share. */
export function useFieldBoxStyle(state: {
  hasError: boolean;
  isFocused?: boolean;
}): StyleProp<ViewStyle> {
  const colors = useColors();
  const backgroundColor = useSurfaceColor();
  const restingBorderColor = state.isFocused ? colors.accent : backgroundColor;
  return [
    styles.box,
    { backgroundColor, borderColor: state.hasError ? colors.danger : restingBorderColor },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
});
