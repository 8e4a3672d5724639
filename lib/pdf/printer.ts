/** A page's size and margins, in points. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export type PrintEngine = 'webkit' | 'chromium';

export interface Printer {
  /** WebKit takes its margins from the layout; Chromium takes them from the HTML's `@page` rule. */
  engine: PrintEngine;
  printToPdf(html: string, layout: PageLayout): Promise<Uint8Array>;
}
