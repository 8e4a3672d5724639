import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { LEADS } from '@/dev/samples/cables/sampleLeads';
import { groupByCableSpec, groupByJacketColour, sumCables } from '@/lib/totals/lengthTotals';
import { addSpare } from '@/lib/totals/partsLine';
import { buildPartsList } from '@/lib/totals/partsList';
import { planReels } from '@/lib/totals/reels';
import { buildCable, catalog, convertFeet } from './fixtures';

const OPTIONS = { unit: 'ft', sparePercent: 10, reelLength: convertFeet(1000) };

const anyCables = fc.array(
  fc
    .record({
      lead: fc.constantFrom(...Object.values(LEADS)),
      jacketColour: fc.constantFrom('Black', 'Grey', 'Blue'),
      quantity: fc.integer({ min: 1, max: 12 }),
      lengthEach: fc.integer({ min: 1, max: 1000 }).map(convertFeet),
      bought: fc.boolean(),
    })
    .map(({ lead, ...values }) => buildCable({ ...lead, ...values })),
  { maxLength: 15 },
);

const parseAmount = (text) => Number.parseFloat(text.replaceAll(',', ''));

function listAmounts(cables) {
  return buildPartsList(cables, catalog, OPTIONS).flatMap((section) =>
    section.lines.map(({ id, amount, amountWithSpare }) => [id, amount, amountWithSpare]),
  );
}

function sumSections(cables, sectionIds) {
  const sections = buildPartsList(cables, catalog, OPTIONS);
  const lines = sections.filter(({ id }) => sectionIds.includes(id)).flatMap(({ lines }) => lines);
  return sumBy(lines, (line) => parseAmount(line.amount));
}

describe('totals of any cables', () => {
  it('lose no length when grouped by cable and colour', () => {
    fc.assert(
      fc.property(anyCables, (cables) => {
        const groups = groupByCableSpec(cables, catalog).flatMap((spec) =>
          groupByJacketColour(spec.cables),
        );
        expect(sumBy(groups, (group) => group.length)).toBe(sumCables(cables).length);
      }),
    );
  });

  it('show cut and bought lengths that add up to the total', () => {
    fc.assert(
      fc.property(anyCables, (cables) => {
        expect(convertFeet(sumSections(cables, ['cable', 'bought']))).toBe(
          sumCables(cables).length,
        );
      }),
    );
  });

  it('do not depend on the order of the rows', () => {
    fc.assert(
      fc.property(anyCables, (cables) => {
        expect(listAmounts([...cables].reverse())).toEqual(listAmounts(cables));
      }),
    );
  });

  it('count the parts of two lists as the sum of each', () => {
    const countParts = (cables) => sumSections(cables, ['connectors', 'ferrules', 'collars']);
    fc.assert(
      fc.property(anyCables, anyCables, (first, second) => {
        expect(countParts([...first, ...second])).toBe(countParts(first) + countParts(second));
      }),
    );
  });

  it('plan reels that hold the whole length, with at most one half empty', () => {
    fc.assert(
      fc.property(anyCables, (cables) => {
        const { reelCount } = planReels(cables, OPTIONS.reelLength);
        const lengthInReels = sumCables(cables).length / OPTIONS.reelLength;
        expect(reelCount).toBeGreaterThanOrEqual(lengthInReels);
        expect(reelCount).toBeLessThanOrEqual(Math.ceil(2 * lengthInReels));
      }),
    );
  });
});

describe('addSpare', () => {
  it('agrees with exact integer arithmetic', () => {
    const anyStep = fc.constantFrom(1, convertFeet(1));
    fc.assert(
      fc.property(fc.nat(), fc.nat(100), anyStep, (value, percent, step) => {
        const divisor = BigInt(100 * step);
        const stepCount = (BigInt(value) * BigInt(100 + percent) + divisor - 1n) / divisor;
        expect(addSpare(value, percent, step)).toBe(Number(stepCount) * step);
      }),
    );
  });
});
