import { useMemo } from 'react';
import { useProjectTables } from '@/hooks/useProject';
import { listSwitchPlans } from '@/lib/switches/switchPlans';
import type { SwitchPlan } from '@/lib/switches/switchPlans';

export function useSwitches(): SwitchPlan[] {
  const tables = useProjectTables(['switches', 'switchPorts']);
  return useMemo(() => listSwitchPlans(tables), [tables]);
}

export function useSwitch(switchId: string): SwitchPlan | undefined {
  return useSwitches().find(({ id }) => id === switchId);
}
