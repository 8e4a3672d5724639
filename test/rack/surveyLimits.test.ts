import { buildRackPlan } from '@/lib/rack/rackPlan';
import { DEFAULT_RACK_SETTINGS } from '@/lib/rack/rackSettings';
import { toMicrometres } from '@/lib/units/length';
import { renderSectionText } from '../support/reportText';
import { buildDepth, buildDraws, createRackJob } from './fixtures';

/** Builds a project whose rack is in "Hall", where the survey has the given answers. */
function buildSurveyedRack(gear, valuesByQuestionId) {
  const job = createRackJob(gear);
  const roomId = job.getRoomId('Hall');
  job.addRow('rackSettings', { ...DEFAULT_RACK_SETTINGS, roomId });
  const answer = { roomId, state: 'answered', yes: null, value: null };
  job.addRow('surveyAnswers', {
    ...answer,
    questionId: 'mounting.gear_location',
    value: 'new_rack',
  });
  job.addRow('surveyAnswers', { ...answer, questionId: 'power.at_rack', yes: true });
  for (const [questionId, value] of Object.entries(valuesByQuestionId)) {
    job.addRow('surveyAnswers', { ...answer, questionId, value: String(value) });
  }
  return job.data;
}

const listMessages = (data) => buildRackPlan(data).warnings.map(({ message }) => message);

describe('the offered rating', () => {
  test.each([
    [
      'a 13 A outlet on a 32 A ring',
      { 'power.outlet_type': 'uk_13', 'power.breaker_rating': 32 },
      13_000,
    ],
    [
      'a 16 A outlet on a 10 A breaker',
      { 'power.outlet_type': 'eu_16', 'power.breaker_rating': 10 },
      10_000,
    ],
    [
      'a hard-wired 32 A supply',
      { 'power.outlet_type': 'hardwired', 'power.breaker_rating': 32 },
      32_000,
    ],
    ['the rating already in use', { 'power.breaker_rating': 16 }, undefined],
    ['an unanswered survey', {}, undefined],
  ])('for %s', (_description, answers, expected) => {
    expect(buildRackPlan(buildSurveyedRack([{}], answers)).ratingOffer?.rating).toBe(expected);
  });

  test('is printed as a warning while the plan assumes more', () => {
    const data = buildSurveyedRack([{}], { 'power.outlet_type': 'uk_13' });
    expect(renderSectionText('rack', data)).toContain(
      'The survey rates the outlet for Hall at 13 A. This plan uses 16 A.',
    );
  });

  test('is never raised by the outlet alone, because the breaker may be smaller', () => {
    const data = buildSurveyedRack([{}], { 'power.outlet_type': 'nema_20' });
    expect(buildRackPlan(data).ratingOffer).toBeNull();
  });
});

test('gear is too deep once it leaves less than 100 mm for plugs', () => {
  const gear = [buildDepth(400, 'mm'), buildDepth(401, 'mm')];
  expect(
    listMessages(buildSurveyedRack(gear, { 'mounting.rack_depth': toMicrometres(500, 'mm') })),
  ).toEqual(['Item 2 is too deep: 401 mm plus 100 mm for plugs, and Hall has 500 mm.']);
});

test.each([
  [4, []],
  [3, ['The plan needs 4 RU, and Hall has 3 free.']],
  [0, ['The plan needs 4 RU, and Hall has 0 free.']],
])('4 RU of gear in a room with %i RU free', (freeRu, expected) => {
  expect(
    listMessages(buildSurveyedRack([{ ru: 4 }], { 'mounting.rack_free_units': freeRu })),
  ).toEqual(expected);
});

test('the circuits of the room are compared with the count by device', () => {
  expect(
    listMessages(buildSurveyedRack(buildDraws(7, 7, 7), { 'power.av_only_circuits': 2 })),
  ).toEqual(['The plan needs 3 circuits, and Hall has 2 for AV alone.']);
});

test('a rack without a room is not checked against the survey', () => {
  const data = buildSurveyedRack([{ ru: 4 }], { 'mounting.rack_free_units': 1 });
  expect(listMessages({ ...data, rackSettings: [] })).toEqual([]);
});

describe('the suggested room', () => {
  const data = buildSurveyedRack([], { 'power.breaker_rating': 20 });

  test('is the room whose survey describes a rack position', () => {
    expect(buildRackPlan({ ...data, rackSettings: [] }).suggestedRoom.name).toBe('Hall');
  });

  test('is absent once the rack has a room', () => {
    expect(buildRackPlan(data).suggestedRoom).toBeUndefined();
  });

  test('is absent when the survey has no rack figures', () => {
    const unsurveyedData = { ...buildSurveyedRack([], {}), rackSettings: [] };
    expect(buildRackPlan(unsurveyedData).suggestedRoom).toBeUndefined();
  });
});
