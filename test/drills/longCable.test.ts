// 400 m is 1,312 ft, which is past the limit for a length typed in feet.
import { joinCableRows } from '@/lib/cables/cableRows';
import { toCableValues } from '@/lib/cables/cableValues';
import { addCables, updateCables } from '@/lib/cables/writeCables';
import { loadProjectData } from '@/lib/db/snapshots';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { toMicrometres } from '@/lib/units/length';
import { createBackup, openDevice, restoreBytes } from '../backup/fixtures';
import { buildValues, createContext, parseValues } from '../cableEditor/fixtures';
import { createTestJob } from '../support/memoryRepository';

const lengthEach = toMicrometres(400, 'm');

async function openProjectTurnedToFeet() {
  const { data } = createTestJob({ lengthUnit: 'm' });
  const projectId = data.project.id;
  const device = await openDevice([data]);
  const context = createContext({ unit: 'm' });
  const design = parseValues({ ...buildValues(context), lengthEach: '400' }, context);
  await device.repository.write(async (transaction) => {
    await addCables(transaction, projectId, [design]);
    await transaction.updateRows('projects', [projectId], { lengthUnit: 'ft' });
  });
  const [cable] = joinCableRows(await loadProjectData(device.repository, projectId));
  return { ...device, projectId, cable };
}

describe('a 400 m cable in a project since turned to feet', () => {
  test('can be edited', async () => {
    const { repository, cable } = await openProjectTurnedToFeet();
    const context = createContext({ unit: 'ft' });
    const values = { ...toCableValues(cable, context), quantity: '2' };
    const design = parseValues(values, context, cable.lengthEach);

    await repository.write((transaction) => updateCables(transaction, [cable.id], design));

    expect(await repository.listRows('cableRuns')).toMatchObject([{ lengthEach, quantity: 2 }]);
  });

  test('can be duplicated with its project', async () => {
    const { repository, services, projectId } = await openProjectTurnedToFeet();
    await duplicateProject(repository, services, projectId, { keepProgress: false });
    expect(await repository.listRows('cableRuns')).toMatchObject([{ lengthEach }, { lengthEach }]);
  });

  test('can be backed up and restored', async () => {
    const target = await openDevice();
    await restoreBytes(target, await createBackup(await openProjectTurnedToFeet()));
    expect(await target.repository.listRows('cableRuns')).toMatchObject([{ lengthEach }]);
  });
});
