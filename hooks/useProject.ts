import { pick } from 'es-toolkit';
import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Project, ProjectData, ProjectTableName } from '@/lib/db/tables';
import type { ProjectUnit } from '@/lib/units/length';
import { useFocusedStore } from './useFocusedStore';
import { useRequiredContext } from './useRequiredContext';

export const ProjectStoreContext = createContext<StoreApi<ProjectData> | null>(null);

/** For event handlers that need the open project's data without subscribing to it. */
export function useProjectStore(): StoreApi<ProjectData> {
  return useRequiredContext(ProjectStoreContext, 'ProjectStoreContext');
}

/** Subscribes to a part of the open project. `select` must return a stable value. */
export function useProjectSelector<Selection>(select: (data: ProjectData) => Selection): Selection {
  return useFocusedStore(useProjectStore(), select);
}

/** Omits `updatedAt`, which every write changes, so that a write does not re-render every caller. */
export function useProject(): Omit<Project, 'updatedAt'> {
  return useProjectSelector(useShallow(({ project: { updatedAt, ...project } }) => project));
}

export function useLengthUnit(): ProjectUnit {
  return useProjectSelector((data) => data.project.lengthUnit);
}

export function useProjectRows<Name extends ProjectTableName>(table: Name): ProjectData[Name] {
  return useProjectSelector((data) => data[table]);
}

/** Returns several tables as one object, whose identity changes only when one of them does. */
export function useProjectTables<Name extends ProjectTableName>(
  tables: readonly Name[],
): Pick<ProjectData, Name> {
  return useProjectSelector(useShallow((data) => pick(data, tables)));
}
