import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { FRAME_THICKNESS } from './useRackLayout';
import type { RackLayout } from './useRackLayout';

const RAIL_WIDTH = 14;
const HOLE_SIZE = 4;
/** The centres of the three holes of EIA-310, as fractions of one rack unit. */
const HOLE_OFFSETS = [1 / 7, 1 / 2, 6 / 7];

interface RackRailProps {
  unitCount: number;
  layout: RackLayout;
}

/** A length of mounting rail, with its square holes. */
export function RackRail({ unitCount, layout }: RackRailProps): ReactElement {
  const { unitHeight, isCompact } = layout;
  const colors = useColors();
  const width = isCompact ? FRAME_THICKNESS : RAIL_WIDTH;
  const holePath = range(unitCount)
    .flatMap((unitIndex) => HOLE_OFFSETS.map((offset) => (unitIndex + offset) * unitHeight))
    .map((centreY) => `M${width / 2} ${Math.round(centreY - HOLE_SIZE / 2)}v${HOLE_SIZE}`)
    .join('');
  return (
    <Svg aria-hidden width={width} height={unitCount * unitHeight}>
      <Path d={holePath} stroke={colors.page} strokeWidth={HOLE_SIZE} />
    </Svg>
  );
}
