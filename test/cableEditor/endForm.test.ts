import { BLANK_END, NO_HEATSHRINK } from '@/lib/cables/cable';
import {
  createEndFormSchema,
  replaceConnector,
  restoreClearedConnector,
  toEndValues,
  toMatingEndValues,
} from '@/lib/cables/endForm';
import { changeHeatshrinkUnit } from '@/lib/cables/heatshrinkForm';
import { catalog } from '../totals/fixtures';

const schema = createEndFormSchema(catalog);
const XLR_MALE = toEndValues({ ...BLANK_END, connectorId: 'xlr-3', gender: 'm' }, NO_HEATSHRINK);
const FERRULES = { kind: 'ferrule', ferruleAwg: 22, ferruleConductors: 3 };
const HEATSHRINK = { hsEnabled: true, hsSize: '3/8 in', hsLength: '1', hsColour: 'Red' };

test.each([
  ['gender', { gender: 'none' }],
  ['gender', { connectorId: 'iec-c13', gender: 'm' }],
  ['connectorCount', { connectorCount: '' }],
  ['ferruleAwg', { ...FERRULES, ferruleAwg: null }],
  ['ferruleAwg', { ...FERRULES, ferruleAwg: 9 }],
  ['ferruleAwg', { ...FERRULES, ferruleAwg: 31 }],
  ['ferruleAwg', { hasFerrules: true, ferruleConductors: 3 }],
  ['ferruleConductors', { ...FERRULES, ferruleConductors: null }],
  ['ferruleConductors', { ...FERRULES, ferruleConductors: 65 }],
  ['hsLength', { ...HEATSHRINK, hsLength: '' }],
  ['hsLength', { ...HEATSHRINK, hsLength: '0' }],
  ['hsLength', { ...HEATSHRINK, hsLength: '12 1/8' }],
  ['hsLength', { ...HEATSHRINK, hsLength: '301', hsUnit: 'mm' }],
  ['hsSize', { ...HEATSHRINK, hsSize: ' ' }],
  ['hsColour', { ...HEATSHRINK, hsColour: null }],
])('reports %s for %j', (expectedField, overrides) => {
  const { error } = schema.safeParse({ ...XLR_MALE, ...overrides });

  expect(error.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

test.each([
  { ...FERRULES, ferruleAwg: 10, ferruleConductors: 1 },
  { ...FERRULES, ferruleAwg: 30, ferruleConductors: 64 },
  { ...HEATSHRINK, hsLength: '12' },
  { ...HEATSHRINK, hsLength: '300', hsUnit: 'mm' },
])('accepts %j', (overrides) => {
  expect(schema.safeParse({ ...XLR_MALE, ...overrides }).error).toBeUndefined();
});

test('a ferrule end stores no connector', () => {
  expect(schema.parse({ ...XLR_MALE, ...FERRULES })).toEqual({ ...BLANK_END, ...FERRULES });
});

test('heatshrink that is switched off is neither checked nor stored', () => {
  expect(
    schema.parse({ ...XLR_MALE, ...HEATSHRINK, hsLength: 'x', hsEnabled: false }),
  ).toMatchObject(NO_HEATSHRINK);
});

test('the mate of an end has the other gender and the same heatshrink', () => {
  const values = { ...XLR_MALE, ...HEATSHRINK };

  expect(toMatingEndValues(values, catalog)).toEqual({ ...values, gender: 'f' });
});

test('changing the unit converts a stored cut length', () => {
  const values = { ...XLR_MALE, ...HEATSHRINK, hsStoredLength: 25_400 };

  expect(changeHeatshrinkUnit(values, 'mm').hsLength).toBe('25.4');
});

test('changing the unit keeps a number just typed', () => {
  const values = { ...XLR_MALE, ...HEATSHRINK, hsLength: '30', hsStoredLength: 25_400 };

  expect(changeHeatshrinkUnit(values, 'mm').hsLength).toBe('30');
});

describe('going back to the families', () => {
  const euroblock = {
    ...XLR_MALE,
    connectorId: 'euroblock-3.81-3',
    gender: 'f',
    hasFerrules: true,
    ferruleAwg: 22,
    ferruleConductors: 3,
  };
  const clearedValues = replaceConnector(euroblock, { connectorId: null, gender: 'none' }, catalog);

  test.each([
    ['keeps the ferrules for another screw terminal', 'euroblock-3.5-3', 3],
    ['drops the ferrules for a soldered connector', 'xlr-3', null],
  ])('%s', (_description, connectorId, expectedCount) => {
    const values = replaceConnector(clearedValues, { connectorId, gender: 'f' }, catalog);

    expect(schema.parse(values).ferruleConductors).toBe(expectedCount);
  });

  test('and closing keeps the connector, with the heatshrink just entered', () => {
    expect(restoreClearedConnector({ ...clearedValues, ...HEATSHRINK }, euroblock)).toEqual({
      ...euroblock,
      ...HEATSHRINK,
    });
  });
});
