import type { ScreenEntry } from '../support/screenVariants';

export const CATALOG_SCREENS: ScreenEntry[] = [];
