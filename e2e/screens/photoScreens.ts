import type { ScreenEntry } from '../support/screenVariants';

export const PHOTO_SCREENS: ScreenEntry[] = [];
