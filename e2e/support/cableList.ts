import type { Page } from '@playwright/test';
import {
  CHURCH,
  fillFields,
  findOverlay,
  findScreen,
  openSampleProject,
  pressButton,
  pressOption,
  pressTab,
} from './app';
import { expect } from './test';

const END_A_DRAWING = { name: /^End A/ };

/** The mounted rows of the List view. The list recycles them, so their DOM order means nothing. */
export const findCableRows = (page: Page) =>
  findScreen(page)
    .getByRole('button')
    .or(findScreen(page).getByRole('checkbox'))
    .filter({ has: page.getByRole('img', END_A_DRAWING) });

export const findCableRow = (page: Page, label: string) =>
  findCableRows(page).filter({ has: page.getByText(label, { exact: true }) });

/** Reads the labels of the mounted rows, from the top down. */
export function readRowLabels(page: Page) {
  return findCableRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.innerText.split('\n')[0]),
  );
}

/** A line of the Totals view, by its section's title and its own name. */
export const findPartsLine = (page: Page, sectionTitle: string, name: string) =>
  page
    .getByRole('list', { name: sectionTitle })
    .getByRole('listitem')
    .filter({ has: page.getByText(name, { exact: true }) });

export const findBenchCard = (page: Page, label: string) =>
  page.getByRole('group', { name: label, exact: true });

export const findBenchStep = (page: Page, label: string, step: string) =>
  findBenchCard(page, label).getByRole('checkbox', { name: new RegExp(`^${step} `) });

export async function openSampleCables(page: Page, view = 'List', projectName = CHURCH) {
  await openSampleProject(page, projectName);
  await pressTab(page, 'Cables');
  await pressTab(page, view);
}

export const searchCables = (page: Page, text: string) =>
  findScreen(page).getByRole('searchbox').fill(text);

export async function sortCables(page: Page, optionName: string) {
  await pressButton(page, 'Sort and filter');
  await pressOption(findOverlay(page), optionName);
  await pressButton(page, /^Show \d+ cables?$/);
}

export async function filterCables(page: Page, optionName: string) {
  await pressButton(page, /^(Sort and filter|Filter)$/);
  await findOverlay(page).getByRole('checkbox', { name: optionName, exact: true }).click();
  await pressButton(page, /^Show \d+ cables?$/);
}

export async function pressCablesMenuItem(page: Page, itemName: string) {
  await findScreen(page).getByRole('button', { name: 'More', exact: true }).first().click();
  await pressButton(findOverlay(page), itemName);
}

export async function selectCables(page: Page, labels: string[]) {
  await pressCablesMenuItem(page, 'Select cables');
  for (const label of labels) await findCableRow(page, label).click();
}

export async function startBulkChange(page: Page, fieldName: string) {
  await pressButton(page, 'Change');
  await pressButton(findOverlay(page), fieldName);
}

export async function changeLength(page: Page, labels: string[], length: string) {
  await selectCables(page, labels);
  await startBulkChange(page, 'Length');
  await fillFields(page, { 'Length each': length });
  await pressButton(findOverlay(page), /^Change /);
  await pressButton(page, 'Stop selecting');
}

export async function expectFirstLabels(page: Page, expectedLabels: string[]) {
  await expect
    .poll(async () => (await readRowLabels(page)).slice(0, expectedLabels.length))
    .toEqual(expectedLabels);
}
