import { grayscale, StandardFonts } from '@cantoo/pdf-lib';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';
import { joinDetails } from '@/lib/text/phrases';
import { getPrintableWidth } from './pageLayout';
import type { PageLayout } from './printer';

export interface Footer {
  layout: PageLayout;
  /** Users' text. One that the built-in font cannot draw is left out. */
  names: readonly string[];
  dateText: string;
  /** The title of each page's section, by page index. */
  sectionTitles: readonly string[];
}

const FONT_SIZE = 8;
const COLOR = grayscale(0.33);
const BASELINE_BELOW_CONTENT = 20;
const PAGE_TEXT_WIDTH = 190;

/** Measures each character alone, because `widthOfTextAtSize` applies kerning and `drawText` does not. */
function measureText(text: string, font: PDFFont): number {
  return sumBy([...text], (character) => font.widthOfTextAtSize(character, FONT_SIZE));
}

function truncateToWidth(text: string, font: PDFFont, maxWidth: number): string {
  let width = 0;
  for (const [index, character] of [...text].entries()) {
    width += measureText(character, font);
    if (width > maxWidth) return `${text.slice(0, index)}…`;
  }
  return text;
}

function composeFooterText({ layout, names, dateText }: Footer, font: PDFFont): string {
  const characters = new Set(String.fromCodePoint(...font.getCharacterSet()));
  const drawableNames = names.filter((name) =>
    [...name].every((character) => characters.has(character)),
  );
  const dateWidth = measureText(dateText, font);
  const maxWidth = getPrintableWidth(layout) - PAGE_TEXT_WIDTH - dateWidth;
  return joinDetails(truncateToWidth(joinDetails(...drawableNames), font, maxWidth), dateText);
}

/** WebKit has no page counters or running footers, so they are drawn on the finished PDF. */
export async function stampFooters(pdf: PDFDocument, footer: Footer): Promise<void> {
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const { width, margins } = footer.layout;
  const footerText = composeFooterText(footer, font);
  const style = { y: margins.bottom - BASELINE_BELOW_CONTENT, size: FONT_SIZE, color: COLOR };
  const pages = pdf.getPages();

  pages.forEach((page, index) => {
    const pageText = joinDetails(
      footer.sectionTitles[index],
      `Page ${index + 1} of ${pages.length}`,
    );
    const pageTextX = width - margins.right - measureText(pageText, font);
    page.setFont(font);
    page.drawText(footerText, { ...style, x: margins.left });
    page.drawText(pageText, { ...style, x: pageTextX });
  });
}
