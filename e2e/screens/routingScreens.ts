import type { ScreenEntry } from '../support/screenVariants';

export const ROUTING_SCREENS: ScreenEntry[] = [];
