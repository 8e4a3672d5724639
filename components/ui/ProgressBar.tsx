import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/metrics';

/** Hidden from screen readers: show the figures as text beside it. */
export function ProgressBar({ value, total }: { value: number; total: number }): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.well },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
