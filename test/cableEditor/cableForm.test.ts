import fc from 'fast-check';
import { pickChangedFields } from '@/lib/cables/cableForm';
import {
  createBlankCableValues,
  sanitizeCableValues,
  toCableValues,
} from '@/lib/cables/cableValues';
import { toMicrometres } from '@/lib/units/length';
import { buildValues, createContext, listErrors, parseValues } from './fixtures';

const context = createContext();
const validValues = buildValues(context);
const validDesign = parseValues(validValues, context);

test('a blank cable lacks a cable, both ends and a length', () => {
  expect(Object.keys(listErrors(createBlankCableValues(context), context))).toEqual(
    expect.arrayContaining(['cableSpecId', 'endA.connectorId', 'endB.connectorId', 'lengthEach']),
  );
});

test.each(['0', '1000', '2.5', '-1'])('refuses the quantity %s', (quantity) => {
  expect(listErrors({ ...validValues, quantity }, context)).toEqual({
    quantity: 'Use a whole number from 1 to 999.',
  });
});

test.each([
  ['0', 'The length must be more than 0.'],
  ['1000.5', 'The length can be at most 1,000 ft.'],
  ['10-12', `Type a length such as 10, 12.5 or 12'6".`],
])('refuses the length %s', (lengthEach, expected) => {
  expect(listErrors({ ...validValues, lengthEach }, context)).toEqual({ lengthEach: expected });
});

test('accepts 999 × 1000 ft', () => {
  expect(listErrors({ ...validValues, quantity: '999', lengthEach: '1000' }, context)).toEqual({});
});

test('a 400 m cable is edited in a feet project and keeps its exact length', () => {
  const lengthEach = toMicrometres(400, 'm');
  const values = { ...toCableValues({ ...validDesign, lengthEach }, context), quantity: '2' };

  expect(parseValues(values, context, lengthEach)).toMatchObject({ lengthEach, quantity: 2 });
});

test('opening and saving a cable changes nothing, in either unit', () => {
  const endArbitrary = fc
    .record({ hsLength: fc.integer({ min: 1, max: 304_800 }), hsUnit: fc.constantFrom('in', 'mm') })
    .map((cut) => ({
      ...validDesign.endA,
      hsEnabled: true,
      hsSize: '6/2 mm',
      hsColour: 'Red',
      ...cut,
    }));
  const fieldsArbitrary = fc.record({
    label: fc.constantFrom('MIC-01', 'Room 101', 'Lectern'),
    lengthEach: fc.integer({ min: 1, max: 1_000_000_000 }),
    quantity: fc.integer({ min: 2, max: 999 }),
    numberEachPiece: fc.constant(false),
    bought: fc.boolean(),
    endA: endArbitrary,
  });
  fc.assert(
    fc.property(fieldsArbitrary, fc.constantFrom('ft', 'm'), (fields, unit) => {
      const design = { ...validDesign, ...fields };
      const unitContext = createContext({ unit });

      const saved = parseValues(toCableValues(design, unitContext), unitContext, design.lengthEach);

      expect(pickChangedFields(design, saved)).toEqual({});
    }),
  );
});

test('renaming MIC-01 × 4 to "Room 101" stops numbering the pieces', () => {
  const values = toCableValues({ ...validDesign, quantity: 4, numberEachPiece: true }, context);

  expect(parseValues({ ...values, label: 'Room 101' }, context).numberEachPiece).toBe(false);
});

test('a cable that is usually bought is marked as bought', () => {
  expect(parseValues({ ...validValues, cableSpecId: 'hdmi-passive' }, context).bought).toBe(true);
});

describe('a restored draft', () => {
  test('opens with deleted catalog entries and rooms empty', () => {
    const endA = { ...validValues.endA, connectorId: 'deleted' };
    const draft = { ...validValues, cableSpecId: 'deleted', fromRoomId: 'deleted', endA };

    expect(sanitizeCableValues(draft, context, [])).toMatchObject({
      cableSpecId: null,
      fromRoomId: null,
      endA: { connectorId: null },
      endB: { connectorId: 'xlr-3' },
    });
  });

  test('keeps a length typed in feet after the project changes to metres', () => {
    const metricContext = createContext({ unit: 'm' });

    const values = sanitizeCableValues(validValues, metricContext, []);

    expect(parseValues(values, metricContext).lengthEach).toBe(toMicrometres(10, 'ft'));
  });
});
