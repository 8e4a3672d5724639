import {
  fillFields,
  findCard,
  findField,
  findOption,
  findScreen,
  openApp,
  openProject,
  pressButton,
  pressOption,
  pressTab,
  reloadApp,
  SCHOOL_HALL,
  setDevOptions,
} from '../support/app';
import {
  ASBESTOS_QUESTION,
  findAreaCard,
  findQuestion,
  openArea,
  openCopiedRooms,
  openEmptySurvey,
  openHallEstimate,
  openSampleSurvey,
  PLENUM_QUESTION,
  pressRoomMenuItem,
  pressSurveyMenuItem,
  selectAnswer,
  showPage,
  switchArea,
  typeAnswer,
  typeNote,
} from '../support/survey';
import { expect, test } from '../support/test';

test('half a note survives a reload without leaving the field', async ({ page }) => {
  await openEmptySurvey(page);
  await openArea(page, 'Room 1', 'Access');
  await pressButton(findQuestion(page, 'Which way will most cables run'), 'Note');
  await page.keyboard.type('Tray above the do');

  await reloadApp(page);

  await expect(
    findQuestion(page, 'Which way will most cables run').getByText('Tray above the do'),
  ).toBeInViewport();
});

test('a note typed just before switching rooms stays with the first room', async ({ page }) => {
  await openSampleSurvey(page);
  await openArea(page, 'Lobby');
  await typeNote(page, ASBESTOS_QUESTION, 'Label on the riser door');

  await switchArea(page, 'Main hall');
  await expect(findQuestion(page, ASBESTOS_QUESTION)).not.toContainText('riser door');
  await switchArea(page, 'Lobby');

  await expect(findQuestion(page, ASBESTOS_QUESTION)).toContainText('Label on the riser door');
});

test('tapping the selected answer clears it and its action', async ({ page }) => {
  await openSampleSurvey(page, SCHOOL_HALL);
  await openArea(page, 'Hall');
  const question = findQuestion(page, ASBESTOS_QUESTION);

  await pressOption(question, 'Yes');

  await expect(question.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(question).not.toContainText('Stop work');
});

test('a measurement that does not parse is kept as text and is no longer the answer', async ({
  page,
}) => {
  await openSampleSurvey(page);
  await openArea(page, 'Main hall');
  await typeAnswer(page, 'Room length', '60 or so');

  await reloadApp(page);

  await expect(findField(page, /^Room length/)).toHaveValue('60 or so');
  await expect(page.getByRole('alert')).toContainText('Type a length');
  await expect(findScreen(page)).toContainText('46 of 50 answered');
});

test('Unknown replaces a measurement, and Undo brings it back', async ({ page }) => {
  await openEmptySurvey(page);
  await openArea(page, 'Room 1');
  await typeAnswer(page, 'Room length', '7.2');
  await expect(findScreen(page)).toContainText('1 of 16 answered · saved');

  await selectAnswer(page, 'Room length', 'Unknown');
  await expect(findField(page, /^Room length/)).toHaveValue('');
  await pressButton(page, 'Undo');

  await expect(findField(page, /^Room length/)).toHaveValue('7.2');
});

test('a failed write is shown with the text still on screen, and can be retried', async ({
  page,
}) => {
  await openSampleSurvey(page);
  await openArea(page, 'Lobby');
  await setDevOptions(page, { isStorageFull: true });
  await typeAnswer(page, 'Height from the floor', '9');
  await findField(page, /^Height from the floor/).blur();
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  await expect(findField(page, /^Height from the floor/)).toHaveValue('9');
  await expect(findScreen(page)).not.toContainText('saved');

  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, 'Retry');

  await expect(findScreen(page)).toContainText('26 of 31 answered · saved');
});

test('a tap that cannot be stored does not stay selected', async ({ page }) => {
  await openSampleSurvey(page);
  await openArea(page, 'Lobby');
  await setDevOptions(page, { isStorageFull: true });

  await pressOption(findQuestion(page, ASBESTOS_QUESTION), 'Yes');

  await expect(page.getByRole('alert')).toContainText('Storage is full');
  await expect(findOption(findQuestion(page, ASBESTOS_QUESTION), 'No')).toBeChecked();
});

test('Next unanswered focuses a missing measurement', async ({ page }) => {
  await openSampleSurvey(page);
  await openArea(page, 'Lobby');

  await pressButton(page, 'Next unanswered');

  await expect(findField(page, /^Height from the floor/)).toBeFocused();
});

test('a line of Before you leave jumps to its question, and goes once it is answered', async ({
  page,
}) => {
  await openSampleSurvey(page);
  await findCard(page, 'Lobby has no ceiling height').click();

  await findCard(page, 'Height from the floor').click();
  await expect(findField(page, /^Height from the floor/)).toBeInViewport();
  await typeAnswer(page, 'Height from the floor', `9'6"`);
  await pressButton(page, 'Back');

  await expect(findScreen(page)).toContainText('Missing photos');
  await expect(findScreen(page)).not.toContainText('Missing measurements');
});

test('closing a stop-work action with a note lifts the stop', async ({ page }) => {
  await openSampleSurvey(page, SCHOOL_HALL);
  await expect(findAreaCard(page, 'Hall')).toContainText('Stop: asbestos');

  await findCard(page, 'Stop work').click();
  await findCard(page, 'insulating board').click();
  await pressButton(page, 'Close with a note');
  await fillFields(page, { 'How was it settled?': 'Board removed' });
  await pressButton(page, 'Close action');
  await expect(findScreen(page)).toContainText('4 open · 1 closed');
  await pressButton(page, 'Back');

  await expect(findAreaCard(page, 'Hall')).toContainText('3 actions');
});

test('tapping a copied answer confirms it instead of clearing it', async ({ page }) => {
  await openCopiedRooms(page);
  await openArea(page, 'Huddle 2', 'Hazards');
  const question = findQuestion(page, PLENUM_QUESTION);

  await pressOption(question, 'Yes');

  await expect(question).not.toContainText('Copied, not confirmed');
  await expect(findOption(question, 'Yes')).toBeChecked();
});

test('deleting a room warns of its open stop-work item', async ({ page }) => {
  await openSampleSurvey(page, SCHOOL_HALL);

  await pressRoomMenuItem(page, 'Hall', 'Delete');

  await expect(page.getByText('including a stop-work item that is still open')).toBeVisible();
});

test('a custom stop-work action stands out on the overview', async ({ page }) => {
  await openEmptySurvey(page);
  await pressSurveyMenuItem(page, 'Actions');

  await pressButton(page, 'Add action');
  await fillFields(page, { 'What has to be done': 'Isolate the stage lift.' });
  await page.getByRole('switch', { name: 'Stop work' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(findCard(page, 'Site: Isolate the stage lift.')).toContainText('Stop work');
});

test('a custom question is asked in each room', async ({ page }) => {
  await openSampleSurvey(page);
  await openArea(page, 'Lobby', 'Power');

  await pressButton(page, 'Add question');
  await fillFields(page, { Question: 'Is there a floor box?' });
  await pressButton(page, 'Save');
  await selectAnswer(page, 'Is there a floor box?', 'Yes');
  await switchArea(page, 'Main hall');
  await showPage(page, 'Power');

  await expect(findOption(findQuestion(page, 'Is there a floor box?'), 'Yes')).not.toBeChecked();
});

test('the first room of a new survey can be renamed', async ({ page }) => {
  await openEmptySurvey(page);

  await pressRoomMenuItem(page, 'Room 1', 'Rename');
  await fillFields(page, { Name: 'Chapel' });
  await pressButton(page, 'Save');

  await expect(findAreaCard(page, 'Chapel')).toBeVisible();
  await expect(findAreaCard(page, 'Room 1')).toBeHidden();
});

test('a stop-work item shows on Projects and on the Hub', async ({ page }) => {
  await openApp(page);
  await expect(findCard(page, SCHOOL_HALL)).toContainText('Stop: asbestos');

  await openProject(page, SCHOOL_HALL);

  await expect(findCard(findScreen(page), /^Survey/)).toContainText('Stop: asbestos');
});

test('an estimate from the hall’s size gives a cable of 26 m, marked as estimated', async ({
  page,
}) => {
  await openHallEstimate(page);

  await pressButton(page, 'Use 26 m');

  await expect(findField(page, 'Length each')).toHaveValue('26');
  await expect(findScreen(page)).toContainText('Estimated: measure first');
});

test('the room of an estimate becomes the To of a cable that had no room', async ({ page }) => {
  await openHallEstimate(page);

  await pressButton(page, 'Use 26 m');
  await pressButton(page, /^From, to and note/);

  await expect(page.getByRole('button', { name: 'To Hall', exact: true })).toBeInViewport();
});

test('a measured route is offered as a cable length', async ({ page }) => {
  await openEmptySurvey(page);
  await pressSurveyMenuItem(page, 'Measured routes');
  await pressButton(page, 'Add route');
  await fillFields(page, { Route: 'Rack to left speaker', Length: '31' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await pressTab(page, 'Cables');
  await pressButton(page, 'Add cable');
  await pressButton(page, 'Rack to left speaker, 31 m');

  await expect(findField(page, 'Length each')).toHaveValue('31');
});

test('on a tablet, the overview follows what is typed beside it', async ({ page }) => {
  await page.setViewportSize({ width: 900, height: 1024 });
  await openSampleSurvey(page);
  await openArea(page, 'Lobby');

  await typeAnswer(page, 'Room width', '20');
  await typeAnswer(page, 'Height from the floor', '10.5');

  await expect(findAreaCard(page, 'Lobby')).toContainText('30 × 20 × 10.5 ft');
});

test('Continue returns to the question that was answered last', async ({ page }) => {
  await openSampleSurvey(page);
  await openArea(page, 'Main hall', 'Hazards');
  await selectAnswer(page, 'mute when the fire alarm', 'Yes');
  await expect(findScreen(page)).toContainText('48 of 50 answered · saved');
  await pressButton(page, 'Back');

  await pressButton(page, /^Continue/);

  await expect(findQuestion(page, 'mute when the fire alarm')).toBeInViewport();
});
