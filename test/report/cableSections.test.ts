import { createEnd, createHeatshrink, LEADS } from '@/dev/samples/cables/sampleLeads';
import { addSampleCable } from '@/dev/samples/cables/sampleRow';
import { checkCable } from '@/lib/checks/checkCable';
import { createTestJob } from '../support/memoryRepository';
import { renderSectionText } from '../support/reportText';
import { buildCable, catalog, convertFeet } from '../totals/fixtures';

const PLAIN_ENDS = { endA: createEnd('xlr-3', 'f'), endB: createEnd('xlr-3', 'm') };
const MISMATCHED_COAX = {
  cableSpecId: 'belden-1694a',
  endA: createEnd('bnc-75', 'm'),
  endB: createEnd('bnc-50', 'm'),
};

function createMicLeadJob(overrides = {}) {
  const job = createTestJob();
  addSampleCable(job, ['MIC-01', LEADS.micLead, 4, 10, 'Stage left', 'Rack'], overrides);
  return job;
}

const renderPullList = (overrides?) =>
  renderSectionText('cables', createMicLeadJob(overrides).data);

describe('pull list', () => {
  test('a row gives every field in words', () => {
    const text = renderPullList({ note: 'Leave a loop', throughVoid: true });
    expect(text).toContain(
      'Microphone · Canare L-4E6S 40 ft MIC-01…04 Stage left to Rack Through the void ' +
        '4 × 10 ft Black jacket, yellow collar Canare L-4E6S ' +
        'XLR 3 female 3/8 in red, cut 1 in XLR 3 male 3/8 in clear, cut 1½ in',
    );
    expect(text).toContain('Leave a loop 4 cables 40 ft');
  });

  test.each([
    ['estimated', 'Estimated: measure first'],
    ['bought', 'Bought ready-made'],
    ['changedAfterCutting', 'Changed after cutting'],
  ])('the %s flag prints only when set', (flag, expectedText) => {
    expect(renderPullList({ [flag]: true })).toContain(expectedText);
    expect(renderPullList()).not.toContain(expectedText);
  });

  test('a warning prints under the end at fault', () => {
    expect(renderPullList(MISMATCHED_COAX)).toContain(
      'BNC 75 Ω male No heatshrink BNC 50 Ω male No heatshrink Check: 50 Ω on 75 Ω cable',
    );
  });

  test('an accepted warning is left out', () => {
    const acceptedWarnings = checkCable(buildCable(MISMATCHED_COAX), catalog).map(({ key }) => key);
    expect(renderPullList({ ...MISMATCHED_COAX, acceptedWarnings })).not.toContain('Check:');
  });

  test('a warning about the whole cable prints with its note', () => {
    const text = renderPullList({ endA: PLAIN_ENDS.endB, note: 'Adaptor' });
    expect(text).toContain('XLR male at both ends Adaptor');
  });

  test.each([
    ['inches on end B alone', createHeatshrink('3/8 in', 'Red', 1), true],
    ['millimetres', createHeatshrink('3/8 in', 'Red', 25, 'mm'), false],
    ['inches, switched off', { ...createHeatshrink('3/8 in', 'Red', 1), hsEnabled: false }, false],
  ])('the ruler follows heatshrink in %s', (_name, heatshrink, hasRuler) => {
    const text = renderPullList({ ...PLAIN_ENDS, endB: createEnd('xlr-3', 'm', heatshrink) });
    expect(text.includes('Heatshrink ruler')).toBe(hasRuler);
  });
});

describe('parts list', () => {
  test('the spare prints beside the exact figure', () => {
    const job = createMicLeadJob({ quantity: 50 });
    job.addRow('totalsSettings', { sparePercent: 10, reelLength: null });
    expect(renderSectionText('parts', job.data)).toContain('XLR 3 male 50 55 with spare');
  });

  test('reel counts name the reel length', () => {
    const job = createMicLeadJob({ quantity: 3, lengthEach: convertFeet(600) });
    job.addRow('totalsSettings', { sparePercent: null, reelLength: convertFeet(1000) });
    expect(renderSectionText('parts', job.data)).toMatch(/from 1,000 ft reels.* 3 reels 1,800 ft/);
  });

  test('the rating that the site requires is stated', () => {
    const job = createMicLeadJob();
    job.addRow('surveyAnswers', {
      roomId: null,
      questionId: 'hazards.cable_fire_rating',
      state: 'answered',
      yes: null,
      value: 'euroclass',
      text: 'Cca',
    });
    expect(renderSectionText('parts', job.data)).toContain('required on this site: Euroclass: Cca');
  });

  test('only cables that are built bring a pinout', () => {
    expect(renderSectionText('parts', createMicLeadJob().data)).toContain(
      'Pinouts in use XLR 3 audio',
    );
    expect(renderSectionText('parts', createMicLeadJob({ bought: true }).data)).not.toContain(
      'Pinouts',
    );
  });
});
