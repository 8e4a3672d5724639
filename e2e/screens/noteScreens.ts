import { findCard, pressButton, pressTab } from '../support/app';
import type { ScreenEntry } from '../support/screenVariants';
import { openEmptySection, openSampleSection } from '../support/sections';

export const NOTE_SCREENS: ScreenEntry[] = [
  { name: 'notes', open: (page) => openSampleSection(page, 'Notes') },
  ...['Design', 'Install', 'Returns'].map((tabName) => ({
    name: `notes-${tabName.toLowerCase()}-empty`,
    async open(page) {
      await openEmptySection(page, 'Notes');
      await pressTab(page, tabName);
    },
  })),
  {
    name: 'notes-editor',
    async open(page) {
      await openSampleSection(page, 'Notes');
      await findCard(page, 'Two ways to run the room').click();
    },
  },
  {
    name: 'notes-returns',
    async open(page) {
      await openSampleSection(page, 'Notes');
      await pressTab(page, 'Returns');
    },
  },
  {
    name: 'notes-return-errors',
    async open(page) {
      await openSampleSection(page, 'Notes');
      await pressTab(page, 'Returns');
      await pressButton(page, 'Add return');
      await pressButton(page, 'Save');
    },
  },
];
