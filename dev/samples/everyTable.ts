// One job and one library that together put a row in every table that a backup holds.
import { LIBRARY_TABLE_NAMES } from '@/lib/backup/library';
import type { Library } from '@/lib/backup/library';
import { BLANK_END } from '@/lib/cables/cable';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import type { Repository } from '@/lib/db/repository';
import type { ProjectData } from '@/lib/db/tables';
import { insertProjectData } from '@/lib/projects/projectData';
import { buildSampleJob } from './jobs';
import { SAMPLE_HEADER } from './reportHeader';

const OWN_ENTRY = { aliases: [], builtIn: false, sortOrder: 1_000 };
const OWN_END = { ...BLANK_END, connectorId: 'own-connector', gender: 'm' } as const;

/** Copies the figures of the first built-in entry. */
function buildOwnEntry<Entry>([template]: readonly Entry[], values: Partial<Entry>): Entry {
  if (!template) throw new Error('The built-in table is empty');
  return { ...template, ...OWN_ENTRY, ...values };
}

export const SAMPLE_LIBRARY: Library = {
  cableTypes: [{ ...OWN_ENTRY, id: 'own-type', name: 'Intercom', labelPrefix: 'COM' }],
  cableSpecs: [
    buildOwnEntry(BUILT_IN_CATALOG.cableSpecs, {
      id: 'own-cable',
      name: 'Party line',
      cableTypeId: 'own-type',
    }),
  ],
  // The child sorts before its parent, as after moving a family into a newer one.
  connectorFamilies: [
    { id: 'own-subfamily', name: 'Belt packs', parentId: 'own-family' },
    { id: 'own-family', name: 'Intercom', parentId: null, sortOrder: 1_001 },
  ].map((values) => buildOwnEntry(BUILT_IN_CATALOG.connectorFamilies, values)),
  connectors: [
    buildOwnEntry(BUILT_IN_CATALOG.connectors, {
      id: OWN_END.connectorId,
      name: 'Belt pack XLR',
      familyId: 'own-subfamily',
    }),
  ],
  savedLeads: [
    {
      id: 'own-lead',
      name: 'Belt pack lead',
      cableSpecId: 'own-cable',
      endA: OWN_END,
      endB: { ...OWN_END, gender: 'f' },
      collar: null,
      jacketColour: 'Black',
      bought: false,
      sortOrder: 0,
    },
  ],
  contactPresets: [SAMPLE_HEADER.to, SAMPLE_HEADER.from],
  brandingHeaders: [{ ...SAMPLE_HEADER.branding, imageUri: 'logo.png' }],
};

/** The church, with the tables that it leaves empty filled. Its first cable uses `SAMPLE_LIBRARY`. */
export function buildEveryTableJob(createId: () => string): ProjectData {
  const church = buildSampleJob('church', createId);
  const projectId = church.project.id;
  const singleRow = { id: projectId, projectId };
  const firstRow = { projectId, sortOrder: 0 };
  const [firstRun] = church.cableRuns;
  return {
    ...church,
    cableRuns: church.cableRuns.map((run) =>
      run === firstRun ? { ...run, cableSpecId: 'own-cable' } : run,
    ),
    cableEnds: church.cableEnds.map((end) =>
      end.id === firstRun?.endAId ? { ...end, ...OWN_END } : end,
    ),
    totalsSettings: [{ ...singleRow, sparePercent: 10, reelLength: 304_800_000 }],
    customQuestions: [
      {
        ...firstRow,
        id: createId(),
        section: 'access',
        scope: 'site',
        kind: 'yesno',
        text: 'Is the bell tower locked?',
      },
    ],
    customActions: [
      {
        ...firstRow,
        id: createId(),
        roomId: null,
        text: 'Borrow the tower key',
        owner: 'client',
        stop: false,
        closingNote: null,
      },
    ],
    exportSettings: [
      {
        ...singleRow,
        excludedSections: ['photos'],
        paper: 'a4',
        toPresetId: SAMPLE_HEADER.to.id,
        fromPresetId: SAMPLE_HEADER.from.id,
        branded: true,
        notes: 'Stage cables first, please.',
        surveyOwner: null,
      },
    ],
  };
}

export async function insertSamples(
  repository: Repository,
  library: Partial<Library>,
  jobs: readonly ProjectData[],
): Promise<void> {
  await repository.write(async (transaction) => {
    for (const table of LIBRARY_TABLE_NAMES) {
      await transaction.insertRows(table, library[table] ?? []);
    }
    for (const job of jobs) await insertProjectData(transaction, job);
  });
}
