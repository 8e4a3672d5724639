import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/app/ScreenStack';
import { ProjectProvider } from '@/components/projects/ProjectProvider';

export const unstable_settings = { anchor: '(tabs)' };

export default function ProjectLayout(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ProjectProvider projectId={projectId}>
      <ScreenStack />
    </ProjectProvider>
  );
}
