// A bulk change starts from the value that all the selected cables have, and otherwise from none.
import type { Cable, CableEnd, EndKey } from '@/lib/cables/cable';
import { areEndsEqual } from '@/lib/cables/cable';

export function findSharedValue<Field extends keyof Cable>(
  cables: readonly Cable[],
  field: Field,
): Cable[Field] | undefined {
  const value = cables[0]?.[field];
  return cables.every((cable) => cable[field] === value) ? value : undefined;
}

export function findSharedEnd(cables: readonly Cable[], endKey: EndKey): CableEnd | undefined {
  const end = cables[0]?.[endKey];
  return end && cables.every((cable) => areEndsEqual(cable[endKey], end)) ? end : undefined;
}
