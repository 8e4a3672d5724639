import type { ScreenEntry } from '../support/screenVariants';

export const CABLE_EDITOR_SCREENS: ScreenEntry[] = [];
