import { range } from 'es-toolkit';
import {
  findButton,
  findCard,
  findOverlay,
  pressButton,
  pressOption,
  pressTab,
} from '../support/app';
import { fillCable, findPickerField, saveCable } from '../support/cableEditor';
import { exportPdf, removeSpaces, sharePdf } from '../support/pdf';
import { addLibraryPhotos, createJpeg, supplyImages } from '../support/photos';
import {
  addRooms,
  ASBESTOS_QUESTION,
  findAreaCard,
  findQuestion,
  openArea,
  openEmptySurvey,
  pressRoomMenuItem,
  pressSurveyMenuItem,
  selectAnswer,
  showPage,
  switchArea,
  typeAnswer,
  typeNote,
} from '../support/survey';
import { expect, test } from '../support/test';

async function printSurvey(page) {
  await pressSurveyMenuItem(page, 'Print survey');
  return sharePdf(page);
}

async function answerSite(page) {
  await typeAnswer(page, 'Who lets us in', 'Reception');
  await selectAnswer(page, 'May we take photos', 'Yes');
  await selectAnswer(page, 'built before 2005', 'No');
  await showPage(page, 'Network');
  await typeAnswer(page, 'Who runs the network', 'Service desk');
}

/** Answers the Quick questions that can be copied to other rooms. */
async function answerRoomLayout(page, [length, width, height]) {
  await selectAnswer(page, 'mostly be used for', 'Meetings and calls');
  await typeAnswer(page, 'Room length', length);
  await typeAnswer(page, 'Room width', width);
  await typeAnswer(page, 'Height from the floor', height);
  await selectAnswer(page, 'What kind of display', 'Flat panel');
  await selectAnswer(page, 'AV gear sit', 'Behind the display');
  await showPage(page, 'Mounting');
  await selectAnswer(page, 'What kind of ceiling', 'Lift-out tiles');
  await showPage(page, 'Access');
  await typeAnswer(page, 'tightest door', '820');
  await selectAnswer(page, 'reach the highest work', 'Stepladder');
  await selectAnswer(page, 'Which way will most cables run', 'Above the ceiling');
  await showPage(page, 'Hazards');
  await selectAnswer(page, 'a plenum', 'No');
}

/** Answers the Quick questions that each room must have checked for itself. */
async function answerRoomChecks(page, note) {
  await showPage(page, 'Hazards');
  await selectAnswer(page, ASBESTOS_QUESTION, 'No');
  await selectAnswer(page, 'any doubt that the roof', 'No');
  await showPage(page, 'Power');
  await selectAnswer(page, 'free outlet at each display', 'No');
  await selectAnswer(page, 'damaged or failing', 'No');
  await showPage(page, 'Mounting');
  await selectAnswer(page, 'main mounting wall', 'Brick, block or concrete');
  await showPage(page, 'Network');
  await typeAnswer(page, 'free data outlets', '2');
  await typeNote(page, 'free data outlets', note);
}

async function addCableToRoom(page, roomName) {
  await pressTab(page, 'Cables');
  await pressButton(page, 'Add cable');
  await fillCable(page, { lead: 'Mic lead', label: 'MIC-01', length: '10' });
  await pressButton(page, /^From, to and note/);
  await findPickerField(page, 'To').click();
  await pressOption(findOverlay(page), roomName);
  await saveCable(page);
  await pressTab(page, 'Survey');
}

test.beforeEach(({ page }) => openEmptySurvey(page));

test('a boardroom and six huddle rooms are surveyed and printed, and the third room is deleted', async ({
  page,
}) => {
  test.slow();
  await addRooms(page, 'Boardroom');
  await addRooms(page, 'Huddle', 6);
  await addCableToRoom(page, 'Huddle 2');

  await test.step('survey every room', async () => {
    await openArea(page, 'Site');
    await answerSite(page);
    await switchArea(page, 'Boardroom');
    await answerRoomLayout(page, ['9.6', '5.4', '2.8']);
    await answerRoomChecks(page, 'Outlet B');
    await switchArea(page, 'Huddle 1');
    await answerRoomLayout(page, ['3.6', '3', '270cm']);
    await pressButton(page, 'Back');
    await pressRoomMenuItem(page, 'Huddle 1', 'Copy to other rooms');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Copy to 6 rooms');
    await openArea(page, 'Boardroom');
    for (const number of range(1, 7)) {
      await switchArea(page, `Huddle ${number}`);
      if (number > 1) await pressButton(page, 'Confirm room');
      await answerRoomChecks(page, `Outlet H${number}`);
      await pressButton(page, 'Photograph the room');
      await pressButton(page, 'Front wall: add photo');
      await supplyImages(page, () => pressButton(page, 'Choose from library'), [
        createJpeg({ width: 640, height: 480, seed: number }),
      ]);
      await expect(findButton(page, 'Front wall: view photo')).toBeVisible();
    }
    await pressButton(page, 'Done');
  });

  await test.step('print it', async () => {
    const { text } = await printSurvey(page);
    expect(text).toContain('7 Rooms 123/123 Answered 1 Open actions');
    expect(text).toContain('Boardroom 9.6 × 5.4 × 2.8 m');
    expect(text).toContain('Huddle 6 3.6 × 3 × 2.7 m');
    expect(text).not.toMatch(/Not checked|Copied/);
  });

  await test.step('delete the third room', async () => {
    await pressRoomMenuItem(page, 'Huddle 2', 'Delete');
    await expect(findOverlay(page)).toContainText('1 cable, 1 photo');
    await pressButton(findOverlay(page), 'Delete');
    await expect(findAreaCard(page, 'Huddle 2')).toBeHidden();

    const { text } = await printSurvey(page);
    expect(text).toContain('6 Rooms 106/106 Answered');
    expect(text.match(/Outlet H\d/g)).toEqual([1, 3, 4, 5, 6].map((number) => `Outlet H${number}`));
    expect(text.match(/Huddle \d(?= · Front wall)/g)).toEqual(
      [1, 3, 4, 5, 6].map((number) => `Huddle ${number}`),
    );
    await pressTab(page, 'Cables');
    await findCard(page, 'MIC-01').click();
    await expect(findButton(page, /^From, to and note/)).toContainText('Huddle 2');
  });
});

test('of five pictures named image.jpg on one answer, deleting the second prints the right four', async ({
  page,
}) => {
  const heights = [500, 550, 600, 650, 700];
  await openArea(page, 'Room 1');
  const question = findQuestion(page, ASBESTOS_QUESTION);
  await pressButton(question, 'Photo');
  await addLibraryPhotos(
    page,
    heights.map((height) => createJpeg({ width: 1000, height, seed: height })),
  );

  await pressButton(question, /^Photo 2:/);
  await pressButton(page, 'Delete photo');
  await expect(findButton(question, '4 photos')).toBeVisible();
  await pressButton(page, 'Back');
  const images = await (await printSurvey(page)).readImages();

  expect(images.map((image) => image.height)).toEqual([500, 600, 650, 700]);
});

test('a 3,000-letter note with <, & and accents is whole in the PDF', async ({ page }) => {
  const note = range(120)
    .map((index) => `Façade ${index} <b> R&D côté œil.`)
    .join(' ')
    .slice(0, 3000);
  await openArea(page, 'Room 1');
  await typeNote(page, ASBESTOS_QUESTION, note);
  await pressButton(page, 'Back');

  const pdf = await exportPdf(page, { sections: ['Site survey'] });

  expect(note).toHaveLength(3000);
  expect(pdf.unbrokenText).toContain(removeSpaces(note));
});
