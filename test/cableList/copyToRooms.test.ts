import * as fc from 'fast-check';
import { findCopyError, listSourceRooms, planRoomCopies } from '@/lib/cableList/copyToRooms';
import { findRepeatedLabelIds } from '@/lib/cables/labels';
import { buildCable } from '../totals/fixtures';

const createRoom = (name) => ({ id: name, name, surveyed: false });
const ROOMS = ['Rack', 'Room 201', 'Room 202', 'Room 203'].map(createRoom);
const [, sourceRoom, ...targetRooms] = ROOMS;

function planDesigns(cables, otherCables = []) {
  const roomCopies = planRoomCopies({ cables, sourceRoom, targetRooms }, [
    ...cables,
    ...otherCables,
  ]);
  return roomCopies.flatMap(({ copies }) => copies.map((copy) => copy.design));
}

describe('labels of copies', () => {
  it.each([
    ['continue the series', { label: 'MIC-01', quantity: 4 }, ['MIC-05', 'MIC-09']],
    ['take the number of their room', { label: 'R201-MIC-01' }, ['R202-MIC-01', 'R203-MIC-01']],
    ['take the name of their room', { label: 'Room 201 TV' }, ['Room 202 TV', 'Room 203 TV']],
    ['keep a longer number intact', { label: '12010-A-1' }, ['12010-A-2', '12010-A-3']],
  ])('%s', (_description, values, expectedLabels) => {
    expect(planDesigns([buildCable(values)]).map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('skip labels that other cables have', () => {
    const designs = planDesigns(
      [buildCable({ label: 'MIC-01' })],
      [buildCable({ label: 'MIC-03' })],
    );
    expect(designs.map(({ label }) => label)).toEqual(['MIC-02', 'MIC-04']);
  });

  it('never repeat or overlap another label', () => {
    const anyCable = fc
      .record({
        label: fc.constantFrom(
          'MIC-01',
          'mic-04',
          'MIC-99',
          'Lectern',
          '201-A-1',
          '202-A-2',
          'TV-201',
        ),
        quantity: fc.integer({ min: 1, max: 9 }),
        numberEachPiece: fc.boolean(),
      })
      .map(buildCable);
    fc.assert(
      fc.property(fc.array(anyCable), fc.array(anyCable), (cables, otherCables) => {
        const copies = planDesigns(cables, otherCables).map((design, index) => ({
          ...design,
          id: `copy-${index}`,
        }));
        const repeatedIds = findRepeatedLabelIds([...cables, ...otherCables, ...copies]);
        expect(copies.filter(({ id }) => repeatedIds.has(id))).toEqual([]);
      }),
    );
  });
});

describe('rooms of copies', () => {
  it.each([
    ['Rack', 'Room 201', 'Rack', 'Room 202'],
    ['Room 201', 'Room 201', 'Room 202', 'Room 202'],
    ['Room 201', null, 'Room 202', null],
    [null, null, null, 'Room 202'],
    ['Rack', 'Rack', 'Rack', 'Rack'],
  ])('turns %s to %s into %s to %s', (fromRoomId, toRoomId, expectedFrom, expectedTo) => {
    const [design] = planDesigns([buildCable({ fromRoomId, toRoomId })]);
    expect(design).toMatchObject({ fromRoomId: expectedFrom, toRoomId: expectedTo });
  });

  it('proposes the room as the source, not the rack that other cables also run to', () => {
    const cable = buildCable({ fromRoomId: 'Room 201', toRoomId: 'Rack' });
    const otherCable = buildCable({ fromRoomId: 'Room 203', toRoomId: 'Rack' });
    const names = listSourceRooms([cable], [cable, otherCable], ROOMS).map(({ name }) => name);
    expect(names).toEqual(['Room 201', 'Rack']);
  });

  it('proposes the To room when nothing else separates the two', () => {
    const cable = buildCable({ fromRoomId: 'Rack', toRoomId: 'Room 201' });
    expect(listSourceRooms([cable], [cable], ROOMS)[0]).toBe(sourceRoom);
  });
});

describe('the size of a copy', () => {
  const findError = (rowCount) =>
    findCopyError({ cables: Array(rowCount).fill(buildCable()), sourceRoom, targetRooms });

  it('may be 5,000 rows', () => {
    expect(findError(2500)).toBeNull();
  });

  it('is refused above 5,000 rows', () => {
    expect(findError(2501)).toMatch(/^That is 5,002 new rows/);
  });
});
