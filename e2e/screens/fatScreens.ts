import { MEETING_ROOMS, pressButton, pressOption, pressRowMenuItem } from '../support/app';
import { openDeviceEditor, openProposals, openSampleDevice } from '../support/fat';
import type { ScreenEntry } from '../support/screenVariants';
import { openEmptySection, openSampleSection } from '../support/sections';

export const FAT_SCREENS: ScreenEntry[] = [
  { name: 'fat-devices', open: (page) => openSampleSection(page, 'FAT') },
  { name: 'fat-empty', open: (page) => openEmptySection(page, 'FAT') },
  {
    name: 'fat-note',
    async open(page) {
      await openSampleSection(page, 'FAT');
      await pressOption(page, 'Failed');
      await pressButton(page, /^Note: Lobby/);
    },
  },
  {
    name: 'fat-program-blocks',
    async open(page) {
      await openSampleDevice(page, 'DSP');
      await pressOption(page, 'Untested');
      await pressButton(page, 'Pass the rest of Programmed files');
      await page.getByText('Full band restores the subs').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'fat-add-devices',
    async open(page) {
      await openSampleSection(page, 'FAT', MEETING_ROOMS);
      await openProposals(page);
    },
  },
  {
    name: 'fat-device-editor',
    async open(page) {
      await openSampleSection(page, 'FAT');
      await openDeviceEditor(page);
    },
  },
  {
    name: 'fat-item-editor-errors',
    async open(page) {
      await openSampleSection(page, 'FAT');
      await pressRowMenuItem(page, 'DSP', 'Add check');
      await pressButton(page, 'Save');
    },
  },
];
