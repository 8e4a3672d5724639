import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { DIAL, traceGainDial } from '@/lib/amps/gainDial';

/** Decorative: the figure below it gives the gain. */
export function GainDial({ gainDb }: { gainDb: number | null }): ReactElement {
  const colors = useColors();
  const { track, arc, pointer } = traceGainDial(gainDb);
  return (
    <View aria-hidden>
      <Svg width={DIAL.width} height={DIAL.height}>
        <Circle
          cx={DIAL.centre}
          cy={DIAL.centre}
          r={DIAL.knobRadius}
          fill={pointer ? colors.ink : colors.well}
        />
        <G fill="none" strokeWidth={3.5} strokeLinecap="round">
          <Path d={track} stroke={colors.line} />
          {arc ? <Path d={arc} stroke={colors.accent} /> : null}
          {pointer ? <Path d={pointer} stroke={colors.page} strokeWidth={2.5} /> : null}
        </G>
      </Svg>
    </View>
  );
}
