import { createEnd, createHeatshrink, LEADS } from '@/dev/samples/cables/sampleLeads';
import { buildPartsList } from '@/lib/totals/partsList';
import { toMicrometres } from '@/lib/units/length';
import { buildCable, catalog, convertFeet } from './fixtures';

function listLines(sectionId, cables, options = {}) {
  const defaults = { unit: 'ft', sparePercent: null, reelLength: null };
  const sections = buildPartsList(cables, catalog, { ...defaults, ...options });
  return sections.find(({ id }) => id === sectionId)?.lines ?? [];
}

const createSleevedEnd = (cutLength, unit) =>
  createEnd('xlr-3', 'm', createHeatshrink('3/8 in', 'Red', cutLength, unit));

describe('cable', () => {
  it('totals 3 × 1.2 m as 3.6 m', () => {
    const cable = buildCable({ quantity: 3, lengthEach: toMicrometres(1.2, 'm') });
    expect(listLines('cable', [cable], { unit: 'm' })).toMatchObject([{ amount: '3.6 m' }]);
  });

  it('rounds the length with spare up to a whole unit', () => {
    const cable = buildCable({ lengthEach: convertFeet(48) });
    expect(listLines('cable', [cable], { sparePercent: 10 })).toMatchObject([
      { amount: '48 ft', amountWithSpare: '53 ft' },
    ]);
  });

  it('also gives the total with bought leads, for a cable that is both cut and bought', () => {
    const cables = [buildCable({ quantity: 4 }), buildCable({ bought: true })];
    expect(listLines('cable', cables)).toMatchObject([
      { amount: '40 ft', detail: 'Black · 4 pieces · 50 ft with the bought leads' },
    ]);
  });
});

describe('reels', () => {
  it('needs 3 reels of 1,000 ft for 3 × 600 ft', () => {
    const cable = buildCable({ quantity: 3, lengthEach: convertFeet(600) });
    expect(listLines('cable', [cable], { reelLength: convertFeet(1000) })).toMatchObject([
      { detail: 'Black · 3 pieces · 3 reels' },
    ]);
  });

  it('finds the 2 reels that longest-first packing would miss', () => {
    const cables = [
      buildCable({ quantity: 2, lengthEach: convertFeet(400) }),
      buildCable({ quantity: 4, lengthEach: convertFeet(300) }),
    ];
    expect(listLines('cable', cables, { reelLength: convertFeet(1000) })).toMatchObject([
      { detail: 'Black · 6 pieces · 2 reels' },
    ]);
  });

  it('gives each jacket colour its own reel', () => {
    const cables = [buildCable(), buildCable({ jacketColour: 'Red' })];
    expect(
      listLines('cable', cables, { reelLength: convertFeet(1000) })[0].breakdown,
    ).toMatchObject([
      { name: 'Black', detail: '1 piece · 1 reel' },
      { name: 'Red', detail: '1 piece · 1 reel' },
    ]);
  });

  it('names a piece that is longer than the reel', () => {
    const cables = [buildCable(), buildCable({ label: 'MIC-09', lengthEach: convertFeet(600) })];
    expect(listLines('cable', cables, { reelLength: convertFeet(500) })).toMatchObject([
      { warning: 'Longer than the reel: MIC-09 (600 ft)' },
    ]);
  });
});

describe('connectors', () => {
  it('makes 50 with 10% spare 55', () => {
    const end = createEnd('speakon-nl4', 'none');
    const cable = buildCable({ quantity: 25, endA: end, endB: end });
    expect(listLines('connectors', [cable], { sparePercent: 10 })).toMatchObject([
      { amount: '50', amountWithSpare: '55' },
    ]);
  });

  it('counts each connector of a Y lead', () => {
    const cable = buildCable({ quantity: 3, endA: createEnd('rca', 'm', { connectorCount: 2 }) });
    expect(listLines('connectors', [cable])).toMatchObject([
      { name: 'RCA male', amount: '6' },
      { name: 'XLR 3 male', amount: '3' },
    ]);
  });

  it('totals BNCs, and their spares, per cable', () => {
    const cables = [
      buildCable(LEADS.sdiLine),
      buildCable({ ...LEADS.sdiLine, cableSpecId: 'rg-59' }),
    ];
    expect(listLines('connectors', cables, { sparePercent: 10 })).toMatchObject([
      {
        amount: '4',
        amountWithSpare: '6',
        breakdown: [
          { name: 'For Belden 1694A', amount: '2', amountWithSpare: '3' },
          { name: 'For RG-59', amount: '2', amountWithSpare: '3' },
        ],
      },
    ]);
  });

  it('has no line for a bare end', () => {
    expect(listLines('connectors', [buildCable(LEADS.ceilingLink)])).toEqual([]);
  });
});

describe('heatshrink', () => {
  it('totals 1 in and 25.4 mm of one tubing, × 10, as 20 in', () => {
    const ends = { endA: createSleevedEnd(1, 'in'), endB: createSleevedEnd(25.4, 'mm') };
    expect(listLines('heatshrink', [buildCable({ quantity: 10, ...ends })])).toMatchObject([
      { name: '3/8 in red', detail: '20 × 1 in', amount: '20 in' },
    ]);
  });

  it('lists each cut length of one tubing in the unit that it was given in', () => {
    const ends = { endA: createSleevedEnd(2, 'in'), endB: createSleevedEnd(20, 'mm') };
    expect(
      listLines('heatshrink', [buildCable({ quantity: 5, ...ends })])[0].breakdown,
    ).toMatchObject([
      { name: '5 × 20 mm', amount: '100 mm' },
      { name: '5 × 2 in', amount: '10 in' },
    ]);
  });

  it('ignores the values of heatshrink that is switched off', () => {
    const end = { ...createSleevedEnd(1, 'in'), hsEnabled: false };
    expect(listLines('heatshrink', [buildCable({ endA: end, endB: end })])).toEqual([]);
  });
});

describe('collars', () => {
  it.each([
    ['in another case', 'Red and white', 'red AND white'],
    ['like an Object property', 'constructor', 'constructor'],
  ])('groups own text that is written %s', (_description, first, second) => {
    const cables = [buildCable({ collar: first }), buildCable({ collar: second })];
    expect(listLines('collars', cables)).toMatchObject([{ name: first, amount: '4' }]);
  });
});

describe('bought leads', () => {
  it('need no cable and no parts', () => {
    const options = { unit: 'ft', sparePercent: null, reelLength: null };
    const sections = buildPartsList([buildCable({ bought: true })], catalog, options);
    expect(sections.map(({ id }) => id)).toEqual(['bought']);
  });

  it('are one line whichever way round their ends were entered', () => {
    const lead = buildCable({ bought: true });
    const reversedLead = { ...lead, endA: lead.endB, endB: lead.endA };
    expect(listLines('bought', [lead, reversedLead], { sparePercent: 10 })).toMatchObject([
      { detail: '2 × 10 ft · Black · XLR 3 female to XLR 3 male', amountWithSpare: '3 × 10 ft' },
    ]);
  });
});
