import { uniq } from 'es-toolkit';

export type VlanColours = ReadonlyMap<number | null, string>;

/** The text colour on any VLAN colour, in both themes and on paper. */
export const VLAN_INK = '#111827';

/** Light enough for `VLAN_INK` to stay readable in a black and white print. */
const PALETTE = [
  '#93C5FD',
  '#FDBA74',
  '#86EFAC',
  '#D8B4FE',
  '#FDE047',
  '#FDA4AF',
  '#67E8F9',
  '#D6C3A1',
  '#BEF264',
  '#F5B8F0',
] as const;

/** Lists the VLANs that `ports` use, in ascending order. */
export function listVlans(ports: readonly { vlan: number | null }[]): number[] {
  return uniq(ports.flatMap(({ vlan }) => vlan ?? [])).sort((first, second) => first - second);
}

/** The palette repeats when it runs out. A port without a VLAN has no colour. */
export function assignVlanColours(ports: readonly { vlan: number | null }[]): VlanColours {
  return new Map(
    listVlans(ports).map((vlan, index) => [vlan, PALETTE[index % PALETTE.length] ?? PALETTE[0]]),
  );
}
