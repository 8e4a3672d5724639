import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PortRangeEditor } from '@/components/switches/PortRangeEditor';
import { useSwitch } from '@/hooks/switches/useSwitches';

export default function PortRangeRoute(): ReactElement {
  const { switchId, firstPortId } = useLocalSearchParams<{
    switchId: string;
    firstPortId?: string;
  }>();
  const plan = useSwitch(switchId);
  return plan ? <PortRangeEditor plan={plan} initialPortId={firstPortId} /> : <NotFoundScreen />;
}
