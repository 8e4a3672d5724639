import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';
import { layoutStyles } from './layout';

interface FooterProps {
  /** Extra space below the content, for a tab bar that floats there. */
  bottomOffset?: number;
  children: ReactNode;
}

/** The bar that keeps a screen's main actions within reach of a thumb. */
export function Footer({ bottomOffset = 0, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + bottomOffset }]}>
      <View style={[layoutStyles.column, styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
