import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { RESULTS } from '@/lib/fat/results';
import type { ResultCounts } from '@/lib/fat/results';
import { RADIUS, SPACING } from '@/theme/metrics';
import { RESULT_COLORS } from './resultColors';

/** A progress bar with one segment per result. Hidden from screen readers. */
export function ResultBar({ counts }: { counts: ResultCounts }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {RESULTS.filter((result) => counts[result] > 0).map((result) => {
        const backgroundColor = colors[result === 'untested' ? 'line' : RESULT_COLORS[result]];
        return (
          <View key={result} style={[styles.segment, { flex: counts[result], backgroundColor }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xxs },
  segment: { height: 6, minWidth: 6, borderRadius: RADIUS.pill },
});
