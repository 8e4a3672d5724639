import type { ScreenEntry } from '../support/screenVariants';

export const FAT_SCREENS: ScreenEntry[] = [];
