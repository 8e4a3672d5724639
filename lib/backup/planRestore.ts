import type { Branding } from '@/lib/branding/branding';
import { listIds } from '@/lib/db/rows';
import type { GlobalData, Project, ProjectData } from '@/lib/db/tables';
import { buildCopyName } from '@/lib/text/copyName';
import type { Backup } from './format';
import { selectLibrary } from './library';
import { mergeLibrary } from './mergeLibrary';
import type { LibraryMerge } from './mergeLibrary';

export interface PlannedProject {
  /** The id and the name that the project will have on the phone. */
  id: string;
  name: string;
  isCopy: boolean;
  source: ProjectData;
}

/** What restoring `backup` will add. The user sees it before anything is written. */
export interface RestorePlan {
  backup: Backup;
  projects: PlannedProject[];
  library: LibraryMerge;
  /** Null if the backup has no branding, or the phone has its own. */
  branding: Branding | null;
}

function planProjects(
  sources: readonly ProjectData[],
  storedProjects: readonly Project[],
  createId: () => string,
): PlannedProject[] {
  const storedIds = new Set(listIds(storedProjects));
  const storedNames = new Set(storedProjects.map(({ name }) => name));
  const takenNames = [...storedNames, ...sources.map(({ project }) => project.name)];
  return sources.map((source) => {
    // An earlier restore gave the project a new id, so its name counts too.
    const isCopy = storedIds.has(source.project.id) || storedNames.has(source.project.name);
    const name = isCopy ? buildCopyName(source.project.name, takenNames) : source.project.name;
    takenNames.push(name);
    return { id: createId(), name, isCopy, source };
  });
}

export function planRestore(
  backup: Backup,
  stored: GlobalData,
  createId: () => string,
): RestorePlan {
  const storedLibrary = selectLibrary(stored);
  const [branding = null] = backup.library.brandingHeaders;
  return {
    backup,
    projects: planProjects(backup.projects, stored.projects, createId),
    library: mergeLibrary(backup.library, storedLibrary, createId),
    branding: storedLibrary.brandingHeaders.length === 0 ? branding : null,
  };
}
