import { findCard, MEETING_ROOMS, pressButton, pressRowMenuItem } from '../support/app';
import type { ScreenEntry } from '../support/screenVariants';
import { openEmptySection, openSampleSection } from '../support/sections';

async function openEndpointEditor(page) {
  await openSampleSection(page, 'Endpoints');
  await findCard(page, 'Stage left').click();
}

export const ENDPOINT_SCREENS: ScreenEntry[] = [
  { name: 'endpoints', open: (page) => openSampleSection(page, 'Endpoints') },
  { name: 'endpoints-video', open: (page) => openSampleSection(page, 'Endpoints', MEETING_ROOMS) },
  { name: 'endpoints-empty', open: (page) => openEmptySection(page, 'Endpoints') },
  { name: 'endpoints-editor', open: openEndpointEditor },
  {
    name: 'endpoints-copy',
    async open(page) {
      await openSampleSection(page, 'Endpoints');
      await pressRowMenuItem(page, 'Stage left', 'Copy to other rooms');
      await pressButton(page, 'Select all');
    },
  },
  {
    name: 'endpoints-connector-picker',
    async open(page) {
      await openEndpointEditor(page);
      await pressButton(page, 'Add connector');
    },
  },
];
