import type { Row } from '@/lib/db/tables';

export type CableRun = Row<'cableRuns'>;

/** What describes one end, without the identity of its row. */
export type CableEnd = Omit<Row<'cableEnds'>, 'id' | 'projectId'>;

export type Heatshrink = Pick<
  CableEnd,
  'hsEnabled' | 'hsLength' | 'hsUnit' | 'hsSize' | 'hsColour'
>;

/** A stored cable run together with both of its ends. */
export type Cable = CableRun & { endA: CableEnd; endB: CableEnd };

export type EndKey = 'endA' | 'endB';

export const NO_BENCH_PROGRESS = {
  cutCount: 0,
  labelledCount: 0,
  endACount: 0,
  endBCount: 0,
  testedCount: 0,
  changedAfterCutting: false,
};

/** What the user specifies about a cable: no identity, order or bench progress. */
export type CableDesign = Omit<
  Cable,
  'id' | 'projectId' | 'endAId' | 'endBId' | 'sortOrder' | keyof typeof NO_BENCH_PROGRESS
>;

export const NO_HEATSHRINK: Heatshrink = {
  hsEnabled: false,
  hsLength: null,
  hsUnit: 'in',
  hsSize: null,
  hsColour: null,
};

/** A connector end with nothing chosen yet. Spread it, then set the fields that apply. */
export const BLANK_END: CableEnd = {
  kind: 'connector',
  connectorId: null,
  gender: 'none',
  connectorCount: 1,
  ferruleAwg: null,
  ferruleConductors: null,
  ...NO_HEATSHRINK,
};

const END_FIELDS = Object.keys(BLANK_END) as (keyof CableEnd)[];

/** Ignores the details of heatshrink that is switched off at both ends. */
export function areEndsEqual(first: CableEnd, second: CableEnd): boolean {
  const hasHeatshrink = first.hsEnabled || second.hsEnabled;
  return END_FIELDS.every(
    (field) => first[field] === second[field] || (!hasHeatshrink && field in NO_HEATSHRINK),
  );
}

/** The values of a design's optional fields. */
export const DESIGN_DEFAULTS = {
  collar: null,
  jacketColour: 'Black',
  fromRoomId: null,
  toRoomId: null,
  note: null,
  bought: false,
  numberEachPiece: false,
  estimated: false,
  throughVoid: false,
  acceptedWarnings: [],
} satisfies Partial<CableDesign>;
