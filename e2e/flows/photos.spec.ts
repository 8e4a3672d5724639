import {
  fillFields,
  findButton,
  findCard,
  findHeading,
  findOption,
  findOverlay,
  openEmptyProject,
  openSampleProject,
  openSection,
  pressButton,
  pressOption,
  pressRowMenuItem,
  reloadApp,
  setDevOptions,
} from '../support/app';
import { exportPdf } from '../support/pdf';
import {
  addLibraryPhotos,
  createJpeg,
  createSidewaysJpeg,
  deleteStoredFiles,
  findPhotoTiles,
  GPS_MARKER,
  listStoredFileNames,
  measureRedArea,
  readStoredFiles,
  supplyImages,
} from '../support/photos';
import { expect, test } from '../support/test';

const createSmallJpeg = () => createJpeg({ width: 640, height: 480 });

async function openEmptyPhotos(page, query = 'seed=none') {
  await openEmptyProject(page, { query });
  await openSection(page, 'Photos');
}

async function openSamplePhotos(page) {
  await openSampleProject(page);
  await openSection(page, 'Photos');
}

async function addAndDeletePhoto(page) {
  await openEmptyPhotos(page);
  await addLibraryPhotos(page, [createSmallJpeg()]);
  await findPhotoTiles(page).click();
  await pressButton(page, 'Delete photo');
  await expect(findHeading(page, 'No photos yet')).toBeVisible();
}

async function printPhotos(page) {
  await pressButton(page, 'Back');
  return exportPdf(page, { sections: ['Photos'] });
}

test('acceptance check 10: a denied camera is explained, with a link to Settings', async ({
  page,
}) => {
  await openEmptyPhotos(page, 'seed=none&camera=denied');
  await pressButton(page, 'Add photo');
  await expect(findOverlay(page)).toContainText('needs permission to use the camera');

  const [settingsMessage] = await Promise.all([
    page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.message())),
    pressButton(page, 'Open Settings'),
  ]);
  expect(settingsMessage).toContain('opens Crimpsheet in Settings');
  await expect(findButton(page, 'Add photo')).toBeEnabled();
});

test('acceptance check 11: deleting a project deletes its photo files', async ({ page }) => {
  await openEmptyPhotos(page);
  await addLibraryPhotos(page, [createSmallJpeg(), createSmallJpeg()]);
  expect(await listStoredFileNames(page)).toHaveLength(4);

  await page.goto('/');
  await pressRowMenuItem(page, 'Test job', 'Delete');
  await expect(findHeading(page, 'Delete Test job?')).toBeVisible();
  await pressButton(findOverlay(page), 'Delete');

  await expect(page.getByText('Project deleted')).toBeVisible();
  await expect(findCard(page, 'Test job')).toHaveCount(0);
  expect(await listStoredFileNames(page)).toEqual([]);
});

test('a JPEG with EXIF orientation 6 is upright in the grid and uncropped in the PDF', async ({
  page,
}) => {
  await openEmptyPhotos(page);
  await addLibraryPhotos(page, [createSidewaysJpeg()]);

  const tile = await measureRedArea(await findPhotoTiles(page).locator('img').screenshot());
  expect(tile.box.top).toBeLessThan(2);
  expect(tile.box.bottom / tile.height).toBeCloseTo(0.5, 1);
  expect((tile.box.right - tile.box.left) / tile.width).toBeCloseTo(1, 1);

  const pdf = await printPhotos(page);
  const [image] = await pdf.readImages();
  expect(image.width / image.height).toBeCloseTo(3 / 4);
  expect(image.data[0], 'red channel of the top left pixel').toBeGreaterThan(240);
  const { box } = await measureRedArea(await pdf.renderPng(image.pageIndex));
  expect((box.right - box.left) / (box.bottom - box.top)).toBeCloseTo(3 / 2, 1);
});

test('a photo is stored at 2,048 and 320 px, without its GPS', async ({ page }) => {
  const original = createSidewaysJpeg();
  expect(original.includes(GPS_MARKER)).toBe(true);
  await openEmptyPhotos(page);
  await addLibraryPhotos(page, [original]);

  const files = await readStoredFiles(page);
  expect(await Promise.all(files.map(measureRedArea))).toMatchObject([
    { width: 240, height: 320 },
    { width: 1536, height: 2048 },
  ]);
  expect(files.some((bytes) => bytes.includes(GPS_MARKER) || bytes.includes('Exif\0\0'))).toBe(
    false,
  );
});

test('an unreadable picture is reported, and the others are added', async ({ page }) => {
  await openEmptyPhotos(page);
  const jpegs = [createSmallJpeg(), Buffer.from('not an image'), createSmallJpeg()];
  await supplyImages(page, () => pressButton(page, 'Choose from library'), jpegs);
  await expect(page.getByRole('alert')).toContainText('1 picture could not be read');
  await expect(findPhotoTiles(page)).toHaveCount(2);
});

test('a photo taken as storage fills can be saved with Retry', async ({ page }) => {
  await openEmptyPhotos(page);
  async function openCameraThenFillStorage() {
    await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Add photo')]);
    await setDevOptions(page, { isStorageFull: true });
  }
  await supplyImages(page, openCameraThenFillStorage, [createSmallJpeg()]);
  await expect(page.getByRole('alert')).toContainText('No photo added. Storage is full.');

  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, 'Retry');
  await expect(findPhotoTiles(page)).toHaveCount(1);
});

test('a photo taken under a room filter is filed in that room', async ({ page }) => {
  await openSamplePhotos(page);
  await pressOption(page, 'Lobby');
  await expect(findPhotoTiles(page)).toHaveCount(1);
  await supplyImages(page, () => pressButton(page, 'Add photo'), [createSmallJpeg()]);
  await expect(findButton(page, 'Photo: Lobby')).toBeVisible();
});

test('a caption and a room set in the viewer survive a reload', async ({ page }) => {
  await openSamplePhotos(page);
  await pressOption(page, 'Main hall');
  await pressButton(page, 'Photo: Main hall · Front wall');
  await pressButton(page, 'Next');
  await pressButton(page, 'Edit');
  await findCard(findOverlay(page), 'Room').click();
  await pressOption(findOverlay(page), 'Lobby');
  await expect(page.getByText('Photo moved')).toBeVisible();
  await fillFields(page, { Caption: 'Behind the desk' });

  await reloadApp(page);
  await expect(findButton(page, 'Photo: Lobby · Behind the desk')).toBeVisible();
  await expect(findButton(page, 'Photo: Main hall · Front wall')).toBeVisible();
});

test('the filter returns to All when its last photo is deleted', async ({ page }) => {
  await openSamplePhotos(page);
  await pressOption(page, 'Lobby');
  await pressButton(page, /^Photo: Lobby/);
  await pressButton(page, 'Delete photo');
  await expect(findOption(page, 'All')).toBeChecked();
  await expect(findPhotoTiles(page)).toHaveCount(3);
});

test('Undo restores a deleted photo with its files', async ({ page }) => {
  await addAndDeletePhoto(page);
  await pressButton(page, 'Undo');
  await expect(findPhotoTiles(page).locator('img')).toBeVisible();
  expect(await listStoredFileNames(page)).toHaveLength(2);
});

test("a deleted photo's files go only when its Undo expires", async ({ page }) => {
  await page.clock.install();
  await addAndDeletePhoto(page);
  await expect(findButton(page, 'Undo')).toBeVisible();
  expect(await listStoredFileNames(page)).toHaveLength(2);
  await page.clock.fastForward('01:00');
  await expect.poll(() => listStoredFileNames(page)).toEqual([]);
});

test('a missing file shows a placeholder in the grid, the viewer and the PDF', async ({ page }) => {
  await openSampleProject(page);
  await deleteStoredFiles(page);
  await openSection(page, 'Photos');
  await expect(findPhotoTiles(page).getByText('Photo missing')).toHaveCount(4);

  await findPhotoTiles(page).first().click();
  await expect(findOverlay(page)).toContainText('Its file is no longer on this phone');
  await pressButton(page, 'Close');

  expect((await printPhotos(page)).text.match(/Photo missing/g)).toHaveLength(4);
});

test('a grid of 500 photos draws only the tiles near the screen', async ({ page }) => {
  await openSampleProject(page, 'Large job', 'seed=huge');
  await openSection(page, 'Photos');
  await expect(page.getByText('500 photos · Large job')).toBeVisible();
  await expect(findPhotoTiles(page).locator('img').first()).toBeVisible();
  expect(await findPhotoTiles(page).count()).toBeLessThan(40);
});
