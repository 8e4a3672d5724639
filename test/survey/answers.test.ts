import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { buildSampleJob, SAMPLE_JOB_NAMES } from '@/dev/samples/jobs';
import { getQuestion, selectFullSurvey, toAnswerValue } from '@/dev/samples/survey/addAnswers';
import { formatAnswer, formatAnswerInput, parseTypedAnswer } from '@/lib/survey/answerText';
import { findItem } from '@/lib/survey/area';
import { readCableRating, requiresPlenumCable } from '@/lib/survey/cableRating';
import { deleteCustomQuestion } from '@/lib/survey/deleteCustomQuestion';
import { readRackLimits } from '@/lib/survey/rackLimits';
import { surveyAnswerRules } from '@/lib/survey/recordRules';
import { buildSurvey } from '@/lib/survey/survey';
import { addPhoto, ASBESTOS, createSurvey, createSurveyJob, storeJob } from './fixtures';

const RACK_ANSWERS = {
  'mounting.gear_location': 'new_rack',
  'power.at_rack': 'yes',
  'power.outlet_type': 'uk_13',
  'power.breaker_rating': '32',
  'power.av_only_circuits': '0',
  'mounting.rack_depth': '550',
  'mounting.rack_free_units': 'unknown',
};

function formatInput(questionId, input, unit = 'm') {
  const question = getQuestion(questionId);
  return formatAnswer(question, toAnswerValue(question, input, unit), unit);
}

test('Yes, No, Unknown, N/A and unanswered are five different things', () => {
  expect(['yes', 'no', 'unknown', 'na', ''].map((key) => formatInput(ASBESTOS, key))).toEqual([
    'Yes',
    'No',
    'Unknown',
    'N/A',
    null,
  ]);
});

describe('typed measurements', () => {
  test.each([
    ['network.free_ports', '0', 'm', '0'],
    ['mounting.void_depth', '0', 'm', '0 mm'],
    ['mounting.void_depth', '14', 'ft', '14 in'],
    ['mounting.room_length', `12'4"`, 'ft', '12 ft 4 in'],
    ['mounting.room_length', '6,5', 'm', '6.5 m'],
    ['power.breaker_rating', '20A', 'm', '20 A'],
  ])('%s reads "%s" in a project in %s as %s', (questionId, text, unit, expected) => {
    expect(formatInput(questionId, text, unit)).toBe(expected);
  });

  test.each([
    ['mounting.room_length', '12 or so', /Type a length/],
    ['mounting.room_length', '6500', /at most 1,000 m/],
    ['network.free_ports', '1.5', /whole number/],
    ['power.breaker_rating', '-16', /0 or more/],
  ])('%s refuses "%s" and keeps the text', (questionId, text, expectedError) => {
    expect(parseTypedAnswer(getQuestion(questionId), text, 'm')).toEqual({
      answerValue: { state: 'invalid', yes: null, value: text },
      error: expect.stringMatching(expectedError),
    });
  });

  test('a stored length reads back unchanged from its field', () => {
    const question = getQuestion('mounting.room_length');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1_000_000 }), (millimetres) => {
        const answer = { state: 'answered', yes: null, value: String(millimetres * 1000) };
        const text = formatAnswerInput(question, answer, 'm');
        expect(parseTypedAnswer(question, text, 'm').answerValue).toEqual(answer);
      }),
    );
  });

  test('text that does not parse replaces the previous number', async () => {
    const job = createSurveyJob({ Hall: RACK_ANSWERS });
    const { answerQuestion, loadData } = await storeJob(job);

    await answerQuestion('Hall', 'mounting.rack_depth', '550x');

    expect(
      readRackLimits((await loadData()).surveyAnswers, job.getRoomId('Hall')).usableDepth,
    ).toBeNull();
  });
});

describe('a hidden follow-up', () => {
  const hiddenAnswers = { ...RACK_ANSWERS, 'mounting.gear_location': 'behind_display' };

  test('is neither counted nor flagged', () => {
    expect(createSurvey({ Hall: hiddenAnswers })).toMatchObject({ answeredCount: 1, actions: [] });
  });

  test('is not used, even two levels down', () => {
    const job = createSurveyJob({ Hall: hiddenAnswers });

    expect(
      readRackLimits(job.data.surveyAnswers, job.getRoomId('Hall')).breakerMilliamps,
    ).toBeNull();
  });

  test('has its answer when it shows again', async () => {
    const job = createSurveyJob({ Hall: RACK_ANSWERS });
    const { answerQuestion, loadData } = await storeJob(job);

    await answerQuestion('Hall', 'mounting.gear_location', '');
    await answerQuestion('Hall', 'mounting.gear_location', 'furniture');

    expect(readRackLimits((await loadData()).surveyAnswers, job.getRoomId('Hall'))).toEqual({
      outletMilliamps: 13_000,
      breakerMilliamps: 32_000,
      usableDepth: 550_000,
      freeRu: null,
      avCircuitCount: 0,
    });
  });
});

describe('Quick and Full', () => {
  const answers = { Hall: { [ASBESTOS]: 'no', 'hazards.fire_barrier': 'yes' } };

  test('only Full counts a question outside the core', () => {
    const fullJob = createSurveyJob(answers);
    selectFullSurvey(fullJob);

    expect([createSurvey(answers).answeredCount, buildSurvey(fullJob.data).answeredCount]).toEqual([
      1, 2,
    ]);
  });

  test('Quick keeps an action that was raised in Full', () => {
    expect(createSurvey(answers).actions).toHaveLength(1);
  });
});

test('a reworded question keeps its answer', () => {
  const job = createSurveyJob({ Hall: { [ASBESTOS]: 'no' } });
  job.data.surveyAnswers[0].question = 'Earlier wording';

  expect(findItem(buildSurvey(job.data).rooms[0], ASBESTOS).answer.yes).toBe(false);
});

test('a retired question keeps its wording and its answer', () => {
  const job = createSurveyJob({ Hall: { 'mounting.room_length': '18' } });
  Object.assign(job.data.surveyAnswers[0], {
    questionId: 'mounting.retired',
    question: 'Stage depth',
  });

  const { question, answer } = findItem(buildSurvey(job.data).rooms[0], 'mounting.retired');

  expect([question.text, formatAnswer(question, answer, 'm')]).toEqual(['Stage depth', '18 m']);
});

test('deleting a custom question deletes its answers and keeps its photos', async () => {
  const job = createSurveyJob({ Hall: { [ASBESTOS]: 'no' } });
  const { id } = job.addRow('customQuestions', {
    section: 'access',
    scope: 'room',
    kind: 'yesno',
    text: 'Is there a piano?',
    sortOrder: 0,
  });
  job.data.surveyAnswers[0].questionId = id;
  addPhoto(job, 'Hall', { questionId: id });
  const { write, loadData } = await storeJob(job);

  await write((transaction) => deleteCustomQuestion(transaction, id));

  expect(await loadData()).toMatchObject({
    customQuestions: [],
    surveyAnswers: [],
    photos: [{ questionId: null }],
  });
});

describe('cable rating', () => {
  test('only a room that is a plenum requires plenum cable', () => {
    const job = createSurveyJob({
      Hall: { 'hazards.plenum': 'yes' },
      Lobby: { 'hazards.plenum': 'no' },
    });
    const rating = readCableRating(job.data.surveyAnswers);

    expect(
      ['Hall', 'Lobby'].map((name) => requiresPlenumCable(rating, [job.getRoomId(name)])),
    ).toEqual([true, false]);
  });

  test('the site can require plenum cable everywhere', () => {
    const job = createSurveyJob({ Site: { 'hazards.cable_fire_rating': 'plenum' } });

    expect(requiresPlenumCable(readCableRating(job.data.surveyAnswers), [null])).toBe(true);
  });

  test('another rating is stated with its note', () => {
    const job = createSurveyJob({ Site: { 'hazards.cable_fire_rating': ['euroclass', 'Cca'] } });

    expect(readCableRating(job.data.surveyAnswers).siteRequirement).toBe('Euroclass: Cca');
  });
});

test.each(SAMPLE_JOB_NAMES)('the answers of the %s sample fit their questions', (jobName) => {
  const { surveyAnswers } = buildSampleJob(jobName, randomUUID);

  expect(
    surveyAnswers.filter(
      (answer) => answer.state === 'invalid' || !surveyAnswerRules.safeParse(answer).success,
    ),
  ).toEqual([]);
});

test('the record rules refuse a length that is not a number', () => {
  const answer = {
    questionId: 'mounting.room_length',
    state: 'answered',
    yes: null,
    value: 'long',
  };

  expect(surveyAnswerRules.safeParse(answer).success).toBe(false);
});
