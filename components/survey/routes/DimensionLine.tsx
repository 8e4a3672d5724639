import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';

const STROKE_WIDTH = 2;

/** A line with a tick at each end, across `fraction` of the available width. */
export function DimensionLine({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ticks, { width: `${fraction * 100}%` }]}>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ticks: {
    justifyContent: 'center',
    minWidth: SPACING.md,
    height: SPACING.md,
    marginVertical: SPACING.xxs,
    borderLeftWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderColor: colors.accent,
  },
  line: { height: STROKE_WIDTH, backgroundColor: colors.accent },
}));
