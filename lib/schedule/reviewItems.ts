import type { ImportPlan, PlannedCable } from './planImport';
import type { SkippedRow } from './readSchedule';

const INITIAL_SKIPPED_COUNT = 5;

export type ReviewItem = { id: string } & (
  | { kind: 'heading'; title: string; rowCount: number }
  | { kind: 'skipped'; row: SkippedRow }
  | { kind: 'showAll' }
  | { kind: 'cable'; cable: PlannedCable }
);

function addHeading(title: string, rowCount: number, items: ReviewItem[]): ReviewItem[] {
  return rowCount === 0 ? [] : [{ id: title, kind: 'heading', title, rowCount }, ...items];
}

/** Skipped rows come first so that they are seen, but only a few, so that the cables are too. */
export function listReviewItems(
  { cables, skippedRows }: ImportPlan,
  showsAllSkipped: boolean,
): ReviewItem[] {
  const shownRows = showsAllSkipped ? skippedRows : skippedRows.slice(0, INITIAL_SKIPPED_COUNT);
  const skippedItems = shownRows.map<ReviewItem>((row) => ({
    id: `${row.line}`,
    kind: 'skipped',
    row,
  }));
  if (shownRows.length < skippedRows.length) skippedItems.push({ id: 'showAll', kind: 'showAll' });
  const cableItems = cables.map<ReviewItem>((cable) => ({
    id: `${cable.line}`,
    kind: 'cable',
    cable,
  }));
  return [
    ...addHeading('Left out', skippedRows.length, skippedItems),
    ...addHeading('Coming in', cables.length, cableItems),
  ];
}
