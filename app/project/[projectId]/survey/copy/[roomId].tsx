import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CopyRoomScreen } from '@/components/survey/rooms/CopyRoomScreen';
import { useArea } from '@/hooks/survey/useSurvey';

export default function CopyRoomRoute(): ReactElement {
  const source = useArea(useLocalSearchParams<{ roomId: string }>().roomId);
  return source ? <CopyRoomScreen source={source} /> : <NotFoundScreen />;
}
