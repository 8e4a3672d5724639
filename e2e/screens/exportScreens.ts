import type { ScreenEntry } from '../support/screenVariants';

export const EXPORT_SCREENS: ScreenEntry[] = [];
