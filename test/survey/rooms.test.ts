import { randomUUID } from 'node:crypto';
import { buildSampleJob } from '@/dev/samples/jobs';
import { deleteRoom, listRoomUses } from '@/lib/rooms/deleteRoom';
import { createAddRoomsSchema, createRenameSchema } from '@/lib/rooms/roomForms';
import { findRoomByName } from '@/lib/rooms/rooms';
import { findItem } from '@/lib/survey/area';
import { confirmRoom, copyRoomAnswers } from '@/lib/survey/copyRoom';
import { buildSurvey } from '@/lib/survey/survey';
import { addPhoto, ASBESTOS, createSurveyJob, storeJob } from './fixtures';

const LENGTH = 'mounting.room_length';
const WIDTH = 'mounting.room_width';
const HEIGHT = 'mounting.ceiling_height';
const GEAR_LOCATION = 'mounting.gear_location';
const RACK_DEPTH = 'mounting.rack_depth';

test('a new survey has the site and one room, but no place that only a cable names', () => {
  const job = createSurveyJob({});
  job.getRoomId('Stage left');

  expect(buildSurvey(job.data).areas.map((area) => area.name)).toEqual(['Site', 'Room 1']);
});

describe('adding and renaming', () => {
  const { rooms } = createSurveyJob({ 'Huddle 1': {}, 'Huddle 2': {} }).data;

  test('a series continues after the rooms that the survey has', () => {
    expect(createAddRoomsSchema(rooms).parse({ name: 'Huddle', count: '2' }).names).toEqual([
      'Huddle 3',
      'Huddle 4',
    ]);
  });

  test('a typed range gives its own rooms, whatever the count', () => {
    expect(
      createAddRoomsSchema(rooms).parse({ name: 'Room 201 to 203', count: '3' }).names,
    ).toEqual(['Room 201', 'Room 202', 'Room 203']);
  });

  test('a surveyed room cannot be added again', () => {
    expect(() => createAddRoomsSchema(rooms).parse({ name: 'huddle 1', count: '1' })).toThrow(
      'already has this room',
    );
  });

  test('a room cannot take the name of another', () => {
    expect(() => createRenameSchema(rooms, rooms[0].id).parse({ name: 'HUDDLE 2' })).toThrow(
      'has this name',
    );
  });
});

describe('copying a room', () => {
  let stored;
  const loadTarget = async () => (await stored.loadSurvey()).rooms[1];

  beforeEach(async () => {
    const job = createSurveyJob({
      Source: { [LENGTH]: ['4', 'By laser'], [WIDTH]: '3', [HEIGHT]: '2.7', [ASBESTOS]: 'no' },
      Target: { [WIDTH]: 'unknown', [HEIGHT]: ['', 'Slopes'] },
    });
    addPhoto(job, 'Source', { questionId: LENGTH });
    stored = await storeJob(job);
    const [source, target] = buildSurvey(job.data).rooms;
    await stored.write((transaction) =>
      copyRoomAnswers(transaction, stored.projectId, source, [target.id]),
    );
  });

  test('marks the copy, and leaves out notes and photos', async () => {
    expect(findItem(await loadTarget(), LENGTH)).toMatchObject({
      answer: { value: '4000000', copied: true, text: null },
      photos: [],
    });
  });

  test('never overwrites an answer', async () => {
    expect(findItem(await loadTarget(), WIDTH).answer).toMatchObject({
      state: 'unknown',
      copied: false,
    });
  });

  test('keeps the target’s own note', async () => {
    expect(findItem(await loadTarget(), HEIGHT).answer).toMatchObject({
      value: '2700000',
      text: 'Slopes',
    });
  });

  test('leaves asbestos to be checked in each room', async () => {
    expect(findItem(await loadTarget(), ASBESTOS).answer).toBeUndefined();
  });

  test('is unconfirmed until the room is confirmed', async () => {
    const target = await loadTarget();

    await stored.write((transaction) => confirmRoom(transaction, target.id));

    expect([target.hasUnconfirmedCopy, (await loadTarget()).hasUnconfirmedCopy]).toEqual([
      true,
      false,
    ]);
  });
});

test('confirming a room does not confirm a copied answer that is hidden', async () => {
  const job = createSurveyJob({
    Source: { [GEAR_LOCATION]: 'new_rack', [RACK_DEPTH]: '600' },
    Target: { [GEAR_LOCATION]: 'behind_display' },
  });
  const stored = await storeJob(job);
  const [source, target] = buildSurvey(job.data).rooms;
  await stored.write((transaction) =>
    copyRoomAnswers(transaction, stored.projectId, source, [target.id]),
  );

  await stored.write((transaction) => confirmRoom(transaction, target.id));
  await stored.answerQuestion('Target', GEAR_LOCATION, 'furniture');

  expect(findItem((await stored.loadSurvey()).rooms[1], RACK_DEPTH).answer.copied).toBe(true);
});

describe('deleting', () => {
  async function deleteByName(data, name) {
    const { write, loadData } = await storeJob({ data });
    const room = findRoomByName(data.rooms, name);
    await write((transaction) => deleteRoom(transaction, room, listRoomUses(data, room.id)));
    return { room, remaining: await loadData() };
  }

  test('a room that nothing uses goes with its answers', async () => {
    const { remaining } = await deleteByName(
      createSurveyJob({ Hall: { [ASBESTOS]: 'no' } }).data,
      'Hall',
    );

    expect(remaining).toMatchObject({ rooms: [], surveyAnswers: [] });
  });

  test('a room that is in use loses only its own answers, and remains as a place', async () => {
    const data = buildSampleJob('church', randomUUID);

    const { room, remaining } = await deleteByName(data, 'Lobby');

    expect(findRoomByName(remaining.rooms, 'Lobby').surveyed).toBe(false);
    expect(remaining).toMatchObject({
      cableRuns: data.cableRuns,
      photos: data.photos,
      surveyAnswers: data.surveyAnswers.filter((answer) => answer.roomId !== room.id),
    });
  });

  test('an unsurveyed place goes and leaves its cables', async () => {
    const data = buildSampleJob('church', randomUUID);

    const { remaining } = await deleteByName(data, 'Stage left');

    expect(findRoomByName(remaining.rooms, 'Stage left')).toBeUndefined();
    expect(remaining.cableRuns).toHaveLength(data.cableRuns.length);
  });
});
