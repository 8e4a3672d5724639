import { range } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import type { CrossSection } from '@/lib/art/crossSections';

interface CircleGeometry {
  cx: number;
  cy: number;
  r: number;
}

const VIEW_SIZE = 52;
const CENTRE = { cx: VIEW_SIZE / 2, cy: VIEW_SIZE / 2 };
const JACKET_RADIUS = 24;
const SHIELD_RADIUS = 20;

/** Returns the largest `count` equal circles that fit in a ring inside `parent`. */
function packCircles(parent: CircleGeometry, count: number): CircleGeometry[] {
  if (count === 1) return [parent];
  const sine = Math.sin(Math.PI / count);
  const radius = (parent.r * sine) / (1 + sine);
  const offset = parent.r - radius;
  return range(count).map((index) => {
    const angle = (Math.PI * (2 * index + 1)) / count;
    return {
      cx: parent.cx + offset * Math.sin(angle),
      cy: parent.cy + offset * Math.cos(angle),
      r: radius,
    };
  });
}

/** A decorative cut through a cable: its jacket, its shield and its cores. */
export const CrossSectionArt = memo(function CrossSectionArt({
  bundleCount,
  isPaired,
  shield,
  conductorRatio,
  size = 40,
}: CrossSection & { size?: number }) {
  const { ink, accent } = useColors();
  const innerRadius = shield ? SHIELD_RADIUS - 3 : SHIELD_RADIUS;
  const bundles = packCircles({ ...CENTRE, r: innerRadius }, bundleCount);
  const cores = bundles.flatMap((bundle) => packCircles(bundle, isPaired ? 2 : 1));
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <G fill="none" stroke={ink} strokeWidth={1.1}>
          <Circle {...CENTRE} r={JACKET_RADIUS} strokeWidth={1.6} />
          {shield ? (
            <Circle
              {...CENTRE}
              r={SHIELD_RADIUS}
              strokeDasharray={shield === 'braid' ? '3 2' : undefined}
            />
          ) : null}
          {bundles.map((bundle, index) => (
            <Circle key={index} {...bundle} />
          ))}
        </G>
        {cores.map((core, index) => (
          <Circle key={index} {...core} r={core.r * conductorRatio} fill={accent} />
        ))}
      </Svg>
    </View>
  );
});
