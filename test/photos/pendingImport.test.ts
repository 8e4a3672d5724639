import { takePendingImport, withPendingTarget } from '@/lib/photos/pendingImport';
import { openPhotoFixture } from '../support/photoFixture';

async function openInterruptedFixture(pendingUris) {
  const { repository, services, projectId, hallId, interruptPicker } = await openPhotoFixture();
  const destination = { projectId, target: { roomId: hallId, subject: 'ceiling' } };
  await interruptPicker(destination.target, pendingUris);
  return {
    repository,
    destination,
    takeImport: () => takePendingImport(repository, services.images),
  };
}

test('recovers an image with the target that was stored before the picker opened', async () => {
  const { destination, takeImport } = await openInterruptedFixture(['ceiling']);
  expect(await takeImport()).toEqual({ ...destination, uris: ['ceiling'] });
});

test('recovers an image only once', async () => {
  const { takeImport } = await openInterruptedFixture(['ceiling']);
  await takeImport();
  expect(await takeImport()).toBeNull();
});

test('deletes the target when the interrupted picker was cancelled', async () => {
  const { repository, takeImport } = await openInterruptedFixture([]);
  expect(await takeImport()).toBeNull();
  expect(await repository.listRows('drafts')).toEqual([]);
});

test.each([
  ['returns', async () => []],
  ['fails', () => Promise.reject(new Error('No camera'))],
])('deletes the target when the picker %s', async (_outcome, openPicker) => {
  const { repository, projectId } = await openPhotoFixture();
  const destination = { projectId, target: { roomId: null } };
  await Promise.allSettled([withPendingTarget(repository, destination, openPicker)]);
  expect(await repository.listRows('drafts')).toEqual([]);
});
