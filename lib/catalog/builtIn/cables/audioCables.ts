import {
  addPlenumVersion,
  defineGeneric,
  definePart,
  SHIELDED_CORE,
  SHIELDED_FOUR_CORE,
  SHIELDED_PAIR,
} from '../defineCables';
import type { CableFigures, CableTypeDefinition } from '../defineCables';

const STAR_QUAD: CableFigures = { ...SHIELDED_FOUR_CORE, aliases: ['star quad'] };
const AES3_PAIR: CableFigures = { ...SHIELDED_PAIR, impedanceOhms: 110 };
const DMX_PAIR: CableFigures = { ...SHIELDED_PAIR, impedanceOhms: 120 };
const DMX_TWO_PAIR: CableFigures = { ...SHIELDED_FOUR_CORE, impedanceOhms: 120 };

const MICROPHONE: CableTypeDefinition = {
  id: 'microphone',
  name: 'Microphone',
  labelPrefix: 'MIC',
  aliases: ['mic', 'mike'],
  cables: [
    defineGeneric('microphone-24', '2-core + shield, 24 AWG', { ...SHIELDED_PAIR, awg: 24 }),
    defineGeneric('microphone-22', '2-core + shield, 22 AWG', { ...SHIELDED_PAIR, awg: 22 }),
    defineGeneric('microphone-star-quad', 'Star quad', SHIELDED_FOUR_CORE),
    definePart('Belden', '8412', { ...SHIELDED_PAIR, awg: 20, diameterMm: 6.7 }),
    definePart('Belden', '1192A', { ...STAR_QUAD, awg: 24 }),
    definePart('Canare', 'L-4E6S', { ...STAR_QUAD, awg: 24, diameterMm: 6 }),
    definePart('Canare', 'L-4E5C', { ...STAR_QUAD, awg: 26, diameterMm: 4.8 }),
    definePart('Canare', 'L-2T2S', { ...SHIELDED_PAIR, awg: 23, diameterMm: 6 }),
    definePart('Cordial', 'CMK 222', { ...SHIELDED_PAIR, areaMm2: 0.22, diameterMm: 6.4 }),
    definePart('Gepco', 'MP1201', { ...STAR_QUAD, awg: 24 }),
    definePart('Klotz', 'MY206', { ...SHIELDED_PAIR, areaMm2: 0.22, diameterMm: 6 }),
    definePart('Mogami', '2549', { ...SHIELDED_PAIR, awg: 22, diameterMm: 6 }),
    definePart('Mogami', '2534', { ...STAR_QUAD, awg: 24, diameterMm: 6 }),
    definePart('Mogami', '2893', { ...STAR_QUAD, awg: 26, diameterMm: 4.8 }),
    definePart('Sommer', 'Stage 22 Highflex', { ...SHIELDED_PAIR, areaMm2: 0.22, diameterMm: 6.4 }),
    definePart('Van Damme', 'Classic XKE', SHIELDED_PAIR),
    definePart('Van Damme', 'XKE Starquad', STAR_QUAD),
  ],
};

const LINE: CableTypeDefinition = {
  id: 'line',
  name: 'Line',
  labelPrefix: 'LINE',
  aliases: ['line level', 'audio', 'install pair'],
  cables: [
    ...[24, 22, 20, 18]
      .map((awg) =>
        defineGeneric(`line-${awg}`, `Shielded pair, ${awg} AWG`, {
          ...SHIELDED_PAIR,
          awg,
          aliases: [`${awg}/2 shielded`],
        }),
      )
      .flatMap(addPlenumVersion),
    ...addPlenumVersion(
      defineGeneric('line-two-pair-22', 'Two pairs, 22 AWG', { conductors: 4, awg: 22 }),
    ),
    defineGeneric('line-stereo', 'Stereo, unbalanced', {
      conductors: 2,
      aliases: ['aux', 'twin phono'],
    }),
    definePart('Belden', '8451', { ...SHIELDED_PAIR, awg: 22, diameterMm: 3.5 }),
    definePart('Belden', '9451', { ...SHIELDED_PAIR, awg: 22, diameterMm: 3.4 }),
    definePart('Belden', '9451P', { ...SHIELDED_PAIR, awg: 22, isPlenum: true }),
    definePart('Belden', '8761', { ...SHIELDED_PAIR, awg: 22, diameterMm: 4.4 }),
    definePart('Belden', '8760', { ...SHIELDED_PAIR, awg: 18, diameterMm: 5.6 }),
    definePart('Gepco', '61801EZ', { ...SHIELDED_PAIR, awg: 22 }),
    definePart('West Penn', '291', { ...SHIELDED_PAIR, awg: 22 }),
    definePart('West Penn', '25291B', { ...SHIELDED_PAIR, awg: 22, isPlenum: true }),
  ],
};

const INSTRUMENT: CableTypeDefinition = {
  id: 'instrument',
  name: 'Instrument',
  labelPrefix: 'INST',
  aliases: ['guitar', 'inst'],
  cables: [
    defineGeneric('instrument-1-core', '1-core + shield', SHIELDED_CORE),
    definePart('Canare', 'GS-6', { ...SHIELDED_CORE, awg: 18, diameterMm: 5.8 }),
    definePart('Mogami', '2524', { ...SHIELDED_CORE, awg: 20, diameterMm: 6 }),
  ],
};

const MULTIPAIR: CableTypeDefinition = {
  id: 'multipair',
  name: 'Multipair',
  labelPrefix: 'MULTI',
  aliases: ['multicore', 'snake'],
  cables: [
    ...[2, 4, 8, 12, 16, 24].map((pairCount) =>
      defineGeneric(`multipair-${pairCount}`, `${pairCount} pairs`, {
        conductors: pairCount * 2,
        shieldCount: pairCount,
        aliases: [`${pairCount} pair`, `${pairCount} channel`],
      }),
    ),
    definePart('Mogami', '2931', { conductors: 8, shieldCount: 4, awg: 26 }),
    definePart('Mogami', '2932', { conductors: 16, shieldCount: 8, awg: 26 }),
  ],
};

const AES3: CableTypeDefinition = {
  id: 'aes3',
  name: 'AES3',
  labelPrefix: 'AES',
  aliases: ['AES', 'AES/EBU', 'digital audio'],
  cables: [
    ...addPlenumVersion(defineGeneric('aes3-pair', '110 Ω pair', AES3_PAIR)),
    definePart('Belden', '1800F', { ...AES3_PAIR, awg: 24 }),
  ],
};

const DMX: CableTypeDefinition = {
  id: 'dmx',
  name: 'DMX',
  labelPrefix: 'DMX',
  aliases: ['DMX512', 'lighting', 'RS-485'],
  cables: [
    ...addPlenumVersion(defineGeneric('dmx-one-pair', '120 Ω, one pair', DMX_PAIR)),
    ...addPlenumVersion(defineGeneric('dmx-two-pair', '120 Ω, two pairs', DMX_TWO_PAIR)),
    definePart('Belden', '9841', { ...SHIELDED_PAIR, awg: 24, diameterMm: 5.9 }),
    definePart('Belden', '9842', { ...DMX_TWO_PAIR, awg: 24, diameterMm: 8.6 }),
    definePart('Belden', '82842', {
      ...SHIELDED_FOUR_CORE,
      awg: 24,
      diameterMm: 6.9,
      isPlenum: true,
    }),
    definePart('Belden', '9729', {
      conductors: 4,
      shieldCount: 2,
      awg: 24,
      diameterMm: 6.8,
      impedanceOhms: 100,
    }),
  ],
};

export const AUDIO_CABLE_TYPES = [MICROPHONE, LINE, INSTRUMENT, MULTIPAIR, AES3, DMX];
