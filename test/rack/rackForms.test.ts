import {
  createGearFormSchema,
  rackSettingsFormSchema,
  toGearFormValues,
  toRackSettingsFormValues,
} from '@/lib/rack/rackForms';
import { DEFAULT_RACK_SETTINGS } from '@/lib/rack/rackSettings';
import { gearRules } from '@/lib/rack/recordRules';
import { createRackJob } from './fixtures';

// 400 mm shown in inches, which the form can only display rounded.
const [storedGear] = createRackJob([{ depth: 400_000, depthUnit: 'in' }]).data.gear;

const parseGearForm = (edits) =>
  createGearFormSchema(storedGear).safeParse({ ...toGearFormValues(storedGear, 'in'), ...edits });

const parseSettingsForm = (edits) =>
  rackSettingsFormSchema.safeParse({
    ...toRackSettingsFormValues(DEFAULT_RACK_SETTINGS),
    ...edits,
  });

const getErrors = ({ error }) =>
  Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));

describe('the gear form', () => {
  test('returns the stored values exactly when nothing is edited', () => {
    expect(parseGearForm({}).data).toEqual(gearRules.parse(storedGear));
  });

  test('reports every missing answer at once', () => {
    expect(getErrors(parseGearForm(toGearFormValues(undefined, 'in')))).toEqual({
      name: 'Give the gear a name.',
      'depth.text': 'Type the depth.',
      plug: 'Choose a power plug, or None.',
    });
  });

  test.each([
    ['0.8', 800],
    ['4,35', 4350],
    ['0', 0],
    [' ', null],
  ])('stores a draw of "%s" as %s milliamps', (drawA, expected) => {
    expect(parseGearForm({ drawA }).data.drawA).toBe(expected);
  });

  test.each([
    ['16 1/2', 'in', 419_100],
    ['350', 'mm', 350_000],
    ['35 cm', 'in', 350_000],
  ])('stores a depth of "%s" in a field in %s as %i micrometres', (text, unit, expected) => {
    expect(parseGearForm({ depth: { text, unit } }).data.depth).toBe(expected);
  });

  test.each([
    [{ ru: '1.5' }, { ru: 'Use a whole number from 0 to 48.' }],
    [{ plugCount: '0' }, { plugCount: 'Use a whole number from 1 to 24.' }],
    [{ drawA: '-1' }, { drawA: 'Use 0 to 200 A.' }],
    [{ drawA: '600 W' }, { drawA: 'Type a number, such as 2.5.' }],
    [{ depth: { text: '400', unit: 'in' } }, { 'depth.text': 'The length can be at most 60 in.' }],
  ])('refuses %j', (edits, expectedErrors) => {
    expect(getErrors(parseGearForm(edits))).toEqual(expectedErrors);
  });
});

describe('the settings form', () => {
  test('returns the stored values when nothing is edited', () => {
    expect(parseSettingsForm({}).data).toEqual(DEFAULT_RACK_SETTINGS);
  });

  test.each([
    [{ circuitLoadFactor: '80' }, { circuitLoadFactor: 'Use 0.1 to 1, such as 0.8 for 80%.' }],
    [{ circuitCapacityA: '0' }, { circuitCapacityA: 'Use 1 to 200 A.' }],
  ])('refuses %j', (edits, expectedErrors) => {
    expect(getErrors(parseSettingsForm(edits))).toEqual(expectedErrors);
  });
});
