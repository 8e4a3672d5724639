import fc from 'fast-check';
import { estimateLength } from '@/lib/survey/estimate';
import { createDefaultLegs, listEstimateBases } from '@/lib/survey/estimateBasis';
import { formatLength } from '@/lib/units/length';
import { createSurveyJob } from './fixtures';

const describeRoom = (length, width, height, route = 'ceiling') => ({
  'mounting.room_length': length,
  'mounting.room_width': width,
  'mounting.ceiling_height': height,
  'access.cable_route': route,
});

const HALL = describeRoom('18', '12', '6.5');
const LOBBY = describeRoom('6', '4', '3');

function estimateBetween(job, fromName, toName, legOverrides = {}) {
  const unit = job.data.project.lengthUnit;
  const [basis] = listEstimateBases(job.data, {
    fromRoomId: job.getRoomId(fromName),
    toRoomId: job.getRoomId(toName),
  });
  if (!basis) return null;
  const legs = createDefaultLegs(basis).map((leg) => ({ ...leg, ...legOverrides }));
  return formatLength(estimateLength(legs, basis.route?.length ?? 0, unit).length, unit);
}

function addRoute(job, fromName, toName, metres) {
  job.addRow('measuredRoutes', {
    name: 'Corridor',
    length: metres * 1_000_000,
    fromRoomId: job.getRoomId(fromName),
    toRoomId: job.getRoomId(toName),
    sortOrder: 0,
  });
}

describe('within one room', () => {
  test('an 18 × 12 × 6.5 m hall, floor rack to mid-room ceiling, gives 26 m', () => {
    expect(estimateBetween(createSurveyJob({ Hall: HALL }), 'Hall', 'Hall')).toBe('26 m');
  });

  test.each([
    // (6 + 5.75 + 5 + 2) × 1.1 = 20.625
    ['wall', 'ceiling', '21 m'],
    // (30 + 0.75 + 1.5 + 2) × 1.1 = 37.675
    ['corner', 'floor', '38 m'],
    // A conduit has no known level, so the longer, high route applies.
    ['wall', 'conduit', '21 m'],
  ])('table to display, span %s and route %s, gives %s', (span, route, expected) => {
    const job = createSurveyJob({ Hall: describeRoom('18', '12', '6.5', route) });

    expect(estimateBetween(job, 'Hall', 'Hall', { span, endHeights: ['table', 'display'] })).toBe(
      expected,
    );
  });

  test('an exact result in feet is not rounded up further', () => {
    // (70 + 24 + 6) × 1.1 = 110
    const job = createSurveyJob({ Hall: describeRoom('80', '60', '24') }, { lengthUnit: 'ft' });

    expect(estimateBetween(job, 'Hall', 'Hall')).toBe('110 ft');
  });

  test('a room without a height gives no estimate', () => {
    expect(
      estimateBetween(
        createSurveyJob({ Hall: describeRoom('18', '12', 'unknown') }),
        'Hall',
        'Hall',
      ),
    ).toBeNull();
  });

  test('a cable with no rooms is offered each room that has its size', () => {
    const { data } = createSurveyJob({ Hall: HALL, Store: {}, Lobby: LOBBY });

    const bases = listEstimateBases(data, { fromRoomId: null, toRoomId: null });

    expect(bases.map(({ rooms }) => rooms[0].name)).toEqual(['Hall', 'Lobby']);
  });

  test('the result covers the margin by less than half a metre', () => {
    const dimension = fc.integer({ min: 1_000_000, max: 100_000_000 });
    fc.assert(
      fc.property(dimension, dimension, dimension, (length, width, height) => {
        const geometry = { length, width, height, routeLevel: 'high' };
        const estimate = estimateLength(
          [{ geometry, span: 'corner', endHeights: ['floor', 'floor'] }],
          0,
          'm',
        );
        const excessInTenths =
          estimate.length * 10 - (length + width + 2 * height + 2_000_000) * 11;
        expect(excessInTenths).toBeGreaterThanOrEqual(0);
        expect(excessInTenths).toBeLessThan(5_000_000);
      }),
    );
  });
});

describe('between two rooms', () => {
  test('there is no estimate without a measured route', () => {
    expect(
      estimateBetween(createSurveyJob({ Hall: HALL, Lobby: LOBBY }), 'Hall', 'Lobby'),
    ).toBeNull();
  });

  test('the measured route is added, whichever way it was measured', () => {
    const job = createSurveyJob({ Hall: HALL, Lobby: LOBBY });
    addRoute(job, 'Lobby', 'Hall', 10);

    // (15 + 6.5 + 10 + 5 + 0 + 2) × 1.1 = 42.35
    expect(estimateBetween(job, 'Hall', 'Lobby')).toBe('42.5 m');
  });

  test('a place that is not surveyed adds nothing beyond its route', () => {
    const job = createSurveyJob({ Lobby: LOBBY });
    addRoute(job, 'Rack', 'Lobby', 13);

    expect(estimateBetween(job, 'Rack', 'Lobby')).toBe('22 m');
  });

  test('a room’s route to the rack counts only towards the rack’s room', () => {
    const lobby = {
      ...LOBBY,
      'mounting.gear_location': 'other_room',
      'access.route_to_rack': '13',
    };
    const job = createSurveyJob({ Hall: HALL, Office: LOBBY, Lobby: lobby });
    job.addRow('rackSettings', { roomId: job.getRoomId('Hall') });

    expect([
      estimateBetween(job, 'Hall', 'Lobby'),
      estimateBetween(job, 'Office', 'Lobby'),
    ]).toEqual(['22 m', null]);
  });
});
