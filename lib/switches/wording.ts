import { formatCount, joinDetails } from '@/lib/text/phrases';
import type { Port } from './switchPlans';

/** Describes "Port 3 · VLAN 20 · PoE · Camera 1". */
export function describePort({ port, vlan, poe, desc }: Port): string {
  return joinDetails(`Port ${port}`, vlan !== null && `VLAN ${vlan}`, poe && 'PoE', desc);
}

/** Describes "24 ports · 6 with PoE". */
export function describePortTotals(ports: readonly Port[]): string {
  const poeCount = ports.filter((port) => port.poe).length;
  return joinDetails(formatCount(ports.length, 'port'), poeCount > 0 && `${poeCount} with PoE`);
}

/** Describes "port 3" or "ports 1 to 8". */
export function describePortNames(names: readonly string[]): string {
  return names.length === 1 ? `port ${names[0]}` : `ports ${names[0]} to ${names.at(-1)}`;
}

export function describeAddressConflict(otherSwitch: { name: string }): string {
  return `${otherSwitch.name} has the same management address.`;
}
