import { fillFields, pressButton } from '../support/app';
import type { ScreenEntry } from '../support/screenVariants';
import { openEmptySection, openSampleSection } from '../support/sections';

export const AMP_SCREENS: ScreenEntry[] = [
  { name: 'amps', open: (page) => openSampleSection(page, 'Amps') },
  { name: 'amps-empty', open: (page) => openEmptySection(page, 'Amps') },
  {
    name: 'amps-editor-errors',
    async open(page) {
      await openSampleSection(page, 'Amps');
      await pressButton(page, 'Add amplifier');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'amps-channel-editor',
    async open(page) {
      await openSampleSection(page, 'Amps');
      await pressButton(page, /^Output 1 · Lobby ceiling/);
      await fillFields(page, { 'Sum of the taps': '12 x 7.5' });
    },
  },
];
