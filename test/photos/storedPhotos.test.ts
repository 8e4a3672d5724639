import { resolveThumbnailUri } from '@/lib/photos/photo';
import { photoRules } from '@/lib/photos/recordRules';
import { movePhoto, saveCaption } from '@/lib/photos/writePhotos';
import { deleteProject } from '@/lib/projects/deleteProject';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { openPhotoFixture } from '../support/photoFixture';

let fixture;

beforeEach(async () => {
  fixture = await openPhotoFixture();
});

async function addPhoto(target?) {
  await fixture.importUris(['rack'], target);
  return (await fixture.listPhotos())[0];
}

async function writeAndReadPhoto(operation) {
  await fixture.repository.write(operation);
  return (await fixture.listPhotos())[0];
}

test('stores a blank caption as null', async () => {
  const { id } = await addPhoto({ roomId: null, caption: 'Rack' });
  const photo = await writeAndReadPhoto((transaction) => saveCaption(transaction, id, ' \n'));
  expect(photo.caption).toBeNull();
});

test('a photo moved between rooms keeps its subject', async () => {
  const photo = await addPhoto({ roomId: fixture.hallId, subject: 'floor' });
  const moved = await writeAndReadPhoto((transaction) =>
    movePhoto(transaction, photo, fixture.lobbyId),
  );
  expect(moved).toMatchObject({ roomId: fixture.lobbyId, subject: 'floor' });
});

test('a site photo moved into a room leaves its question and keeps its caption', async () => {
  const photo = await addPhoto({
    roomId: null,
    questionId: 'access.elevator_depth',
    caption: 'Lift',
  });
  const moved = await writeAndReadPhoto((transaction) =>
    movePhoto(transaction, photo, fixture.hallId),
  );
  expect(moved).toMatchObject({ roomId: fixture.hallId, questionId: null, caption: 'Lift' });
});

test('a photo with only its thumbnail left counts as missing', async () => {
  const photo = await addPhoto();
  await fixture.files.delete(photo.localUri);
  expect(await resolveThumbnailUri(fixture.files, photo)).toBeNull();
});

test('a missing thumbnail falls back to the full-size file', async () => {
  const photo = await addPhoto();
  await fixture.files.delete(photo.thumbnailUri);
  expect(await resolveThumbnailUri(fixture.files, photo)).toBe(`memory:${photo.localUri}`);
});

test('a duplicated project keeps its own files when the original is deleted', async () => {
  const { repository, services, files, projectId, listPhotos, readText } = fixture;
  await addPhoto();
  const copy = await duplicateProject(repository, services, projectId, { keepProgress: false });
  await deleteProject(repository, files, projectId);

  const [{ localUri, thumbnailUri }] = await listPhotos({ projectId: copy.id });
  expect(await files.listNames()).toEqual([localUri, thumbnailUri]);
  expect(await readText(localUri)).toBe('rack at 2048');
});

test('an imported photo satisfies the record rules', async () => {
  expect(photoRules.safeParse(await addPhoto()).error).toBeUndefined();
});

test.each([{ localUri: '../a.jpg' }, { thumbnailUri: 'file:///a.jpg' }, { height: 0 }])(
  'the record rules reject %j',
  async (patch) => {
    expect(photoRules.safeParse({ ...(await addPhoto()), ...patch }).success).toBe(false);
  },
);
