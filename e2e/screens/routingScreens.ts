import { findCard, MEETING_ROOMS, pressButton } from '../support/app';
import type { ScreenEntry } from '../support/screenVariants';
import { openEmptySection, openSampleSection } from '../support/sections';

async function openRouteEditor(page) {
  await openSampleSection(page, 'Routing');
  await findCard(page, 'Inputs 1 to 8').click();
}

export const ROUTING_SCREENS: ScreenEntry[] = [
  { name: 'routing', open: (page) => openSampleSection(page, 'Routing') },
  { name: 'routing-video', open: (page) => openSampleSection(page, 'Routing', MEETING_ROOMS) },
  { name: 'routing-empty', open: (page) => openEmptySection(page, 'Routing') },
  {
    name: 'routing-editor-errors',
    async open(page) {
      await openSampleSection(page, 'Routing');
      await pressButton(page, 'Add route from DSP');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'routing-signals',
    async open(page) {
      await openRouteEditor(page);
      await pressButton(page, /^Signal/);
    },
  },
  {
    name: 'routing-cable-picker',
    async open(page) {
      await openRouteEditor(page);
      await pressButton(page, /^Cable/);
    },
  },
];
