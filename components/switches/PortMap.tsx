import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import {
  BLOCK_HEIGHT,
  BOLT_PATH,
  layOutPortMap,
  PORT_LABEL_FONT_SIZE,
  PORT_PITCH,
} from '@/lib/switches/portMap';
import type { PortCell } from '@/lib/switches/portMap';
import type { Port } from '@/lib/switches/switchPlans';
import { VLAN_INK } from '@/lib/switches/vlans';
import type { VlanColours } from '@/lib/switches/vlans';
import { RADIUS, SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

/** Keeps the jacks of a small switch from growing to fill the panel. */
const MIN_PANEL_WIDTH = 9 * PORT_PITCH;

const CENTRED_TEXT = { fontFamily: TEXT_STYLES.mono.fontFamily, textAnchor: 'middle' } as const;

interface JackProps {
  cell: PortCell;
  vlanColour: string | undefined;
  isDimmed: boolean;
}

function Jack({ cell, vlanColour, isDimmed }: JackProps): ReactElement {
  const colors = useColors();
  const { port, label, centreX, jack, vlanFontSize } = cell;
  return (
    <G transform={`translate(${centreX} 0)`} opacity={isDimmed ? 0.25 : 1}>
      <SvgText
        {...CENTRED_TEXT}
        y={jack.labelY}
        fontSize={PORT_LABEL_FONT_SIZE}
        fill={colors.quiet}
      >
        {label}
      </SvgText>
      <Path
        d={jack.path}
        fill={vlanColour ?? colors.card}
        stroke={vlanColour ? VLAN_INK : colors.quiet}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      {port.vlan === null ? null : (
        <SvgText {...CENTRED_TEXT} y={jack.vlanY} fontSize={vlanFontSize} fill={VLAN_INK}>
          {String(port.vlan)}
        </SvgText>
      )}
      {port.poe ? (
        <Path
          d={BOLT_PATH}
          transform={`translate(0 ${jack.boltY})`}
          fill={vlanColour ? VLAN_INK : colors.ink}
        />
      ) : null}
    </G>
  );
}

interface PortMapProps {
  ports: readonly Port[];
  vlanColours: VlanColours;
  /** When given, all other ports are dimmed. */
  highlightedIds?: ReadonlySet<string>;
}

/** The front panel. It is hidden from screen readers, which read the port list instead. */
export function PortMap({ ports, vlanColours, highlightedIds }: PortMapProps): ReactElement | null {
  const styles = useStyles();
  const blocks = layOutPortMap(ports);
  if (blocks.length === 0) return null;
  const panelWidth = Math.max(MIN_PANEL_WIDTH, ...blocks.map(({ width }) => width));
  return (
    <View aria-hidden style={styles.panel}>
      <View style={styles.blocks}>
        {blocks.map(({ prefix, width, cells }, index) => (
          <View key={index} style={{ width: `${(100 * width) / panelWidth}%` }}>
            {prefix ? <Text variant="monoSmall">{prefix.trim()}</Text> : null}
            <View style={{ aspectRatio: width / BLOCK_HEIGHT }}>
              <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${BLOCK_HEIGHT}`}>
                {cells.map((cell) => (
                  <Jack
                    key={cell.port.id}
                    cell={cell}
                    vlanColour={vlanColours.get(cell.port.vlan)}
                    isDimmed={highlightedIds?.has(cell.port.id) === false}
                  />
                ))}
              </Svg>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    alignItems: 'center',
    padding: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  blocks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    width: '100%',
    maxWidth: 480,
  },
}));
