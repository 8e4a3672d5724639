// A colour is stored as its display word, or as the user's own text.
import { toNameKey } from '@/lib/text/search';

interface ColourPaint {
  hex: string;
  /** The second colour of a striped sleeve or jacket. */
  stripeHex?: string;
}

const PAINTS = {
  Black: { hex: '#23262F' },
  White: { hex: '#FFFFFF' },
  Red: { hex: '#DC2626' },
  Blue: { hex: '#2563EB' },
  Green: { hex: '#16A34A' },
  Yellow: { hex: '#EAB308' },
  Violet: { hex: '#7C3AED' },
  Orange: { hex: '#F97316' },
  Brown: { hex: '#8B5A2B' },
  Grey: { hex: '#9CA3AF' },
  Pink: { hex: '#F472B6' },
  Aqua: { hex: '#2DD4D4' },
  Beige: { hex: '#E3D5B8' },
  Clear: { hex: '#BFDCEB66', stripeHex: '#FFFFFFB3' },
  'Green/yellow': { hex: '#16A34A', stripeHex: '#FACC15' },
} satisfies Record<string, ColourPaint>;

type ColourWord = keyof typeof PAINTS;

/** The ten resistor colours, with the most used first. */
export const COLLAR_COLOURS: readonly string[] = [
  'Black',
  'White',
  'Red',
  'Blue',
  'Green',
  'Yellow',
  'Violet',
  'Orange',
  'Brown',
  'Grey',
];
export const HEATSHRINK_COLOURS: readonly string[] = [...COLLAR_COLOURS, 'Clear', 'Green/yellow'];
export const JACKET_COLOURS: readonly string[] = Object.keys(PAINTS);

const WORDS_BY_KEY = new Map<string, ColourWord>([
  ...(Object.keys(PAINTS) as ColourWord[]).map((word) => [toNameKey(word), word] as const),
  ['gray', 'Grey'],
  ['purple', 'Violet'],
  ['transparent', 'Clear'],
  ['yellow/green', 'Green/yellow'],
]);

/** Returns the display word for any spelling or case of a known colour: "gray" gives "Grey". */
export function findColourWord(text: string | null): ColourWord | undefined {
  return text ? WORDS_BY_KEY.get(toNameKey(text)) : undefined;
}

export function findColourPaint(text: string | null): ColourPaint | undefined {
  const word = findColourWord(text);
  return word && PAINTS[word];
}
