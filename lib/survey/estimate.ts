// Estimates a cable's length from room sizes. All lengths are in micrometres.
import { sumBy } from 'es-toolkit';
import { toMicrometres } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';

export const SPAN_LABELS = {
  wall: 'One wall',
  middle: 'Mid-room',
  corner: 'Far corner',
};

export const END_HEIGHT_LABELS = {
  floor: 'Floor',
  table: 'Table',
  display: 'Display',
  ceiling: 'Ceiling',
};

type Span = keyof typeof SPAN_LABELS;
type RouteLevel = 'high' | 'low';
type EndHeight = keyof typeof END_HEIGHT_LABELS;

export const MARGIN_PERCENT = 10;

const FIXED_END_HEIGHTS = {
  floor: 0,
  table: toMicrometres(0.75, 'm'),
  display: toMicrometres(1.5, 'm'),
};
const SLACK_PER_END: Record<ProjectUnit, number> = {
  m: toMicrometres(1, 'm'),
  ft: toMicrometres(3, 'ft'),
};
const ROUNDING_STEPS: Record<ProjectUnit, number> = {
  m: toMicrometres(0.5, 'm'),
  ft: toMicrometres(1, 'ft'),
};

export interface RoomGeometry {
  length: number;
  width: number;
  height: number;
  /** Null when the survey does not say at which level the cables run. */
  routeLevel: RouteLevel | null;
}

export interface EstimateRoom {
  name: string;
  geometry: RoomGeometry;
}

/** The part of a cable that runs inside one room, with the one or two ends that are there. */
export interface Leg extends EstimateRoom {
  span: Span;
  endHeights: readonly EndHeight[];
}

export interface Estimate {
  horizontal: number;
  vertical: number;
  slack: number;
  length: number;
}

function measureHorizontal({ geometry: { length, width }, span }: Leg): number {
  return { wall: width / 2, middle: (length + width) / 2, corner: length + width }[span];
}

export function getEndHeights({ geometry, endHeights }: Leg): number[] {
  return endHeights.map((end) => (end === 'ceiling' ? geometry.height : FIXED_END_HEIGHTS[end]));
}

function measureVertical(leg: Leg, routeLevel: RouteLevel): number {
  const routeHeight = routeLevel === 'high' ? leg.geometry.height : 0;
  return sumBy(getEndHeights(leg), (endHeight) => Math.abs(routeHeight - endHeight));
}

/** With no surveyed route level it takes the longer of the two, so that the cable is not short. */
export function getRouteLevel(leg: Leg): RouteLevel {
  const isLowLonger = measureVertical(leg, 'low') > measureVertical(leg, 'high');
  return leg.geometry.routeLevel ?? (isLowLonger ? 'low' : 'high');
}

/** `routeLength` is the measured route between two rooms, or 0 within one room. */
export function estimateLength(
  legs: readonly Leg[],
  routeLength: number,
  unit: ProjectUnit,
): Estimate {
  const horizontal = sumBy(legs, measureHorizontal);
  const vertical = sumBy(legs, (leg) => measureVertical(leg, getRouteLevel(leg)));
  const slack = 2 * SLACK_PER_END[unit];
  const step = ROUNDING_STEPS[unit];
  // Multiplying by 1.1 would round an exact result up by a whole step.
  const stepCount = Math.ceil(
    ((horizontal + vertical + routeLength + slack) * (100 + MARGIN_PERCENT)) / (100 * step),
  );
  return { horizontal, vertical, slack, length: stepCount * step };
}
