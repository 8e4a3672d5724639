// The ways that people write a catalogue entry, shared by search and by exact matching.
import { foldText } from '@/lib/text/search';
import type { CableSpec, Catalog, Connector, Gender } from './catalog';
import { getGenderLabel, insertGenderWord } from './wording';

interface ConnectorSpelling {
  text: string;
  /** Null when `text` leaves the gender open. */
  gender: Gender | null;
}

export const GENDER_WORDS: Record<Gender, string[]> = {
  m: ['male', 'm'],
  f: ['female', 'f'],
  none: [],
};
const NEMA_GENDER_LETTERS: Record<Gender, string[]> = { m: ['p'], f: ['r'], none: [] };

/** A number with its point or slash ("3.81", "1/4"), or a run of letters. */
const TOKEN = /\d+(?:[./]\d+)*|\p{L}+/gu;
const NUMBER_START = /^\d/;

/** Folds case, symbols and decimal commas, and drops the unit of a size in inches. */
export function normalizeName(text: string): string {
  return foldText(text.normalize('NFKC'))
    .replaceAll('⁄', '/')
    .replaceAll('×', 'x')
    .replaceAll('♀', ' female ')
    .replaceAll('♂', ' male ')
    .replace(/ω|ohms/g, 'ohm')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/(\d) ?(?:inch|in)\b/g, '$1 ');
}

/**
 * Lists the text from each of its tokens onwards, without spacing: "RJ-45 plug" gives "rj45plug",
 * "45plug" and "plug". A slash keeps two adjacent numbers from merging into one.
 */
export function listSuffixKeys(text: string): string[] {
  const tokens = normalizeName(text).match(TOKEN) ?? [];
  const keys: string[] = [];
  for (const token of tokens.reverse()) {
    const suffix = keys[0] ?? '';
    const separator = NUMBER_START.test(token) && NUMBER_START.test(suffix) ? '/' : '';
    keys.unshift(token + separator + suffix);
  }
  return keys;
}

/** Returns a key that is equal for spellings that differ only in case, spacing or punctuation. */
export function toSpellingKey(text: string): string {
  return listSuffixKeys(text)[0] ?? '';
}

export function listNames(entry: { name: string; aliases: readonly string[] }): string[] {
  return [entry.name, ...entry.aliases];
}

function listGenderWords(connector: Connector, gender: Gender): string[] {
  if (gender === 'none') return [];
  const label = getGenderLabel(connector, gender).toLowerCase();
  const letters = connector.familyId === 'nema' ? NEMA_GENDER_LETTERS[gender] : [];
  return [...new Set([label, ...GENDER_WORDS[gender], ...letters])];
}

/** A name alone means the sole gender, or for a Euroblock the ordinary plug. */
function findImpliedGender({ genders, genderWording }: Connector): Gender | null {
  const [firstGender = null] = genders;
  return genders.length === 1 || genderWording === 'euroblock' ? firstGender : null;
}

/** Lists each name alone and with each word for a gender: "XLR", "XLR female", "XLR f". */
export function listConnectorSpellings(connector: Connector): ConnectorSpelling[] {
  return listNames(connector).flatMap((name) => [
    { text: name, gender: findImpliedGender(connector) },
    ...connector.genders.flatMap((gender) =>
      listGenderWords(connector, gender).map((word) => ({
        text: insertGenderWord(name, word),
        gender,
      })),
    ),
  ]);
}

/** Lists each name alone and after its type's name: "12/2", "Speaker 12/2". */
export function listCableSpellings(spec: CableSpec, catalog: Catalog): string[] {
  const typeName = catalog.cableTypes.getById(spec.cableTypeId).name;
  return listNames(spec).flatMap((name) => [name, `${typeName} ${name}`]);
}
