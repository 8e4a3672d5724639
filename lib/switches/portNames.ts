import { maxBy, range } from 'es-toolkit';
import { buildCopyName } from '@/lib/text/copyName';
import { formatNumberedName, parseNumberedName } from '@/lib/text/numberedName';
import { toNameKey } from '@/lib/text/search';
import type { Port } from './switchPlans';

/** Ports whose names differ only from their last number on, such as 1/A1 to 1/A24. */
export interface PortBank {
  prefix: string;
  ports: Port[];
}

export function listPortNames(ports: readonly Port[]): string[] {
  return ports.map(({ port }) => port);
}

export function listPortBanks(ports: readonly Port[]): PortBank[] {
  const banksByPrefix = new Map<string, PortBank>();
  for (const port of ports) {
    const prefix = parseNumberedName(port.port)?.prefix ?? port.port;
    const bank = banksByPrefix.get(prefix) ?? { prefix, ports: [] };
    bank.ports.push(port);
    banksByPrefix.set(prefix, bank);
  }
  return [...banksByPrefix.values()];
}

/** Counts up from `firstName`. A name without a number cannot count, and is returned alone. */
export function buildPortSeries(firstName: string, count: number): string[] {
  const name = parseNumberedName(firstName);
  if (!name) return [firstName];
  return range(count).map((offset) => formatNumberedName(name, name.number + offset));
}

/** Returns the first name after `name` that none of `ports` has. */
export function findFreePortName(name: string, ports: readonly Port[]): string {
  const takenNames = listPortNames(ports);
  const takenKeys = new Set(takenNames.map(toNameKey));
  const candidates = buildPortSeries(name, ports.length + 1);
  return (
    candidates.find((candidate) => !takenKeys.has(toNameKey(candidate))) ??
    buildCopyName(name, takenNames)
  );
}

/** Continues the largest bank of the sorted `ports`, so that a few uplinks do not set the name. */
export function proposeFirstPortName(ports: readonly Port[]): string {
  const lastPort = maxBy(listPortBanks(ports), (bank) => bank.ports.length)?.ports.at(-1);
  return lastPort ? findFreePortName(lastPort.port, ports) : '1';
}
