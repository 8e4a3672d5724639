import { differenceBy, partition } from 'es-toolkit';
import { toNameKey } from '@/lib/text/search';
import { useKnownNames } from './useKnownNames';

/** Returns the names of rack gear that `table` lacks. Those that contain `keyword` come first. */
export function useUnlistedGearNames(table: 'amps' | 'switches', keyword: string): string[] {
  const gearNames = useKnownNames(['gear']);
  const listedNames = useKnownNames([table]);
  const unlistedNames = differenceBy(gearNames, listedNames, toNameKey);
  return partition(unlistedNames, (name) => toNameKey(name).includes(keyword)).flat();
}
