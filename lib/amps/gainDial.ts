// The gain knob of a channel strip, as SVG path data for the screen and the PDF.
import { clamp, round } from 'es-toolkit';

export const DIAL = { width: 56, height: 48, centre: 28, knobRadius: 15, trackRadius: 23 };

const FULL_SCALE_DB = 40;
const FULL_SCALE_DEGREES = 130;

interface DialPaths {
  track: string;
  /** The arc from 0 dB, at the top, to the gain. Both are null when no gain is set. */
  arc: string | null;
  pointer: string | null;
}

/** The square root spreads out the small trims that most channels have. */
function getDialAngle(gainDb: number): number {
  const fraction = clamp(Math.abs(gainDb) / FULL_SCALE_DB, 0, 1);
  return Math.sign(gainDb) * Math.sqrt(fraction) * FULL_SCALE_DEGREES;
}

function formatPoint(degrees: number, radius: number): string {
  const radians = (degrees * Math.PI) / 180;
  const x = DIAL.centre + radius * Math.sin(radians);
  const y = DIAL.centre - radius * Math.cos(radians);
  return `${round(x, 2)} ${round(y, 2)}`;
}

function traceClockwiseArc(startDegrees: number, endDegrees: number): string {
  const radius = DIAL.trackRadius;
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  const start = formatPoint(startDegrees, radius);
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(endDegrees, radius)}`;
}

export function traceGainDial(gainDb: number | null): DialPaths {
  const track = traceClockwiseArc(-FULL_SCALE_DEGREES, FULL_SCALE_DEGREES);
  if (gainDb === null) return { track, arc: null, pointer: null };
  const angle = getDialAngle(gainDb);
  return {
    track,
    arc: traceClockwiseArc(Math.min(angle, 0), Math.max(angle, 0)),
    pointer: `M${formatPoint(angle, 4)}L${formatPoint(angle, DIAL.knobRadius - 3)}`,
  };
}
