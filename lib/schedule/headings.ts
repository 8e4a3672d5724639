import { compact, maxBy, uniq } from 'es-toolkit';
import { foldText } from '@/lib/text/search';
import { MICROMETRES_PER_UNIT } from '@/lib/units/length';
import type { LengthUnit } from '@/lib/units/length';
import { parseLength } from '@/lib/units/parseLength';
import type { ScheduleField } from './fields';
import type { ScheduleRecord } from './table';

/** The number of records with text among which the header is looked for. */
export const HEADER_SEARCH_DEPTH = 50;

const MIN_HEADER_FIELD_COUNT = 2;
const MAX_HEADING_LENGTH = 60;
const CAMEL_CASE_WORD_END = /[a-z](?=[A-Z])|[A-Z](?=[A-Z][a-z])/g;
const LENGTH_UNITS = Object.keys(MICROMETRES_PER_UNIT) as LengthUnit[];

// Each pattern is matched against a heading's words, joined without spaces.
const SINGLE_FIELD_PATTERNS: [ScheduleField, RegExp][] = [
  ['label', /^(cable|wire|run)?(label|id|no|nr|num|number|#|ref|reference|tag|name)$/],
  ['cable', /^(cable|wire|kabel|(cable|wire|kabel)?(type?|spec|model|part(no|number|#)?))$/],
  ['quantity', /^((cable)?(qty|quantity|count)(pcs|ea)?|pcs|pieces|nooff|amount|anzahl|menge)$/],
  ['quantity', /^(no|number|#)of(cables|runs)$/],
  ['length', /^(cable|cut|run|unit)?(length|len|distance|lange|longueur)(each|ea|percable)?$/],
  ['unit', /^((length)?units?|uom)$/],
  ['jacket', /^(jacket|(jacket|cable)?colou?r)$/],
  ['collar', /^(collar|boot|ring)(colou?r)?$/],
  ['note', /^(notes?|comments?|remarks?|description)$/],
  ['bought', /^(bought|premade|readymade)$/],
  ['estimated', /^estimated$/],
  ['throughVoid', /^througha?void$/],
  ['numberEachPiece', /^(numbereachpiece|numbered)$/],
  ['acceptedWarnings', /^acceptedwarnings$/],
];

/** Matched after the word for the side has been removed. */
const PAIRED_FIELD_PATTERNS: [[ScheduleField, ScheduleField], RegExp][] = [
  [['endA', 'endB'], /^(end|side|(end|side)?(connector|conn|termination|plug|stecker)(type)?)$/],
  [['heatshrinkA', 'heatshrinkB'], /^(end)?(heatshrink|shrink|hs)$/],
  [['genderA', 'genderB'], /^(end|connector)?(gender|sex|mf)$/],
  [['from', 'to'], /^(room|location|loc|place|area)$/],
];

const SPECIFIC_SUBJECT = /^(cut|unit)len|len(gth)?(each|ea|percable)$|conn/;
/** The subject of a heading that is only a unit is empty. */
const VAGUE_SUBJECT = /^(distance|count|amount|no|nr|num|number|#|ref|reference|name)?$/;

const DIRECTION_WORDS = [
  ['from', 'source', 'src', 'origin', 'von'],
  ['to', 'destination', 'dest', 'dst', 'nach'],
] as const;
const SIDE_WORDS: readonly string[][] = [
  [...DIRECTION_WORDS[0], 'a', '1', 'near'],
  [...DIRECTION_WORDS[1], 'b', '2', 'far'],
];

interface HeadingMatch {
  /** Both fields of a pair when the heading names no side, as with "Connector". */
  fields: readonly ScheduleField[];
  /** 0 for the A side and 1 for the B side. */
  sideIndex?: number;
}

function listWords(heading: string): string[] {
  if (heading.length > MAX_HEADING_LENGTH) return [];
  const text = foldText(heading.normalize('NFKC').replace(CAMEL_CASE_WORD_END, '$& '));
  // The "in" of "Length in metres" is not a unit.
  return text.replace(/[ _(]in[ _](?=[a-z])/, ' ').match(/\p{L}+|\d+|#/gu) ?? [];
}

function parseUnitWord(word: string): LengthUnit | undefined {
  const length = parseLength(`1 ${word}`, 'm');
  return LENGTH_UNITS.find((unit) => length.ok && MICROMETRES_PER_UNIT[unit] === length.value);
}

/** Finds the one unit that `text` names, as in "Length [m]" or "feet". */
export function findNamedUnit(text: string): LengthUnit | undefined {
  const units = uniq(compact(listWords(text).map(parseUnitWord)));
  return units.length === 1 ? units[0] : undefined;
}

function matchPairedHeading(words: readonly string[]): HeadingMatch {
  const sideIndex = SIDE_WORDS.findIndex((side) => words.some((word) => side.includes(word)));
  const isDirection = DIRECTION_WORDS.flat().some((word) => word === words.join(''));
  const subject = isDirection
    ? 'place'
    : words.filter((word) => !SIDE_WORDS[sideIndex]?.includes(word)).join('');
  const fields = PAIRED_FIELD_PATTERNS.find(([, pattern]) => pattern.test(subject))?.[0] ?? [];
  const sideField = fields[sideIndex];
  return sideField ? { fields: [sideField], sideIndex } : { fields };
}

function getSubject(words: readonly string[]): string {
  return words.filter((word) => !parseUnitWord(word)).join('');
}

/** Ranks the headings of one field: "Length each" over "Length", and that over "Distance". */
export function rankHeading(heading: string): number {
  const subject = getSubject(listWords(heading));
  return Number(SPECIFIC_SUBJECT.test(subject)) - Number(VAGUE_SUBJECT.test(subject));
}

export function matchHeading(heading: string): HeadingMatch {
  const words = listWords(heading);
  // "In" alone heads a column of input ports, not of inches.
  if (words.length === 0 || words.join('') === 'in') return { fields: [] };
  const subject = getSubject(words);
  if (subject === '') return { fields: ['length'] };
  const field = SINGLE_FIELD_PATTERNS.find(([, pattern]) => pattern.test(subject))?.[0];
  return field ? { fields: [field] } : matchPairedHeading(words);
}

/** Returns the field that each heading names. Several headings may name the same one. */
export function matchHeadings(headings: readonly string[]): (ScheduleField | null)[] {
  const matches = headings.map(matchHeading);
  const takenFields = new Set(matches.flatMap(({ fields }) => (fields.length === 1 ? fields : [])));
  // In "Destination, Connector, Source, Connector", the first connector is End B.
  const isSideBFirst = matches.find(({ sideIndex }) => sideIndex !== undefined)?.sideIndex === 1;
  return matches.map(({ fields }) => {
    if (fields.length < 2) return fields[0] ?? null;
    const freeFields = fields.filter((field) => !takenFields.has(field));
    const field = freeFields.at(isSideBFirst ? -1 : 0);
    if (field) takenFields.add(field);
    return field ?? null;
  });
}

export function isHeading(text: string): boolean {
  return matchHeading(text).fields.length > 0;
}

export function listNamedFields(headings: readonly string[]): ScheduleField[] {
  return uniq(compact(matchHeadings(headings)));
}

/** Finds the record that names the most fields. */
export function findHeader(
  records: readonly ScheduleRecord[],
): { index: number; fieldCount: number } | undefined {
  const candidates = records
    .slice(0, HEADER_SEARCH_DEPTH)
    .map(({ cells }, index) => ({ index, fieldCount: listNamedFields(cells).length }))
    .filter(({ fieldCount }) => fieldCount >= MIN_HEADER_FIELD_COUNT);
  return maxBy(candidates, ({ fieldCount }) => fieldCount);
}
