import type { ScreenEntry } from '../support/screenVariants';

export const CABLE_LIST_SCREENS: ScreenEntry[] = [];
