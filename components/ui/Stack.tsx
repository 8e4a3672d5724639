import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import { SPACING } from '@/theme/metrics';
import type { Spacing } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the free space of the parent. */
  grow?: boolean;
}

export function VStack({
  gap = 'sm',
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function HStack({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <VStack {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
