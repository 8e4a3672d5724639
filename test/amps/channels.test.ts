import fc from 'fast-check';
import { createChannelFormSchema, describeTypedTaps } from '@/lib/amps/ampForms';
import { getEffectiveLoad, listAmpsWithChannels } from '@/lib/amps/channels';
import { parseTaps } from '@/lib/amps/parseTaps';
import { getStripColumnCount } from '@/lib/amps/stripColumns';
import { formatGain, formatOhms } from '@/lib/amps/wording';
import { addChannels, duplicateChannel } from '@/lib/amps/writeAmps';
import { getFormErrors } from '../support/formErrors';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { renderSectionText } from '../support/reportText';

const BLANK_CHANNEL = {
  destination: null,
  mode: 'lo-Z',
  loadOhms: null,
  tapWatts: null,
  gainDb: null,
  limiter: null,
};
const BLANK_FORM = {
  output: '1',
  destination: '',
  mode: 'lo-Z',
  loadOhms: '',
  tapWatts: '',
  gainDb: '',
  limiter: '',
};

function createAmpJob(...channels) {
  const job = createTestJob();
  const amp = job.addRow('amps', { name: 'Lobby amp', sortOrder: 0 });
  channels.forEach((channel, sortOrder) =>
    job.addRow('ampChannels', { ...BLANK_CHANNEL, ampId: amp.id, sortOrder, ...channel }),
  );
  return { data: job.data, amp };
}

async function writeAndListChannels(data, operation) {
  const { repository } = await openMemoryRepository(data);
  await repository.write(operation);
  const ampChannels = await repository.listRows('ampChannels');
  return listAmpsWithChannels({ ...data, ampChannels })[0].channels;
}

describe('load', () => {
  test.each([
    [90, '70V', '55.6 Ω'],
    [90, '100V', '111.1 Ω'],
    [2.5, '100V', '4,000 Ω'],
  ])('%d W at %s is %s', (tapWatts, mode, expected) => {
    expect(formatOhms(getEffectiveLoad({ mode, tapWatts, loadOhms: null }))).toBe(expected);
  });

  test('a typed load overrides the taps', () => {
    expect(getEffectiveLoad({ mode: '70V', tapWatts: 90, loadOhms: 60 })).toBe(60);
  });

  test('taps give no load on a low-impedance channel', () => {
    expect(getEffectiveLoad({ mode: 'lo-Z', tapWatts: 90, loadOhms: null })).toBeNull();
  });
});

describe('taps', () => {
  test.each(['90', '90 W', '12 x 7.5', '12×7,5w', '8 * 7.5 + 30', '30+30+30'])(
    '"%s" is 90 W',
    (text) => {
      expect(describeTypedTaps('70V', text)).toBe('90 W at 70 V is 55.6 Ω');
    },
  );

  test.each(['30 +', 'x 5', '30 30', '-90', '1,000', 'many'])('"%s" is rejected', (text) => {
    expect(parseTaps(text).ok).toBe(false);
  });

  test('any sum of products equals its arithmetic total', () => {
    const tapGroup = fc.tuple(
      fc.integer({ min: 1, max: 60 }),
      fc.constantFrom(0.25, 1.5, 3.75, 30),
    );
    fc.assert(
      fc.property(fc.array(tapGroup, { minLength: 1 }), (groups) => {
        const text = groups.map(([count, watts]) => `${count} x ${watts}`).join(' + ');
        const value = groups.reduce((total, [count, watts]) => total + count * watts, 0);
        expect(parseTaps(text)).toEqual({ ok: true, value });
      }),
    );
  });
});

describe('channel form', () => {
  const schema = createChannelFormSchema('amp-id', ['A']);

  test.each([
    ['-4,5', '−4.5 dB'],
    ['−6', '−6 dB'],
    ['+3', '+3 dB'],
    ['-0', '0 dB'],
  ])('a gain of "%s" reads %s', (gainDb, expected) => {
    expect(formatGain(schema.parse({ ...BLANK_FORM, gainDb }).gainDb)).toBe(expected);
  });

  test('the hidden taps of a low-impedance channel are dropped', () => {
    expect(schema.parse({ ...BLANK_FORM, tapWatts: '30 +' }).tapWatts).toBeNull();
  });

  test('each invalid field gets its own error', () => {
    const values = {
      ...BLANK_FORM,
      output: ' a',
      mode: '70V',
      loadOhms: '0',
      tapWatts: '0',
      gainDb: '61',
    };
    expect(getFormErrors(schema, values)).toEqual({
      output: 'Another channel has this output.',
      loadOhms: 'Use a load from 0.5 to 100,000 Ω.',
      tapWatts: 'The taps must add up to between 0.1 and 10,000 W.',
      gainDb: 'Use a gain from −100 to +60 dB.',
    });
  });
});

describe('writes', () => {
  test.each([
    [[], 8, '1 2 3 4 5 6 7 8'],
    [['1+2'], 2, '1+2 3 4'],
    [['1', '8'], 4, '1 8 9 10 11 12'],
  ])('outputs %j and %d more are %s', async (outputs, count, expected) => {
    const { data, amp } = createAmpJob(...outputs.map((output) => ({ output })));
    const channels = await writeAndListChannels(data, (transaction) =>
      addChannels(transaction, amp, count, 'lo-Z'),
    );
    expect(channels.map(({ output }) => output).join(' ')).toBe(expected);
  });

  test('a duplicate has the same settings on the next output', async () => {
    const { data } = createAmpJob({ output: '1', gainDb: -6 }, { output: '2' });
    const channels = await writeAndListChannels(data, (transaction) =>
      duplicateChannel(transaction, data.ampChannels[0]),
    );
    expect(channels[2]).toMatchObject({ output: '3', gainDb: -6 });
  });
});

test.each([
  [{ destination: 'Main right', gainDb: -12 }, 390, 4],
  [{ destination: 'Main right' }, 320, 2],
  [{ destination: 'Loudspeakers' }, 390, 2],
  [{ gainDb: -10.5 }, 390, 2],
  [{ destination: 'Loudspeakers' }, 768, 4],
])('strips with %j at width %d take %d columns', (values, windowWidth, expected) => {
  const channels = ['1', '2', '3', '4'].map((output) => ({ ...BLANK_CHANNEL, output, ...values }));
  expect(getStripColumnCount(channels, windowWidth)).toBe(expected);
});

describe('report', () => {
  test('prints every setting of a channel', () => {
    const { data } = createAmpJob({
      output: 'A',
      destination: '<Lobby>',
      mode: '70V',
      tapWatts: 90,
      gainDb: -6,
      limiter: '100 W',
    });
    expect(renderSectionText('amps', data)).toContain(
      'Output A <Lobby> Gain −6 dB Mode 70 V Load 55.6 Ω 90 W of taps Limiter 100 W',
    );
  });

  test('prints an amp that has no channels', () => {
    expect(renderSectionText('amps', createAmpJob().data)).toContain('Lobby amp 0 channels');
  });
});
