import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CopyEndpointScreen } from '@/components/endpoints/CopyEndpointScreen';
import { useProjectRows } from '@/hooks/useProject';

export default function CopyEndpointRoute(): ReactElement {
  const { endpointId } = useLocalSearchParams<{ endpointId: string }>();
  const source = useProjectRows('endpoints').find(({ id }) => id === endpointId);
  return source ? <CopyEndpointScreen source={source} /> : <NotFoundScreen />;
}
