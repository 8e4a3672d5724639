import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { AddPortsScreen } from '@/components/switches/AddPortsScreen';
import { useSwitch } from '@/hooks/switches/useSwitches';

export default function AddPortsRoute(): ReactElement {
  const { switchId } = useLocalSearchParams<{ switchId: string }>();
  const plan = useSwitch(switchId);
  return plan ? <AddPortsScreen plan={plan} /> : <NotFoundScreen />;
}
