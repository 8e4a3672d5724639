import { toggleResult } from '@/lib/fat/writeFat';
import { renderSectionText } from '../support/reportText';
import { buildChurch, listDeviceItems, openProject } from './fatFixture';

test('the filled sheet starts with its counts', () => {
  const data = buildChurch();
  const results = ['pass', 'pass', 'pass', 'fail', 'untested', 'untested'];
  const fatItems = results.map((result, index) => ({ ...data.fatItems[index], result }));
  expect(renderSectionText('fat', { ...data, fatItems })).toContain(
    '6 Checks 3 Passed 1 Failed 0 N/A 2 Untested',
  );
});

test('failures are printed before the first device', () => {
  expect(renderSectionText('fat', buildChurch())).toMatch(
    /Failures 2 checks.*Lobby stays live.*Thumps at power-off.*Power conditioner/,
  );
});

test('the sheet ends with lines for the tester and the witness', () => {
  expect(renderSectionText('fat', buildChurch())).toMatch(
    /Tester Signature Date Witness Signature Date$/,
  );
});

test('the blank checklist has every item, and no result, note or time', () => {
  const data = buildChurch();
  const text = renderSectionText('fat', data, { isFatBlank: true });
  for (const item of data.fatItems) expect(text).toContain(item.text);
  expect(text).not.toMatch(/Failures|FAIL|Lobby stays live|\d\d:\d\d| done/);
});

describe('the expected impedance of a 90 W line at 70 V', () => {
  async function openLine() {
    const { repository, data, loadData } = await openProject();
    const channel = data.ampChannels.find(({ tapWatts }) => tapWatts === 90);
    const item = listDeviceItems(data, 'Amp, lobby').find(
      ({ ampChannelId, heading }) => ampChannelId === channel.id && heading === 'speakerImpedance',
    );
    return {
      passItem: () => repository.write((transaction) => toggleResult(transaction, item.id, 'pass')),
      setTaps: (tapWatts) =>
        repository.write((transaction) =>
          transaction.updateRows('ampChannels', [channel.id], { tapWatts }),
        ),
      renderText: async () => renderSectionText('fat', await loadData()),
    };
  }

  test('is 55.6 Ω', async () => {
    const line = await openLine();
    expect(await line.renderText()).toContain('Expected 55.6 Ω');
  });

  test('follows a change of taps that precedes the result', async () => {
    const line = await openLine();
    await line.setTaps(120);
    await line.passItem();
    expect(await line.renderText()).toContain('Expected 41.7 Ω');
  });

  test('names both values when the taps change after the result', async () => {
    const line = await openLine();
    await line.passItem();
    await line.setTaps(120);
    expect(await line.renderText()).toContain('Tested against 55.6 Ω, since changed to 41.7 Ω');
  });
});
