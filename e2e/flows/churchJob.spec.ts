import {
  fillFields,
  findCard,
  findField,
  findOverlay,
  findScreen,
  openEmptyProject,
  openSection,
  pressButton,
  pressOption,
  pressTab,
} from '../support/app';
import {
  chooseColour,
  fillCable,
  fillHeatshrink,
  findPickerField,
  findSwitch,
  saveCable,
} from '../support/cableEditor';
import { findBenchStep, searchCables } from '../support/cableList';
import { openProposals } from '../support/fat';
import { exportPdf } from '../support/pdf';
import { addGear, expectFigure } from '../support/rack';
import { openArea, pressRoomMenuItem, selectAnswer, showPage, typeAnswer } from '../support/survey';
import { expect, test } from '../support/test';

async function surveyHall(page) {
  await pressTab(page, 'Survey');
  await pressRoomMenuItem(page, 'Room 1', 'Rename');
  await findOverlay(page).or(findScreen(page)).getByRole('textbox').last().fill('Main hall');
  await pressButton(page, 'Save');
  await openArea(page, 'Main hall');
  await typeAnswer(page, 'Room length', '60');
  await selectAnswer(page, 'AV gear sit', 'New rack here');
  await showPage(page, 'Power');
  await selectAnswer(page, 'power at the rack', 'Yes');
  await selectAnswer(page, 'Which type of outlet', 'North American 20 A');
  await typeAnswer(page, 'Rating of the breaker', '20');
  await pressButton(page, 'Back');
}

async function setStandards(page) {
  await pressTab(page, 'Hub');
  await openSection(page, 'Standards');
  await pressButton(page, 'Add cable type');
  await pressOption(page, 'Line');
  await fillFields(page, { 'Label prefix': 'MIC' });
  await chooseColour(page, 'Jacket colour', 'Grey');
  await fillHeatshrink(page, { size: '3/16', length: '3/4', colour: 'Black' });
  await pressButton(page, 'Save');
}

async function addRoom(page, fieldLabel: string, name: string) {
  await findPickerField(page, fieldLabel).click();
  await fillFields(page, { 'Find or add a room or place': name });
  await pressButton(page, `Add “${name}”`);
}

async function saveAndContinue(page, expectedLabel: string) {
  await pressButton(page, 'Save and next');
  await expect(page.getByRole('status')).toContainText(`Saved ${expectedLabel}`);
  await expect(findField(page, 'Length each')).toHaveValue('');
}

async function applyLead(page, name: string) {
  await pressButton(page, 'More');
  await pressButton(page, 'Fill in from a lead');
  await findCard(findOverlay(page), name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function removeHeatshrink(page, title: string) {
  await findPickerField(page, title).click();
  await findSwitch(page, 'Heatshrink').uncheck();
  await pressButton(page, 'Done');
}

async function searchConnector(page, title: string, query: string, name: string) {
  await findPickerField(page, title).click();
  await pressButton(page, 'Families');
  await findOverlay(page).getByRole('searchbox').fill(query);
  await findCard(findOverlay(page), name).first().click();
}

async function enterStageLines(page) {
  await pressTab(page, 'Cables');
  await pressButton(page, 'Add cable');
  await fillCable(page, {
    lead: 'Mic tie line',
    cable: ['Line', 'Belden 9451'],
    quantity: 8,
    length: '60',
  });
  await findPickerField(page, 'From, to and note').click();
  await addRoom(page, 'From', 'Stage left');
  await addRoom(page, 'To', 'Rack');
  await saveAndContinue(page, 'MIC-01…08');

  await fillCable(page, { length: '75' });
  await addRoom(page, 'From', 'Stage centre');
  await saveAndContinue(page, 'MIC-09…16');

  await pressButton(page, 'Swap ends');
  await pressButton(page, 'Swap From and To');
  await fillCable(page, {
    label: 'RET-03',
    endA: { gender: 'Female' },
    endB: { gender: 'Male' },
    quantity: 2,
    length: '75',
  });
  await saveAndContinue(page, 'RET-03…04');
}

async function enterSpeakerLines(page) {
  await applyLead(page, 'speakON lead');
  await searchConnector(page, 'End A', 'phoenix 7.62 2', 'Euroblock 7.62, 2-pole');
  await findSwitch(page, 'Ferrules on the wires').check();
  await pressButton(page, 'Match the cable: 2 × 12 AWG');
  await fillHeatshrink(page, { size: '1/2', length: '2', colour: 'Green' });
  await pressButton(page, 'Done');
  await removeHeatshrink(page, 'End B');
  await fillCable(page, { length: '100' });
  await addRoom(page, 'To', 'Mains');
  await saveCable(page);
}

async function enterPatchCords(page) {
  await pressButton(page, 'Add cable');
  await fillCable(page, {
    lead: 'Network patch',
    label: 'PAT-01',
    quantity: 18,
    length: '3',
    jacketColour: 'Blue',
  });
  await saveCable(page);
}

async function planRack(page) {
  await pressTab(page, 'Rack');
  await addGear(page, 'DSP', { Draw: '0.9' });
  await addGear(page, 'Amp, mains', { 'RU height': '2', Depth: '16', Draw: '14', plug: 'C19' });
  await expectFigure(page, 'Circuits: 2');
  await pressButton(page, 'Check the plan against it');
  await pressButton(page, 'Use 20 A');
  await expectFigure(page, 'Circuits: 1');
}

async function addRoute(page) {
  await pressTab(page, 'Hub');
  await openSection(page, 'Routing');
  await pressButton(page, 'Add route');
  await pressButton(page, /^Cable/);
  await pressOption(findOverlay(page), /^MIC-01…08/);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function recordProgress(page) {
  await pressTab(page, 'Cables');
  await pressTab(page, 'Bench');
  await searchCables(page, 'MIC-01');
  await findBenchStep(page, 'MIC-01…08', 'Tested').click();
  await pressTab(page, 'Hub');
  await expect(findCard(page, /^Cables/)).toContainText('1,484 ft · 8 of 38 tested');
}

async function recordFatResult(page) {
  await openSection(page, 'FAT');
  await openProposals(page);
  await pressButton(page, /^Add \d+ checks$/);
  await findCard(page, 'DSP').click();
  await page.getByRole('radio', { name: 'Pass' }).first().click();
  await pressButton(page, 'Back');
}

test('a church job runs from an empty app to its report', async ({ page }) => {
  test.slow();
  await openEmptyProject(page, { name: 'Riverside Church' });
  await surveyHall(page);
  await setStandards(page);
  await enterStageLines(page);
  await enterSpeakerLines(page);
  await enterPatchCords(page);
  await planRack(page);
  await addRoute(page);
  await recordProgress(page);
  await recordFatResult(page);

  const pdf = await exportPdf(page);

  for (const expectedText of [
    'RET-03…04 Rack to Stage centre',
    'Belden 9451 1,230 ft',
    '3/16 in black 36 × 3/4 in 27 in',
    '12 AWG / 4 mm² 4',
    '20 A × 0.8 = 16 A usable',
    'Stage left Analogue MIC-01…08 Rack',
    '1 Passed',
  ]) {
    expect(pdf.text).toContain(expectedText);
  }
});
