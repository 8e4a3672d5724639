import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { listCircuitLines, planCircuits } from '@/lib/rack/circuits';
import { listPowerWarnings } from '@/lib/rack/rackWarnings';
import { buildDraws, createRackJob } from './fixtures';

const USABLE_CURRENT = 12_800;

const planPower = (gear) => planCircuits(createRackJob(gear).data.gear, USABLE_CURRENT);
const listLoads = (gear) => planPower(gear).circuits.map((circuit) => circuit.load);
const listMessages = (gear) => listPowerWarnings(planPower(gear)).map(({ message }) => message);

describe('the count by total load', () => {
  test.each([
    ['10 A and 5 A', buildDraws(10, 5), 2],
    ['5 A', buildDraws(5), 1],
    ['sixteen items of 0.8 A', buildDraws(...Array(16).fill(0.8)), 1],
    ['sixteen items of 0.8 A and one of 0.01 A', buildDraws(...Array(16).fill(0.8), 0.01), 2],
    ['powered gear without a draw', [{ drawA: null }], 1],
    ['passive gear', [{ plug: 'none', drawA: null }], 0],
    ['hard-wired gear with a draw', [{ plug: 'none', drawA: 3000 }], 1],
  ])('for %s', (_description, gear, expected) => {
    expect(planPower(gear).countByLoad).toBe(expected);
  });
});

describe('the suggested split', () => {
  test('three 7 A amps need 2 circuits by load and 3 by device', () => {
    expect(planPower(buildDraws(7, 7, 7))).toMatchObject({ countByLoad: 2, countByDevice: 3 });
  });

  test('two of 5.6 A and four of 3.6 A fit on 2 circuits', () => {
    expect(listLoads(buildDraws(5.6, 5.6, 3.6, 3.6, 3.6, 3.6))).toEqual([12_800, 12_800]);
  });

  test('spreads the load over the circuits', () => {
    expect(listLoads(buildDraws(7, 5, 0.8, 0.7))).toEqual([7000, 6500]);
  });

  test('lists an oversize device last, on a larger circuit of its own', () => {
    expect(listCircuitLines(planPower(buildDraws(15, 2)))).toMatchObject([
      { title: 'Circuit 1', gearNames: 'Item 2' },
      { title: 'Needs a larger circuit', gearNames: 'Item 1' },
    ]);
  });

  test('carries the whole draw, with no circuit empty or overloaded', () => {
    const drawsArbitrary = fc.array(fc.integer({ min: 1, max: USABLE_CURRENT }), {
      maxLength: 30,
      size: 'max',
    });
    fc.assert(
      fc.property(drawsArbitrary, (draws) => {
        const loads = listLoads(draws.map((drawA) => ({ drawA })));
        expect(sum(loads)).toBe(sum(draws));
        expect(loads.filter((load) => load === 0 || load > USABLE_CURRENT)).toEqual([]);
      }),
    );
  });
});

describe('warnings', () => {
  test('a 15 A device is named as fitting no 12.8 A circuit', () => {
    expect(listMessages([{ name: 'Sub amp', drawA: 15_000 }])).toEqual([
      'Sub amp draws 15 A and fits no 12.8 A circuit.',
    ]);
  });

  test('powered gear without a draw makes the count a minimum', () => {
    expect(listMessages([...buildDraws(10, 5), { drawA: null }])).toEqual([
      'Draw unknown for 1 item: at least 2 circuits.',
    ]);
  });

  test('passive gear without a draw raises none', () => {
    expect(listMessages([{ plug: 'none', drawA: null }])).toEqual([]);
  });
});
