import type { Paper } from '@/lib/settings/settings';
import type { PageLayout } from './printer';

export const POINTS_PER_INCH = 72;

/** Added to the bottom margin for the stamped footer. */
const FOOTER_HEIGHT = 18;

const PAPER_SIZES = {
  letter: { width: 612, height: 792, margin: 36 },
  a4: { width: 595, height: 842, margin: 34 },
};

/** The one source of page geometry, for both print engines, the ruler and the footer. */
export function getPageLayout(paper: Paper): PageLayout {
  const { width, height, margin } = PAPER_SIZES[paper];
  const margins = { top: margin, right: margin, bottom: margin + FOOTER_HEIGHT, left: margin };
  return { width, height, margins };
}

export function getPrintableWidth({ width, margins }: PageLayout): number {
  return width - margins.left - margins.right;
}
