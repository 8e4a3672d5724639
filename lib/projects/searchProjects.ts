import { orderBy } from 'es-toolkit';
import type { Project } from '@/lib/db/tables';
import { createSearchMatcher } from '@/lib/text/search';

/** Returns the projects whose name or client matches `query`, most recently updated first. */
export function searchProjects(projects: readonly Project[], query: string): Project[] {
  const matchesQuery = createSearchMatcher(query);
  const matches = projects.filter(({ name, client }) => matchesQuery(name, client));
  return orderBy(matches, ['updatedAt'], ['desc']);
}
