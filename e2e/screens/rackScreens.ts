import type { ScreenEntry } from '../support/screenVariants';

export const RACK_SCREENS: ScreenEntry[] = [];
