import {
  findField,
  openEmptyProject,
  openSampleProject,
  openSection,
  pressButton,
} from '../support/app';
import { deleteStoredFiles, findPhotoTiles } from '../support/photos';
import type { ScreenEntry } from '../support/screenVariants';

async function openGrid(page, { hasFiles = true } = {}) {
  await openSampleProject(page);
  if (!hasFiles) await deleteStoredFiles(page);
  await openSection(page, 'Photos');
  await findPhotoTiles(page).first().waitFor();
}

async function openViewer(page, options?) {
  await openGrid(page, options);
  await findPhotoTiles(page).first().click();
}

async function openEmptyGrid(page) {
  await openEmptyProject(page, { query: 'seed=none&camera=denied' });
  await openSection(page, 'Photos');
}

export const PHOTO_SCREENS: ScreenEntry[] = [
  { name: 'photos', open: openGrid },
  { name: 'photos-empty', open: openEmptyGrid },
  { name: 'photos-missing', open: (page) => openGrid(page, { hasFiles: false }) },
  { name: 'photos-viewer', open: openViewer },
  { name: 'photos-viewer-missing', open: (page) => openViewer(page, { hasFiles: false }) },
  {
    name: 'photos-details',
    async open(page) {
      await openViewer(page);
      await pressButton(page, 'Edit');
      await findField(page, 'Caption').waitFor();
    },
  },
  {
    name: 'photos-camera-denied',
    async open(page) {
      await openEmptyGrid(page);
      await pressButton(page, 'Add photo');
      await page.getByText('Camera access is off').waitFor();
    },
  },
];
