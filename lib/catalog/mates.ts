import type { Catalog, Connector, Gender } from './catalog';

interface GenderedConnector {
  connector: Connector;
  gender: Gender;
}

/** The far end of a lead, by connector id, where that is a different part. */
const MATING_PART_IDS: Record<string, string> = {
  'iec-c5': 'iec-c14',
  'iec-c7': 'iec-c14',
  'iec-c13': 'iec-c14',
  'iec-c14': 'iec-c13',
  'iec-c15': 'iec-c14',
  'iec-c19': 'iec-c20',
  'iec-c20': 'iec-c19',
  europlug: 'iec-c7',
  'powercon-blue': 'powercon-grey',
  'powercon-grey': 'powercon-blue',
  'powercon-blue-panel': 'powercon-grey-panel',
  'powercon-grey-panel': 'powercon-blue-panel',
  'speakon-nlt4-inline': 'speakon-nl4',
  'speakon-nlt8-inline': 'speakon-nl8',
  'xlr-combo-panel': 'xlr-3',
  'rj45-keystone': 'rj45',
  'usb-b': 'usb-a',
  'usb-b-3': 'usb-a-3',
  'usb-mini-b': 'usb-a',
  'usb-micro-b': 'usb-a',
};

const OPPOSITE_GENDERS: Record<Gender, Gender> = { m: 'f', f: 'm', none: 'none' };

/** Returns the id of a built-in panel connector's cable version. Any other id is unchanged. */
export function getCableVersionId(connectorId: string): string {
  return connectorId.replace(/-panel$/, '');
}

function findMatingPart(connector: Connector, catalog: Catalog): Connector {
  const matingId = MATING_PART_IDS[connector.id] ?? getCableVersionId(connector.id);
  return catalog.connectors.findById(matingId) ?? connector;
}

/**
 * Returns the end that "Mate A to B" sets: the opposite gender, the mating part (C13 for C14, the
 * cable plug for a panel socket), or the same part where a lead has it at both ends (speakON, RJ45).
 */
export function findMate(
  connector: Connector,
  gender: Gender,
  catalog: Catalog,
): GenderedConnector {
  const mate = findMatingPart(connector, catalog);
  // A lead with a USB-B plug ends in a USB-A plug, not a socket.
  const isUsbDeviceLead = mate.familyId === 'usb' && mate !== connector;
  const preferredGender = isUsbDeviceLead ? 'm' : OPPOSITE_GENDERS[gender];
  const [firstGender = 'none'] = mate.genders;
  return {
    connector: mate,
    gender: mate.genders.includes(preferredGender) ? preferredGender : firstGender,
  };
}
