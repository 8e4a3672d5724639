import { findCard, findOverlay, pressButton, pressRowMenuItem } from '../support/app';
import { fillCable, findPickerField, openNewCable, XLR_MALE } from '../support/cableEditor';
import { findBenchCard, openSampleCables, searchCables } from '../support/cableList';
import { chooseOption, openCatalog, openGroup, openNewEntry, saveEntry } from '../support/catalog';
import type { ScreenEntry } from '../support/screenVariants';

const LONG_NAME = 'Two-channel party-line intercom with call light, house standard';

const MENU_LABELS_BY_FORM = {
  cable: 'New cable',
  type: 'New cable type',
  connector: 'New connector',
  family: 'New connector family',
};

export const CATALOG_SCREENS: ScreenEntry[] = [
  { name: 'catalog-cables', open: (page) => openCatalog(page) },
  { name: 'catalog-connectors', open: (page) => openCatalog(page, 'Connectors') },
  {
    name: 'catalog-type',
    async open(page) {
      await openCatalog(page);
      await openGroup(page, 'Microphone');
      await pressButton(page, 'Add your own cable');
      await saveEntry(page, { Name: LONG_NAME, 'Insulated cores': '3' });
    },
  },
  {
    name: 'catalog-type-empty',
    async open(page) {
      await openCatalog(page);
      await openNewEntry(page, 'New cable type');
      await saveEntry(page, { Name: 'Intercom' });
      await openGroup(page, 'Intercom');
    },
  },
  {
    name: 'catalog-family',
    async open(page) {
      await openCatalog(page, 'Connectors');
      await openGroup(page, 'Coax');
    },
  },
  {
    name: 'catalog-cable-sheet',
    async open(page) {
      await openCatalog(page);
      await page.getByRole('searchbox').fill('1694');
      await findCard(page, 'Belden 1694A').click();
    },
  },
  {
    name: 'catalog-connector-sheet',
    async open(page) {
      await openCatalog(page, 'Connectors');
      await page.getByRole('searchbox').fill('DB9');
      await findCard(page, 'DE-9').click();
    },
  },
  ...Object.entries(MENU_LABELS_BY_FORM).map(([formName, menuLabel]) => ({
    name: `catalog-form-${formName}`,
    async open(page) {
      await openCatalog(page);
      await openNewEntry(page, menuLabel);
      await pressButton(findOverlay(page), 'Save');
    },
  })),
  {
    name: 'catalog-drawing-picker',
    async open(page) {
      await openCatalog(page);
      await openNewEntry(page, 'New connector');
      await findPickerField(page, 'Drawing').click();
    },
  },
  {
    name: 'catalog-in-use',
    async open(page) {
      await openCatalog(page);
      await openNewEntry(page, 'New cable');
      await chooseOption(page, 'Cable type', 'New cable type');
      await saveEntry(page, { Name: LONG_NAME, 'New cable type name': 'Intercom' });
      await pressRowMenuItem(page, 'Intercom', 'Delete');
      await page.getByText('Intercom is in use').waitFor();
    },
  },
  {
    name: 'catalog-build-checks',
    async open(page) {
      await openNewCable(page);
      const heatshrink = { size: '1/2', length: '1', colour: 'Red' };
      await fillCable(page, {
        cable: ['Line', 'Belden 9451'],
        endA: { ...XLR_MALE, heatshrink },
        endB: { path: ['Power', 'IEC C14'] },
      });
      await pressButton(page, 'Accept for this cable');
    },
  },
  {
    name: 'catalog-pinout',
    async open(page) {
      await openSampleCables(page, 'Bench');
      await searchCables(page, 'POE-01');
      await pressButton(findBenchCard(page, 'POE-01'), /^Pinout/);
      await page.getByText('makes a crossover').scrollIntoViewIfNeeded();
    },
  },
];
