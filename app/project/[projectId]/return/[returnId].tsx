import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { ReturnEditor } from '@/components/notes/ReturnEditor';
import { useProjectRows } from '@/hooks/useProject';

export default function ReturnRoute(): ReactElement {
  const { returnId } = useLocalSearchParams<{ returnId: string }>();
  return (
    <RecordRoute recordId={returnId} records={useProjectRows('returnItems')}>
      {(returnItem) => <ReturnEditor returnItem={returnItem} />}
    </RecordRoute>
  );
}
