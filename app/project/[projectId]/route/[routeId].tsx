import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { RouteEditor } from '@/components/routing/RouteEditor';
import { useProjectRows } from '@/hooks/useProject';

export default function RouteEditorRoute(): ReactElement {
  const { routeId, source } = useLocalSearchParams<{ routeId: string; source?: string }>();
  return (
    <RecordRoute recordId={routeId} records={useProjectRows('routes')}>
      {(route) => <RouteEditor route={route} initialSource={source} />}
    </RecordRoute>
  );
}
