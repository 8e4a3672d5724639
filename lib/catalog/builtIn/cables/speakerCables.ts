import { addPlenumVersion, defineGeneric, definePart } from '../defineCables';
import type { CableFigures, CableTypeDefinition } from '../defineCables';

const TWO_CORE = { conductors: 2, shieldCount: 0 } satisfies CableFigures;
const FOUR_CORE = { conductors: 4, shieldCount: 0 } satisfies CableFigures;
const PLENUM_TWO_CORE: CableFigures = { ...TWO_CORE, isPlenum: true };

const AWG_SIZES = [
  ...[18, 16, 14, 12, 10].map((awg) => ({ ...TWO_CORE, awg })),
  ...[16, 14, 12].map((awg) => ({ ...FOUR_CORE, awg })),
];

const METRIC_SIZES = [
  ...[1.5, 2.5, 4].map((areaMm2) => ({ ...TWO_CORE, areaMm2 })),
  ...[2.5, 4].map((areaMm2) => ({ ...FOUR_CORE, areaMm2 })),
  { conductors: 8, shieldCount: 0, areaMm2: 2.5 },
];

export const SPEAKER_CABLE_TYPE: CableTypeDefinition = {
  id: 'speaker',
  name: 'Speaker',
  labelPrefix: 'SPK',
  aliases: ['loudspeaker', 'spk', '70 V', '100 V'],
  cables: [
    ...AWG_SIZES.map((size) =>
      defineGeneric(
        `speaker-${size.awg}-${size.conductors}`,
        `${size.awg}/${size.conductors}`,
        size,
      ),
    ).flatMap(addPlenumVersion),
    ...METRIC_SIZES.map((size) => {
      const shortName = `${size.conductors}x${size.areaMm2}`;
      const name = `${size.conductors} × ${size.areaMm2} mm²`;
      return defineGeneric(`speaker-${shortName}`, name, { ...size, aliases: [shortName] });
    }),
    definePart('Belden', '5000UE', { ...TWO_CORE, awg: 12 }),
    definePart('Belden', '5100UE', { ...TWO_CORE, awg: 14 }),
    definePart('Belden', '5200UE', { ...TWO_CORE, awg: 16 }),
    definePart('Belden', '5300UE', { ...TWO_CORE, awg: 18 }),
    definePart('Belden', '6000UE', { ...PLENUM_TWO_CORE, awg: 12 }),
    definePart('Belden', '6100UE', { ...PLENUM_TWO_CORE, awg: 14 }),
    definePart('Belden', '6200UE', { ...PLENUM_TWO_CORE, awg: 16 }),
    definePart('Belden', '6300UE', { ...PLENUM_TWO_CORE, awg: 18 }),
    definePart('Belden', '8471', { ...TWO_CORE, awg: 16, diameterMm: 7 }),
    definePart('Belden', '8473', { ...TWO_CORE, awg: 14, diameterMm: 9 }),
    definePart('Canare', '4S6', { ...FOUR_CORE, awg: 20, diameterMm: 6.4 }),
    definePart('Canare', '4S8', { ...FOUR_CORE, awg: 16, diameterMm: 8.3 }),
    definePart('Canare', '4S11', { ...FOUR_CORE, awg: 14, diameterMm: 10.7 }),
    definePart('Klotz', 'LY225', { ...TWO_CORE, areaMm2: 2.5 }),
    definePart('Sommer', 'Meridian SP225', { ...TWO_CORE, areaMm2: 2.5, aliases: ['SP225'] }),
    ...[0.75, 1.5, 2.5, 4, 6].map((areaMm2) =>
      definePart('Van Damme', `Blue ${areaMm2} mm²`, { ...TWO_CORE, areaMm2 }),
    ),
    definePart('West Penn', '224', { ...TWO_CORE, awg: 18 }),
    definePart('West Penn', '225', { ...TWO_CORE, awg: 16 }),
    definePart('West Penn', '226', { ...TWO_CORE, awg: 14 }),
    definePart('West Penn', '227', { ...TWO_CORE, awg: 12 }),
    definePart('West Penn', '25224B', { ...PLENUM_TWO_CORE, awg: 18 }),
    definePart('West Penn', '25225B', { ...PLENUM_TWO_CORE, awg: 16 }),
    definePart('West Penn', '25226B', { ...PLENUM_TWO_CORE, awg: 14 }),
    definePart('West Penn', '25227B', { ...PLENUM_TWO_CORE, awg: 12 }),
  ],
};
