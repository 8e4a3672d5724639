import { addPanelVersion, BOTH_GENDERS, defineConnector, FEMALE, MALE } from '../defineConnectors';
import type { ConnectorFigures, FamilyDefinition } from '../defineConnectors';

const COAX: ConnectorFigures = { contactCount: 2 };
const COAX_75: ConnectorFigures = { ...COAX, impedanceOhms: 75 };
const COAX_50: ConnectorFigures = { ...COAX, impedanceOhms: 50 };

export const COAX_FAMILY: FamilyDefinition = {
  id: 'coax',
  name: 'Coax',
  subFamilies: [
    {
      id: 'bnc',
      name: 'BNC',
      connectors: [
        ...addPanelVersion(
          defineConnector('bnc-75', 'BNC 75 Ω', BOTH_GENDERS, {
            ...COAX_75,
            aliases: ['BNC', 'BNC 75', 'SDI'],
          }),
          FEMALE,
        ),
        defineConnector('bnc-75-12g', 'BNC 75 Ω 12G', MALE, {
          ...COAX_75,
          aliases: ['BNC 12G', '12G-SDI'],
        }),
        ...addPanelVersion(
          defineConnector('bnc-50', 'BNC 50 Ω', BOTH_GENDERS, {
            ...COAX_50,
            aliases: ['BNC', 'BNC 50'],
          }),
          FEMALE,
        ),
        defineConnector('hd-bnc', 'HD-BNC', MALE, { ...COAX_75, aliases: ['micro BNC'] }),
      ],
    },
    {
      id: 'coax-video',
      name: 'Video and TV',
      connectors: [
        defineConnector('din-1.0-2.3', 'DIN 1.0/2.3', MALE, COAX),
        ...addPanelVersion(
          defineConnector('f-type', 'F type', MALE, { ...COAX_75, aliases: ['F connector'] }),
          FEMALE,
        ),
        defineConnector('iec-aerial', 'IEC aerial', BOTH_GENDERS, {
          ...COAX,
          aliases: ['Belling-Lee', 'TV aerial'],
        }),
      ],
    },
    {
      id: 'coax-rf',
      name: 'RF',
      aliases: ['antenna'],
      connectors: [
        defineConnector('tnc', 'TNC', BOTH_GENDERS, COAX),
        defineConnector('n-type', 'N type', BOTH_GENDERS, { ...COAX, aliases: ['N'] }),
        defineConnector('sma', 'SMA', BOTH_GENDERS, COAX_50),
        defineConnector('rp-sma', 'RP-SMA', BOTH_GENDERS, { ...COAX_50, aliases: ['reverse SMA'] }),
      ],
    },
  ],
};

export const DISPLAY_FAMILY: FamilyDefinition = {
  id: 'display',
  name: 'Display',
  subFamilies: [
    {
      id: 'hdmi',
      name: 'HDMI',
      connectors: [
        ...addPanelVersion(
          defineConnector('hdmi', 'HDMI', BOTH_GENDERS, {
            contactCount: 19,
            aliases: ['HDMI A', 'HDMI type A'],
          }),
          FEMALE,
        ),
        defineConnector('hdmi-mini', 'Mini HDMI', MALE, {
          contactCount: 19,
          aliases: ['HDMI C', 'HDMI mini'],
        }),
        defineConnector('hdmi-micro', 'Micro HDMI', MALE, {
          contactCount: 19,
          aliases: ['HDMI D', 'HDMI micro'],
        }),
      ],
    },
    {
      id: 'display-other',
      name: 'Other',
      connectors: [
        defineConnector('displayport', 'DisplayPort', BOTH_GENDERS, {
          contactCount: 20,
          aliases: ['DP'],
        }),
        defineConnector('displayport-mini', 'Mini DisplayPort', MALE, {
          contactCount: 20,
          aliases: ['mini DP', 'mDP'],
        }),
        defineConnector('dvi-d-single', 'DVI-D single link', MALE, {
          contactCount: 19,
          aliases: ['DVI', 'DVI-D', 'DVI 18+1'],
        }),
        defineConnector('dvi-d-dual', 'DVI-D dual link', MALE, {
          contactCount: 25,
          aliases: ['DVI', 'DVI-D', 'DVI 24+1'],
        }),
      ],
    },
  ],
};
