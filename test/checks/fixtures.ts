import { createEnd } from '@/dev/samples/cables/sampleLeads';
import { BLANK_END } from '@/lib/cables/cable';
import { buildCable, catalog } from '../totals/fixtures';

/** Builds a connector end, with the connector's most common gender unless `overrides` sets one. */
export const buildEnd = (connectorId, overrides = {}) =>
  createEnd(connectorId, catalog.connectors.getById(connectorId).genders[0], overrides);

export const buildFerrules = (ferruleConductors, ferruleAwg) => ({
  ...BLANK_END,
  kind: 'ferrule',
  ferruleConductors,
  ferruleAwg,
});

/** Each end is a connector id or a whole end. */
export function buildLead(cableSpecId, endA, endB = 'bare', overrides = {}) {
  const toEnd = (end) => (typeof end === 'string' ? buildEnd(end) : end);
  return buildCable({ cableSpecId, endA: toEnd(endA), endB: toEnd(endB), ...overrides });
}
