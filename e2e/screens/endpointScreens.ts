import type { ScreenEntry } from '../support/screenVariants';

export const ENDPOINT_SCREENS: ScreenEntry[] = [];
