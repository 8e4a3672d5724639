import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { SwitchEditor } from '@/components/switches/SwitchEditor';
import { useProjectRows } from '@/hooks/useProject';

export default function SwitchEditorRoute(): ReactElement {
  const { switchId } = useLocalSearchParams<{ switchId: string }>();
  return (
    <RecordRoute recordId={switchId} records={useProjectRows('switches')}>
      {(networkSwitch) => <SwitchEditor networkSwitch={networkSwitch} />}
    </RecordRoute>
  );
}
