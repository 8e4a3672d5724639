import type { Transaction } from '@/lib/db/repository';
import { appendChildRows } from '@/lib/projects/childRows';
import { duplicateNamedRow } from '@/lib/projects/duplicateNamedRow';
import { findFreePortName } from './portNames';
import type { NetworkSwitch, Port } from './switchPlans';

export async function addPorts(
  transaction: Transaction,
  { id: switchId, projectId }: NetworkSwitch,
  names: readonly string[],
): Promise<void> {
  const ports = names.map((port) => ({ switchId, port, vlan: null, poe: false, desc: null }));
  await appendChildRows(transaction, 'switchPorts', projectId, ports);
}

/** Copies a port's settings to a new port, which takes the next free name. */
export async function duplicatePort(transaction: Transaction, source: Port): Promise<void> {
  const ports = await transaction.listRows('switchPorts', { switchId: source.switchId });
  const copy = { ...source, port: findFreePortName(source.port, ports) };
  await appendChildRows(transaction, 'switchPorts', source.projectId, [copy]);
}

/** The copy has the same ports and notes, but no management address, which would conflict. */
export function duplicateSwitch(transaction: Transaction, source: NetworkSwitch): Promise<string> {
  return duplicateNamedRow(transaction, 'switches', { ...source, mgmtIp: null });
}
