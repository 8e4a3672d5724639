import { router } from 'expo-router';
import { useCallback } from 'react';
import { useProjectStore } from './useProject';

type OpenScreen = (path: string, params?: Record<string, string | undefined>) => void;

/** Returns a function that opens a screen of the current project, such as `gear/new`. */
export function useOpenProjectScreen(): OpenScreen {
  const projectId = useProjectStore().getState().project.id;
  return useCallback(
    (path, params) => router.navigate({ pathname: `/project/${projectId}/${path}`, params }),
    [projectId],
  );
}
