import {
  fillFields,
  findButton,
  findField,
  openEmptyProject,
  pressButton,
  pressOption,
  pressTab,
} from '../support/app';
import {
  addExportContact,
  CABLE_SHOP,
  fillBranding,
  findContactField,
  openReportSettings,
  openSampleExport,
  PROJECT_LEAD,
} from '../support/export';
import type { ScreenEntry } from '../support/screenVariants';

export const EXPORT_SCREENS: ScreenEntry[] = [
  { name: 'export', open: (page) => openSampleExport(page) },
  {
    name: 'export-empty',
    async open(page) {
      await openEmptyProject(page);
      await pressTab(page, 'Export');
    },
  },
  {
    name: 'export-first-page',
    async open(page) {
      await openSampleExport(page);
      await pressOption(page, 'Cable shop');
      await addExportContact(page, 'To', CABLE_SHOP);
      await findField(page, 'Notes').fill('Stage cables first, please.');
    },
  },
  {
    name: 'export-contact-picker',
    async open(page) {
      await openSampleExport(page);
      await addExportContact(page, 'To', CABLE_SHOP);
      await findContactField(page, 'To').click();
    },
  },
  {
    name: 'export-progress',
    async open(page) {
      // The print request is never answered, so the sheet stays open.
      await page.route('**/dev/pdf', () => {});
      await openSampleExport(page);
      await pressButton(page, 'Share');
      await findButton(page, 'Cancel').waitFor();
    },
  },
  { name: 'contacts-empty', open: (page) => openReportSettings(page, 'Contact presets') },
  {
    name: 'contacts',
    async open(page) {
      await openSampleExport(page);
      await addExportContact(page, 'To', CABLE_SHOP);
      await addExportContact(page, 'From', PROJECT_LEAD);
      await findContactField(page, 'To').click();
      await pressButton(page, 'Edit contacts');
    },
  },
  {
    name: 'contact-editor',
    async open(page) {
      await openReportSettings(page, 'Contact presets');
      await pressButton(page, 'Add contact');
      await fillFields(page, { Email: 'shop.example.com' });
      await pressButton(page, 'Save');
    },
  },
  { name: 'branding-empty', open: (page) => openReportSettings(page, 'Branding') },
  {
    name: 'branding',
    async open(page) {
      await openReportSettings(page, 'Branding');
      await fillBranding(page, 'Example AV\nSound, vision and control');
    },
  },
];
