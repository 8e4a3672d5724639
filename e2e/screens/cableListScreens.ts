import type { Page } from '@playwright/test';
import {
  fillFields,
  findOverlay,
  MEETING_ROOMS,
  openEmptyProject,
  pressButton,
  pressRowMenuItem,
  pressTab,
} from '../support/app';
import { addCable } from '../support/cableEditor';
import {
  changeLength,
  filterCables,
  findBenchCard,
  findBenchStep,
  findCableRow,
  findPartsLine,
  openSampleCables,
  pressCablesMenuItem,
  searchCables,
  selectCables,
  sortCables,
  startBulkChange,
} from '../support/cableList';
import type { ScreenEntry } from '../support/screenVariants';

const LONG_LABEL = 'Lectern gooseneck microphone, north floor box to the main rack';

async function chooseCopyTargets(page: Page) {
  await openSampleCables(page, 'List', MEETING_ROOMS);
  await pressCablesMenuItem(page, 'Select all');
  await pressButton(page, 'Copy to rooms');
  await pressButton(findOverlay(page), 'Select all');
}

export const CABLE_LIST_SCREENS: ScreenEntry[] = [
  { name: 'cables', open: (page) => openSampleCables(page) },
  {
    name: 'cables-empty',
    async open(page) {
      await openEmptyProject(page);
      await pressTab(page, 'Cables');
    },
  },
  {
    name: 'cables-long-label',
    async open(page) {
      await openEmptyProject(page);
      await pressTab(page, 'Cables');
      await addCable(page, {
        lead: 'Mic lead',
        label: LONG_LABEL,
        quantity: 999,
        length: `999'4"`,
      });
      await page.setViewportSize({ width: 768, height: 1024 });
      await page.getByText('No cable open').waitFor();
      await findCableRow(page, LONG_LABEL).click();
    },
  },
  {
    name: 'cables-filter',
    async open(page) {
      await openSampleCables(page);
      await filterCables(page, 'Line');
      await pressButton(page, 'Sort and filter');
    },
  },
  {
    name: 'cables-filtered',
    async open(page) {
      await openSampleCables(page, 'List', MEETING_ROOMS);
      await sortCables(page, 'Cable');
      await filterCables(page, 'Display');
    },
  },
  {
    name: 'cables-select',
    async open(page) {
      await openSampleCables(page);
      await selectCables(page, ['MIC-01…08', 'MIC-17…24']);
    },
  },
  {
    name: 'cables-move',
    async open(page) {
      await openSampleCables(page);
      await pressRowMenuItem(page, 'MIC-09…16', 'Move');
    },
  },
  {
    name: 'cables-change-length',
    async open(page) {
      await openSampleCables(page);
      await selectCables(page, ['MIC-01…08', 'MIC-17…24']);
      await startBulkChange(page, 'Length');
      await fillFields(page, { 'Length each': `82'6"` });
    },
  },
  { name: 'cables-copy-rooms', open: chooseCopyTargets },
  {
    name: 'cables-copy-labels',
    async open(page) {
      await chooseCopyTargets(page);
      await pressButton(page, 'Show new labels');
    },
  },
  {
    name: 'cables-totals',
    async open(page) {
      await openSampleCables(page, 'Totals');
      await fillFields(page, { Spare: '10', 'Reel length': '200' });
      await page.getByText('Longer than the reel: POE-03').waitFor();
    },
  },
  {
    name: 'cables-totals-parts',
    async open(page) {
      await openSampleCables(page, 'Totals');
      await findPartsLine(page, 'Ferrules', '16 AWG / 1.5 mm²').scrollIntoViewIfNeeded();
    },
  },
  { name: 'cables-bench', open: (page) => openSampleCables(page, 'Bench') },
  {
    name: 'cables-bench-counting',
    async open(page) {
      await openSampleCables(page, 'Bench');
      await searchCables(page, 'DSP');
      await findBenchStep(page, 'DSP-01…12', 'Labelled').click();
      await pressButton(page, 'Dismiss message');
    },
  },
  {
    name: 'cables-bench-changed',
    async open(page) {
      await openSampleCables(page);
      await changeLength(page, ['MIC-09…16'], '80');
      await pressButton(page, 'Dismiss message');
      await pressTab(page, 'Bench');
      await searchCables(page, 'MIC-09');
      await pressButton(findBenchCard(page, 'MIC-09…16'), /^Pinout/);
    },
  },
];
