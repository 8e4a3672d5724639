import fc from 'fast-check';
import { drawText } from '@/lib/art/parts/lettering';
import { formatPath, parsePath } from '@/lib/art/path';
import { drawOutline, flattenFigure } from '@/lib/art/shapes';
import { mirrorFigure, scaleFigure } from '@/lib/art/transform';

const formatFigure = (figure) =>
  formatPath(flattenFigure(figure).flatMap(({ segments }) => segments));

test.each([
  ['M1 2h3v4H0V1z', 'M1 2L4 2L4 6L0 6L0 1Z'],
  ['M1 1 2 2l.5-.5.5.5', 'M1 1L2 2L2.5 1.5L3 2'],
  ['M5 5h1zm1 1q1 0 1 1', 'M5 5L6 5ZM6 6Q7 6 7 7'],
  ['M1 1a2 3 0 1 0 4 0', 'M1 1A2 3 0 1 0 5 1'],
  ['M1e-15 2', 'M0 2'],
])('parses %s to absolute coordinates', (data, expected) => {
  expect(formatPath(parsePath(data))).toBe(expected);
});

test.each(['M1 2L3', 'M1 2S1 2 3 4', 'MNaN 2'])('rejects %s', (data) => {
  expect(() => parsePath(data)).toThrow('Invalid path command');
});

test('relative lines end at the sum of their offsets', () => {
  const offset = fc.integer({ min: -99, max: 99 });
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { minLength: 1 }), (offsets) => {
      const expected = offsets.reduce(([x, y], [dx, dy]) => [x + dx, y + dy]);
      expect(parsePath(`M0 0l${offsets.flat().join(' ')}`).at(-1).points).toEqual([expected]);
    }),
    { seed: 1 },
  );
});

test('scaling a figure scales its arc radii', () => {
  expect(formatFigure(scaleFigure(drawOutline('M20 20a2 2 0 0 1 4 0'), 2))).toBe(
    'M20 20A4 4 0 0 1 28 20',
  );
});

test('mirroring a figure reverses the direction of its arcs', () => {
  expect(formatFigure(mirrorFigure(drawOutline('M0 0a2 2 0 0 1 4 0'), 96))).toBe(
    'M96 0A2 2 0 0 0 92 0',
  );
});

test('mirroring moves lettering without reversing it', () => {
  expect(formatFigure(mirrorFigure(drawText('75', 30, 20, 6), 96))).toBe(
    formatFigure(drawText('75', 66, 20, 6)),
  );
});
