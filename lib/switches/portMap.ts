// The geometry of a switch's front panel, for the screen and the PDF.
import { chunk } from 'es-toolkit';
import { listPortBanks } from './portNames';
import type { Port } from './switchPlans';

export const PORT_PITCH = 28;
export const BLOCK_HEIGHT = 88;
export const PORT_LABEL_FONT_SIZE = 10;

/** The PoE mark, around its centre. */
export const BOLT_PATH = 'M1.2-5.5L-3.6 1H-.6L-1.2 5.5L3.6-1H.6z';

const PORTS_PER_BLOCK = 24;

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

/** Lays out sorted `ports` as on most switches: in pairs, with the first above the second. */
export function layOutPortMap(ports: readonly Port[]): PortBlock[] {
  return listPortBanks(ports).flatMap(({ prefix, ports: bankPorts }) =>
    chunk(bankPorts, PORTS_PER_BLOCK).map((blockPorts) => ({
      prefix,
      width: Math.ceil(blockPorts.length / 2) * PORT_PITCH,
      cells: blockPorts.map((port, index) => ({
        port,
        label: port.port.slice(prefix.length),
        centreX: (Math.floor(index / 2) + 0.5) * PORT_PITCH,
        jack: index % 2 === 0 ? TOP_JACK : BOTTOM_JACK,
        vlanFontSize: (port.vlan ?? 0) > 999 ? 9 : 11,
      })),
    })),
  );
}
