import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { InkPaths } from '@/components/art/InkPaths';
import { useCatalog } from '@/hooks/useCatalog';
import { useColors } from '@/hooks/useTheme';
import type { EndpointKind, PickedConnector } from '@/lib/endpoints/endpoints';
import { layOutPlate } from '@/lib/endpoints/plateLayout';

interface PlateDrawingProps {
  kind: EndpointKind;
  pickedConnectors: readonly PickedConnector[];
  /** The drawing still shrinks to fit a narrower parent. */
  scale?: number;
}

/** Decorative: the connectors are also listed in words beside it. */
export function PlateDrawing({
  kind,
  pickedConnectors,
  scale = 1,
}: PlateDrawingProps): ReactElement {
  const colors = useColors();
  const { width, height, outline, details, faces } = layOutPlate(
    kind,
    pickedConnectors,
    useCatalog(),
  );
  return (
    <View aria-hidden style={{ width: width * scale, maxWidth: '100%' }}>
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path d={outline} fill={colors.page} stroke={colors.quiet} strokeWidth={1.2} />
          <Path d={details} fill="none" stroke={colors.quiet} strokeLinecap="round" />
          {faces.map(({ drawing, x, y }) => (
            <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
              <InkPaths drawing={drawing} color={colors.ink} />
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}
