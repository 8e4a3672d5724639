import {
  CHURCH,
  findHeading,
  openApp,
  openEmptyProject,
  openRowMenu,
  openSampleProject,
  pressButton,
  pressRowMenuItem,
} from '../support/app';
import type { ScreenEntry } from '../support/screenVariants';

const LONG_NAME = 'Metropolitan Conference and Exhibition Centre, north extension';

export const PROJECT_SCREENS: ScreenEntry[] = [
  { name: 'projects', open: (page) => openApp(page) },
  { name: 'projects-empty', open: (page) => openApp(page, 'seed=none') },
  {
    name: 'projects-menu',
    async open(page) {
      await openApp(page);
      await openRowMenu(page, CHURCH);
    },
  },
  {
    name: 'projects-delete',
    async open(page) {
      await openApp(page);
      await pressRowMenuItem(page, CHURCH, 'Delete');
    },
  },
  {
    name: 'project-editor',
    async open(page) {
      await openApp(page, 'seed=none');
      await pressButton(page, 'Create');
      await pressButton(page, 'Save');
    },
  },
  { name: 'hub', open: (page) => openSampleProject(page) },
  { name: 'hub-empty', open: (page) => openEmptyProject(page, { name: LONG_NAME }) },
  {
    name: 'settings',
    async open(page) {
      await openApp(page, 'seed=none');
      await pressButton(page, 'Settings');
    },
  },
  {
    name: 'settings-about',
    async open(page) {
      await openApp(page, 'seed=none');
      await pressButton(page, 'Settings');
      await pressButton(page, 'About');
    },
  },
  {
    name: 'not-found',
    async open(page) {
      await page.goto('/project/missing?seed=none');
      await findHeading(page, 'Nothing here').waitFor();
    },
  },
];
