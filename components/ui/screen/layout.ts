import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

/** The vertical gap between a screen's cards. */
export const CONTENT_GAP = 10;

/** The height of the floating tab bar above the safe area. It is 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** How much of the bottom of a screen's body is covered by the tab bar and the home bar. */
export const BottomInsetContext = createContext(0);

/** Returns the padding that lets a screen's content scroll clear of whatever covers it. */
export function useContentPadding(): ViewStyle {
  return {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: use(BottomInsetContext) + SPACING.lg,
  };
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  spaced: { gap: CONTENT_GAP },
});
