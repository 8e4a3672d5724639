import type { ScreenEntry } from '../support/screenVariants';

export const SURVEY_SCREENS: ScreenEntry[] = [];
