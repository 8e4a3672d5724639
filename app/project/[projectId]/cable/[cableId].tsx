import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CableEditor } from '@/components/cableEditor/CableEditor';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { useCables } from '@/hooks/cables/useCables';
import { navigateBack } from '@/hooks/navigateBack';

export default function CableRoute(): ReactElement {
  const { cableId } = useLocalSearchParams<{ cableId: string }>();
  return (
    <RecordRoute recordId={cableId} records={useCables()}>
      {(cable) => <CableEditor cable={cable} onClose={navigateBack} />}
    </RecordRoute>
  );
}
