import * as fc from 'fast-check';
import { toMicrometres } from '@/lib/units/length';
import { parseLength } from '@/lib/units/parseLength';

test.each([
  [`12'6"`, 'ft', 12.5],
  [`12' 6`, 'ft', 12.5],
  [`12'-6"`, 'ft', 12.5],
  ['12ft 6in', 'ft', 12.5],
  ['12’6”', 'ft', 12.5],
  [`12'6''`, 'ft', 12.5],
  ['12 Feet 6 Inches', 'ft', 12.5],
  ['12 ft. 6 in.', 'ft', 12.5],
  [`1' 1 1/2"`, 'in', 13.5],
  ['18"', 'ft', 1.5],
  ['12.6', 'ft', 12.6],
  [' 10 FT ', 'ft', 10],
  ['3.048m', 'ft', 10],
  ['1 1/2', 'in', 1.5],
  ['1-1/2', 'in', 1.5],
  ['1½', 'in', 1.5],
  ['1-½', 'in', 1.5],
  ['3/4', 'in', 0.75],
  ['¾"', 'in', 0.75],
  ['.5', 'in', 0.5],
  ['3,5', 'm', 3.5],
  ['0,125', 'm', 0.125],
  ['350cm', 'm', 3.5],
  ['3m50', 'm', 3.5],
  ['3 m 5 cm', 'm', 3.05],
  ['2 metres', 'm', 2],
  ['1,250.5', 'mm', 1250.5],
  ['1.250,5', 'mm', 1250.5],
])('reads %s in a %s field as %d', (text, unit, expected) => {
  expect(parseLength(text, unit)).toEqual({ ok: true, value: toMicrometres(expected, unit) });
});

test.each([
  '',
  '12 6',
  '10-12',
  '1/0',
  '1e3',
  '-5',
  'about ten',
  '11/2',
  '3m5',
  `12'13"`,
  '0x10',
  '1.2.3',
])('rejects "%s" with an example', (text) => {
  expect(parseLength(text, 'ft')).toEqual({
    ok: false,
    message: `Type a length such as 10, 12.5 or 12'6".`,
  });
});

test('rejects 1,000 and names both readings', () => {
  expect(parseLength('1,000', 'ft').message).toBe('1,000 can be read two ways. Type 1000 or 1.');
});

test('returns a non-negative integer for any text that it accepts', () => {
  const character = fc.constantFrom(...`0123456789 .,/-'"ftinmc½`);
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 8 }), (text) => {
      const result = parseLength(text, 'ft');
      expect(!result.ok || (Number.isInteger(result.value) && result.value >= 0)).toBe(true);
    }),
  );
});

test('rejects 1.500 in a millimetre field and names both readings', () => {
  expect(parseLength('1.500', 'mm').message).toBe('1.500 can be read two ways. Type 1500 or 1.5.');
});
