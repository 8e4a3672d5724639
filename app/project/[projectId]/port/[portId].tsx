import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { PortEditor } from '@/components/switches/PortEditor';
import { useProjectRows } from '@/hooks/useProject';

export default function PortEditorRoute(): ReactElement {
  const { portId } = useLocalSearchParams<{ portId: string }>();
  return (
    <RecordRoute key={portId} recordId={portId} records={useProjectRows('switchPorts')}>
      {(port) => (port ? <PortEditor port={port} /> : <NotFoundScreen />)}
    </RecordRoute>
  );
}
