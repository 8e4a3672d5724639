import { uniq } from 'es-toolkit';
import {
  HUDDLE_ROOM,
  OFFICE_ROOM_CHECKS,
  OFFICE_SITE,
} from '@/dev/samples/survey/meetingRoomAnswers';
import { listGaps } from '@/lib/survey/gaps';
import { groupGaps, summarizeGaps } from '@/lib/survey/gapSummary';
import { findNextUnanswered, START_POSITION } from '@/lib/survey/pages';
import { ASBESTOS, createSurvey } from './fixtures';

const COMPLETE_ROOM = { ...HUDDLE_ROOM, ...OFFICE_ROOM_CHECKS };
const SITE_WITHOUT_PHOTOS = { ...OFFICE_SITE, 'access.photos_allowed': 'no' };

function listGapsWith({ site = {}, room = {} }) {
  return listGaps(
    createSurvey({
      Site: { ...SITE_WITHOUT_PHOTOS, ...site },
      Lobby: { ...COMPLETE_ROOM, ...room },
    }),
  );
}

describe('Before you leave', () => {
  test('lists unvisited rooms first and phone calls last', () => {
    const survey = createSurvey({
      Site: { 'access.photos_allowed': 'yes' },
      Hall: { [ASBESTOS]: 'no' },
      Lobby: {},
    });

    expect(uniq(listGaps(survey).map((gap) => gap.kind))).toEqual([
      'unvisited',
      'safety',
      'measurement',
      'photo',
      'other',
      'phone',
    ]);
  });

  describe('with asbestos unanswered in two rooms', () => {
    const room = { ...COMPLETE_ROOM, [ASBESTOS]: '' };
    const gaps = listGaps(createSurvey({ Site: SITE_WITHOUT_PHOTOS, Hall: room, Lobby: room }));

    test('shows the question as one line', () => {
      expect(groupGaps(gaps)).toMatchObject([
        { position: { questionId: ASBESTOS }, areas: [{ name: 'Hall' }, { name: 'Lobby' }] },
      ]);
    });

    test('counts both in its summary', () => {
      expect(summarizeGaps(gaps)).toBe('Hall and 1 more have 2 open safety questions.');
    });
  });

  test('asks for no photos where they are banned', () => {
    expect(listGapsWith({})).toEqual([]);
  });

  test.each(['', 'unknown', 'na'])('keeps asbestos answered "%s" as a safety question', (key) => {
    expect(listGapsWith({ room: { [ASBESTOS]: key } })).toMatchObject([
      { kind: 'safety', position: { page: 'start', questionId: ASBESTOS } },
    ]);
  });

  test('treats the building’s age as a safety question, because it hides the asbestos record', () => {
    expect(listGapsWith({ site: { 'hazards.built_before_2005': 'na' } })).toMatchObject([
      { kind: 'safety' },
    ]);
  });

  test.each(['', 'unknown', '2.7ish'])('names a ceiling height of "%s" as missing', (text) => {
    expect(summarizeGaps(listGapsWith({ room: { 'mounting.ceiling_height': text } }))).toBe(
      'Lobby has no ceiling height.',
    );
  });
});

describe('Next unanswered', () => {
  const findNext = (answers, position) =>
    findNextUnanswered(createSurvey({ Hall: answers }).rooms[0], position);

  test('starts with asbestos', () => {
    expect(findNext({}, START_POSITION)).toEqual({ page: 'start', questionId: ASBESTOS });
  });

  test('moves past a question that was skipped', () => {
    expect(findNext({}, { page: 'start', questionId: ASBESTOS }).questionId).toBe(
      'mounting.room_use',
    );
  });

  test('wraps round to an earlier section', () => {
    const answers = { ...COMPLETE_ROOM, 'power.outlet_fault': '' };

    expect(findNext(answers, { page: 'photos', questionId: null })).toEqual({
      page: 'power',
      questionId: 'power.outlet_fault',
    });
  });

  test('finds nothing in a complete room', () => {
    expect(findNext(COMPLETE_ROOM, START_POSITION)).toBeNull();
  });
});
