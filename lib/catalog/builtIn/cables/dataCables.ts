import { toMicrometres } from '@/lib/units/length';
import {
  addPlenumVersion,
  defineGeneric,
  definePart,
  SHIELDED_FOUR_CORE,
  SHIELDED_PAIR,
} from '../defineCables';
import type { CableFigures, CableTypeDefinition } from '../defineCables';

const UTP: CableFigures = { conductors: 8, shieldCount: 0 };
const STP: CableFigures = { conductors: 8, shieldCount: 1 };
const BOUGHT: CableFigures = { isUsuallyBought: true, isPlenum: null };

function getPassiveLeadFigures(maxMetres: number, aliases: string[]): CableFigures {
  return { ...BOUGHT, maxRunLength: toMicrometres(maxMetres, 'm'), aliases };
}

const CATEGORY: CableTypeDefinition = {
  id: 'category',
  name: 'Category',
  labelPrefix: 'NET',
  aliases: ['network', 'Ethernet', 'data', 'LAN', 'Dante', 'HDBaseT'],
  cables: [
    ...['Cat5e', 'Cat6', 'Cat6A'].flatMap((name) => {
      const id = name.toLowerCase();
      const shieldedAliases = [`${name} STP`, `${name} FTP`, `${name} F/UTP`];
      return [
        ...addPlenumVersion(defineGeneric(id, name, { ...UTP, aliases: [`${name} UTP`] })),
        ...addPlenumVersion(
          defineGeneric(`${id}-shielded`, `${name} shielded`, { ...STP, aliases: shieldedAliases }),
        ),
        defineGeneric(`${id}-patch`, `${name} patch`, {
          conductors: 8,
          isUsuallyBought: true,
          aliases: [`${name} stranded`],
        }),
      ];
    }),
    defineGeneric('category-tactical', 'Tactical', {
      conductors: 8,
      aliases: ['rugged', 'touring'],
    }),
    definePart('Belden', '1583A', { ...UTP, awg: 24, diameterMm: 4.8, aliases: ['Cat5e'] }),
    definePart('Belden', '1585A', {
      ...UTP,
      awg: 24,
      diameterMm: 4.8,
      isPlenum: true,
      aliases: ['Cat5e plenum'],
    }),
    definePart('Belden', '2412', { ...UTP, awg: 23, diameterMm: 5.7, aliases: ['Cat6'] }),
    definePart('Belden', '2413', {
      ...UTP,
      awg: 23,
      diameterMm: 5.7,
      isPlenum: true,
      aliases: ['Cat6 plenum'],
    }),
  ],
};

const FIBRE: CableTypeDefinition = {
  id: 'fibre',
  name: 'Fibre',
  labelPrefix: 'FIB',
  aliases: ['fiber', 'optical'],
  cables: [
    ...['OS2', 'OM3', 'OM4']
      .flatMap((grade) =>
        [2, 6, 12].map((strandCount) =>
          defineGeneric(
            `${grade.toLowerCase()}-${strandCount}`,
            `${grade}, ${strandCount}-strand`,
            {
              aliases: [grade === 'OS2' ? 'single-mode' : 'multimode'],
            },
          ),
        ),
      )
      .flatMap(addPlenumVersion),
    defineGeneric('smpte-hybrid', 'SMPTE hybrid', { aliases: ['SMPTE 311', 'camera fibre'] }),
    defineGeneric('toslink-lead', 'TOSLINK', { ...BOUGHT, aliases: ['ADAT', 'lightpipe'] }),
    definePart('Canare', 'LF-2SM9N', { conductors: 6, diameterMm: 9.2, aliases: ['SMPTE hybrid'] }),
  ],
};

const CONTROL: CableTypeDefinition = {
  id: 'control',
  name: 'Control and DC',
  labelPrefix: 'CTL',
  aliases: ['control', 'DC', 'RS-232', 'serial', 'GPIO'],
  cables: [
    ...[
      defineGeneric('control-22-4', '22/4', { conductors: 4, awg: 22 }),
      defineGeneric('control-22-6', '22/6', { conductors: 6, awg: 22 }),
      defineGeneric('control-18-2', '18/2', { conductors: 2, awg: 18 }),
      defineGeneric('control-18-4', '18/4', { conductors: 4, awg: 18 }),
      defineGeneric('control-data-power', 'Data pair + power pair', {
        ...SHIELDED_FOUR_CORE,
        aliases: ['Cresnet', 'AxLink'],
      }),
    ].flatMap(addPlenumVersion),
    defineGeneric('midi', 'MIDI', SHIELDED_PAIR),
    definePart('Belden', '8723', { ...SHIELDED_FOUR_CORE, awg: 22 }),
    // The data pair is 22 AWG and the power pair 18 AWG, so there is no single `awg`.
    definePart('Belden', '1502R', SHIELDED_FOUR_CORE),
    definePart('Belden', '1502P', { ...SHIELDED_FOUR_CORE, isPlenum: true }),
  ],
};

const DISPLAY: CableTypeDefinition = {
  id: 'display',
  name: 'Display',
  labelPrefix: 'DISP',
  aliases: ['monitor', 'bought leads'],
  cables: [
    defineGeneric('hdmi-passive', 'HDMI passive', getPassiveLeadFigures(7.5, ['HDMI'])),
    defineGeneric('hdmi-optical', 'HDMI optical', {
      ...BOUGHT,
      aliases: ['HDMI AOC', 'HDMI fibre'],
    }),
    defineGeneric('displayport-lead', 'DisplayPort', getPassiveLeadFigures(3, ['DP'])),
  ],
};

const USB: CableTypeDefinition = {
  id: 'usb',
  name: 'USB',
  labelPrefix: 'USB',
  aliases: ['bought leads'],
  cables: [
    defineGeneric('usb-2', 'USB 2', getPassiveLeadFigures(5, ['USB 2.0'])),
    defineGeneric('usb-3', 'USB 3', getPassiveLeadFigures(3, ['USB 3.0', 'USB 5 Gb/s'])),
    defineGeneric('usb-c-lead', 'USB-C', getPassiveLeadFigures(3, ['USB-C 5 Gb/s', 'Type-C'])),
    defineGeneric('usb-c-10g', 'USB-C 10 Gb/s', getPassiveLeadFigures(1, ['USB 3.2 Gen 2'])),
    defineGeneric('usb4', 'USB4', getPassiveLeadFigures(0.8, ['Thunderbolt'])),
  ],
};

export const DATA_CABLE_TYPES = [CATEGORY, FIBRE, CONTROL, DISPLAY, USB];
