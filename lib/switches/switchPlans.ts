import { groupBy } from 'es-toolkit';
import type { Row, RowSets } from '@/lib/db/tables';
import { compareNaturally } from '@/lib/text/naturalOrder';
import { assignVlanColours } from './vlans';
import type { VlanColours } from './vlans';

export type NetworkSwitch = Row<'switches'>;
export type Port = Row<'switchPorts'>;

export interface SwitchPlan {
  id: string;
  networkSwitch: NetworkSwitch;
  /** In natural order: 1/A2 comes before 1/A10. */
  ports: readonly Port[];
  /** Shared by the project's switches, so that a VLAN has one colour. */
  vlanColours: VlanColours;
  /** Another switch with the same management address. */
  conflictingSwitch: NetworkSwitch | undefined;
}

/** Ignores case and the prefix length. A switch without an address gets a key of its own. */
function getAddressKey({ id, mgmtIp }: NetworkSwitch): string {
  return mgmtIp?.replace(/\/.*/, '').toLowerCase() ?? id;
}

export function listSwitchPlans({
  switches,
  switchPorts,
}: RowSets<'switches' | 'switchPorts'>): SwitchPlan[] {
  const portsBySwitchId = groupBy(switchPorts, (port) => port.switchId);
  const switchesByAddress = groupBy(switches, getAddressKey);
  const vlanColours = assignVlanColours(switchPorts);
  return switches.map((networkSwitch) => ({
    id: networkSwitch.id,
    networkSwitch,
    ports: (portsBySwitchId[networkSwitch.id] ?? []).sort((first, second) =>
      compareNaturally(first.port, second.port),
    ),
    vlanColours,
    conflictingSwitch: switchesByAddress[getAddressKey(networkSwitch)]?.find(
      (other) => other !== networkSwitch,
    ),
  }));
}

export interface PortRange {
  firstPortId: string;
  lastPortId: string;
}

/** Returns the ports from one id to the other inclusive, whichever of them comes first. */
export function listPortRange(
  ports: readonly Port[],
  { firstPortId, lastPortId }: PortRange,
): Port[] {
  const indexes = [firstPortId, lastPortId].map((id) => ports.findIndex((port) => port.id === id));
  return indexes.includes(-1) ? [] : ports.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}
