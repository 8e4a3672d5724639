import { randomUUID } from 'node:crypto';
import { buildSampleJob } from '@/dev/samples/jobs';
import { countStandards, listProjectStandards } from '@/lib/standards/standards';
import {
  saveStandards,
  standardsFormSchema,
  toStandardsValues,
} from '@/lib/standards/standardsForm';
import { buildValues, createContext, findLead, parseValues } from '../cableEditor/fixtures';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { renderSectionText } from '../support/reportText';

const HEATSHRINK = { hsEnabled: true, hsSize: '1/4 in', hsLength: 25_400, hsColour: 'Red' };
const church = buildSampleJob('church', randomUUID);

describe('a new cable', () => {
  const context = createContext({
    standard: HEATSHRINK,
    cableTypeStandards: [{ cableTypeId: 'microphone', labelPrefix: 'XLR', jacketColour: 'Blue' }],
  });

  test('takes its label, jacket colour and heatshrink from the standards', () => {
    expect(parseValues(buildValues(context), context)).toMatchObject({
      label: 'XLR-01',
      jacketColour: 'Blue',
      endA: HEATSHRINK,
      endB: HEATSHRINK,
    });
  });

  test('keeps a jacket colour that the user chose', () => {
    expect(
      parseValues({ ...buildValues(context), jacketColour: 'Red' }, context).jacketColour,
    ).toBe('Red');
  });

  test('gets no heatshrink from a bought lead', () => {
    expect(parseValues(buildValues(context, findLead('HDMI lead')), context).endA.hsEnabled).toBe(
      false,
    );
  });
});

test('a scheme without a number is refused', () => {
  const values = { ...toStandardsValues(church, 'ft'), labelScheme: 'PREFIX-NN' };

  expect(standardsFormSchema.safeParse(values).error.issues[0].message).toBe(
    'Include the first number, as in PREFIX-01.',
  );
});

test('saving the untouched form leaves a project without standards', async () => {
  const { data } = createTestJob();
  const { repository } = await openMemoryRepository(data);
  const standards = standardsFormSchema.parse(toStandardsValues(data, 'ft'));

  await repository.write((transaction) => saveStandards(transaction, data.project.id, standards));

  expect(await repository.read(listProjectStandards)).toEqual([]);
});

test('counts each cable type and each other standard once', () => {
  expect(countStandards(church)).toBe(8);
});

test.each([
  'PREFIX-01',
  'Line MIC-01, MIC-02… Grey',
  '3/16 in black, cut 3/4 in',
  'Green Cat6 is PoE',
  'T568B',
])('the report prints "%s"', async (expected) => {
  expect(await renderSectionText('standards', church)).toContain(expected);
});
