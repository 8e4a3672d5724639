import type { Page } from '@playwright/test';
import { findCard, pressButton, pressOption, pressTab } from '../support/app';
import { openSampleCables, pressCablesMenuItem } from '../support/cableList';
import { chooseSchedule, openImport, pasteRows, reviewMixedUnits } from '../support/schedule';
import type { ScreenEntry } from '../support/screenVariants';

const PASTED_ROWS = [
  ['Label', 'Cable', 'Length', 'End A', 'End B', 'Heatshrink A'],
  [
    'Lectern gooseneck microphone, north floor box to the main rack',
    'Cat6',
    '1.000',
    'RJ45',
    'RJ45',
    'red',
  ],
  ['NET-02', 'Cat6', '7,5', 'RJ45', 'RJ45', ''],
];

async function openFixture(page: Page, fileName: string, step: string) {
  await openImport(page);
  await chooseSchedule(page, fileName);
  await pressTab(page, step);
}

async function openPastePanel(page: Page) {
  await openImport(page);
  await pasteRows(page, PASTED_ROWS);
}

async function openPastedQuestions(page: Page) {
  await openPastePanel(page);
  await pressButton(page, 'Read rows');
  await pressOption(page, 'm');
}

export const SCHEDULE_SCREENS: ScreenEntry[] = [
  { name: 'schedule-source', open: (page) => openImport(page) },
  {
    name: 'schedule-refused',
    async open(page) {
      await openImport(page);
      await chooseSchedule(page, 'cables.csv', Buffer.from('Bühne', 'latin1'));
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'schedule-paste', open: openPastePanel },
  { name: 'schedule-columns', open: (page) => openFixture(page, 'no-lengths.csv', 'Columns') },
  {
    name: 'schedule-column-field',
    async open(page) {
      await openFixture(page, 'no-lengths.csv', 'Columns');
      await findCard(page, 'Source').click();
    },
  },
  {
    name: 'schedule-questions-missing',
    open: (page) => openFixture(page, 'no-lengths.csv', 'Questions'),
  },
  {
    name: 'schedule-questions-names',
    async open(page) {
      await openFixture(page, 'european.csv', 'Questions');
      await pressOption(page, /^Star quad/);
    },
  },
  { name: 'schedule-questions-numbers', open: openPastedQuestions },
  {
    name: 'schedule-heatshrink',
    async open(page) {
      await openPastedQuestions(page);
      await pressButton(page, 'Set size, colour and cut');
      await pressButton(page, 'Done');
    },
  },
  { name: 'schedule-review', open: (page) => openFixture(page, 'church.csv', 'Review') },
  { name: 'schedule-review-waiting', open: (page) => openFixture(page, 'european.csv', 'Review') },
  {
    name: 'schedule-review-left-out',
    async open(page) {
      await openImport(page);
      await reviewMixedUnits(page);
    },
  },
  {
    name: 'schedule-update',
    async open(page) {
      await openSampleCables(page);
      await pressCablesMenuItem(page, 'Import');
      await chooseSchedule(page, 'church.csv');
      await pressButton(page, 'Import 114 cables');
    },
  },
];
