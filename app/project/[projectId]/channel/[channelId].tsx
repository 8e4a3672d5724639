import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChannelEditor } from '@/components/amps/ChannelEditor';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { useProjectRows } from '@/hooks/useProject';

export default function ChannelEditorRoute(): ReactElement {
  const { channelId } = useLocalSearchParams<{ channelId: string }>();
  return (
    <RecordRoute key={channelId} recordId={channelId} records={useProjectRows('ampChannels')}>
      {(channel) => (channel ? <ChannelEditor channel={channel} /> : <NotFoundScreen />)}
    </RecordRoute>
  );
}
