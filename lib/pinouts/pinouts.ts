export interface Pinout {
  id: string;
  title: string;
  /** The first column names the contact or the channel. */
  columns: readonly string[];
  /** Empty where no standard order exists, which `note` then says. */
  rows: readonly (readonly string[])[];
  note: string | null;
}

const PIN_COLUMNS = ['Pin', 'Signal'];
const CONTACT_COLUMNS = ['Contact', 'Signal'];
const NUMBERING_NOTE = 'Go by the moulded numbers: the solder side mirrors the mating face.';

function defineNumberedPinout(id: string, title: string, signals: string[], note?: string): Pinout {
  const rows = signals.map((signal, index) => [String(index + 1), signal]);
  return {
    id,
    title,
    columns: PIN_COLUMNS,
    rows,
    note: note ? `${note} ${NUMBERING_NOTE}` : NUMBERING_NOTE,
  };
}

function defineNamedPinout(
  id: string,
  title: string,
  signalsByContact: Record<string, string>,
  note: string | null = null,
): Pinout {
  return { id, title, columns: CONTACT_COLUMNS, rows: Object.entries(signalsByContact), note };
}

function defineInstruction(id: string, title: string, note: string): Pinout {
  return { id, title, columns: [], rows: [], note };
}

const DMX_SIGNALS = ['Common (shield)', 'Data −', 'Data +'];

export const PINOUTS = {
  xlrAudio: defineNumberedPinout('xlr-audio', 'XLR 3 audio', ['Shield', 'Hot (+)', 'Cold (−)']),
  xlrAes3: defineNumberedPinout('xlr-aes3', 'XLR 3 AES3', ['Shield', 'Data +', 'Data −']),
  xlr3Dmx: defineNumberedPinout('xlr-3-dmx', 'XLR 3 DMX', DMX_SIGNALS),
  xlr5Dmx: defineNumberedPinout('xlr-5-dmx', 'XLR 5 DMX', [
    ...DMX_SIGNALS,
    'Second pair −, optional',
    'Second pair +, optional',
  ]),
  trsBalanced: defineNamedPinout('trs-balanced', 'TRS balanced', {
    Tip: 'Hot (+)',
    Ring: 'Cold (−)',
    Sleeve: 'Shield',
  }),
  trsStereo: defineNamedPinout('trs-stereo', 'TRS stereo', {
    Tip: 'Left',
    Ring: 'Right',
    Sleeve: 'Common',
  }),
  trsSplit: {
    id: 'trs-split',
    title: 'TRS Y lead',
    columns: ['Contact', 'Stereo', 'Insert'],
    rows: [
      ['Tip', 'Left', 'Send'],
      ['Ring', 'Right', 'Return'],
      ['Sleeve', 'Common', 'Common'],
    ],
    note: 'Some desks swap send and return: check the desk.',
  },
  tsUnbalanced: defineNamedPinout('ts-unbalanced', 'TS unbalanced', {
    Tip: 'Signal',
    Sleeve: 'Shield',
  }),
  rca: defineNamedPinout('rca', 'RCA', { Centre: 'Signal', Shell: 'Shield' }),
  nl2: defineNamedPinout('nl2', 'speakON NL2', { '1+': 'Speaker +', '1−': 'Speaker −' }),
  nl4: defineNamedPinout(
    'nl4',
    'speakON NL4',
    {
      '1+': 'First circuit +',
      '1−': 'First circuit −',
      '2+': 'Second circuit +',
      '2−': 'Second circuit −',
    },
    'Two-core cable uses 1+ and 1−. Bridged amps and some subs differ: check with the maker.',
  ),
  t568: {
    id: 't568',
    title: 'RJ45 T568B or T568A',
    columns: ['Pin', 'T568B', 'T568A'],
    rows: [
      ['1', 'White/orange', 'White/green'],
      ['2', 'Orange', 'Green'],
      ['3', 'White/green', 'White/orange'],
      ['4', 'Blue', 'Blue'],
      ['5', 'White/blue', 'White/blue'],
      ['6', 'Green', 'Orange'],
      ['7', 'White/brown', 'White/brown'],
      ['8', 'Brown', 'Brown'],
    ],
    note: 'Use one column at both ends: A to B makes a crossover. With a plug pointing away, contacts up, pin 1 is on the left. On a keystone or panel, follow its printed colours.',
  },
  rs232: defineNumberedPinout(
    'rs-232',
    'DE-9 RS-232, computer side',
    ['DCD', 'RX', 'TX', 'DTR', 'Ground', 'DSR', 'RTS', 'CTS', 'RI'],
    'Most control leads need only 2, 3 and 5; check the device’s manual. Null modem: cross 2 with 3 and 7 with 8, keep 5 straight, and take 4 to the far 1 and 6.',
  ),
  midi: defineNumberedPinout(
    'midi',
    'MIDI',
    ['Unused', 'Shield', 'Unused', 'Source', 'Sink'],
    'Around the arc the pins run 1, 4, 2, 5, 3.',
  ),
  aes59Analogue: {
    id: 'aes59-analogue',
    title: 'DB-25 analogue, AES59 (Tascam)',
    columns: ['Channel', 'Hot', 'Cold', 'Shield'],
    rows: [
      ['1', '24', '12', '25'],
      ['2', '10', '23', '11'],
      ['3', '21', '9', '22'],
      ['4', '7', '20', '8'],
      ['5', '18', '6', '19'],
      ['6', '4', '17', '5'],
      ['7', '15', '3', '16'],
      ['8', '1', '14', '2'],
    ],
    note: `Pin 13 is unused. Not for digital leads, which cross and differ by maker. ${NUMBERING_NOTE}`,
  },
  euroblockAudio: defineInstruction(
    'euroblock-audio',
    'Euroblock, audio',
    '+, −, shield: follow the panel.',
  ),
  euroblockSpeaker: defineInstruction(
    'euroblock-speaker',
    'Euroblock, speaker',
    '+, −: follow the panel.',
  ),
  balancedToUnbalanced: defineInstruction(
    'balanced-to-unbalanced',
    'Balanced to unbalanced',
    'Hot (+) takes the signal. At a balanced input, join cold (−) to the shield. At a balanced output, check the manual: some need cold left open.',
  ),
  starQuad: defineInstruction(
    'star-quad',
    'Star quad',
    'Join the two cores of each colour, giving three terminations with the shield.',
  ),
} satisfies Record<string, Pinout>;
