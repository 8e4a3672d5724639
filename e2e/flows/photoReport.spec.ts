import { createHash } from 'node:crypto';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import { chunk, range } from 'es-toolkit';
import { openEmptyProject, openSection, pressButton, pressTab } from '../support/app';
import { exportPdf } from '../support/pdf';
import { addLibraryPhotos } from '../support/photos';
import { expect, test } from '../support/test';

/** Fine grain all over, like gravel: more detail than a JPEG of a real site holds. */
function createGrainyJpeg(seed: number) {
  const grain = createCanvas(500, 375);
  const pixels = createHash('shake128', { outputLength: grain.width * grain.height * 4 })
    .update(String(seed))
    .digest();
  grain
    .getContext('2d')
    .putImageData(new ImageData(new Uint8ClampedArray(pixels), grain.width), 0, 0);
  const canvas = createCanvas(1024, 768);
  canvas.getContext('2d').drawImage(grain, 0, 0, canvas.width, canvas.height);
  return canvas.toBuffer('image/jpeg', 80);
}

/** Each seed gives a different picture. Chromium would store equal ones only once. */
async function addDetailedPhotos(page, seeds: number[]) {
  await pressTab(page, 'Hub');
  await openSection(page, 'Photos');
  for (const batch of chunk(seeds, 50)) {
    await addLibraryPhotos(page, batch.map(createGrainyJpeg));
    await pressButton(page, 'Dismiss message');
  }
  await pressButton(page, 'Back');
}

test('100 detailed photos stay under 20 MB, and 200 print in parts under 8 MB', async ({
  page,
}) => {
  test.slow();
  await openEmptyProject(page);
  await addDetailedPhotos(page, range(1, 101));
  const { byteLength } = await exportPdf(page);
  expect(byteLength).toBeLessThan(20_000_000);

  await addDetailedPhotos(page, range(101, 201));
  const partSizes: Promise<number>[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/dev/pdf'))
      partSizes.push(request.headerValue('content-length').then(Number));
  });
  const images = await (await exportPdf(page)).readImages();
  expect(images.map(({ width }) => width)).toEqual(Array(200).fill(1000));
  expect(partSizes.length).toBeGreaterThan(1);
  expect(Math.max(...(await Promise.all(partSizes)))).toBeLessThan(8_000_000);
});
