import type { Page } from '@playwright/test';
import {
  fillFields,
  findButton,
  findHeading,
  findOption,
  findOverlay,
  openEmptyProject,
  openSampleProject,
  pressButton,
  pressOption,
  pressTab,
  SCHOOL_HALL,
} from './app';
import { expect } from './test';

export const ASBESTOS_QUESTION = 'Is asbestos known or suspected';
export const PLENUM_QUESTION = 'Does the ceiling or floor space carry room air';

/** The card of the question whose wording contains `text`. */
export const findQuestion = (page: Page, text: string) => page.getByRole('group', { name: text });

/** The overview's card for the site or a room. */
export const findAreaCard = (page: Page, name: string) =>
  findButton(page, new RegExp(`^${name}\\b`));

export async function openSampleSurvey(page: Page, projectName?: string) {
  await openSampleProject(page, projectName);
  await pressTab(page, 'Survey');
}

export async function openEmptySurvey(page: Page) {
  await openEmptyProject(page, { unit: 'm' });
  await pressTab(page, 'Survey');
}

/** Opens the length estimate of a new cable in the sample school hall. */
export async function openHallEstimate(page: Page) {
  await openSampleProject(page, SCHOOL_HALL);
  await pressTab(page, 'Cables');
  await pressButton(page, 'Add cable');
  await pressButton(page, 'Estimate from room size');
}

export async function showPage(page: Page, pageName: string) {
  await pressOption(page, new RegExp(`^${pageName}( [\\d/]+)?$`));
}

export async function openArea(page: Page, name: string, pageName?: string) {
  await findAreaCard(page, name).click();
  await expect(findHeading(page, name)).toBeVisible();
  if (pageName) await showPage(page, pageName);
}

export async function switchArea(page: Page, name: string) {
  await pressButton(page, 'Switch room');
  await pressOption(findOverlay(page), new RegExp(`^${name}\\b`));
  await expect(findHeading(page, name)).toBeVisible();
}

export async function selectAnswer(page: Page, questionText: string, answer: string) {
  const option = findOption(findQuestion(page, questionText), answer);
  await option.click();
  await expect(option).toBeChecked();
}

export async function typeAnswer(page: Page, questionText: string, text: string) {
  await findQuestion(page, questionText).getByRole('textbox').first().fill(text);
}

export async function typeNote(page: Page, questionText: string, text: string) {
  const question = findQuestion(page, questionText);
  await pressButton(question, 'Note');
  await fillFields(question, { Note: text });
}

export async function addRooms(page: Page, name: string, count = 1) {
  await pressSurveyMenuItem(page, 'Add rooms');
  await fillFields(page, { 'Room name': name, 'How many': String(count) });
  await pressButton(page, count === 1 ? 'Add room' : `Add ${count} rooms`);
  await expect(findHeading(page, 'Survey')).toBeVisible();
}

export async function pressSurveyMenuItem(page: Page, itemName: string) {
  await findButton(page, 'More').first().click();
  await pressButton(findOverlay(page), itemName);
}

export async function pressRoomMenuItem(page: Page, roomName: string, itemName: string) {
  await pressButton(findAreaCard(page, roomName).locator('..'), 'More');
  await pressButton(findOverlay(page), itemName);
}

/** Creates six rooms with the same action, copied from the first. It ends on the overview. */
export async function openCopiedRooms(page: Page) {
  await openEmptySurvey(page);
  await addRooms(page, 'Huddle', 6);
  await openArea(page, 'Huddle 1', 'Hazards');
  await selectAnswer(page, PLENUM_QUESTION, 'Yes');
  await pressButton(page, 'Back');
  await pressRoomMenuItem(page, 'Huddle 1', 'Copy to other rooms');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Copy to 5 rooms');
  await expect(findHeading(page, 'Survey')).toBeVisible();
}
