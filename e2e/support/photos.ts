import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { drawScene } from '../../dev/samples/scenes/drawScene';
import { findButton, pressButton } from './app';
import { expect } from './test';

/** The map datum in the GPS block that `addExif` writes. Search a file for it to find a leak. */
export const GPS_MARKER = 'GPS-DATUM-WGS84';

/** Returns a JPEG as detailed as a real photo. Each `seed` gives different bytes. */
export function createJpeg({ width = 1600, height = 1200, scene = 'rack', seed = 1 } = {}) {
  const canvas = createCanvas(width, height);
  drawScene(canvas.getContext('2d'), scene, seed);
  return canvas.toBuffer('image/jpeg', 90);
}

/** Inserts an EXIF segment with an orientation and a GPS block. */
function addExif(jpeg: Buffer, orientation: number) {
  const tiffHex = [
    '4d4d 002a 00000008', // Big-endian header
    '0002', // Main directory, at offset 8
    `0112 0003 00000001 000${orientation}0000`, // Orientation
    '8825 0004 00000001 00000026', // GPS directory pointer
    '00000000',
    '0001', // GPS directory, at offset 0x26
    '0012 0002 00000010 00000038', // GPSMapDatum: 16 bytes at offset 0x38
    '00000000',
  ];
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHex.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(`${GPS_MARKER}\0`),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}

/**
 * Returns what a phone held upright saves: 3,200 × 2,400 pixels on their side, with EXIF
 * orientation 6 and GPS. Shown upright, it is a portrait whose top half is red.
 */
export function createSidewaysJpeg() {
  const canvas = createCanvas(3200, 2400);
  const context = canvas.getContext('2d');
  drawScene(context, 'rack');
  context.fillStyle = '#ff0000';
  context.fillRect(0, 0, 1600, 2400);
  return addExif(canvas.toBuffer('image/jpeg', 90), 6);
}

/** Returns an image's size, and the bounding box of its pure red pixels. */
export async function measureRedArea(imageBytes: Buffer) {
  const image = await loadImage(imageBytes);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const box = { left: width, top: height, right: 0, bottom: 0 };
  for (let index = 0; index < width * height; index += 1) {
    if (data[index * 4] < 240 || data[index * 4 + 1] > 20) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x + 1);
    box.bottom = y + 1;
  }
  return { width, height, box };
}

/** Answers the file chooser that `openChooser` opens. Every file is named image.jpg, as on iOS. */
export async function supplyImages(
  page: Page,
  openChooser: () => Promise<unknown>,
  jpegs: Buffer[],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(
    jpegs.map((buffer) => ({ name: 'image.jpg', mimeType: 'image/jpeg', buffer })),
  );
}

/** Presses "Choose from library", on Photos or in an open "Add photo" menu, and waits for the import. */
export async function addLibraryPhotos(page: Page, jpegs: Buffer[]) {
  await supplyImages(page, () => pressButton(page, 'Choose from library'), jpegs);
  await expect(page.getByText(new RegExp(`^${jpegs.length} photos? added$`))).toBeVisible({
    timeout: 60_000,
  });
}

export const findPhotoTiles = (page: Page) => findButton(page, /^Photo: /);

/** Calls a method of the IndexedDB object store behind the file store stand-in. */
function callFileStore(page: Page, method: 'getAllKeys' | 'get' | 'clear', fileName?: string) {
  return page.evaluate(
    async ([methodName, key]) => {
      const awaitRequest = (request) =>
        new Promise((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const database = await awaitRequest(indexedDB.open('crimpsheet-files'));
      const store = database.transaction('files', 'readwrite').objectStore('files');
      const result = await awaitRequest(store[methodName](key));
      database.close();
      return result instanceof Blob ? new Uint8Array(await result.arrayBuffer()) : result;
    },
    [method, fileName],
  );
}

export const listStoredFileNames = (page: Page) => callFileStore(page, 'getAllKeys');

/** Deletes every stored file and leaves the rows, as a damaged phone backup would. */
export const deleteStoredFiles = (page: Page) => callFileStore(page, 'clear');

/** Returns the bytes of every stored file, smallest first. */
export async function readStoredFiles(page: Page): Promise<Buffer[]> {
  const fileNames = await listStoredFileNames(page);
  const files = await Promise.all(fileNames.map((name) => callFileStore(page, 'get', name)));
  return files.map((bytes) => Buffer.from(bytes)).sort((a, b) => a.length - b.length);
}
