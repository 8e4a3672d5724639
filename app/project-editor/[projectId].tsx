import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { ProjectEditor } from '@/components/projects/ProjectEditor';
import { useGlobalRows } from '@/hooks/useDatabase';

export default function ProjectEditorRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const projects = useGlobalRows('projects');
  return (
    <RecordRoute recordId={projectId} records={projects}>
      {(project) => <ProjectEditor project={project} />}
    </RecordRoute>
  );
}
