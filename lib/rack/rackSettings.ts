import type { Transaction } from '@/lib/db/repository';
import type { Row, RowSets } from '@/lib/db/tables';
import { formatNumber } from '@/lib/units/number';
import { formatCurrent } from './current';

export type RackSettings = Omit<Row<'rackSettings'>, 'id' | 'projectId'>;

type CircuitSettings = Pick<RackSettings, 'circuitCapacityA' | 'circuitLoadFactor'>;

export const DEFAULT_RACK_SETTINGS: RackSettings = {
  screwsPerRu: 4,
  circuitCapacityA: 16_000,
  circuitLoadFactor: 0.8,
  roomId: null,
};

export function getRackSettings({ rackSettings }: RowSets<'rackSettings'>): RackSettings {
  return rackSettings[0] ?? DEFAULT_RACK_SETTINGS;
}

export function saveRackSettings(
  transaction: Transaction,
  projectId: string,
  settings: RackSettings,
): Promise<void> {
  return transaction.saveRows('rackSettings', [{ ...settings, id: projectId, projectId }]);
}

/** Returns the milliamps that one circuit may carry. */
export function getUsableCurrent({ circuitCapacityA, circuitLoadFactor }: CircuitSettings): number {
  return Math.round(circuitCapacityA * circuitLoadFactor);
}

/** Formats "16 A × 0.8 = 12.8 A usable". */
export function describeUsableCurrent(settings: CircuitSettings): string {
  const rating = formatCurrent(settings.circuitCapacityA);
  const usable = formatCurrent(getUsableCurrent(settings));
  return `${rating} × ${formatNumber(settings.circuitLoadFactor)} = ${usable} usable`;
}
