import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';
import { getEndHeights, getRouteLevel } from '@/lib/survey/estimate';
import type { Leg } from '@/lib/survey/estimate';
import { formatLength } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';

type Point = readonly [x: number, y: number];

// Both views are schematic, in a 160 × 84 box.
const ROOM_OUTLINE = 'M2 2H158V82H2Z';
const LEVEL_Y = { high: 12, low: 72 };
const END_X = [24, 136] as const;
const PLAN_POINTS: Record<Leg['span'], readonly Point[]> = {
  wall: [
    [12, 72],
    [12, 42],
  ],
  middle: [
    [12, 72],
    [12, 42],
    [80, 42],
  ],
  corner: [
    [12, 72],
    [12, 12],
    [148, 12],
  ],
};

/** A leg with one end enters through the wall, at the level of the route. */
function listElevationPoints(leg: Leg): Point[] {
  const routeY = LEVEL_Y[getRouteLevel(leg)];
  const toY = (height: number): number =>
    LEVEL_Y.low - Math.min(1, height / leg.geometry.height) * (LEVEL_Y.low - LEVEL_Y.high);
  const [lastY = routeY, firstY] = getEndHeights(leg).map(toY).reverse();
  const [firstX, lastX] = END_X;
  const startPoints: Point[] =
    firstY === undefined
      ? [[5, routeY]]
      : [
          [firstX, firstY],
          [firstX, routeY],
        ];
  return [...startPoints, [lastX, routeY], [lastX, lastY]];
}

function RoomView({
  points,
  caption,
}: {
  points: readonly Point[];
  caption: string;
}): ReactElement {
  const colors = useColors();
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  return (
    <VStack gap="xxs" grow>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 160 84">
          <Path d={ROOM_OUTLINE} fill={colors.card} stroke={colors.quiet} strokeWidth={1.25} />
          <G stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round">
            <Path d={`M${points.join('L')}`} fill="none" />
            {endPoints.map(([x, y]) => (
              <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.5} fill={colors.page} />
            ))}
          </G>
        </Svg>
      </View>
      <Text variant="caption" color="quiet" align="center">
        {caption}
      </Text>
    </VStack>
  );
}

/** The path that the estimate assumes, in plan and in elevation. */
export function LegDrawing({ leg, unit }: { leg: Leg; unit: ProjectUnit }): ReactElement {
  const { length, width, height } = leg.geometry;
  return (
    <HStack gap="md" align="flex-start">
      <RoomView
        points={PLAN_POINTS[leg.span]}
        caption={`${formatLength(length, unit)} × ${formatLength(width, unit)}`}
      />
      <RoomView points={listElevationPoints(leg)} caption={`${formatLength(height, unit)} high`} />
    </HStack>
  );
}

const styles = StyleSheet.create({ drawing: { height: 90 } });
