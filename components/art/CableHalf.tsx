import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { mirrorDrawing } from '@/lib/art';
import type { Drawing } from '@/lib/art';
import { OUTLINE_WIDTH } from '@/lib/art/drawing';
import { CABLE_RADIUS } from '@/lib/art/parts/cable';
import { ART_HEIGHT, AXIS, SIDE_WIDTH } from '@/lib/art/shapes';
import { findColourPaint } from '@/lib/cables/colours';
import { InkPaths } from './InkPaths';

/** Longer than half of any screen. The view crops it, so no layout has to be measured. */
const CANVAS_WIDTH = 1200;
const HEATSHRINK = { left: 90, right: 116, radius: 5.5 };
const STRIPE_RADIUS = 1.2;

interface CableHalfProps {
  accessibleName: string;
  drawing: Drawing;
  isMirrored: boolean;
  jacketColour: string | null;
  collar: string | null;
  hasHeatshrink: boolean;
  heatshrinkColour: string | null;
}

/** One end of a `CableDrawing`, and its jacket up to the middle. */
export const CableHalf = memo(function CableHalf({
  accessibleName,
  drawing: sourceDrawing,
  isMirrored,
  jacketColour,
  collar,
  hasHeatshrink,
  heatshrinkColour,
}: CableHalfProps) {
  const { ink, line } = useColors();
  const drawing = isMirrored ? mirrorDrawing(sourceDrawing) : sourceDrawing;
  const getPaint = (colour: string | null) => findColourPaint(colour) ?? { hex: line };
  const getBox = (left: number, right: number, radius: number) => ({
    x: isMirrored ? SIDE_WIDTH - right : left,
    y: AXIS - radius,
    width: right - left,
    height: radius * 2,
  });
  const jacketPaint = getPaint(jacketColour);
  const heatshrinkPaint = getPaint(heatshrinkColour);
  const canvas = getBox(0, CANVAS_WIDTH, AXIS);
  // Overlaps the drawing's own cable by one unit, which hides the seam.
  const run = getBox(SIDE_WIDTH - 1, CANVAS_WIDTH, CABLE_RADIUS);

  return (
    <View accessible role="img" aria-label={accessibleName} style={styles.half}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${canvas.x} 0 ${CANVAS_WIDTH} ${ART_HEIGHT}`}
        preserveAspectRatio={isMirrored ? 'xMaxYMid slice' : 'xMinYMid slice'}
      >
        <Path d={drawing.jacketPath} fill={jacketPaint.hex} />
        <Rect {...run} fill={jacketPaint.hex} />
        {jacketPaint.stripeHex ? (
          <Rect
            {...getBox(HEATSHRINK.left, CANVAS_WIDTH, STRIPE_RADIUS)}
            fill={jacketPaint.stripeHex}
          />
        ) : null}
        <Path
          d={`M${run.x} ${run.y}h${run.width}m0 ${run.height}H${run.x}`}
          stroke={ink}
          strokeWidth={OUTLINE_WIDTH}
        />
        <InkPaths drawing={drawing} color={ink} />
        {collar ? (
          <Path
            d={drawing.collarPath}
            fill={getPaint(collar).hex}
            stroke={ink}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />
        ) : null}
        {hasHeatshrink ? (
          <Rect
            {...getBox(HEATSHRINK.left, HEATSHRINK.right, HEATSHRINK.radius)}
            rx={2}
            fill={heatshrinkPaint.hex}
            stroke={ink}
            strokeWidth={OUTLINE_WIDTH}
          />
        ) : null}
        {hasHeatshrink && heatshrinkPaint.stripeHex ? (
          <Rect
            {...getBox(HEATSHRINK.left + 1, HEATSHRINK.right - 1, STRIPE_RADIUS)}
            fill={heatshrinkPaint.stripeHex}
          />
        ) : null}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ half: { flex: 1, overflow: 'hidden' } });
