// What joins a connector to its cable, in side view. The cable leaves at the right edge.
import {
  AXIS,
  drawDetail,
  drawHairline,
  drawOutline,
  markCollar,
  markJacket,
  SIDE_WIDTH,
  spaceEvenly,
  traceBarrel,
  traceRibs,
} from '../shapes';
import type { Figure } from '../shapes';

export const CABLE_RADIUS = 3;
const BOOT_TIP_RADIUS = 4.5;
const BOOT_RIB_PITCH = 6.5;
/** Where the jacket of a stripped cable ends. */
const STRIP_X = 72;

export function drawCable(left: number): Figure {
  return [
    markJacket(traceBarrel(left, SIDE_WIDTH, CABLE_RADIUS)),
    drawOutline(`M${SIDE_WIDTH} ${AXIS - CABLE_RADIUS}H${left}v${CABLE_RADIUS * 2}H${SIDE_WIDTH}`),
  ];
}

/** A tapered, ribbed strain relief, and the cable that leaves it. */
export function drawBoot(left: number, radius: number, right = 88): Figure {
  const length = right - left;
  const sectionCount = Math.round(length / BOOT_RIB_PITCH);
  const ribs = spaceEvenly(sectionCount - 1, length / sectionCount, left + length / 2).map((x) =>
    traceRibs([x], radius - ((radius - BOOT_TIP_RADIUS) * (x - left)) / length),
  );
  return [
    drawOutline(
      `M${left} ${AXIS - radius}L${right} ${AXIS - BOOT_TIP_RADIUS}v${BOOT_TIP_RADIUS * 2}L${left} ${AXIS + radius}`,
    ),
    drawDetail(...ribs),
    drawCable(right),
  ];
}

/** A ring that takes the collar's colour, followed by a boot. */
export function drawCollaredBoot(left: number, radius: number): Figure {
  const ring = traceBarrel(left, left + 7, radius);
  return [markCollar(ring), drawOutline(ring), drawBoot(left + 7, radius)];
}

/** The end of a jacket with no boot. Its collar is a band on the jacket. */
export function drawJacketEnd(left = STRIP_X): Figure {
  return [drawCable(left), markCollar(traceBarrel(78, 85, 5, 1))];
}

function selectWireStroke(wireCount: number): typeof drawOutline {
  if (wireCount <= 3) return drawOutline;
  return wireCount <= 6 ? drawDetail : drawHairline;
}

/** Single wires that run from (`left`, each y) into a stripped jacket. */
export function drawWires(left: number, rowPositions: readonly number[]): Figure {
  const middleX = (left + STRIP_X) / 2;
  const wires = rowPositions.map((y) => {
    const entryY = AXIS + (y - AXIS) / 7;
    return `M${left} ${y}C${middleX} ${y} ${middleX} ${entryY} ${STRIP_X} ${entryY}`;
  });
  return [selectWireStroke(rowPositions.length)(...wires), drawJacketEnd()];
}
