import {
  allowBlank,
  convertDraftUnit,
  createIntegerRule,
  createLengthField,
  createNumberField,
} from '@/lib/forms/fields';
import { toMicrometres } from '@/lib/units/length';
import { parseNumber } from '@/lib/units/number';

const maxLength = toMicrometres(1000, 'ft');
const getMessage = (field, text) => field.safeParse(text).error.issues[0].message;

test('an untouched length keeps its exact stored value, even past the limit', () => {
  const storedLength = toMicrometres(400, 'm');
  expect(createLengthField({ unit: 'ft', maxLength, storedLength }).parse('1312.34')).toBe(
    storedLength,
  );
});

test.each([
  ['1000.01', 'The length can be at most 1,000 ft.'],
  ['0', 'The length must be more than 0.'],
])('a typed length of %s is rejected', (text, expected) => {
  expect(getMessage(createLengthField({ unit: 'ft', maxLength }), text)).toBe(expected);
});

test.each(['0', '1000', '1.5'])('an integer field from 1 to 999 rejects %s', (text) => {
  expect(getMessage(createNumberField(createIntegerRule(1, 999), '4'), text)).toBe(
    'Use a whole number from 1 to 999.',
  );
});

test('an optional field turns blank text into null', () => {
  expect(allowBlank(createNumberField(createIntegerRule(0, 9), '4')).parse('  ')).toBeNull();
});

test.each([
  ['-6', -6],
  ['−3,5', -3.5],
  ['+2', 2],
  ['-0', 0],
])('parses the signed number %s', (text, expected) => {
  expect(parseNumber(text).value).toBe(expected);
});

test.each([
  ['25', 'ft', '25 ft'],
  ['25', 'm', '25'],
  [`12'6"`, 'ft', `12'6"`],
])(
  'a draft length of %s typed in %s is restored as %s in a metres form',
  (length, lengthUnit, expected) => {
    expect(convertDraftUnit({ length, lengthUnit }, 'length', 'm')).toEqual({
      length: expected,
      lengthUnit: 'm',
    });
  },
);
