import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { SwitchPlan } from '@/lib/switches/switchPlans';
import { listVlans } from '@/lib/switches/vlans';
import { describeAddressConflict, describePortTotals } from '@/lib/switches/wording';
import { PortMap } from './PortMap';
import { VlanTag } from './VlanTag';

/** A switch's address and totals, over its port map and legend. */
export function SwitchFront({ plan }: { plan: SwitchPlan }): ReactElement {
  const { networkSwitch, ports, vlanColours, conflictingSwitch } = plan;
  return (
    <VStack>
      <HStack justify="space-between" wrap>
        {networkSwitch.mgmtIp ? <Text variant="mono">{networkSwitch.mgmtIp}</Text> : null}
        <Text variant="caption" color="quiet">
          {describePortTotals(ports)}
        </Text>
      </HStack>
      {conflictingSwitch ? <Notice message={describeAddressConflict(conflictingSwitch)} /> : null}
      <PortMap ports={ports} vlanColours={vlanColours} />
      <HStack gap="xs" wrap>
        {listVlans(ports).map((vlan) => (
          <VlanTag key={vlan} vlan={vlan} colour={vlanColours.get(vlan)} />
        ))}
        {ports.some((port) => port.poe) ? <Badge label="PoE" icon={Zap} /> : null}
      </HStack>
    </VStack>
  );
}
