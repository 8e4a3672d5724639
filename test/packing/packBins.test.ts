import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { packBins } from '@/lib/packing/packBins';

const packSizes = (sizes: number[], capacity: number) => packBins(sizes, (size) => size, capacity);

function countBinsByBruteForce(sizes: number[], capacity: number, loads: number[] = []): number {
  const [size, ...otherSizes] = sizes;
  if (size === undefined) return loads.length;
  const loadsPerChoice = loads
    .map((_load, binIndex) => loads.map((load, index) => (index === binIndex ? load + size : load)))
    .filter((choice) => choice.every((load) => load <= capacity));
  return Math.min(
    ...[...loadsPerChoice, [...loads, size]].map((choice) =>
      countBinsByBruteForce(otherSizes, capacity, choice),
    ),
  );
}

test('no items need no bins', () => {
  expect(packSizes([], 10)).toEqual({ bins: [], oversizeItems: [] });
});

test('an item is never split between bins', () => {
  expect(packSizes([600, 600, 600], 1000).bins).toHaveLength(3);
});

test('an item equal to the capacity fits, and a larger one is returned apart', () => {
  expect(packSizes([11, 10], 10)).toEqual({
    bins: [{ items: [10], load: 10 }],
    oversizeItems: [11],
  });
});

test('finds the packing that first-fit decreasing misses', () => {
  const bin = { items: [56, 36, 36], load: 128 };
  expect(packSizes([56, 56, 36, 36, 36, 36], 128).bins).toEqual([bin, bin]);
});

test('uses as few bins as brute force', () => {
  const sizesArbitrary = fc.array(fc.integer({ min: 15, max: 60 }), { minLength: 6, maxLength: 9 });
  fc.assert(
    fc.property(sizesArbitrary, (sizes) => {
      expect(packSizes(sizes, 100).bins).toHaveLength(countBinsByBruteForce(sizes, 100));
    }),
  );
});

test('reassembles 20 items that were cut from 5 full bins', () => {
  const cutSize = fc.integer({ min: 150_000, max: 300_000 });
  const cutsArbitrary = fc.array(fc.tuple(cutSize, cutSize, cutSize), {
    minLength: 5,
    maxLength: 5,
  });
  fc.assert(
    fc.property(cutsArbitrary, (cutsPerBin) => {
      const sizes = cutsPerBin.flatMap((cuts) => [...cuts, 1_000_000 - sum(cuts)]);
      expect(packSizes(sizes, 1_000_000).bins).toHaveLength(5);
    }),
  );
});

test('returns every item once and overfills no bin', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(120), { maxLength: 60, size: 'max' }), (sizes) => {
      const { bins, oversizeItems } = packSizes(sizes, 100);
      const returnedSizes = [...bins.flatMap((bin) => bin.items), ...oversizeItems];
      expect(returnedSizes.sort()).toEqual([...sizes].sort());
      expect(bins.filter((bin) => bin.load > 100 || bin.load !== sum(bin.items))).toEqual([]);
    }),
  );
});

test('packs 60,000 items longest first', () => {
  const sizes = Array.from({ length: 60_000 }, (_item, index) => (index % 2 ? 600 : 400));
  expect(packSizes(sizes, 1000).bins).toHaveLength(30_000);
});
