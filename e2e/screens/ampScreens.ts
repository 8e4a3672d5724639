import type { ScreenEntry } from '../support/screenVariants';

export const AMP_SCREENS: ScreenEntry[] = [];
