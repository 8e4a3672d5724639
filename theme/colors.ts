const light = {
  page: '#FAFAF9',
  card: '#F1F2F4',
  well: '#E3E5E9',
  line: '#D0D4DB',
  ink: '#172036',
  quiet: '#545D6E',
  accent: '#B93E0B',
  onAccent: '#FFFFFF',
  accentTint: '#FDE7DA',
  good: '#0B6B47',
  goodTint: '#D6F3E4',
  caution: '#85480A',
  cautionTint: '#FDF0C8',
  danger: '#A31D1D',
  dangerTint: '#FCE1E1',
  scrim: 'rgba(14, 18, 25, 0.6)',
  shadow: 'rgba(23, 32, 54, 0.2)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0E1219',
  card: '#181E28',
  well: '#262D3A',
  line: '#343D4C',
  ink: '#EEF1F5',
  quiet: '#A0A9B8',
  accent: '#FF8F5E',
  onAccent: '#1B0D05',
  accentTint: '#43200F',
  good: '#8BE3B9',
  goodTint: '#0D3B2A',
  caution: '#F8D77E',
  cautionTint: '#45330A',
  danger: '#FFB3B3',
  dangerTint: '#4C1616',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

export const COLOR_SCHEMES = { light, dark };

export type ColorScheme = keyof typeof COLOR_SCHEMES;

/** Foreground and background pairs with a contrast of at least 4.5:1 in both schemes. */
export const TONES = {
  neutral: { foreground: 'quiet', background: 'well' },
  accent: { foreground: 'accent', background: 'accentTint' },
  good: { foreground: 'good', background: 'goodTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
