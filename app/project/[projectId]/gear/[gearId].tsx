import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { GearEditor } from '@/components/rack/GearEditor';
import { useProjectRows } from '@/hooks/useProject';

export default function GearRoute(): ReactElement {
  const { gearId } = useLocalSearchParams<{ gearId: string }>();
  return (
    <RecordRoute recordId={gearId} records={useProjectRows('gear')}>
      {(gear) => <GearEditor gear={gear} />}
    </RecordRoute>
  );
}
