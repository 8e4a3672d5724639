import type { Row } from '@/lib/db/tables';
import { formatDateTime } from '@/lib/text/dates';

export type Settings = Row<'settings'>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'app',
  appearance: 'system',
  defaultLengthUnit: 'ft',
  defaultPaper: 'letter',
  lastBackupAt: null,
  catalogVersion: 0,
};

export const APPEARANCE_LABELS: Record<Settings['appearance'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export type Paper = Settings['defaultPaper'];

export const PAPER_LABELS: Record<Paper, string> = { letter: 'Letter', a4: 'A4' };

export function describeLastBackup({ lastBackupAt }: Settings): string {
  return lastBackupAt ? `Last backup ${formatDateTime(lastBackupAt)}` : 'No backup made yet';
}
