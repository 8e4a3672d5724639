import { toMicrometres } from '@/lib/units/length';
import { addPlenumVersion, defineGeneric, definePart, SHIELDED_CORE } from '../defineCables';
import type { CableFigures, CableTypeDefinition } from '../defineCables';

const COAX_75: CableFigures = { ...SHIELDED_CORE, impedanceOhms: 75 };
const COAX_50: CableFigures = { ...SHIELDED_CORE, impedanceOhms: 50 };

const VIDEO_COAX: CableTypeDefinition = {
  id: 'video-coax',
  name: 'Video coax',
  labelPrefix: 'VID',
  aliases: ['video', 'SDI', '75 Ω coax'],
  cables: [
    ...[
      defineGeneric('mini-rg-59', 'Mini RG-59', COAX_75),
      defineGeneric('rg-59', 'RG-59', COAX_75),
      defineGeneric('rg-6', 'RG-6', COAX_75),
      defineGeneric('rg-11', 'RG-11', COAX_75),
    ].flatMap(addPlenumVersion),
    defineGeneric('rg-6-catv', 'RG-6 CATV', COAX_75),
    // `maxRunLength` is the cautious reach of 3G-SDI, at 20 dB of loss.
    definePart('Belden', '1855A', {
      ...COAX_75,
      awg: 23,
      diameterMm: 4,
      maxRunLength: toMicrometres(150, 'ft'),
    }),
    definePart('Belden', '1505A', { ...COAX_75, awg: 20, diameterMm: 5.9 }),
    definePart('Belden', '1506A', { ...COAX_75, awg: 20, isPlenum: true }),
    definePart('Belden', '1694A', {
      ...COAX_75,
      awg: 18,
      diameterMm: 7,
      maxRunLength: toMicrometres(255, 'ft'),
    }),
    definePart('Belden', '1695A', { ...COAX_75, awg: 18, diameterMm: 5.9, isPlenum: true }),
    definePart('Belden', '4694R', { ...COAX_75, awg: 18, diameterMm: 7, aliases: ['12G'] }),
    definePart('Belden', '4794R', { ...COAX_75, awg: 16, aliases: ['12G'] }),
    definePart('Canare', 'L-4CFB', { ...COAX_75, awg: 20, diameterMm: 6.1 }),
    definePart('Canare', 'L-5CFB', { ...COAX_75, awg: 18, diameterMm: 7.7 }),
    definePart('Canare', 'L-5.5CUHD', { ...COAX_75, diameterMm: 7.7 }),
    definePart('Gepco', 'VPM2000', { ...COAX_75, awg: 20 }),
    definePart('Gepco', 'VSD2001', { ...COAX_75, awg: 18 }),
  ],
};

const RF_COAX: CableTypeDefinition = {
  id: 'rf-coax',
  name: 'RF coax',
  labelPrefix: 'RF',
  aliases: ['RF', 'antenna', 'aerial', '50 Ω coax'],
  cables: [
    defineGeneric('rg-58', 'RG-58', COAX_50),
    defineGeneric('rg-8x', 'RG-8X', COAX_50),
    defineGeneric('rg-213', 'RG-213', COAX_50),
    defineGeneric('rf-400', '400 type', COAX_50),
    definePart('Belden', '8240', { ...COAX_50, awg: 20, diameterMm: 4.9, aliases: ['RG-58'] }),
    definePart('Times', 'LMR-240', { ...COAX_50, diameterMm: 6.1 }),
    definePart('Times', 'LMR-400', { ...COAX_50, diameterMm: 10.3 }),
  ],
};

export const COAX_CABLE_TYPES = [VIDEO_COAX, RF_COAX];
