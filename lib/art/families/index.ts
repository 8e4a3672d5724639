import type { ArtDefinition } from '../definition';
import { COAX_ART } from './coax';
import { DISPLAY_ART } from './display';
import { EUROBLOCK_ART } from './euroblock';
import { FIBRE_ART } from './fibre';
import { IEC_ART } from './iec';
import { JACK_ART } from './jack';
import { MAINS_ART } from './mains';
import { MULTIPIN_ART } from './multipin';
import { NETWORK_ART } from './network';
import { POWERCON_ART } from './powercon';
import { RCA_ART } from './rca';
import { SPEAKER_ART } from './speaker';
import { USB_ART } from './usb';
import { WIRE_END_ART } from './wireEnd';
import { XLR_ART } from './xlr';

export const ART_DEFINITIONS: ReadonlyMap<string, ArtDefinition> = new Map(
  Object.entries({
    ...XLR_ART,
    ...JACK_ART,
    ...RCA_ART,
    ...SPEAKER_ART,
    ...EUROBLOCK_ART,
    ...COAX_ART,
    ...NETWORK_ART,
    ...FIBRE_ART,
    ...DISPLAY_ART,
    ...USB_ART,
    ...MULTIPIN_ART,
    ...POWERCON_ART,
    ...IEC_ART,
    ...MAINS_ART,
    ...WIRE_END_ART,
  }),
);
