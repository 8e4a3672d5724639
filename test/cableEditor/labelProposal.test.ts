import { getProposedLabel } from '@/lib/cables/cableForm';
import { createBlankCableValues, toNextValues } from '@/lib/cables/cableValues';
import { buildCable } from '../totals/fixtures';
import { buildValues, createContext } from './fixtures';

const buildMicCable = (label, quantity = 1) =>
  buildCable({ label, quantity, numberEachPiece: true, cableSpecId: 'microphone-24' });

function proposeMicLabel(contextOptions) {
  const context = createContext(contextOptions);
  return getProposedLabel(buildValues(context), context);
}

test('the first cable of a type takes the prefix from the catalog', () => {
  expect(proposeMicLabel({})).toBe('MIC-01');
});

test('a blank cable continues from the last cable in the list', () => {
  const context = createContext({ cables: [buildMicCable('A-009')] });

  expect(getProposedLabel(createBlankCableValues(context), context)).toBe('A-010');
});

test('a type continues from its own last label', () => {
  const cables = [buildMicCable('STG-01', 8), buildCable({ label: 'NET-01', cableSpecId: 'cat6' })];

  expect(proposeMicLabel({ cables })).toBe('STG-09');
});

test('a prefix in the standards overrides the labels used so far', () => {
  const cableTypeStandards = [{ cableTypeId: 'microphone', labelPrefix: 'XLR' }];

  expect(proposeMicLabel({ cables: [buildMicCable('STG-01')], cableTypeStandards })).toBe('XLR-01');
});

test('a changed scheme applies to the next label', () => {
  const standard = { labelScheme: 'PREFIX-001' };

  expect(proposeMicLabel({ cables: [buildMicCable('MIC-01', 4)], standard })).toBe('MIC-005');
});

test('Save and next skips the labels that are taken', () => {
  const context = createContext({ cables: [buildMicCable('MIC-02', 3), buildMicCable('MIC-01')] });

  expect(getProposedLabel(toNextValues(buildValues(context), 'MIC-01'), context)).toBe('MIC-05');
});
