import { use } from 'react';
import { ColorSchemeContext } from '@/hooks/useTheme';
import type { Signal } from '@/lib/routing/signals';
import type { ColorScheme } from '@/theme/colors';

/** Each has a contrast of at least 4.5:1 on a card, so it also serves as a text color. */
const SIGNAL_COLORS: Record<Signal, Record<ColorScheme, string>> = {
  analog: { light: '#1D4ED8', dark: '#7FB0FF' },
  digital: { light: '#0E6F8A', dark: '#67E8F9' },
  AES: { light: '#0F6F68', dark: '#5EEAD4' },
  Dante: { light: '#BE123C', dark: '#FF8FA0' },
  speaker: { light: '#166F37', dark: '#6FDC96' },
  HDMI: { light: '#A21CAF', dark: '#F0ABFC' },
  HDBaseT: { light: '#4338CA', dark: '#A5B4FC' },
  SDI: { light: '#7028D9', dark: '#C4A5FD' },
  network: { light: '#0369A1', dark: '#5CC8FA' },
  fibre: { light: '#7D6200', dark: '#FDE047' },
  USB: { light: '#46700E', dark: '#BEF264' },
  RF: { light: '#A84A07', dark: '#FDBA74' },
  DMX: { light: '#B5176B', dark: '#F9A8D4' },
  control: { light: '#78502E', dark: '#DDBF9C' },
  other: { light: '#545D6E', dark: '#A0A9B8' },
};

export function useSignalColor(signal: Signal): string {
  return SIGNAL_COLORS[signal][use(ColorSchemeContext)];
}
