import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_700Bold,
};

function defineTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: { ...defineTextStyle('Inter_700Bold', 30, 36), ...TABULAR_FIGURES },
  figure: { ...defineTextStyle('Inter_700Bold', 22, 28), ...TABULAR_FIGURES },
  total: { ...defineTextStyle('Inter_700Bold', 15, 20), ...TABULAR_FIGURES },
  title: defineTextStyle('Inter_700Bold', 20, 26),
  heading: defineTextStyle('Inter_700Bold', 17, 22),
  strong: defineTextStyle('Inter_600SemiBold', 16, 21),
  control: defineTextStyle('Inter_600SemiBold', 15, 20),
  medium: defineTextStyle('Inter_500Medium', 15, 20),
  body: defineTextStyle('Inter_400Regular', 15, 21),
  label: defineTextStyle('Inter_600SemiBold', 13, 18),
  caption: defineTextStyle('Inter_400Regular', 13, 18),
  badge: defineTextStyle('Inter_600SemiBold', 12, 16),
  monoLarge: defineTextStyle('JetBrainsMono_700Bold', 22, 28),
  mono: defineTextStyle('JetBrainsMono_700Bold', 15, 20),
  monoSmall: defineTextStyle('JetBrainsMono_700Bold', 12, 16),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
