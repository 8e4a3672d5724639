import { sumBy } from 'es-toolkit';
import { returnItems } from '@/lib/db/schema/notes';
import type { Row } from '@/lib/db/tables';
import { formatNumber } from '@/lib/units/number';

export type ReturnItem = Row<'returnItems'>;
export type ReturnStatus = ReturnItem['status'];

/** In the order that a return passes through them. */
export const RETURN_STATUSES = returnItems.status.enumValues;

export const RETURN_STATUS_LABELS: Record<ReturnStatus, string> = {
  pending: 'Pending',
  shipped: 'Shipped',
  credited: 'Credited',
};

/** Returns undefined for the final status. */
export function getNextStatus(status: ReturnStatus): ReturnStatus | undefined {
  return RETURN_STATUSES[RETURN_STATUSES.indexOf(status) + 1];
}

/** Lists the total quantity at each status. */
export function listReturnFigures(
  items: readonly ReturnItem[],
): { label: string; value: string }[] {
  return RETURN_STATUSES.map((status) => ({
    label: RETURN_STATUS_LABELS[status],
    value: formatNumber(sumBy(items, (item) => (item.status === status ? item.qty : 0))),
  }));
}
