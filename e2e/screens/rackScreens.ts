import { findCard, MEETING_ROOMS, openRowMenu, pressButton } from '../support/app';
import { addGear } from '../support/rack';
import type { ScreenEntry } from '../support/screenVariants';
import { openEmptySection, openSampleSection } from '../support/sections';

const LONG_NAME = 'Four-channel amplifier for the balcony and under-balcony fills';

export const RACK_SCREENS: ScreenEntry[] = [
  { name: 'rack', open: (page) => openSampleSection(page, 'Rack') },
  { name: 'rack-empty', open: (page) => openEmptySection(page, 'Rack') },
  { name: 'rack-zero-ru', open: (page) => openSampleSection(page, 'Rack', MEETING_ROOMS) },
  {
    name: 'rack-circuit-split',
    async open(page) {
      await openEmptySection(page, 'Rack');
      for (const name of ['Amp 1', 'Amp 2', LONG_NAME]) await addGear(page, name, { Draw: '7' });
    },
  },
  {
    name: 'rack-menu',
    async open(page) {
      await openSampleSection(page, 'Rack');
      await openRowMenu(page, 'DSP');
    },
  },
  {
    name: 'rack-gear-errors',
    async open(page) {
      await openSampleSection(page, 'Rack');
      await pressButton(page, 'Add gear');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'rack-gear-plugs',
    async open(page) {
      await openSampleSection(page, 'Rack');
      await findCard(page, 'DSP').click();
      await findCard(page, 'Power plug').click();
    },
  },
  {
    name: 'rack-settings',
    async open(page) {
      await openSampleSection(page, 'Rack');
      await pressButton(page, 'Rack settings');
    },
  },
];
