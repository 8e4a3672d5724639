import type { Gender } from '../../catalog';
import { BOTH_GENDERS, defineConnector, FEMALE, GENDERLESS } from '../defineConnectors';
import type { FamilyDefinition } from '../defineConnectors';

interface Pitch {
  pitch: string;
  poleCounts: number[];
  genders: Gender[];
  thickestAwg: number | null;
}

// The ordinary cable plug is the female part; in-line males are scarce.
const PLUG_FIRST: Gender[] = ['f', 'm'];

const PITCHES: Pitch[] = [
  { pitch: '3.5', poleCounts: [2, 3, 4, 5, 6, 8, 10, 12], genders: PLUG_FIRST, thickestAwg: 16 },
  { pitch: '3.81', poleCounts: [2, 3, 4, 5, 6, 8, 10, 12], genders: PLUG_FIRST, thickestAwg: 16 },
  { pitch: '5.0', poleCounts: [2, 3, 4, 5, 6, 8], genders: PLUG_FIRST, thickestAwg: null },
  { pitch: '5.08', poleCounts: [2, 3, 4, 5, 6, 8], genders: PLUG_FIRST, thickestAwg: 12 },
  { pitch: '7.62', poleCounts: [2, 4, 8], genders: FEMALE, thickestAwg: null },
];

export const EUROBLOCK_FAMILY: FamilyDefinition = {
  id: 'euroblock',
  name: 'Euroblock',
  artKey: 'euroblock-3.81-3',
  aliases: ['Phoenix', 'captive screw', 'terminal block', 'Combicon'],
  subFamilies: PITCHES.map(({ pitch, poleCounts, genders, thickestAwg }) => ({
    id: `euroblock-${pitch}`,
    name: `${pitch} mm`,
    artKey: `euroblock-${pitch}-${poleCounts[1]}`,
    isStep: true,
    connectors: poleCounts.map((poleCount) =>
      defineConnector(
        `euroblock-${pitch}-${poleCount}`,
        `Euroblock ${pitch}, ${poleCount}-pole`,
        genders,
        {
          contactCount: poleCount,
          genderWording: 'euroblock',
          hasScrewTerminals: true,
          thickestAwg,
          aliases: [`Phoenix ${pitch}, ${poleCount}-pole`, `Phoenix ${pitch} mm, ${poleCount}-pin`],
        },
      ),
    ),
  })),
};

export const WIRE_END_FAMILY: FamilyDefinition = {
  id: 'wire-end',
  name: 'Wire end',
  artKey: 'spade',
  subFamilies: [
    {
      id: 'wire-end-plain',
      name: 'Plain',
      connectors: [
        defineConnector('bare', 'Stripped bare', GENDERLESS, {
          aliases: ['bare', 'bare wire', 'bare end', 'stripped', 'flying lead'],
        }),
        defineConnector('tinned', 'Tinned', GENDERLESS, { aliases: ['tinned end'] }),
        defineConnector('lever-nut', 'Lever nut / splice', GENDERLESS, {
          aliases: ['lever nut', 'splice', 'Wago'],
        }),
        defineConnector('unterminated', 'Unterminated', GENDERLESS, {
          aliases: ['blunt', 'open end'],
        }),
      ],
    },
    {
      id: 'wire-end-crimp',
      name: 'Crimp',
      connectors: [
        defineConnector('spade', 'Spade / fork', GENDERLESS, { aliases: ['spade', 'fork'] }),
        defineConnector('ring', 'Ring terminal', GENDERLESS, {
          aliases: ['ring', 'lug', 'eyelet'],
        }),
        defineConnector('quick-connect', 'Quick-connect', BOTH_GENDERS, {
          aliases: ['Faston', 'Lucar'],
        }),
      ],
    },
  ],
};
