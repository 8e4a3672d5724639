import { range } from 'es-toolkit';
import { buildChurch } from '../fat/fatFixture';
import { renderSectionText } from '../support/reportText';
import { ASBESTOS, createSurveyJob } from '../survey/fixtures';

const church = buildChurch();

test('a FAT pass is marked for retest once its amp channel has changed', () => {
  const item = church.fatItems.find(({ ampChannelId }) => ampChannelId);
  const fatItems = [{ ...item, result: 'pass', expectedValue: 'Bridged' }];
  expect(renderSectionText('fat', { ...church, fatItems })).toMatch(
    /1 check to retest.*1 to retest.*RETEST/,
  );
});

test('the uplinks of a 48-port switch get no list of their own', () => {
  const switchPorts = range(1, 53).map((number) => ({
    ...church.switchPorts[0],
    port: String(number),
  }));
  const text = renderSectionText('switches', { ...church, switchPorts });
  expect(text.match(/ports \d+ to \d+/g)).toEqual(['ports 1 to 26', 'ports 27 to 52']);
});

describe('an unanswered safety question in the survey summary', () => {
  const { data } = createSurveyJob({ A: { [ASBESTOS]: 'no' }, B: {}, C: {}, D: {} });
  const text = renderSectionText('survey', data);

  test('counts the rooms when it is open in all of them', () => {
    expect(text).toContain('Not checked: All 4 surveyed rooms');
  });

  test('names the rooms when one has answered it', () => {
    expect(text).toContain('cable route? Not checked: B, C, D');
  });
});
