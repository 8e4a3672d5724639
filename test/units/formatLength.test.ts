import * as fc from 'fast-check';
import { formatLength, formatLengthInput, toMicrometres } from '@/lib/units/length';
import { parseLength } from '@/lib/units/parseLength';

test.each([
  [10, 'ft', 'm', '3.048 m'],
  [3.048, 'm', 'ft', '10 ft'],
  [2298, 'ft', 'ft', '2,298 ft'],
  [62.5, 'ft', 'ft', '62.5 ft'],
  [148, 'in', 'ft', '12 ft 4 in'],
  [8, 'in', 'ft', '8 in'],
  [3, 'm', 'ft', '9.84 ft'],
  [0.1875, 'in', 'in', '3/16 in'],
  [1.5, 'in', 'in', '1½ in'],
  [1.375, 'in', 'in', '1 3/8 in'],
  [1, 'in', 'mm', '25.4 mm'],
  [0.25, 'in', 'mm', '6.4 mm'],
  [1.0005, 'm', 'm', '1.001 m'],
])('formats %d %s in %s as "%s"', (value, sourceUnit, unit, expected) => {
  expect(formatLength(toMicrometres(value, sourceUnit), unit)).toBe(expected);
});

test('sums 3 × 1.2 m to exactly 3.6 m', () => {
  expect(formatLength(3 * toMicrometres(1.2, 'm'), 'm')).toBe('3.6 m');
});

test.each([
  ['ft', 3_175],
  ['in', 3_175],
  ['m', 1_000],
  ['mm', 100],
])('field text in %s parses back to the same length', (unit, step) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300_000 }), (stepCount) => {
      const length = stepCount * step;
      expect(parseLength(formatLengthInput(length, unit), unit).value).toBe(length);
    }),
  );
});
