import { writeFile } from 'node:fs/promises';
import { difference, escapeRegExp, intersection, uniq } from 'es-toolkit';
import { printOnNode } from '../../../dev/tools/printOnNode';
import { getPageLayout } from '../../../lib/pdf/pageLayout';
import type { PrintEngine } from '../../../lib/pdf/printer';
import { SECTION_KEYS } from '../../../lib/report/sectionRegistry';
import { QUESTIONS } from '../../../lib/survey/questions';
import { LONG_WORD, MARKUP_TEXT } from '../hostileText';
import { readPdf, removeSpaces } from '../pdf';
import { expectTrueRuler } from '../ruler';
import { expect, test } from '../test';
import { ENUM_VALUES, TEXT_COLUMN_KEYS } from './columns';
import { buildEveryFieldFixture, FORMATTED_VALUES } from './fixture';

// In points. The offset is above the baseline of the end's name.
const DRAWING_CENTRE_OFFSET = 24;
const DRAWING_WIDTH = 72;

const MARKER = /\[[^\]]*#[\d\s]*\]/g;

/** JavaScript's own words, a row id, an id of the fixture's catalogue, and a snake_case key. */
const INTERNAL_VALUE =
  /undefined|null|NaN|Infinity|\[object|[\da-f]{8}-[\da-f]{4}|own-\w+|\w+_\w+/g;

/** Enum values that are also the right way to write a unit, a plug or a signal. */
const SELF_DESCRIBING_VALUES =
  'ft in mm NEMA5-15 NEMA5-20 C13 C19 PowerCON Schuko Europlug AES Dante HDMI HDBaseT SDI USB RF DMX'.split(
    ' ',
  );

/** The report's own phrases in which an ordinary word is also an enum value. */
const REPORT_PHRASE =
  /\d+ (photos|answered)|left unanswered|of the site|The number|only: it|Signal routing|\b(to|from)\b/g;

const SURVEY_SENTENCES = QUESTIONS.flatMap(({ text, concern, choices = {} }) => [
  text,
  concern?.action,
  ...Object.values(choices),
]).filter((text) => text?.includes(' '));

/** Matches the survey's built-in sentences, wherever their lines wrap. */
const SURVEY_SENTENCE = new RegExp(
  SURVEY_SENTENCES.map((sentence) => [...removeSpaces(sentence)].map(escapeRegExp).join(' ?')).join(
    '|',
  ),
  'g',
);

function listOtherWords(text: string) {
  return text
    .replace(MARKER, ' ')
    .replace(SURVEY_SENTENCE, ' ')
    .replace(REPORT_PHRASE, ' ')
    .match(/[\w-]+/g);
}

async function printFixture({ data, header, catalogRows }, engine, paper) {
  const options = { ...header, paper, sectionKeys: SECTION_KEYS };
  const bytes = await printOnNode(data, engine, options, catalogRows);
  await writeFile(test.info().outputPath('report.pdf'), bytes);
  return readPdf(bytes);
}

const isPrinted = (pdf, text: string) => pdf.unbrokenText.includes(removeSpaces(text));

function listUnprintedColumns(pdf, { texts }) {
  return uniq(texts.filter(({ text }) => !isPrinted(pdf, text)).map(({ columnKey }) => columnKey));
}

export function defineEveryFieldTests(engine: PrintEngine) {
  test.describe('a report with every field filled', () => {
    test.describe.configure({ mode: 'default' });
    const fixture = buildEveryFieldFixture();
    let pdf;

    test.beforeAll(async () => {
      pdf = await printFixture(fixture, engine, 'letter');
    });

    test('covers every text column of the schema', () => {
      const filledKeys = fixture.texts.map(({ columnKey }) => columnKey);
      expect(uniq(filledKeys).toSorted()).toEqual(TEXT_COLUMN_KEYS.toSorted());
    });

    test('prints every text', () => {
      expect(listUnprintedColumns(pdf, fixture)).toEqual([]);
    });

    test('prints every number, flag and timestamp', () => {
      const expectedTexts = Object.values(FORMATTED_VALUES).flat();
      expect(expectedTexts.filter((text) => !isPrinted(pdf, text))).toEqual([]);
    });

    test('labels the tick boxes of every cable row', () => {
      expect(pdf.unbrokenText.match(/CutLblABTest/g)).toHaveLength(fixture.data.cableRuns.length);
    });

    test('draws an end above its name', async () => {
      const pageIndex = pdf.pages.findIndex(({ text }) => text.includes('ferrules'));
      const { x, y } = pdf.pages[pageIndex].items.find(({ text }) => text.includes('ferrules'));
      const marks = await pdf.scanLine(pageIndex, y - DRAWING_CENTRE_OFFSET);
      expect(marks.filter((markX) => markX > x && markX < x + DRAWING_WIDTH)).not.toEqual([]);
    });

    test('prints no undefined, null, NaN or id', () => {
      expect(pdf.unbrokenText.match(INTERNAL_VALUE)).toBeNull();
      expect(QUESTIONS.filter(({ id }) => pdf.text.includes(id))).toEqual([]);
    });

    test('prints no enum value', () => {
      const internalValues = difference(ENUM_VALUES, SELF_DESCRIBING_VALUES);
      expect(intersection(internalValues, listOtherWords(pdf.text))).toEqual([]);
    });
  });

  test.describe('a report with markup and a 300-letter word in every text field', () => {
    test.describe.configure({ mode: 'default' });
    const fixture = buildEveryFieldFixture(` ${MARKUP_TEXT} ${LONG_WORD}`);
    let pdf;

    test.beforeAll(async () => {
      pdf = await printFixture(fixture, engine, 'a4');
    });

    test('prints every text whole', () => {
      expect(listUnprintedColumns(pdf, fixture)).toEqual([]);
    });

    test('keeps all text within the right margin', () => {
      const { width, margins } = getPageLayout('a4');
      const items = pdf.pages.flatMap((page) => page.items);
      expect(
        items
          .filter((item) => item.x + item.width > width - margins.right + 1)
          .map(({ text }) => text),
      ).toEqual([]);
    });

    test('has a true ruler', () => expectTrueRuler(pdf));
  });
}
