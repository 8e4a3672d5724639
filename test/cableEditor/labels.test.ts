import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createLabelAllocator, findRepeatedLabelIds, formatLabel } from '@/lib/cables/labels';
import { matchesLabelScheme } from '@/lib/cables/labelScheme';

const createNumbered = (label, quantity = 1) => ({ label, quantity, numberEachPiece: true });

const cablesArbitrary = fc
  .array(
    fc.record({
      label: fc
        .tuple(fc.constantFrom('MIC', 'mic', 'NET'), fc.integer({ min: 0, max: 60 }))
        .map(([prefix, number]) => `${prefix}-${String(number).padStart(2, '0')}`),
      quantity: fc.integer({ min: 1, max: 12 }),
      numberEachPiece: fc.boolean(),
    }),
    { maxLength: 20 },
  )
  .map((cables) => cables.map((cable, index) => ({ ...cable, id: String(index) })));

function listPieceLabels({ label, quantity, numberEachPiece }) {
  const [prefix, number] = label.toUpperCase().split('-');
  return range(numberEachPiece ? quantity : 1).map(
    (offset) => `${prefix}-${Number(number) + offset}`,
  );
}

test.each([
  ['MIC-01', 8, 'MIC-01…08'],
  ['MIC-01', 1, 'MIC-01'],
  ['MIC-98', 4, 'MIC-98…101'],
  ['R2-007b', 3, 'R2-007…009b'],
  ['Lectern', 3, 'Lectern'],
])('formats %s × %i as %s', (label, quantity, expected) => {
  expect(formatLabel(createNumbered(label, quantity))).toBe(expected);
});

test('a cable whose pieces are not numbered keeps its label', () => {
  expect(formatLabel({ label: 'Room 101', quantity: 4, numberEachPiece: false })).toBe('Room 101');
});

test.each([
  ['MIC-01', 'PREFIX-01', true],
  ['MIC-100', 'PREFIX-01', true],
  ['Room 101', 'PREFIX-01', false],
  ['MIC-1', 'PREFIX-01', false],
  ['AV.NET.004', 'AV.PREFIX.001', true],
  ['AVXNETX004', 'AV.PREFIX.001', false],
  ['1042', '1001', true],
])('%s matches the scheme %s: %s', (label, scheme, expected) => {
  expect(matchesLabelScheme(label, scheme)).toBe(expected);
});

test('the allocator skips a gap that is too small for every piece', () => {
  const allocateLabel = createLabelAllocator([
    createNumbered('MIC-01', 4),
    createNumbered('MIC-07'),
  ]);

  expect(allocateLabel(createNumbered('MIC-01', 4))).toBe('MIC-08');
});

test('the allocator adds a number to a taken label that has none', () => {
  const cable = createNumbered('Lectern');
  const allocateLabel = createLabelAllocator([cable]);

  expect([allocateLabel(cable), allocateLabel(cable)]).toEqual(['Lectern 2', 'Lectern 3']);
});

test('a cable is flagged exactly when one of its piece labels is on another cable', () => {
  fc.assert(
    fc.property(cablesArbitrary, (cables) => {
      const sharesLabel = (first, second) =>
        first !== second &&
        listPieceLabels(first).some((label) => listPieceLabels(second).includes(label));
      const expectedIds = cables
        .filter((cable) => cables.some((other) => sharesLabel(cable, other)))
        .map(({ id }) => id);

      expect(findRepeatedLabelIds(cables)).toEqual(new Set(expectedIds));
    }),
  );
});

test('an allocated label never overlaps an existing or an earlier allocated one', () => {
  fc.assert(
    fc.property(cablesArbitrary, cablesArbitrary, (existingCables, copies) => {
      const allocateLabel = createLabelAllocator(existingCables);
      const takenLabels = new Set(existingCables.flatMap(listPieceLabels));

      const newLabels = copies.flatMap((copy) =>
        listPieceLabels({ ...copy, label: allocateLabel(copy) }),
      );

      expect(new Set([...takenLabels, ...newLabels]).size).toBe(
        takenLabels.size + newLabels.length,
      );
    }),
  );
});
