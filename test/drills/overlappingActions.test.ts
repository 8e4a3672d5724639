import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { buildEveryTableJob } from '@/dev/samples/everyTable';
import { revertChanges } from '@/lib/db/revertChanges';
import { loadProjectData } from '@/lib/db/snapshots';
import { NO_RESULT } from '@/lib/fat/fat';
import { passUntestedItems } from '@/lib/fat/writeFat';
import { deleteProject } from '@/lib/projects/deleteProject';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { listProjectFileNames } from '@/lib/projects/projectData';
import { openFilledDevice } from '../backup/fixtures';

test('Undo of "Pass the rest" keeps a check that has failed since', async () => {
  const job = buildEveryTableJob(randomUUID);
  const [item] = job.fatItems;
  const fatItems = ['first', 'second'].map((id) => ({ ...item, ...NO_RESULT, id }));
  const { repository } = await openFilledDevice({ ...job, fatItems });
  const changes = await repository.write((transaction) =>
    passUntestedItems(transaction, item.fatDeviceId, item.heading),
  );
  await repository.write((transaction) =>
    transaction.updateRows('fatItems', ['second'], { result: 'fail' }),
  );

  await repository.write((transaction) => revertChanges(transaction, changes));

  expect(await repository.listRows('fatItems')).toMatchObject([
    { result: 'untested' },
    { result: 'fail' },
  ]);
});

test('a duplicate gets every photo although its source is deleted meanwhile', async () => {
  const job = buildEveryTableJob(randomUUID);
  const { repository, services, files } = await openFilledDevice(job);
  const saveFile = files.save;
  // A real file write lets queued transactions run.
  jest.spyOn(files, 'save').mockImplementation(async (fileName, bytes) => {
    await setImmediate();
    return saveFile(fileName, bytes);
  });

  const duplication = duplicateProject(repository, services, job.project.id, {
    keepProgress: true,
  });
  await setImmediate();
  await deleteProject(repository, files, job.project.id);

  const copy = await loadProjectData(repository, (await duplication).id);
  expect(new Set(await files.listNames())).toEqual(
    new Set([...listProjectFileNames(copy), 'logo.png']),
  );
});
