import {
  COLLAR_COLOURS,
  findColourPaint,
  findColourWord,
  HEATSHRINK_COLOURS,
  JACKET_COLOURS,
} from '@/lib/cables/colours';

test('every colour on offer has a paint', () => {
  const colours = [...JACKET_COLOURS, ...COLLAR_COLOURS, ...HEATSHRINK_COLOURS];
  expect(colours.filter((colour) => !findColourPaint(colour))).toEqual([]);
});

test.each([
  [' RED ', 'Red'],
  ['gray', 'Grey'],
  ['Purple', 'Violet'],
  ['green/Yellow', 'Green/yellow'],
])('reads "%s" as %s', (text, expected) => {
  expect(findColourWord(text)).toBe(expected);
});

test.each(['Red and white', 'constructor', '', null])('finds no colour in %p', (text) => {
  expect(findColourPaint(text)).toBeUndefined();
});
