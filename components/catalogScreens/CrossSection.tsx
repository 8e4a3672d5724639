import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import type { CableSpec } from '@/lib/catalog/catalog';

const SIZE = 40;
const JACKET_RADIUS = 18;
const SHIELD_RADIUS = 14.5;
const BUNDLE_RADIUS = 12;
const SINGLE_CORE_RADIUS = 8;
const FIRST_CORE_ANGLE = -Math.PI / 4;
/** The conductor's share of an insulated core's radius. */
const CONDUCTOR_RATIO = 0.6;
/** More cores than this would be too small to tell apart. */
const MAX_DRAWN_CORE_COUNT = 10;

/** Packs equal circles in one ring inside the bundle. */
function layOutCores(coreCount: number): { cx: number; cy: number; r: number }[] {
  if (coreCount === 1) return [{ cx: 0, cy: 0, r: SINGLE_CORE_RADIUS }];
  const sine = Math.sin(Math.PI / coreCount);
  const ringRadius = BUNDLE_RADIUS / (1 + sine);
  return Array.from({ length: coreCount }, (_, index) => {
    const angle = FIRST_CORE_ANGLE + (2 * Math.PI * index) / coreCount;
    return {
      cx: ringRadius * Math.cos(angle),
      cy: ringRadius * Math.sin(angle),
      r: ringRadius * sine,
    };
  });
}

/** A decorative cut through a cable: its jacket, its shield and its copper cores. */
export const CrossSection = memo(function CrossSection({ spec }: { spec: CableSpec | undefined }) {
  const { ink, accent } = useColors();
  const cores = layOutCores(Math.min(spec?.conductors ?? 0, MAX_DRAWN_CORE_COUNT));
  return (
    <View aria-hidden>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
        fill="none"
        stroke={ink}
      >
        <Circle r={JACKET_RADIUS} strokeWidth={1.5} />
        {spec?.shieldCount ? (
          <Circle r={SHIELD_RADIUS} strokeWidth={1.5} strokeDasharray="1.5 1.75" />
        ) : null}
        {cores.length === 0 ? <Circle r={BUNDLE_RADIUS} /> : null}
        {cores.map((core, index) => (
          <G key={index}>
            <Circle {...core} />
            <Circle {...core} r={core.r * CONDUCTOR_RATIO} fill={accent} stroke="none" />
          </G>
        ))}
      </Svg>
    </View>
  );
});
