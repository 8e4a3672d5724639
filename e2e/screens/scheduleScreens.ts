import type { ScreenEntry } from '../support/screenVariants';

export const SCHEDULE_SCREENS: ScreenEntry[] = [];
