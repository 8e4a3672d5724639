import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PortsScreen } from '@/components/switches/PortsScreen';
import { useSwitch } from '@/hooks/switches/useSwitches';

export default function PortsRoute(): ReactElement {
  const { switchId } = useLocalSearchParams<{ switchId: string }>();
  const plan = useSwitch(switchId);
  return plan ? <PortsScreen plan={plan} /> : <NotFoundScreen />;
}
