import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';

/** SVG path data in a 200 × 140 box, from the back layer to the front. */
interface IllustrationProps {
  /** Closed shapes, outlined in ink and filled with the page color. */
  shapes: string;
  lines?: string;
  accentLines?: string;
}

/** The line drawing of an empty state. */
export function Illustration({ shapes, lines, accentLines }: IllustrationProps): ReactElement {
  const colors = useColors();
  return (
    <Svg width={200} height={140} viewBox="0 0 200 140">
      <Circle cx={100} cy={70} r={68} fill={colors.accentTint} />
      <G
        fill="none"
        stroke={colors.ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={shapes} fill={colors.page} />
        {lines ? <Path d={lines} /> : null}
        {accentLines ? <Path d={accentLines} stroke={colors.accent} strokeWidth={3} /> : null}
      </G>
    </Svg>
  );
}
