import {
  fillFields,
  findCard,
  findHeading,
  openEmptyProject,
  openSampleProject,
  openSection,
  pressButton,
  pressOption,
  pressTab,
} from '../support/app';
import {
  fillCable,
  findPickerField,
  findSwitch,
  openNewCable,
  saveAsLead,
} from '../support/cableEditor';
import type { ScreenEntry } from '../support/screenVariants';

async function openChurchCable(page, label: string) {
  await openSampleProject(page);
  await pressTab(page, 'Cables');
  await page.getByRole('searchbox').fill(label);
  await findCard(page, label).click();
  await findHeading(page, 'Edit cable').waitFor();
}

async function openChurchField(page, label: string, fieldLabel: string) {
  await openChurchCable(page, label);
  await findPickerField(page, fieldLabel).click();
}

export const CABLE_EDITOR_SCREENS: ScreenEntry[] = [
  { name: 'cable-detail', open: (page) => openChurchCable(page, 'XLR-01') },
  { name: 'cable-detail-blank', open: (page) => openNewCable(page) },
  {
    name: 'cable-detail-errors',
    async open(page) {
      await openNewCable(page);
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'cable-detail-warning',
    async open(page) {
      await openNewCable(page);
      await fillCable(page, { lead: 'Mic lead', label: 'W'.repeat(60), length: `12'6"` });
      await pressButton(page, 'Copy A to B');
    },
  },
  {
    name: 'cable-detail-optional',
    async open(page) {
      await openChurchField(page, 'CAM-03', 'From, to and note');
      await findSwitch(page, 'Through').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'room-picker',
    async open(page) {
      await openChurchField(page, 'CAM-03', 'From, to and note');
      await findPickerField(page, 'To').click();
    },
  },
  { name: 'cable-picker-types', open: (page) => openChurchField(page, 'XLR-01', 'Cable type') },
  { name: 'cable-picker-cables', open: (page) => openChurchField(page, 'XLR-01', 'Cable') },
  {
    name: 'end-picker-families',
    async open(page) {
      await openChurchField(page, 'XLR-01', 'End A');
      await pressButton(page, 'Families');
    },
  },
  { name: 'end-picker-gender', open: (page) => openChurchField(page, 'XLR-01', 'End A') },
  { name: 'end-picker-screw-terminal', open: (page) => openChurchField(page, 'DSP-01', 'End A') },
  {
    name: 'end-picker-ferrule',
    async open(page) {
      await openChurchField(page, 'MIC-01', 'End A');
      await pressOption(page, 'Ferrule');
    },
  },
  {
    name: 'end-picker-sizes',
    async open(page) {
      await openChurchField(page, 'XLR-01', 'End A');
      await pressButton(page, 'More sizes');
      await fillFields(page, { 'Other size': '16/4 glue-lined' });
    },
  },
  {
    name: 'lead-name',
    async open(page) {
      await openChurchCable(page, 'XLR-01');
      await pressButton(page, 'More');
      await pressButton(page, 'Save as a lead');
    },
  },
  {
    name: 'lead-picker',
    async open(page) {
      await openChurchCable(page, 'XLR-01');
      await saveAsLead(page, 'Stage lead');
      await pressButton(page, 'Dismiss message');
      await pressButton(page, 'More');
      await pressButton(page, 'Fill in from a lead');
    },
  },
  {
    name: 'standards',
    async open(page) {
      await openSampleProject(page);
      await openSection(page, 'Standards');
    },
  },
  {
    name: 'standards-empty',
    async open(page) {
      await openEmptyProject(page);
      await openSection(page, 'Standards');
    },
  },
];
