import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { MeasuredRouteEditor } from '@/components/survey/routes/MeasuredRouteEditor';
import { useProjectRows } from '@/hooks/useProject';

export default function MeasuredRouteEditorRoute(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const routes = useProjectRows('measuredRoutes');
  return (
    <RecordRoute recordId={routeId} records={routes}>
      {(route) => <MeasuredRouteEditor route={route} />}
    </RecordRoute>
  );
}
