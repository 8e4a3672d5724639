import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AmpEditor } from '@/components/amps/AmpEditor';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { useProjectRows } from '@/hooks/useProject';

export default function AmpEditorRoute(): ReactElement {
  const { ampId } = useLocalSearchParams<{ ampId: string }>();
  return (
    <RecordRoute recordId={ampId} records={useProjectRows('amps')}>
      {(amp) => <AmpEditor amp={amp} />}
    </RecordRoute>
  );
}
