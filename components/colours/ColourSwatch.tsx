import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { findColourPaint } from '@/lib/cables/colours';
import { RADIUS } from '@/theme/metrics';

interface ColourSwatchProps {
  colour: string | null;
  size?: number;
}

/** A decorative dot beside a colour's word. Text that names no colour gets a dashed ring. */
export function ColourSwatch({ colour, size = 16 }: ColourSwatchProps): ReactElement {
  const styles = useStyles();
  const paint = findColourPaint(colour);
  return (
    <View
      aria-hidden
      style={[
        styles.swatch,
        !paint && styles.unknown,
        { width: size, height: size, backgroundColor: paint?.hex },
      ]}
    >
      {paint?.stripeHex ? (
        <View style={[styles.stripe, { backgroundColor: paint.stripeHex }]} />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  swatch: {
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    // Half-transparent, so it outlines white on a light card and black on a dark one.
    borderColor: `${colors.quiet}80`,
  },
  unknown: { borderStyle: 'dashed', borderColor: colors.quiet },
  stripe: { width: '34%', height: '100%', transform: [{ rotate: '45deg' }] },
}));
