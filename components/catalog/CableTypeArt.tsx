import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';

interface CrossSection {
  /** The number of bundles inside the jacket. Each is one core, unless `isPaired`. */
  bundleCount: number;
  isPaired?: boolean;
  shield?: 'foil' | 'braid';
  /** The conductor's radius as a fraction of its insulation's. */
  conductorRatio: number;
}

interface Disc {
  cx: number;
  cy: number;
  r: number;
}

const DEFAULT_SECTION: CrossSection = { bundleCount: 3, shield: 'foil', conductorRatio: 0.45 };

const SECTIONS_BY_TYPE_ID: Record<string, CrossSection> = {
  microphone: { bundleCount: 2, shield: 'braid', conductorRatio: 0.45 },
  line: { bundleCount: 2, shield: 'foil', conductorRatio: 0.5 },
  instrument: { bundleCount: 1, shield: 'braid', conductorRatio: 0.45 },
  multipair: { bundleCount: 4, isPaired: true, shield: 'foil', conductorRatio: 0.7 },
  aes3: { bundleCount: 2, shield: 'braid', conductorRatio: 0.28 },
  dmx: { bundleCount: 4, shield: 'braid', conductorRatio: 0.35 },
  speaker: { bundleCount: 2, conductorRatio: 0.68 },
  'video-coax': { bundleCount: 1, shield: 'braid', conductorRatio: 0.2 },
  'rf-coax': { bundleCount: 1, shield: 'braid', conductorRatio: 0.32 },
  category: { bundleCount: 4, isPaired: true, conductorRatio: 0.7 },
  fibre: { bundleCount: 6, conductorRatio: 0.22 },
  control: { bundleCount: 4, conductorRatio: 0.45 },
  display: { bundleCount: 5, isPaired: true, shield: 'braid', conductorRatio: 0.7 },
  usb: { bundleCount: 4, shield: 'foil', conductorRatio: 0.45 },
  mains: { bundleCount: 3, conductorRatio: 0.62 },
};

const SIZE = 52;
const JACKET_RADIUS = 24;
const SHIELD_RADIUS = 20;

/** Returns the largest `count` equal discs that fit in a ring inside `parent`. */
function packDiscs(parent: Disc, count: number): Disc[] {
  if (count === 1) return [parent];
  const sine = Math.sin(Math.PI / count);
  const r = (parent.r * sine) / (1 + sine);
  return range(count).map((index) => {
    const angle = (Math.PI * (2 * index + 1)) / count;
    const offset = parent.r - r;
    return {
      cx: parent.cx + offset * Math.sin(angle),
      cy: parent.cy + offset * Math.cos(angle),
      r,
    };
  });
}

/** A decorative cross-section of a typical cable of the type. */
export function CableTypeArt({ cableTypeId }: { cableTypeId: string }): ReactElement {
  const { ink, accent } = useColors();
  const { bundleCount, isPaired, shield, conductorRatio } =
    SECTIONS_BY_TYPE_ID[cableTypeId] ?? DEFAULT_SECTION;
  const centre = { cx: SIZE / 2, cy: SIZE / 2 };
  const bundles = packDiscs(
    { ...centre, r: shield ? SHIELD_RADIUS - 3 : SHIELD_RADIUS },
    bundleCount,
  );
  const cores = bundles.flatMap((bundle) => packDiscs(bundle, isPaired ? 2 : 1));
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <G fill="none" stroke={ink} strokeWidth={1.1}>
          <Circle {...centre} r={JACKET_RADIUS} strokeWidth={1.6} />
          {shield ? (
            <Circle
              {...centre}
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
}
