import { sumCables } from '@/lib/totals/lengthTotals';
import { getTotalsOptions } from '@/lib/totals/partsLine';
import { buildPartsList } from '@/lib/totals/partsList';
import { catalog, convertFeet, loadSampleJob } from './fixtures';

const { data, cables } = loadSampleJob('church');
const sections = buildPartsList(cables, catalog, getTotalsOptions(data));

const listLines = (sectionId) => sections.find(({ id }) => id === sectionId)?.lines ?? [];
const toAmounts = (lines) => Object.fromEntries(lines.map(({ name, amount }) => [name, amount]));
const toRows = (lines) => lines.map(({ name, detail, amount }) => [name, detail, amount]);

describe('the church job', () => {
  it('has 25 rows, 114 cables and 5,942 ft', () => {
    expect(cables).toHaveLength(25);
    expect(sumCables(cables)).toEqual({ pieceCount: 114, length: convertFeet(5942) });
  });

  it('totals the cable to cut by specific cable', () => {
    expect(toAmounts(listLines('cable'))).toEqual({
      'Line · Belden 9451': '2,298 ft',
      'Category · Cat6': '1,630 ft',
      'Speaker · 12/2': '640 ft',
      'Video coax · Belden 1694A': '540 ft',
      'Microphone · Canare L-4E6S': '400 ft',
      'Speaker · 16/2 plenum': '300 ft',
      'RF coax · RG-8X': '80 ft',
    });
  });

  it.each([
    ['belden-9451', { Grey: '2,250 ft', Black: '48 ft' }],
    ['cat6', { Blue: '1,090 ft', Green: '540 ft' }],
  ])('splits %s by jacket colour', (cableSpecId, expectedAmounts) => {
    const line = listLines('cable').find(({ id }) => id === cableSpecId);
    expect(toAmounts(line?.breakdown)).toEqual(expectedAmounts);
  });

  it('lists the bought patch cords apart from what is cut', () => {
    expect(sections[0]?.total).toBe('5,888 ft');
    expect(toRows(listLines('bought'))).toEqual([
      ['Category · Cat6 patch', '18 × 3 ft · Blue · RJ45 plug to RJ45 plug', '54 ft'],
    ]);
  });

  it('counts connectors by kind and gender', () => {
    expect(toAmounts(listLines('connectors'))).toEqual({
      'XLR 3 male': '40',
      'XLR 3 female': '22',
      'XLR 3 male panel': '6',
      'XLR 3 female panel': '24',
      'RJ45 keystone': '13',
      'RJ45 plug': '3',
      'etherCON panel': '10',
      'Euroblock 3.81, 3-pole': '24',
      'Euroblock 7.62, 2-pole': '8',
      'speakON NL4': '8',
      'BNC 75 Ω male': '6',
      'BNC 50 Ω male': '4',
    });
  });

  it('counts ferrules by AWG', () => {
    expect(toAmounts(listLines('ferrules'))).toEqual({
      '22 AWG / 0.34 mm²': '72',
      '16 AWG / 1.5 mm²': '2',
      '12 AWG / 4 mm²': '16',
    });
  });

  it('totals heatshrink by size, colour and cut length', () => {
    expect(toRows(listLines('heatshrink'))).toEqual([
      ['3/16 in black', '84 × 3/4 in', '63 in'],
      ['3/8 in clear', '16 × 1½ in', '24 in'],
      ['3/8 in red', '16 × 1 in', '16 in'],
      ['1/2 in green', '8 × 2 in', '16 in'],
    ]);
  });

  it('counts a collar at both ends of each mic lead', () => {
    expect(toAmounts(listLines('collars'))).toEqual({ Yellow: '32' });
  });
});
