import type { ScreenEntry } from '../support/screenVariants';

export const SWITCH_SCREENS: ScreenEntry[] = [];
