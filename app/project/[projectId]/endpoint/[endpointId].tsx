import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EndpointEditor } from '@/components/endpoints/EndpointEditor';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { useProjectRows } from '@/hooks/useProject';

export default function EndpointEditorRoute(): ReactElement {
  const { endpointId } = useLocalSearchParams<{ endpointId: string }>();
  return (
    <RecordRoute recordId={endpointId} records={useProjectRows('endpoints')}>
      {(endpoint) => <EndpointEditor endpoint={endpoint} />}
    </RecordRoute>
  );
}
