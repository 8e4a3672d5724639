import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeviceEditor } from '@/components/fat/DeviceEditor';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { useProjectRows } from '@/hooks/useProject';

export default function DeviceEditorRoute(): ReactElement {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  return (
    <RecordRoute recordId={deviceId} records={useProjectRows('fatDevices')}>
      {(device) => <DeviceEditor device={device} />}
    </RecordRoute>
  );
}
