import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ItemEditor } from '@/components/fat/ItemEditor';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { useProjectRows } from '@/hooks/useProject';

export default function ItemEditorRoute(): ReactElement {
  const { itemId, deviceId } = useLocalSearchParams<{ itemId: string; deviceId?: string }>();
  const devices = useProjectRows('fatDevices');
  return (
    <RecordRoute recordId={itemId} records={useProjectRows('fatItems')}>
      {(item) => {
        const device = devices.find(({ id }) => id === (item?.fatDeviceId ?? deviceId));
        return device ? <ItemEditor device={device} item={item} /> : <NotFoundScreen />;
      }}
    </RecordRoute>
  );
}
