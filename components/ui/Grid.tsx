import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/theme/metrics';

interface GridProps {
  /** At normal text size. Larger text gets fewer columns. */
  columnCount: number;
  children: ReactNode;
}

export function Grid({ columnCount, children }: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scaledCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  const cellStyle = [styles.cell, { width: `${100 / scaledCount}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
