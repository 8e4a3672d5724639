// The geometry of a switch's front panel, for the screen and the PDF.
import { groupBy, zip } from 'es-toolkit';
import { parseNumberedName } from '@/lib/text/numberedName';
import { listPortBanks } from './portNames';
import type { PortBank } from './portNames';
import type { Port } from './switchPlans';

export const PORT_PITCH = 28;
export const BLOCK_HEIGHT = 88;
export const PORT_LABEL_FONT_SIZE = 10;

/** The PoE mark, around its centre. */
export const BOLT_PATH = 'M1.2-5.5L-3.6 1H-.6L-1.2 5.5L3.6-1H.6z';

const SLOTS_PER_BLOCK = 24;
const MAX_BLOCK_WIDTH = (SLOTS_PER_BLOCK / 2) * PORT_PITCH;
const PREFIX_CHARACTER_WIDTH = 10;

/** Each `path` is centred on x = 0. The latches of the two rows face away from each other. */
const TOP_JACK = { path: 'M-12.5 43V18h7v-4h11v4h7v25z', labelY: 10, boltY: 23, vlanY: 39.5 };
const BOTTOM_JACK = { path: 'M-12.5 46v25h7v4h11v-4h7V46z', labelY: 86, boltY: 66, vlanY: 57 };

export interface PortCell {
  port: Port;
  /** The port's name without the block's `prefix`. */
  label: string;
  centreX: number;
  jack: typeof TOP_JACK;
  vlanFontSize: number;
}

export interface PortBlock {
  prefix: string;
  width: number;
  cells: PortCell[];
}

/** Even slots are in the top row. A slot is skipped where a missing port would swap the rows. */
function assignSlots(ports: readonly Port[]): { port: Port; slot: number }[] {
  const numbers = ports.map(({ port }) => parseNumberedName(port)?.number ?? 1);
  const firstNumber = numbers.includes(0) ? 0 : 1;
  let slot = -1;
  return zip(ports, numbers).map(([port, number]) => {
    const isNextRow = (slot + 1) % 2 === (number - firstNumber) % 2;
    slot += isNextRow ? 1 : 2;
    return { port, slot };
  });
}

function layOutBank({ prefix, ports }: PortBank): PortBlock[] {
  const slotsByBlock = groupBy(assignSlots(ports), ({ slot }) =>
    Math.floor(slot / SLOTS_PER_BLOCK),
  );
  const prefixWidth = Math.min(prefix.length * PREFIX_CHARACTER_WIDTH, MAX_BLOCK_WIDTH);
  return Object.values(slotsByBlock).map((slots) => {
    const cells = slots.map(({ port, slot }) => ({
      port,
      label: port.port.slice(prefix.length),
      centreX: (Math.floor((slot % SLOTS_PER_BLOCK) / 2) + 0.5) * PORT_PITCH,
      jack: slot % 2 === 0 ? TOP_JACK : BOTTOM_JACK,
      vlanFontSize: (port.vlan ?? 0) > 999 ? 9 : 11,
    }));
    const width = Math.max(prefixWidth, ...cells.map(({ centreX }) => centreX + PORT_PITCH / 2));
    return { prefix, width, cells };
  });
}

/** Lays out sorted `ports` as on most switches: odd numbers above, even numbers below. */
export function layOutPortMap(ports: readonly Port[]): PortBlock[] {
  return listPortBanks(ports).flatMap(layOutBank);
}
