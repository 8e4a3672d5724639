import {
  addPanelVersion,
  BOTH_GENDERS,
  defineConnector,
  FEMALE,
  GENDERLESS,
  MALE,
} from '../defineConnectors';
import type { ConnectorFigures, FamilyDefinition } from '../defineConnectors';

const RJ45: ConnectorFigures = { contactCount: 8 };

export const NETWORK_FAMILY: FamilyDefinition = {
  id: 'network',
  name: 'Network',
  subFamilies: [
    {
      id: 'modular',
      name: 'Modular',
      connectors: [
        defineConnector('rj45', 'RJ45 plug', MALE, {
          ...RJ45,
          aliases: ['RJ45', '8P8C', 'Ethernet'],
        }),
        defineConnector('rj45-shielded', 'RJ45 shielded', MALE, { ...RJ45, aliases: ['RJ45 STP'] }),
        defineConnector('rj45-field', 'RJ45 field plug', MALE, {
          ...RJ45,
          aliases: ['toolless RJ45'],
        }),
        defineConnector('rj45-keystone', 'RJ45 keystone', FEMALE, {
          ...RJ45,
          isPanel: true,
          aliases: ['keystone', 'punch-down', 'RJ45 jack', 'RJ45 socket', 'RJ45 female', 'RJ45 F'],
        }),
        defineConnector('rj11', 'RJ11', BOTH_GENDERS, {
          contactCount: 4,
          genderWording: 'plugSocket',
          aliases: ['6P4C', '6P2C', 'telephone'],
        }),
        defineConnector('rj12', 'RJ12', BOTH_GENDERS, {
          contactCount: 6,
          genderWording: 'plugSocket',
          aliases: ['6P6C'],
        }),
      ],
    },
    {
      id: 'ethercon',
      name: 'etherCON',
      aliases: ['rugged RJ45'],
      connectors: addPanelVersion(
        defineConnector('ethercon', 'etherCON', MALE, { ...RJ45, aliases: ['NE8'] }),
        FEMALE,
      ),
    },
  ],
};

export const FIBRE_FAMILY: FamilyDefinition = {
  id: 'fibre',
  name: 'Fibre',
  aliases: ['fiber', 'optical'],
  subFamilies: [
    {
      id: 'fibre-single',
      name: 'Single fibre',
      connectors: [
        defineConnector('lc-upc', 'LC UPC', GENDERLESS, { contactCount: 1, aliases: ['LC'] }),
        defineConnector('lc-apc', 'LC APC', GENDERLESS, { contactCount: 1, aliases: ['LC'] }),
        defineConnector('sc-upc', 'SC UPC', GENDERLESS, { contactCount: 1, aliases: ['SC'] }),
        defineConnector('sc-apc', 'SC APC', GENDERLESS, { contactCount: 1, aliases: ['SC'] }),
        defineConnector('st', 'ST', GENDERLESS, { contactCount: 1 }),
        defineConnector('toslink', 'TOSLINK', GENDERLESS, {
          contactCount: 1,
          aliases: ['ADAT', 'lightpipe'],
        }),
      ],
    },
    {
      id: 'fibre-multi',
      name: 'Multi-fibre',
      connectors: [
        defineConnector('lc-duplex-upc', 'LC duplex UPC', GENDERLESS, {
          contactCount: 2,
          aliases: ['LC duplex'],
        }),
        defineConnector('lc-duplex-apc', 'LC duplex APC', GENDERLESS, {
          contactCount: 2,
          aliases: ['LC duplex'],
        }),
        ...[12, 24].map((contactCount) =>
          defineConnector(`mpo-${contactCount}`, `MPO ${contactCount}`, BOTH_GENDERS, {
            contactCount,
            genderWording: 'pinned',
            aliases: [`MTP ${contactCount}`],
          }),
        ),
        ...addPanelVersion(
          defineConnector('opticalcon-duo', 'opticalCON DUO', GENDERLESS, { contactCount: 2 }),
          GENDERLESS,
        ),
        ...addPanelVersion(
          defineConnector('opticalcon-quad', 'opticalCON QUAD', GENDERLESS, { contactCount: 4 }),
          GENDERLESS,
        ),
        defineConnector('smpte-304', 'SMPTE 304', BOTH_GENDERS, {
          contactCount: 6,
          aliases: ['LEMO 3K', 'hybrid camera'],
        }),
      ],
    },
  ],
};

export const USB_FAMILY: FamilyDefinition = {
  id: 'usb',
  name: 'USB',
  connectors: [
    ...addPanelVersion(
      defineConnector('usb-a', 'USB-A', BOTH_GENDERS, { contactCount: 4, aliases: ['USB type A'] }),
      FEMALE,
    ),
    ...addPanelVersion(
      defineConnector('usb-a-3', 'USB-A 3.0', BOTH_GENDERS, { contactCount: 9 }),
      FEMALE,
    ),
    ...addPanelVersion(
      defineConnector('usb-b', 'USB-B', MALE, { contactCount: 4, aliases: ['USB type B'] }),
      FEMALE,
    ),
    defineConnector('usb-b-3', 'USB-B 3.0', MALE, { contactCount: 9 }),
    defineConnector('usb-c', 'USB-C', BOTH_GENDERS, {
      contactCount: 24,
      aliases: ['USB type C', 'Thunderbolt'],
    }),
    defineConnector('usb-mini-b', 'USB Mini-B', MALE, { contactCount: 5, aliases: ['mini USB'] }),
    defineConnector('usb-micro-b', 'USB Micro-B', MALE, {
      contactCount: 5,
      aliases: ['micro USB'],
    }),
  ],
};

export const MULTIPIN_FAMILY: FamilyDefinition = {
  id: 'multipin',
  name: 'Multipin',
  subFamilies: [
    {
      id: 'd-sub',
      name: 'D-sub',
      connectors: [
        defineConnector('de-9', 'DE-9', BOTH_GENDERS, {
          contactCount: 9,
          aliases: ['DB9', 'D-sub 9', 'RS-232', 'serial'],
        }),
        defineConnector('da-15', 'DA-15', BOTH_GENDERS, {
          contactCount: 15,
          aliases: ['DB15', 'D-sub 15'],
        }),
        defineConnector('hd-15', 'HD-15 (VGA)', BOTH_GENDERS, {
          contactCount: 15,
          aliases: ['VGA', 'HD-15', 'DE-15', 'DB15'],
        }),
        defineConnector('db-25', 'DB-25', BOTH_GENDERS, {
          contactCount: 25,
          aliases: ['D-sub 25', 'Tascam', 'AES59'],
        }),
      ],
    },
    {
      id: 'din',
      name: 'DIN',
      connectors: [
        defineConnector('din-5', '5-pin DIN', BOTH_GENDERS, {
          contactCount: 5,
          aliases: ['MIDI', 'DIN 5', 'DIN 5-pin'],
        }),
        defineConnector('mini-din-4', 'Mini-DIN 4', BOTH_GENDERS, {
          contactCount: 4,
          aliases: ['S-Video'],
        }),
        defineConnector('mini-din-8', 'Mini-DIN 8', BOTH_GENDERS, {
          contactCount: 8,
          aliases: ['VISCA'],
        }),
      ],
    },
    {
      id: 'multipin-block',
      name: 'Block',
      connectors: [38, 56, 90].map((contactCount) =>
        defineConnector(`edac-${contactCount}`, `EDAC ${contactCount}`, BOTH_GENDERS, {
          contactCount,
          genderWording: 'plugReceptacle',
          aliases: [`Elco ${contactCount}`],
        }),
      ),
    },
  ],
};
