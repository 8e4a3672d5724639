import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RenameRoomScreen } from '@/components/survey/rooms/RenameRoomScreen';
import { useProjectRows } from '@/hooks/useProject';

export default function RenameRoomRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useProjectRows('rooms').find(({ id }) => id === roomId);
  return room ? <RenameRoomScreen room={room} /> : <NotFoundScreen />;
}
