import { chunk, round } from 'es-toolkit';

export type Point = readonly [x: number, y: number];

/** One SVG path command in absolute coordinates. */
export interface Segment {
  command: string;
  /** Control points, then the end point. */
  points: readonly Point[];
  arc?: { radii: Point; isLarge: boolean; isClockwise: boolean };
}

const ARGUMENT_COUNTS: Record<string, number> = { M: 2, L: 2, H: 1, V: 1, C: 6, Q: 4, A: 7 };
const COMMAND_PATTERN = /([a-df-z])([^a-df-z]*)/gi;
const NUMBER_PATTERN = /-?\d*\.?\d+(?:e-?\d+)?/g;

function createSegment(command: string, values: number[], cursor: Point, origin: Point): Segment {
  const toPoints = (coordinates: number[]): Point[] =>
    chunk(coordinates, 2).map(([x = 0, y = 0]) => [origin[0] + x, origin[1] + y]);
  const [first = 0, second = 0, , largeFlag, sweepFlag] = values;
  switch (command) {
    case 'H':
      return { command: 'L', points: [[origin[0] + first, cursor[1]]] };
    case 'V':
      return { command: 'L', points: [[cursor[0], origin[1] + first]] };
    case 'A':
      return {
        command,
        points: toPoints(values.slice(5)),
        arc: { radii: [first, second], isLarge: largeFlag === 1, isClockwise: sweepFlag === 1 },
      };
    default:
      return { command, points: toPoints(values) };
  }
}

/** Parses the path commands M, L, H, V, C, Q, Z and unrotated A. */
export function parsePath(data: string): Segment[] {
  const segments: Segment[] = [];
  let cursor: Point = [0, 0];
  let subpathStart = cursor;
  for (const [, letter = '', argumentText = ''] of data.matchAll(COMMAND_PATTERN)) {
    let command = letter.toUpperCase();
    if (command === 'Z') {
      segments.push({ command, points: [] });
      cursor = subpathStart;
      continue;
    }
    const isRelative = letter !== command;
    const argumentCount = ARGUMENT_COUNTS[command];
    const numbers = (argumentText.match(NUMBER_PATTERN) ?? []).map(Number);
    if (!argumentCount || numbers.length === 0 || numbers.length % argumentCount !== 0) {
      throw new Error(`Invalid path command "${letter}${argumentText}"`);
    }
    for (const values of chunk(numbers, argumentCount)) {
      const segment = createSegment(command, values, cursor, isRelative ? cursor : [0, 0]);
      segments.push(segment);
      cursor = segment.points.at(-1) ?? cursor;
      if (command === 'M') {
        subpathStart = cursor;
        // Further coordinate pairs after a move are lines.
        command = 'L';
      }
    }
  }
  return segments;
}

function formatSegment({ command, points, arc }: Segment): string {
  const arcValues = arc ? [...arc.radii, 0, Number(arc.isLarge), Number(arc.isClockwise)] : [];
  return command + [...arcValues, ...points.flat()].map((value) => round(value, 2)).join(' ');
}

export function formatPath(segments: readonly Segment[]): string {
  return segments.map(formatSegment).join('');
}
