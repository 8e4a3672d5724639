import { createBlankCableValues } from '@/lib/cables/cableValues';
import { checkCable } from '@/lib/checks/checkCable';
import { COMMON_LEADS } from '@/lib/leads/commonLeads';
import { addSavedLead, createLeadNameSchema, listLeads, toLeadDesign } from '@/lib/leads/leads';
import { openMemoryRepository } from '../support/memoryRepository';
import { buildValues, createContext, parseValues } from './fixtures';

const context = createContext();

test.each(COMMON_LEADS)('$name makes a valid cable with no warning', (lead) => {
  const design = parseValues(buildValues(context, lead), context);

  expect(
    checkCable(design, context.catalog, { isLabelRepeated: false, isPlenumRequired: false }),
  ).toEqual([]);
});

test('a saved lead reproduces its cable in a project with other standards', async () => {
  const values = { ...buildValues(context), collar: 'Yellow' };
  const { repository } = await openMemoryRepository();
  await repository.write((transaction) =>
    addSavedLead(transaction, 'Stage lead', toLeadDesign(values, context)),
  );
  const otherContext = createContext({
    standard: { hsEnabled: true, hsSize: '1/4 in', hsLength: 25_400, hsColour: 'Red' },
    cableTypeStandards: [{ cableTypeId: 'microphone', jacketColour: 'Blue' }],
  });

  const [lead] = listLeads(await repository.listRows('savedLeads'));

  expect(parseValues(buildValues(otherContext, lead), otherContext)).toEqual(
    parseValues(values, context),
  );
});

test('an unfinished cable cannot be saved as a lead', () => {
  expect(toLeadDesign(createBlankCableValues(context), context)).toBeNull();
});

test('a lead cannot take the name of another', () => {
  const { error } = createLeadNameSchema(COMMON_LEADS).safeParse({ name: ' mic LEAD' });

  expect(error.issues[0].message).toBe('Another lead has this name.');
});
