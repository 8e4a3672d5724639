import { useMemo, useState } from 'react';
import { useDatabase } from '@/hooks/useDatabase';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import type { Project } from '@/lib/db/tables';
import { searchProjects } from '@/lib/projects/searchProjects';

interface ProjectList {
  projects: Project[];
  query: string;
  setQuery(query: string): void;
}

export function useProjectList(): ProjectList {
  const allProjects = useFocusedStore(useDatabase().globalStore, (data) => data.projects);
  const [query, setQuery] = useState('');
  const projects = useMemo(() => searchProjects(allProjects, query), [allProjects, query]);
  return { projects, query, setQuery };
}
