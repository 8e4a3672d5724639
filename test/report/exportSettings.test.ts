import { contactFormSchema, toContactFormValues } from '@/lib/contacts/contactForm';
import {
  createExportSettings,
  getReportTitle,
  isPresetChosen,
  SECTION_PRESETS,
  toPresetPatch,
  resolveReportOptions,
  updateExportSettings,
} from '@/lib/report/exportSettings';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { loadSampleJob } from '../totals/fixtures';

const GLOBAL_DATA = {
  settings: [{ ...DEFAULT_SETTINGS, defaultPaper: 'a4' }],
  contactPresets: [],
  brandingHeaders: [],
};

test('a project starts with the default paper', () => {
  expect(resolveReportOptions(createTestJob().data, GLOBAL_DATA, new Date()).paper).toBe('a4');
});

test('empty and unticked sections are left out', () => {
  const { cableRuns, gear } = loadSampleJob('church').data;
  const exportSettings = [
    { ...createExportSettings('project', 'letter'), excludedSections: ['parts'] },
  ];
  const data = { ...createTestJob().data, cableRuns, gear, exportSettings };
  expect(resolveReportOptions(data, GLOBAL_DATA, new Date()).sectionKeys).toEqual([
    'cables',
    'rack',
  ]);
});

test.each(SECTION_PRESETS)('$name clears a remembered owner filter', (preset) => {
  const filtered = { ...createExportSettings('project', 'a4'), surveyOwner: 'electrician' };
  const settings = { ...filtered, ...toPresetPatch(preset) };
  expect(settings.surveyOwner).toBeNull();
  expect([filtered, settings].map((choices) => isPresetChosen(preset, choices))).toEqual([
    false,
    true,
  ]);
});

test('changing one choice keeps the others', async () => {
  const { data } = createTestJob();
  const { repository } = await openMemoryRepository(data);
  for (const patch of [{ paper: 'a4' }, { notes: 'Urgent' }])
    await repository.write((transaction) =>
      updateExportSettings(transaction, data.project.id, patch),
    );
  expect(await repository.listRows('exportSettings')).toMatchObject([
    { paper: 'a4', notes: 'Urgent' },
  ]);
});

test.each([
  [['cables', 'parts', 'standards'], 'Cable pull list'],
  [['parts'], 'Parts list'],
  [['survey'], 'Site survey'],
  [['cables', 'rack'], 'Project report'],
])('a report of %j is titled %s', (sectionKeys, title) => {
  expect(getReportTitle(sectionKeys)).toBe(title);
});

test.each([
  [' shop@example.com ', true],
  ['büro@例え.example', true],
  ['', true],
  ['shop.example.com', false],
])('a contact with the email "%s" is valid: %s', (email, isValid) => {
  const values = { ...toContactFormValues(undefined, 'to'), name: 'Cable shop', email };
  expect(contactFormSchema.safeParse(values).success).toBe(isValid);
});
