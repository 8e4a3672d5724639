import { createEnd } from '@/dev/samples/cables/sampleLeads';
import { addCables } from '@/lib/cables/writeCables';
import {
  createCableSpecFormSchema,
  saveCableSpec,
  toCableSpecFormValues,
} from '@/lib/catalog/forms/cableSpecForm';
import {
  createConnectorFormSchema,
  saveConnector,
  toConnectorFormValues,
} from '@/lib/catalog/forms/connectorForm';
import { NEW_PARENT_ID } from '@/lib/catalog/forms/entryFields';
import { listPossibleParents, saveFamily } from '@/lib/catalog/forms/familyForm';
import { buildEntryCopy } from '@/lib/catalog/newEntries';
import { deleteEntry, listEntryUses } from '@/lib/catalog/usage';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { buildCable, catalog } from '../totals/fixtures';

const parseCableForm = (values, entry = {}) =>
  createCableSpecFormSchema(entry, catalog, 'ft').safeParse({
    ...toCableSpecFormValues(entry, 'ft'),
    ...values,
  });
const parseConnectorForm = (values, entry = {}) =>
  createConnectorFormSchema(entry, catalog).safeParse({
    ...toConnectorFormValues(entry),
    ...values,
  });

let repository, projectId, spec, connector;

const listUses = (table, id) => listEntryUses(repository, table, id);
const insertRow = (table, row) =>
  repository.write((transaction) => transaction.insertRows(table, [row]));
const addProjectCables = (...overrides) =>
  repository.write((transaction) => addCables(transaction, projectId, overrides.map(buildCable)));
const deleteOwnEntry = (table, id) =>
  repository.write((transaction) => deleteEntry(transaction, table, id));
const setGenders = (genderChoice) =>
  repository.write((transaction) =>
    saveConnector(transaction, connector, parseConnectorForm({ genderChoice }, connector).data),
  );

beforeEach(async () => {
  const { data } = createTestJob();
  projectId = data.project.id;
  ({ repository } = await openMemoryRepository(data));
  const cableForm = parseCableForm({
    name: 'IC-2',
    cableTypeId: NEW_PARENT_ID,
    newTypeName: 'Intercom',
  });
  const connectorForm = parseConnectorForm({
    name: 'Tuchel 6',
    familyId: NEW_PARENT_ID,
    newFamilyName: 'Tuchel',
    artKey: 'din-5',
  });
  await repository.write(async (transaction) => {
    spec = await saveCableSpec(transaction, {}, cableForm.data);
    connector = await saveConnector(transaction, {}, connectorForm.data);
  });
});

describe('forms', () => {
  test('store blank figures as unknown', () => {
    expect(spec).toMatchObject({
      conductors: null,
      awg: null,
      outerDiameter: null,
      isPlenum: null,
    });
  });

  test('read a diameter typed in inches', () => {
    expect(
      parseCableForm({ name: 'A', cableTypeId: 'line', outerDiameter: '1/4"' }).data.outerDiameter,
    ).toBe(6350);
  });

  test.each([
    [{ name: ' belden  9451 ', cableTypeId: 'line' }, 'name'],
    [{ name: 'A', cableTypeId: NEW_PARENT_ID, newTypeName: 'speaker' }, 'newTypeName'],
    [{ name: 'A', cableTypeId: NEW_PARENT_ID }, 'newTypeName'],
    [{ name: 'A', cableTypeId: 'line', conductors: '2.5' }, 'conductors'],
  ])('reject %j at %s', (values, fieldName) => {
    expect(parseCableForm(values).error.issues[0].path).toEqual([fieldName]);
  });

  test('save a copy of a built-in cable without changing the original', async () => {
    const original = catalog.cableSpecs.getById('belden-1694a');
    const copy = buildEntryCopy(original, catalog.cableSpecs.all);
    await repository.write((transaction) =>
      saveCableSpec(transaction, copy, parseCableForm({}, copy).data),
    );
    expect(
      await repository.listRows('cableSpecs', { maxRunLength: original.maxRunLength }),
    ).toMatchObject([
      original,
      { name: 'Belden 1694A (copy)', builtIn: false, outerDiameter: 7000 },
    ]);
  });

  test('offer no parent to a family that has sub-families', () => {
    expect(listPossibleParents(catalog.connectorFamilies.getById('xlr'), catalog)).toEqual([]);
  });

  test('refuse to remove a gender that is in use', async () => {
    await addProjectCables({ endA: createEnd(connector.id, 'f') });
    await expect(setGenders('m')).rejects.toThrow('Cables in Test job: MIC-01');
  });

  test('remove a gender that is not in use', async () => {
    await addProjectCables({ endA: createEnd(connector.id, 'f') });
    await setGenders('f');
    expect(await repository.listRows('connectors', { id: connector.id })).toMatchObject([
      { genders: ['f'] },
    ]);
  });
});

describe('listEntryUses', () => {
  test('names cables by project, and counts those beyond the third', async () => {
    await addProjectCables(
      ...['A', 'B', 'C', 'D', 'E'].map((label) => ({ label, cableSpecId: spec.id })),
    );
    expect(await listUses('cableSpecs', spec.id)).toEqual([
      'Cables in Test job: A, B, C and 2 others',
    ]);
  });

  test('names a cable once when both of its ends use the connector', async () => {
    await addProjectCables({
      endA: createEnd(connector.id, 'f'),
      endB: createEnd(connector.id, 'm'),
    });
    expect(await listUses('connectors', connector.id)).toEqual(['Cables in Test job: MIC-01']);
  });

  test('names endpoints', async () => {
    await insertRow('endpoints', {
      id: 'plate',
      projectId,
      kind: 'plate',
      name: 'Floor box',
      sortOrder: 0,
    });
    await insertRow('endpointConnectors', {
      id: 'link',
      projectId,
      endpointId: 'plate',
      connectorId: connector.id,
      gender: 'f',
      count: 1,
      sortOrder: 0,
    });
    expect(await listUses('connectors', connector.id)).toEqual([
      'Endpoints in Test job: Floor box',
    ]);
  });

  test('names the cables and standards of a cable type', async () => {
    await insertRow('cableTypeStandards', {
      id: 'standard',
      projectId,
      cableTypeId: spec.cableTypeId,
    });
    expect(await listUses('cableTypes', spec.cableTypeId)).toEqual([
      'Cables of this type: IC-2',
      'Project standards: Test job',
    ]);
  });

  test('names the connectors and sub-families of a family', async () => {
    const values = { name: 'Small', parentId: connector.familyId, artKey: 'din-5', aliases: [] };
    await repository.write((transaction) => saveFamily(transaction, {}, values));
    expect(await listUses('connectorFamilies', connector.familyId)).toEqual([
      'Connectors in this family: Tuchel 6',
      'Sub-families: Small',
    ]);
  });
});

describe('deleteEntry', () => {
  test('deletes an unused entry', async () => {
    await deleteOwnEntry('connectors', connector.id);
    expect(await repository.listRows('connectors', { id: connector.id })).toEqual([]);
  });

  test('refuses a built-in entry', async () => {
    await expect(deleteOwnEntry('connectors', 'xlr-7')).rejects.toThrow('Built-in');
  });

  test('refuses a connector that only a saved lead uses', async () => {
    const { cableSpecId, endA, jacketColour } = buildCable();
    const endB = createEnd(connector.id, 'm');
    await insertRow('savedLeads', {
      id: 'lead',
      name: 'Headset',
      cableSpecId,
      endA,
      endB,
      jacketColour,
      bought: false,
      sortOrder: 0,
    });
    await expect(deleteOwnEntry('connectors', connector.id)).rejects.toThrow(
      'Saved leads: Headset',
    );
  });
});
