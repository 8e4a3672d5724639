import { findCard, MEETING_ROOMS, openRowMenu, pressButton } from '../support/app';
import { addGear, openEmptyRack, openSampleRack } from '../support/rack';
import type { ScreenEntry } from '../support/screenVariants';

const LONG_NAME = 'Four-channel amplifier for the balcony and under-balcony fills';

export const RACK_SCREENS: ScreenEntry[] = [
  { name: 'rack', open: (page) => openSampleRack(page) },
  { name: 'rack-empty', open: openEmptyRack },
  { name: 'rack-zero-ru', open: (page) => openSampleRack(page, MEETING_ROOMS) },
  {
    name: 'rack-circuit-split',
    async open(page) {
      await openEmptyRack(page);
      for (const name of ['Amp 1', 'Amp 2', LONG_NAME]) await addGear(page, name, { Draw: '7' });
    },
  },
  {
    name: 'rack-menu',
    async open(page) {
      await openSampleRack(page);
      await openRowMenu(page, 'DSP');
    },
  },
  {
    name: 'rack-gear-errors',
    async open(page) {
      await openSampleRack(page);
      await pressButton(page, 'Add gear');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'rack-gear-plugs',
    async open(page) {
      await openSampleRack(page);
      await findCard(page, 'DSP').click();
      await findCard(page, 'Power plug').click();
    },
  },
  {
    name: 'rack-settings',
    async open(page) {
      await openSampleRack(page);
      await pressButton(page, 'Rack settings');
    },
  },
];
