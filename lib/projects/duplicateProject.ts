import { NO_BENCH_PROGRESS } from '@/lib/cables/cable';
import type { Repository } from '@/lib/db/repository';
import { loadProjectData } from '@/lib/db/snapshots';
import type { Project, ProjectData } from '@/lib/db/tables';
import { NO_RESULT } from '@/lib/fat/fat';
import type { Services } from '@/lib/services';
import { buildCopyName } from '@/lib/text/copyName';
import { deferFileDeletion, deleteFiles } from './ownedFiles';
import {
  insertProjectData,
  listProjectFileNames,
  listProjectRowIds,
  remapProjectData,
} from './projectData';

export function hasProgress({
  cableRuns,
  fatItems,
}: Pick<ProjectData, 'cableRuns' | 'fatItems'>): boolean {
  return (
    fatItems.some((item) => item.result !== 'untested') ||
    cableRuns.some(
      (run) =>
        run.cutCount + run.labelledCount + run.endACount + run.endBCount + run.testedCount > 0,
    )
  );
}

function clearProgress(data: ProjectData): ProjectData {
  return {
    ...data,
    cableRuns: data.cableRuns.map((run) => ({ ...run, ...NO_BENCH_PROGRESS })),
    fatItems: data.fatItems.map((item) =>
      item.result === 'untested' ? item : { ...item, ...NO_RESULT },
    ),
  };
}

/** Copies files before rows, so that a failure leaves no copy at all. */
async function copyProject(
  repository: Repository,
  { files, createId }: Pick<Services, 'files' | 'createId'>,
  projectId: string,
  { keepProgress }: { keepProgress: boolean },
): Promise<Project> {
  const source = await repository.read((reader) => loadProjectData(reader, projectId));
  if (!source) throw new Error(`No project has id "${projectId}"`);

  const newIds = new Map(listProjectRowIds(source).map((id) => [id, createId()]));
  const newFileNames = new Map(
    listProjectFileNames(source).map((fileName) => [
      fileName,
      fileName.replace(/^[^.]*/, createId()),
    ]),
  );
  const copy = remapProjectData(
    keepProgress ? source : clearProgress(source),
    new Map([...newIds, ...newFileNames]),
  );
  const takenNames = (await repository.listRows('projects')).map(({ name }) => name);
  const now = new Date().toISOString();
  const project: Project = {
    ...copy.project,
    name: buildCopyName(source.project.name, takenNames),
    createdAt: now,
    updatedAt: now,
  };

  try {
    for (const [sourceName, copyName] of newFileNames) {
      const bytes = await files.read(sourceName);
      if (bytes) await files.save(copyName, bytes);
    }
    await repository.write((transaction) => insertProjectData(transaction, { ...copy, project }));
  } catch (error) {
    await deleteFiles(files, [...newFileNames.values()]);
    throw error;
  }
  return project;
}

/** The app stays in use meanwhile, so the source or its photos can be deleted before they are copied. */
export function duplicateProject(...parameters: Parameters<typeof copyProject>): Promise<Project> {
  return deferFileDeletion(() => copyProject(...parameters));
}
