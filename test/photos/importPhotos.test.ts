import { STORAGE_FULL_TEXT } from '@/lib/errors';
import { describeImportResult } from '@/lib/photos/importPhotos';
import { openPhotoFixture } from '../support/photoFixture';

const UUID_FILE_NAME = /^[0-9a-f-]{36}\.jpg$/;

test('stores a 2,048 px copy and a 320 px thumbnail', async () => {
  const { importUris, listPhotos, readText } = await openPhotoFixture();
  await importUris(['rack']);
  const [photo] = await listPhotos();
  expect(photo).toMatchObject({ width: 2048, height: 1536 });
  expect(await readText(photo.localUri)).toBe('rack at 2048');
  expect(await readText(photo.thumbnailUri)).toBe('rack at 320');
});

test('gives images of the same name their own relative file names', async () => {
  const { importUris, files } = await openPhotoFixture();
  await importUris(['file:///a/image.jpg', 'file:///b/image.jpg']);
  expect(await files.listNames()).toEqual(Array(4).fill(expect.stringMatching(UUID_FILE_NAME)));
});

test('files a photo under its room and question', async () => {
  const { importUris, listPhotos, hallId } = await openPhotoFixture();
  const target = { roomId: hallId, questionId: 'power.at_rack', caption: 'Is there power?' };
  await importUris(['outlet'], target);
  expect(await listPhotos()).toMatchObject([{ ...target, subject: null }]);
});

test('captions a photo with its subject', async () => {
  const { importUris, listPhotos, hallId } = await openPhotoFixture();
  await importUris(['wall'], { roomId: hallId, subject: 'leftWall' });
  expect(await listPhotos()).toMatchObject([{ caption: 'Left wall' }]);
});

test('runs overlapping imports one after the other', async () => {
  const { importUris, listPhotos, readText } = await openPhotoFixture();
  await Promise.all([importUris(['a', 'b']), importUris(['c'])]);
  const contents = await Promise.all(
    (await listPhotos()).map(({ localUri }) => readText(localUri)),
  );
  expect(contents).toEqual(['a at 2048', 'b at 2048', 'c at 2048']);
});

test('keeps the images either side of an unreadable one', async () => {
  const { importUris, listPhotos } = await openPhotoFixture();
  const result = await importUris(['a', 'corrupt', 'c']);
  expect(await listPhotos()).toHaveLength(2);
  expect(describeImportResult(result)).toBe(
    '2 photos added. 1 picture could not be read or saved.',
  );
});

test('releases only the imported sources, so that the others can be retried', async () => {
  const { importUris, services } = await openPhotoFixture();
  const { failures } = await importUris(['corrupt', 'b']);
  expect(failures).toMatchObject([{ uri: 'corrupt' }]);
  expect(services.images.releaseImage.mock.calls).toEqual([['b']]);
});

test('leaves no row or file when storage fills before the thumbnail', async () => {
  const { importUris, listPhotos, files } = await openPhotoFixture();
  const saveFile = files.save;
  jest
    .spyOn(files, 'save')
    .mockImplementationOnce(saveFile)
    .mockRejectedValueOnce(new Error(STORAGE_FULL_TEXT));
  const result = await importUris(['a']);
  expect(describeImportResult(result)).toMatch(/^No photo added\. Storage is full\./);
  expect(await listPhotos()).toEqual([]);
  expect(await files.listNames()).toEqual([]);
});

test('deletes both files when the row cannot be written', async () => {
  const { importUris, files } = await openPhotoFixture();
  expect(await importUris(['a'], { roomId: 'deleted-room' })).toMatchObject({ addedCount: 0 });
  expect(await files.listNames()).toEqual([]);
});
