import {
  fillFields,
  findButton,
  findCard,
  findHeading,
  findOverlay,
  findScreen,
  openEmptyProject,
  openSection,
  pressButton,
  pressOption,
  pressRowMenuItem,
  pressTab,
} from '../support/app';
import { findPickerField, saveCable } from '../support/cableEditor';
import { findBenchStep, pressCablesMenuItem } from '../support/cableList';
import { chooseSegment } from '../support/equipment';
import { addExportContact, CABLE_SHOP } from '../support/export';
import { findItem } from '../support/fat';
import { sharePdf } from '../support/pdf';
import { addGear } from '../support/rack';
import {
  addRooms,
  ASBESTOS_QUESTION,
  openArea,
  pressRoomMenuItem,
  selectAnswer,
  showPage,
  typeAnswer,
} from '../support/survey';
import { expect, test } from '../support/test';

async function chooseRoom(page, fieldLabel: string, roomName: string) {
  await findPickerField(page, fieldLabel).click();
  await pressOption(findOverlay(page), roomName);
  await expect(findPickerField(page, fieldLabel)).toContainText(roomName);
}

async function copyToOtherRooms(page) {
  await pressButton(page, 'Select all');
  await pressButton(page, 'Copy to 11 rooms');
}

async function surveyRooms(page) {
  await pressTab(page, 'Survey');
  await addRooms(page, 'Room 201', 12);
  await openArea(page, 'Room 201');
  await selectAnswer(page, ASBESTOS_QUESTION, 'No');
  await typeAnswer(page, 'Room length', '6');
  await typeAnswer(page, 'Room width', '4');
  await typeAnswer(page, 'Height from the floor', '2,7');
  await showPage(page, 'Access');
  await selectAnswer(page, 'Which way will most cables run', 'On the surface, high up');
  await pressButton(page, 'Back');
  await pressRoomMenuItem(page, 'Room 201', 'Copy to other rooms');
  await copyToOtherRooms(page);
}

async function recordAsbestos(page) {
  await findCard(page, 'Before you leave').click();
  await pressButton(page, new RegExp(`^Room 207: ${ASBESTOS_QUESTION}`));
  await selectAnswer(page, ASBESTOS_QUESTION, 'Yes');
  await pressButton(page, 'Back');
  await expect(findHeading(page, 'Before you leave')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findCard(page, 'Stop work')).toContainText('Room 207: Do not disturb');
}

async function addCables(page) {
  await pressTab(page, 'Cables');
  await pressButton(page, 'Add cable');
  await pressButton(page, 'Network run');
  await pressButton(page, /^From, to and note/);
  await chooseRoom(page, 'To', 'Room 201');
  await pressButton(page, 'Estimate from room size');
  await pressButton(page, 'Use 11 m');
  await saveCable(page);
  await pressCablesMenuItem(page, 'Select all');
  await pressButton(page, 'Copy to rooms');
  await pressButton(findOverlay(page), 'Select all');
  await pressButton(page, 'Show new labels');
  await pressButton(page, 'Add 11 cables');
}

async function testFirstCable(page) {
  await pressTab(page, 'Bench');
  await findBenchStep(page, 'NET-01', 'Tested').click();
  await pressTab(page, 'Hub');
  await expect(findCard(page, /^Cables/)).toContainText('132 m · 1 of 12 tested');
}

async function addRackSwitch(page) {
  await pressTab(page, 'Rack');
  await addGear(page, 'AV switch', { Depth: '300' });
  await pressTab(page, 'Hub');
  await openSection(page, 'Switches');
  await pressButton(page, 'Add switch');
  await pressButton(page, 'AV switch');
  await pressButton(page, 'Save');
  await findCard(page, '24 ports').click();
  await pressButton(page, 'Edit a range');
  await chooseSegment(page, 'PoE', 'On');
  await pressButton(page, 'Change 24 ports');
  await expect(findHeading(page, 'AV switch')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findHeading(page, 'Switches')).toBeVisible();
  await pressButton(page, 'Back');
}

async function addEndpoints(page) {
  await openSection(page, 'Endpoints');
  await pressButton(page, 'Add endpoint');
  await fillFields(page, { Name: 'Table plate', 'Other connectors': 'HDMI' });
  await chooseRoom(page, 'Room', 'Room 201');
  await pressButton(page, 'Save');
  await pressRowMenuItem(page, 'Table plate', 'Copy to other rooms');
  await copyToOtherRooms(page);
  await expect(page.getByPlaceholder('Search 12 endpoints')).toBeVisible();
  await pressButton(page, 'Back');
}

async function recordFatResults(page) {
  await openSection(page, 'FAT');
  await pressButton(page, 'Start from your equipment');
  await pressButton(page, 'Add 10 checks');
  await findCard(page, 'AV switch').click();
  await pressButton(page, 'Pass the rest of Grounding');
  await pressOption(findItem(page, 'Address, mask and gateway'), 'Fail');
  await pressButton(page, 'Back');
  await expect(findButton(findScreen(page), 'FAT 2/10 · 1 failed')).toBeVisible();
}

const JOB_STEPS = [
  surveyRooms,
  recordAsbestos,
  addCables,
  testFirstCable,
  addRackSwitch,
  addEndpoints,
  recordFatResults,
];

test('twelve meeting rooms go from an empty app to the hand-off report', async ({ page }) => {
  test.slow();
  await openEmptyProject(page, { name: 'Second floor', unit: 'm' });
  for (const runStep of JOB_STEPS) await test.step(runStep.name, () => runStep(page));

  await pressTab(page, 'Export');
  await addExportContact(page, 'To', CABLE_SHOP);
  const { text, pages } = await sharePdf(page);

  expect(pages[0].text).toContain('To Cable shop · Example AV');
  expect(text).toMatch(/Stop work.*Room 207/);
  expect(text).toContain('Estimated: measure first');
  expect(text).toContain('NET-12');
  expect(text).toContain('Room 212 1 endpoint Table plate');
  expect(text).toContain('24 with PoE');
});
