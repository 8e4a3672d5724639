import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { COLOR_SCHEMES } from '@/theme/colors';
import type { Colors, ColorScheme } from '@/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLOR_SCHEMES[use(ColorSchemeContext)];
}

/** Returns a hook that gives the styles for the current color scheme, built once per scheme. */
export function createStylesHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
