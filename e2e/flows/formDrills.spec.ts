import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { Page } from '@playwright/test';
import { findButton, findField, openApp, pressButton, setDevOptions } from '../support/app';
import { chooseBackupFile, openBackupScreen, saveBackup } from '../support/backup';
import { FORM_CASES_BY_GROUP } from '../support/formCases';
import type { FormCase } from '../support/formCases';
import { expect, test } from '../support/test';

const FORM_HOOK_CALL = /(=|return) use(Record|ChildRow)Form[(<]/;

/** Reloads at Projects, as a phone restarts, and navigates to the form. */
async function restartAndOpen(page: Page, { steps }: FormCase) {
  await page.waitForFunction(() => window.isDatabaseIdle());
  await openApp(page);
  for (const runStep of steps) await runStep(page);
}

async function runDrill(page: Page, formCase: FormCase) {
  const {
    moduleName,
    fieldLabel,
    text = `Typed in ${moduleName}`,
    submitLabel = 'Save',
  } = formCase;
  const field = findField(page, fieldLabel);
  await restartAndOpen(page, formCase);
  await formCase.prepare?.(page);
  await field.fill(text);

  await restartAndOpen(page, formCase);
  await pressButton(page, 'Restore draft');
  await expect(field).toHaveValue(text);

  await setDevOptions(page, { isStorageFull: true });
  await pressButton(page, submitLabel);
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  await expect(field).toHaveValue(text);

  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, submitLabel);
  await expect(field).toBeHidden();
  // No waiting here, or the message would time out by itself.
  expect(await page.getByText('Storage is full').count()).toBe(0);
}

/** Whatever a form has stored must pass the checks of a restore. */
async function expectRestorableBackup(page: Page) {
  await openBackupScreen(page);
  await chooseBackupFile(page, (await saveBackup(page)).bytes);
  await expect(findButton(page, 'Restore')).toBeVisible();
}

for (const [groupName, formCases] of Object.entries(FORM_CASES_BY_GROUP)) {
  test(`each ${groupName} form keeps its draft through a restart and full storage`, async ({
    page,
  }) => {
    await openApp(page);
    for (const formCase of formCases) {
      await test.step(formCase.moduleName, () => runDrill(page, formCase));
    }
    await expectRestorableBackup(page);
  });
}

test('the drill lists every form in the app', () => {
  const formModuleNames = ['components', 'hooks']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((path) => join(root, path)))
    .filter((path) => /\.tsx?$/.test(path) && FORM_HOOK_CALL.test(readFileSync(path, 'utf8')))
    .map((path) => parse(path).name)
    .filter((name) => name !== 'useChildRowForm');
  const drilledNames = Object.values(FORM_CASES_BY_GROUP)
    .flat()
    .map(({ moduleName }) => moduleName);
  expect(drilledNames.sort()).toEqual(formModuleNames.sort());
});
