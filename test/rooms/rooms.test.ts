import { ensureRooms } from '@/lib/rooms/rooms';
import { parseRoomSeries } from '@/lib/rooms/roomSeries';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';

test.each([
  ['Room 202 to Room 204', ['Room 202', 'Room 203', 'Room 204']],
  ['G.08 to 10', ['G.08', 'G.09', 'G.10']],
  ['Huddle × 2', ['Huddle 1', 'Huddle 2']],
])('expands "%s"', (text, expected) => {
  expect(parseRoomSeries(text)).toEqual(expected);
});

test.each(['Stairs to roof', 'Rack 1 to Room 3', 'Room 9 to 2', 'Room 1 to 5000', 'Box 2'])(
  'treats "%s" as one name',
  (text) => {
    expect(parseRoomSeries(text)).toBeNull();
  },
);

test('a name that differs only in case reuses the stored room', async () => {
  const job = createTestJob();
  job.getRoomId('Stage left');
  const { repository } = await openMemoryRepository(job.data);

  await repository.write((transaction) =>
    ensureRooms(transaction, job.data.project.id, ['STAGE  left', 'Rack', 'rack']),
  );

  expect((await repository.listRows('rooms')).map((room) => room.name)).toEqual([
    'Stage left',
    'Rack',
  ]);
});
