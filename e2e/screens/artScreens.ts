import { fillFields, findOverlay, pressButton } from '../support/app';
import { findPickerField, openNewCable } from '../support/cableEditor';
import type { ScreenEntry } from '../support/screenVariants';

async function openPicker(page, fieldLabel: string, tileNames: string[] = []) {
  await openNewCable(page);
  await findPickerField(page, fieldLabel).click();
  for (const tileName of tileNames) await pressButton(page, tileName);
}

export const ART_SCREENS: ScreenEntry[] = [
  { name: 'connector-list', open: (page) => openPicker(page, 'End A', ['Coax']) },
  {
    name: 'connector-one-gender',
    open: (page) => openPicker(page, 'End A', ['Euroblock', '7.62 mm', 'Euroblock 7.62, 4-pole']),
  },
  {
    name: 'connector-search',
    async open(page) {
      await openPicker(page, 'End A');
      await findOverlay(page).getByRole('searchbox').fill('power');
    },
  },
  { name: 'colour-picker-jacket', open: (page) => openPicker(page, 'Jacket colour') },
  {
    name: 'colour-picker-collar',
    async open(page) {
      await openPicker(page, 'Collar');
      await fillFields(page, { 'Or in your own words': 'Red and white' });
    },
  },
];
