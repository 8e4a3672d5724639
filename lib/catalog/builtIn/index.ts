import type { CatalogRows } from '../catalog';
import { AUDIO_CABLE_TYPES } from './cables/audioCables';
import { COAX_CABLE_TYPES } from './cables/coaxCables';
import { DATA_CABLE_TYPES } from './cables/dataCables';
import { MAINS_CABLE_TYPE } from './cables/mainsCables';
import { SPEAKER_CABLE_TYPE } from './cables/speakerCables';
import { JACK_FAMILY, RCA_FAMILY, SPEAKER_FAMILY, XLR_FAMILY } from './connectors/audioConnectors';
import {
  FIBRE_FAMILY,
  MULTIPIN_FAMILY,
  NETWORK_FAMILY,
  USB_FAMILY,
} from './connectors/dataConnectors';
import { POWER_FAMILY } from './connectors/powerConnectors';
import { COAX_FAMILY, DISPLAY_FAMILY } from './connectors/videoConnectors';
import { EUROBLOCK_FAMILY, WIRE_END_FAMILY } from './connectors/wireConnectors';
import { buildCableRows } from './defineCables';
import { buildConnectorRows } from './defineConnectors';

/** Stored cables refer to these ids, so an id is never changed or removed. */
export const BUILT_IN_CATALOG: CatalogRows = {
  ...buildCableRows([
    ...AUDIO_CABLE_TYPES,
    SPEAKER_CABLE_TYPE,
    ...COAX_CABLE_TYPES,
    ...DATA_CABLE_TYPES,
    MAINS_CABLE_TYPE,
  ]),
  ...buildConnectorRows([
    XLR_FAMILY,
    JACK_FAMILY,
    EUROBLOCK_FAMILY,
    SPEAKER_FAMILY,
    COAX_FAMILY,
    NETWORK_FAMILY,
    RCA_FAMILY,
    DISPLAY_FAMILY,
    FIBRE_FAMILY,
    POWER_FAMILY,
    USB_FAMILY,
    MULTIPIN_FAMILY,
    WIRE_END_FAMILY,
  ]),
};
