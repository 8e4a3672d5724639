import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import {
  fillFields,
  findOverlay,
  findScreen,
  openEmptyProject,
  pressButton,
  pressOption,
  pressTab,
} from './app';
import { pressCablesMenuItem } from './cableList';
import { expect } from './test';

const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/schedules');

export const findQuestion = (page: Page, title: string) => page.getByRole('group', { name: title });

export const findSkippedRow = (page: Page, line: number) =>
  page.getByRole('group', { name: `Line ${line}`, exact: true });

/** Opens Import from the empty Cable List of a new project. */
export async function openImport(page: Page, unit = 'ft') {
  await openEmptyProject(page, { unit });
  await pressTab(page, 'Cables');
  await pressCablesMenuItem(page, 'Import');
}

/** Chooses the fixture called `name`, or a file of that name that holds `content`. */
export async function chooseSchedule(page: Page, name: string, content?: string | Buffer) {
  const buffer = content ? Buffer.from(content) : await readFile(join(FIXTURE_DIRECTORY, name));
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserEvent).setFiles({ name, mimeType: 'text/csv', buffer });
}

export async function pasteRows(page: Page, rows: string[][]) {
  await pressButton(page, 'Paste rows');
  await fillFields(page, { Rows: rows.map((cells) => cells.join('\t')).join('\n') });
}

/** Scrolls to the first open question, whose title must contain `title`. */
export async function showNextQuestion(page: Page, title: string) {
  await pressButton(page, 'Next question');
  await expect(findQuestion(page, title)).toContainText('To answer');
  return findQuestion(page, title);
}

/** Answers the open questions in order, each with one of its suggestions. */
export async function answerQuestions(page: Page, optionsByTitle: Record<string, string | RegExp>) {
  for (const [title, optionName] of Object.entries(optionsByTitle)) {
    await pressOption(await showNextQuestion(page, title), optionName);
  }
}

export async function reviewMixedUnits(page: Page) {
  await chooseSchedule(page, 'mixed-units.tsv');
  await answerQuestions(page, {
    '“Mic”': /^Star quad/,
    '“Instrument”': /^1-core/,
    '“1/4" TS”': '1/4 in TS male',
  });
  await pressButton(page, 'Review cables');
}

export async function expectReviewFigures(page: Page, figures: Record<string, string | number>) {
  for (const [label, value] of Object.entries(figures)) {
    const name = `${label}: ${value}`;
    await expect(findScreen(page).getByRole('group', { name, exact: true })).toBeVisible();
  }
}

export async function saveScheduleText(page: Page) {
  await pressCablesMenuItem(page, 'Save as CSV');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(findOverlay(page), 'Save to device');
  return readFile(await (await downloadEvent).path(), 'utf8');
}
