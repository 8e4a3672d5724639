import { differenceBy } from 'es-toolkit';
import type { RowSets } from '@/lib/db/tables';
import { listKnownNames } from '@/lib/projects/knownNames';
import { toNameKey } from '@/lib/text/search';

export const GEAR_NAME_TABLES = ['gear', 'amps', 'switches', 'endpoints'] as const;

/** Lists the project's amps, switches and end devices that are not in the rack yet. */
export function suggestGearNames({
  gear,
  amps,
  switches,
  endpoints,
}: RowSets<(typeof GEAR_NAME_TABLES)[number]>): string[] {
  const devices = endpoints.filter((endpoint) => endpoint.kind === 'device');
  return differenceBy(
    listKnownNames({ amps, switches, endpoints: devices }),
    listKnownNames({ gear }),
    toNameKey,
  );
}
