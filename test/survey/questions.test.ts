import { QUESTIONS, QUESTIONS_BY_ID } from '@/lib/survey/questions';

const followUps = QUESTIONS.filter((question) => question.showIf);
const getParent = (question) => QUESTIONS_BY_ID.get(question.showIf.questionId);
const listKeys = (question) => [
  ...(question.kind === 'yesno' ? ['yes', 'no'] : Object.keys(question.choices ?? {})),
  'unknown',
];

test('there are 74 questions with distinct ids', () => {
  expect([QUESTIONS.length, QUESTIONS_BY_ID.size]).toEqual([74, 74]);
});

test('a follow-up depends on answers that its parent offers in the same scope', () => {
  for (const question of followUps) {
    expect(getParent(question).scope).toBe(question.scope);
    expect(listKeys(getParent(question))).toEqual(expect.arrayContaining(question.showIf.is));
  }
});

test('a concern names answers that its question offers', () => {
  for (const question of QUESTIONS) {
    expect(listKeys(question)).toEqual(expect.arrayContaining(question.concern?.is ?? []));
  }
});

test('Quick can reach each of its follow-ups', () => {
  expect(followUps.filter((question) => question.isCore && !getParent(question).isCore)).toEqual(
    [],
  );
});

test('Quick asks every stop-work question', () => {
  expect(QUESTIONS.filter((question) => question.concern?.stopTopic && !question.isCore)).toEqual(
    [],
  );
});

test('no stop-work answer can be copied between rooms', () => {
  const roomStops = QUESTIONS.filter(
    ({ scope, concern }) => scope === 'room' && concern?.stopTopic,
  );

  expect(roomStops.filter((question) => !question.isNeverCopied)).toEqual([]);
});
