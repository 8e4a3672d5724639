import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { createStylesHook } from '@/hooks/useTheme';
import type { LinkedRoute } from '@/lib/routing/routeGroups';
import { SIGNAL_LABELS } from '@/lib/routing/signals';
import { SPACING } from '@/theme/metrics';
import { ARROW_HEIGHT, DOT_SIZE, LINE_WIDTH, SignalArrow } from './SignalArrow';
import { useSignalColor } from './signalColors';

const LARGE_FONT_SCALE = 1.3;

/** A branch off its source's trunk line, with the signal above it and the cable's label below. */
export function RouteWire({
  route,
  cableLabel,
  isLast,
}: LinkedRoute & { isLast: boolean }): ReactElement {
  const styles = useStyles();
  const openScreen = useOpenProjectScreen();
  const color = useSignalColor(route.signal);
  const { fontScale } = useWindowDimensions();
  const wireStyle = [styles.wire, fontScale > LARGE_FONT_SCALE && styles.wideWire];
  const signalLabel = SIGNAL_LABELS[route.signal];

  const content = (
    <>
      <View style={[styles.trunk, styles.aboveArrow]}>
        <Text variant="label" style={{ color }}>
          {signalLabel}
        </Text>
      </View>
      <SignalArrow signal={route.signal} style={styles.arrow} />
      <View style={[styles.trunk, styles.belowArrow, isLast && styles.trunkEnd]}>
        {cableLabel ? (
          <Text variant="monoSmall" style={styles.cableLabel}>
            {cableLabel}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!route.cableRunId) return <View style={wireStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={`${signalLabel}, open cable ${cableLabel}`}
      onPress={() => openScreen(`cable/${route.cableRunId}`)}
      style={wireStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  wire: { width: '34%', minWidth: 92 },
  wideWire: { width: '46%' },
  trunk: { paddingLeft: 10, borderLeftWidth: LINE_WIDTH, borderColor: colors.quiet },
  aboveArrow: { paddingTop: SPACING.md, paddingBottom: SPACING.xxs },
  belowArrow: { flexGrow: 1, paddingTop: 5, paddingRight: SPACING.xs },
  trunkEnd: { borderColor: 'transparent' },
  arrow: { zIndex: 1, marginVertical: -ARROW_HEIGHT / 2, marginLeft: (LINE_WIDTH - DOT_SIZE) / 2 },
  cableLabel: { textDecorationLine: 'underline' },
}));
