import { fillFields, findCard, MEETING_ROOMS, pressButton, pressRowMenuItem } from '../support/app';
import { chooseSegment } from '../support/equipment';
import type { ScreenEntry } from '../support/screenVariants';
import { openEmptySection, openSampleSection } from '../support/sections';

async function openPorts(page) {
  await openSampleSection(page, 'Switches');
  await findCard(page, 'Network switch').click();
}

export const SWITCH_SCREENS: ScreenEntry[] = [
  { name: 'switches', open: (page) => openSampleSection(page, 'Switches', MEETING_ROOMS) },
  { name: 'switches-empty', open: (page) => openEmptySection(page, 'Switches') },
  { name: 'switches-ports', open: openPorts },
  {
    name: 'switches-editor-errors',
    async open(page) {
      await openSampleSection(page, 'Switches');
      await pressButton(page, 'Add switch');
      await fillFields(page, { 'Management address': '192.168.1.256' });
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'switches-add-ports',
    async open(page) {
      await openPorts(page);
      await pressButton(page, 'Add ports');
    },
  },
  {
    name: 'switches-port-editor',
    async open(page) {
      await openPorts(page);
      await pressButton(page, /^Port 5 ·/);
    },
  },
  {
    name: 'switches-range',
    async open(page) {
      await openPorts(page);
      await pressRowMenuItem(page, 'Stage left', 'Edit a range from here');
      await chooseSegment(page, 'VLAN', 'Set');
    },
  },
];
