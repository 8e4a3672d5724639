import type { ScreenEntry } from '../support/screenVariants';

export const NOTE_SCREENS: ScreenEntry[] = [];
