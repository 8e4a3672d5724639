import { findButton, pressButton } from '../support/app';
import { chooseBackupFile, openBackupScreen, readFixtureBackup } from '../support/backup';
import type { ScreenEntry } from '../support/screenVariants';

export const BACKUP_SCREENS: ScreenEntry[] = [
  { name: 'backup', open: (page) => openBackupScreen(page) },
  { name: 'backup-empty', open: (page) => openBackupScreen(page, 'seed=none') },
  {
    name: 'backup-ready',
    async open(page) {
      await openBackupScreen(page);
      await pressButton(page, 'Back up everything');
      await findButton(page, 'Save to device').waitFor();
    },
  },
  {
    name: 'backup-review',
    async open(page) {
      await openBackupScreen(page);
      await chooseBackupFile(page, await readFixtureBackup());
      await findButton(page, 'Restore').waitFor();
    },
  },
  {
    name: 'backup-refused',
    async open(page) {
      await openBackupScreen(page, 'seed=none');
      await chooseBackupFile(page, (await readFixtureBackup()).subarray(0, 2_000));
      await findButton(page, 'Choose another file').waitFor();
    },
  },
];
