import { toMicrometres } from '@/lib/units/length';
import {
  addPanelVersion,
  BOTH_GENDERS,
  defineConnector,
  FEMALE,
  GENDERLESS,
  MALE,
} from '../defineConnectors';
import type { ConnectorFigures, FamilyDefinition } from '../defineConnectors';

const XLR_CLAMP: ConnectorFigures = { maxCableDiameter: toMicrometres(8, 'mm') };
const JACK_CLAMP: ConnectorFigures = { maxCableDiameter: toMicrometres(7, 'mm') };
const QUARTER_INCH_SIZES = ['1/4', '6.3', '6.35', '6.3 mm', '6.35 mm', 'quarter inch'];
const MINI_JACK_SIZES = ['3.5', '3.5 mm', '1/8', 'mini jack'];

function listJackAliases(sizes: readonly string[], kinds: readonly string[]): string[] {
  return kinds.flatMap((kind) => sizes.map((size) => `${size} ${kind}`));
}

export const XLR_FAMILY: FamilyDefinition = {
  id: 'xlr',
  name: 'XLR',
  aliases: ['Cannon'],
  subFamilies: [
    {
      id: 'xlr-standard',
      name: 'Standard',
      connectors: [
        ...[3, 4, 5, 6, 7].flatMap((contactCount) =>
          addPanelVersion(
            defineConnector(`xlr-${contactCount}`, `XLR ${contactCount}`, BOTH_GENDERS, {
              ...XLR_CLAMP,
              contactCount,
              aliases: [
                `${contactCount}-pin XLR`,
                `XLR ${contactCount}-pin`,
                ...(contactCount === 3 ? ['XLR', 'Cannon'] : []),
              ],
            }),
            BOTH_GENDERS,
          ),
        ),
        defineConnector('xlr-combo-panel', 'XLR/jack combo panel', FEMALE, {
          contactCount: 6,
          isPanel: true,
          aliases: ['combo', 'XLR combo'],
        }),
      ],
    },
    {
      id: 'xlr-mini',
      name: 'Mini',
      aliases: ['Tini-QG'],
      connectors: [3, 4, 5].map((contactCount) =>
        defineConnector(`mini-xlr-${contactCount}`, `Mini XLR TA${contactCount}`, BOTH_GENDERS, {
          contactCount,
          aliases: [`TA${contactCount}`, `mini XLR ${contactCount}`],
        }),
      ),
    },
  ],
};

export const JACK_FAMILY: FamilyDefinition = {
  id: 'jack',
  name: 'Jack',
  artKey: 'jack-6.35-trs',
  aliases: ['phone plug'],
  subFamilies: [
    {
      id: 'jack-6.35',
      name: '1/4 in',
      aliases: ['6.35 mm'],
      connectors: [
        ...addPanelVersion(
          defineConnector('jack-6.35-ts', '1/4 in TS', BOTH_GENDERS, {
            ...JACK_CLAMP,
            contactCount: 2,
            aliases: ['TS', ...listJackAliases(QUARTER_INCH_SIZES, ['TS', 'mono', 'unbalanced'])],
          }),
          FEMALE,
        ),
        ...addPanelVersion(
          defineConnector('jack-6.35-trs', '1/4 in TRS', BOTH_GENDERS, {
            ...JACK_CLAMP,
            contactCount: 3,
            aliases: ['TRS', ...listJackAliases(QUARTER_INCH_SIZES, ['TRS', 'stereo', 'balanced'])],
          }),
          FEMALE,
        ),
        defineConnector('jack-6.35-ts-right-angle', '1/4 in TS right-angle', MALE, {
          ...JACK_CLAMP,
          contactCount: 2,
        }),
        defineConnector('jack-6.35-trs-right-angle', '1/4 in TRS right-angle', MALE, {
          ...JACK_CLAMP,
          contactCount: 3,
        }),
      ],
    },
    {
      id: 'jack-3.5',
      name: '3.5 mm',
      aliases: ['mini jack', '1/8 in'],
      connectors: [
        defineConnector('jack-3.5-ts', '3.5 mm TS', BOTH_GENDERS, {
          contactCount: 2,
          aliases: listJackAliases(MINI_JACK_SIZES, ['TS', 'mono']),
        }),
        ...addPanelVersion(
          defineConnector('jack-3.5-trs', '3.5 mm TRS', BOTH_GENDERS, {
            contactCount: 3,
            aliases: ['aux', ...listJackAliases(MINI_JACK_SIZES, ['TRS', 'stereo'])],
          }),
          FEMALE,
        ),
        defineConnector('jack-3.5-trrs', '3.5 mm TRRS', BOTH_GENDERS, {
          contactCount: 4,
          aliases: ['TRRS', 'headset', '3.5 TRRS'],
        }),
        defineConnector('jack-3.5-trs-locking', '3.5 mm TRS locking', MALE, { contactCount: 3 }),
      ],
    },
    {
      id: 'jack-patch',
      name: 'Patch',
      aliases: ['patchbay'],
      connectors: [
        defineConnector('jack-bantam', 'TT / bantam', MALE, {
          contactCount: 3,
          aliases: ['TT', 'bantam'],
        }),
        defineConnector('jack-longframe', 'Longframe / B-gauge', MALE, {
          contactCount: 3,
          aliases: ['longframe', 'B-gauge', 'GPO'],
        }),
      ],
    },
  ],
};

export const RCA_FAMILY: FamilyDefinition = {
  id: 'rca',
  name: 'RCA',
  connectors: addPanelVersion(
    defineConnector('rca', 'RCA', BOTH_GENDERS, { contactCount: 2, aliases: ['phono', 'Cinch'] }),
    FEMALE,
  ),
};

export const SPEAKER_FAMILY: FamilyDefinition = {
  id: 'speaker',
  name: 'Speaker',
  artKey: 'speakon-nl4',
  subFamilies: [
    {
      id: 'speakon',
      name: 'speakON',
      connectors: [
        // The cable end is officially female, the reverse of how it looks, so no gender is shown.
        ...[2, 4, 8].flatMap((contactCount) =>
          addPanelVersion(
            defineConnector(`speakon-nl${contactCount}`, `speakON NL${contactCount}`, GENDERLESS, {
              contactCount,
              hasScrewTerminals: true,
              maxCableDiameter: contactCount === 4 ? toMicrometres(14.5, 'mm') : null,
              aliases: [
                `NL${contactCount}`,
                `NL${contactCount}FX`,
                `NL${contactCount}FC`,
                `speakON ${contactCount}-pole`,
              ],
            }),
            GENDERLESS,
          ),
        ),
        ...[4, 8].map((contactCount) =>
          defineConnector(
            `speakon-nlt${contactCount}-inline`,
            `speakON NLT${contactCount} in-line socket`,
            MALE,
            { contactCount },
          ),
        ),
      ],
    },
    {
      id: 'speaker-post',
      name: 'Binding post',
      connectors: [
        defineConnector('banana', 'Banana', MALE, {
          contactCount: 1,
          hasScrewTerminals: true,
          aliases: ['4 mm plug'],
        }),
        defineConnector('banana-dual', 'Dual banana', MALE, {
          contactCount: 2,
          hasScrewTerminals: true,
          aliases: ['MDP', 'double banana'],
        }),
      ],
    },
  ],
};
