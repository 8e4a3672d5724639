import { useCallback } from 'react';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDatabase } from '@/hooks/useDatabase';
import type { Repository } from '@/lib/db/repository';
import type { Project } from '@/lib/db/tables';

/**
 * Loads figures for a project that is not open. Every write replaces the `project` row, which
 * reloads them. `loadSummary` must be a module-level function.
 */
export function useProjectSummary<Summary>(
  project: Project,
  loadSummary: (repository: Repository, projectId: string) => Promise<Summary>,
): Summary | undefined {
  const { repository } = useDatabase();
  const summary = useAsyncValue(
    useCallback(() => loadSummary(repository, project.id), [loadSummary, repository, project]),
  );
  return summary.status === 'ready' ? summary.value : undefined;
}
