import { renderSectionText } from '../support/reportText';
import { buildDraws, createRackJob } from './fixtures';

const renderRackText = (gear) => renderSectionText('rack', createRackJob(gear).data);

test('prints both circuit counts where whole devices need more', () => {
  expect(renderRackText(buildDraws(7, 7, 7))).toContain(
    '2 by total load, 3 with each device on one circuit',
  );
});

test('prints one circuit count where both agree', () => {
  expect(renderRackText(buildDraws(10, 5))).not.toContain('by total load');
});

test('prints the suggested split', () => {
  expect(renderRackText(buildDraws(10, 5))).toContain('Circuit 1 Item 1 10 A Circuit 2 Item 2 5 A');
});

test('prints gear with an unknown draw as not assigned', () => {
  expect(renderRackText([{ drawA: null }])).toContain('Not assigned Item 1 Unknown');
});

test('prints no split for a rack of passive gear', () => {
  expect(renderRackText([{ plug: 'none', drawA: null }])).not.toContain('Suggested split');
});

test('numbers the rack units from the bottom', () => {
  expect(renderRackText([{ ru: 1 }, { ru: 2 }])).toMatch(/3 Item 1 .* 2 1 Item 2/);
});

test('prints 0 RU gear beside the rack', () => {
  expect(renderRackText([{ name: 'Strip', ru: 0 }])).toContain('Beside the rack Strip 0 RU');
});
