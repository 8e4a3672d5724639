import {
  groupOpenActions,
  joinAreaNames,
  listOtherClosingNotes,
  summarizeActions,
} from '@/lib/survey/actions';
import { createCustomActionFormSchema } from '@/lib/survey/forms';
import { buildSurvey } from '@/lib/survey/survey';
import { saveClosingNote } from '@/lib/survey/writeActions';
import { ASBESTOS, createSurvey, createSurveyJob, storeJob } from './fixtures';

const listOpenAreaNames = (survey) =>
  groupOpenActions(survey.actions).map((group) => joinAreaNames(group.actions));

test.each([
  ['access.narrowest_opening', '759', 1],
  ['access.narrowest_opening', '760', 0],
  ['access.narrowest_opening', '29 in', 1],
  ['access.narrowest_opening', 'unknown', 0],
  ['access.narrowest_opening', '7x', 0],
  ['network.route_to_switch', '90', 0],
  ['network.route_to_switch', '90.1', 1],
  ['network.free_ports', '0', 1],
  ['network.free_ports', 'na', 0],
  [ASBESTOS, 'unknown', 1],
])('%s answered "%s" raises %i actions', (questionId, input, expectedCount) => {
  expect(createSurvey({ Hall: { [questionId]: input } }).actions).toHaveLength(expectedCount);
});

test('the same action in several rooms is one line', () => {
  const answers = { 'network.free_ports': '0' };
  const survey = createSurvey({ Hall: answers, Lobby: answers });

  expect(listOpenAreaNames(survey)).toEqual(['Hall, Lobby']);
  expect(summarizeActions(survey.actions).label).toBe('1 action');
});

test('a stop-work item replaces the count in the summary', () => {
  const survey = createSurvey({ Hall: { [ASBESTOS]: 'yes', 'network.free_ports': '0' } });

  expect(summarizeActions(survey.actions)).toEqual({ label: 'Stop: asbestos', tone: 'danger' });
});

test('a custom action can stop work', () => {
  const job = createSurveyJob({});
  job.addRow('customActions', {
    roomId: null,
    text: 'Prop the beam.',
    owner: 'builder',
    stop: true,
    closingNote: null,
    sortOrder: 0,
  });

  expect(summarizeActions(buildSurvey(job.data).actions).label).toBe('Stop work');
});

describe('asbestos closed in one of two rooms', () => {
  let stored;

  beforeEach(async () => {
    stored = await storeJob(
      createSurveyJob({ Hall: { [ASBESTOS]: 'unknown' }, Lobby: { [ASBESTOS]: 'unknown' } }),
    );
    const [hallAction] = (await stored.loadSurvey()).actions;
    await stored.write((transaction) =>
      saveClosingNote(transaction, stored.projectId, hallAction, 'Sampled'),
    );
  });

  test('stays open in the other', async () => {
    expect(listOpenAreaNames(await stored.loadSurvey())).toEqual(['Lobby']);
  });

  test('offers its note to the other', async () => {
    const { actions } = await stored.loadSurvey();

    expect(actions.map((action) => listOtherClosingNotes(action, actions))).toEqual([
      [],
      ['Sampled'],
    ]);
  });

  test('reopens when its answer changes', async () => {
    await stored.answerQuestion('Hall', ASBESTOS, 'yes');

    expect(listOpenAreaNames(await stored.loadSurvey())).toEqual(['Hall, Lobby']);
  });

  test('does not close again when the answer changes back', async () => {
    await stored.answerQuestion('Hall', ASBESTOS, 'yes');
    await stored.answerQuestion('Hall', ASBESTOS, 'unknown');

    expect(listOpenAreaNames(await stored.loadSurvey())).toEqual(['Hall, Lobby']);
  });

  test('stays closed when the other room changes its answer', async () => {
    await stored.answerQuestion('Lobby', ASBESTOS, 'yes');

    expect(listOpenAreaNames(await stored.loadSurvey())).toEqual(['Lobby']);
  });
});

describe('editing a closed custom action', () => {
  const action = {
    text: 'Isolate the lift.',
    owner: 'us',
    roomId: null,
    stop: false,
    closingNote: 'Done',
  };
  const editAction = (patch) => createCustomActionFormSchema(action).parse({ ...action, ...patch });

  test('keeps it closed when it is reworded', () => {
    expect(editAction({ text: 'Isolate the stage lift.' }).closingNote).toBe('Done');
  });

  test.each([{ stop: true }, { roomId: 'hall' }])('reopens it after the change %j', (patch) => {
    expect(editAction(patch).closingNote).toBeNull();
  });
});
