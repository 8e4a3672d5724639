import type { ScreenEntry } from '../support/screenVariants';

export const BACKUP_SCREENS: ScreenEntry[] = [];
