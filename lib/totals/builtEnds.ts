import type { Cable, CableEnd } from '@/lib/cables/cable';

/** One end of a cable row. The shop makes it `quantity` times. */
export interface BuiltEnd extends Pick<Cable, 'cableSpecId' | 'collar' | 'quantity'> {
  end: CableEnd;
}

/** Leaves out bought leads, which need no parts. */
export function listBuiltEnds(cables: readonly Cable[]): BuiltEnd[] {
  return cables.flatMap(({ bought, endA, endB, cableSpecId, collar, quantity }) =>
    bought ? [] : [endA, endB].map((end) => ({ end, cableSpecId, collar, quantity })),
  );
}

/** An end with no connector counts once. */
export function countConnectors({ end, quantity }: BuiltEnd): number {
  return end.kind === 'connector' ? quantity * end.connectorCount : quantity;
}
